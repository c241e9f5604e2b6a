import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import type { CameraPreviewProps, CameraService } from '../deviceInterfaces';

function CameraPreview({ ref, isTorchOn, style, onReady, onError }: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('takePhoto was called after the camera preview unmounted');
      const { uri } = await cameraRef.current.takePictureAsync({ quality: 0.9 });
      return uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={style}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const expoCameraService: CameraService = {
  async requestPermission() {
    // A request pauses the Android activity even without a prompt, which would fire the AppState listeners.
    if ((await Camera.getCameraPermissionsAsync()).granted) return true;
    return (await Camera.requestCameraPermissionsAsync()).granted;
  },
  Preview: CameraPreview,
};
