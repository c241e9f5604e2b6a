import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../../../contexts/AppContext';
import { useSession } from '../../../../contexts/SessionContext';
import type { CameraHandle } from '../../../../services/deviceInterfaces';

export interface PhotoCapture {
  takePhoto: (camera: CameraHandle) => void;
  pickPhoto: () => void;
  isPending: boolean;
  error: unknown;
}

/** Queues a photo in place of the receipt `replacedId`, if there is one, and reports the new receipt's id. */
export function usePhotoCapture(replacedId: string | undefined, onCaptured: (receiptId: string) => void): PhotoCapture {
  const { photos } = useServices();
  const { receipts } = useSession();
  const { mutate, isPending, error } = useMutation({
    async mutationFn(getPhotoUri: () => Promise<string | null>) {
      const uri = await getPhotoUri();
      if (uri) onCaptured(await receipts.capturePhoto(uri, replacedId));
    },
  });
  return {
    takePhoto: (camera) => mutate(() => camera.takePhoto()),
    pickPhoto: () => mutate(() => photos.pickPhoto()),
    isPending,
    error,
  };
}
