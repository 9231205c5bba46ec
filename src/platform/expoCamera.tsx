import { Camera, CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import type { CameraPreviewProps, CameraService } from '@/services/services';

/** `CameraView` gets no ref, so nothing can call its capture methods. */
function FrontCameraPreview({ onError }: CameraPreviewProps): ReactElement {
  return <CameraView facing="front" mute onMountError={onError} style={StyleSheet.absoluteFill} />;
}

export const expoCamera: CameraService = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  openSystemSettings: () => void Linking.openSettings(),
  Preview: FrontCameraPreview,
};
