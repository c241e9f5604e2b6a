import type { ImageSource } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../../../../contexts/AppContext';
import { useSession } from '../../../../contexts/SessionContext';
import { logFailure } from '../../../../services/logFailure';

/** The server's image for `mediaKey`, or else the queued photo. Null when there is neither. */
export function usePhotoSource(mediaKey?: string | null, photoFileName?: string | null): ImageSource | null {
  const { api } = useSession();
  const { photos } = useServices();
  const [localPhoto, setLocalPhoto] = useState<{ fileName: string; uri: string | null }>();

  useEffect(() => {
    if (!photoFileName) return;
    photos.getPhotoUri(photoFileName).then((uri) => setLocalPhoto({ fileName: photoFileName, uri }), logFailure);
  }, [photos, photoFileName]);

  const uri = localPhoto?.fileName === photoFileName ? localPhoto?.uri : null;
  return useMemo(() => {
    if (mediaKey) return api.getImageSource(`/media/${mediaKey}`);
    return uri ? { uri } : null;
  }, [api, mediaKey, uri]);
}
