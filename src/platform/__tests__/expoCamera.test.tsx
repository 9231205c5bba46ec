import { render } from '@testing-library/react-native';
import { Camera, CameraView, type PermissionResponse } from 'expo-camera';
import { expoCamera } from '@/platform/expoCamera';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(() => null),
}));

it.each([true, false])('resolves to %s when the permission response does', async (granted) => {
  jest
    .mocked(Camera.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted } as PermissionResponse);

  await expect(expoCamera.requestPermission()).resolves.toBe(granted);
});

it('previews the front camera without the microphone, and reports a failed start', () => {
  const onError = jest.fn();

  render(<expoCamera.Preview onError={onError} />);

  expect(CameraView).toHaveBeenCalledWith(
    expect.objectContaining({ facing: 'front', mute: true, onMountError: onError }),
    undefined,
  );
});
