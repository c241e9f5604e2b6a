import { render, screen } from '@testing-library/react-native';
import { PermissionStatus, type PermissionResponse } from 'expo';
import { Camera, CameraView } from 'expo-camera';
import { createRef } from 'react';
import type { CameraHandle } from '../deviceInterfaces';
import { expoCameraService } from './expoCameraService';

const GRANTED: PermissionResponse = {
  status: PermissionStatus.GRANTED,
  granted: true,
  canAskAgain: true,
  expires: 'never',
};
const DENIED = { ...GRANTED, status: PermissionStatus.DENIED, granted: false };

const getPermission = jest.spyOn(Camera, 'getCameraPermissionsAsync');
const requestPermission = jest.spyOn(Camera, 'requestCameraPermissionsAsync');

function renderPreview() {
  const props = { ref: createRef<CameraHandle>(), onReady: jest.fn(), onError: jest.fn() };
  render(<expoCameraService.Preview {...props} isTorchOn style={null} />);
  return props;
}

it('does not request a permission that is already granted', async () => {
  getPermission.mockResolvedValue(GRANTED);

  expect(await expoCameraService.requestPermission()).toBe(true);
  expect(requestPermission).not.toHaveBeenCalled();
});

it.each([GRANTED, DENIED])('returns $granted when the prompt ends as $status', async (response) => {
  getPermission.mockResolvedValue({ ...DENIED, status: PermissionStatus.UNDETERMINED });
  requestPermission.mockResolvedValue(response);

  expect(await expoCameraService.requestPermission()).toBe(response.granted);
});

it('returns the URI of the captured photo', async () => {
  jest
    .spyOn(CameraView.prototype, 'takePictureAsync')
    .mockImplementation(
      jest.fn().mockResolvedValue({ uri: 'file:///photo.jpg', width: 3024, height: 4032, format: 'jpg' }),
    );
  const { ref } = renderPreview();

  expect(await ref.current?.takePhoto()).toBe('file:///photo.jpg');
});

it('connects the torch and the callbacks to the back camera', () => {
  const { onReady, onError } = renderPreview();

  expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject({
    facing: 'back',
    enableTorch: true,
    onCameraReady: onReady,
    onMountError: onError,
  });
});
