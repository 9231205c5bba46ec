import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { createMMKV, type MMKV } from 'react-native-mmkv';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import type { SharingService } from '@/services/services';

/** Its keys are the URIs of captured images, so that a later launch can still delete the files. */
function openCaptureIndex(): MMKV {
  return createMMKV({ id: 'jumpset-captures', recoveryStrategy: 'recover-on-error' });
}

function deleteCapturedImages(): void {
  const captureIndex = openCaptureIndex();
  captureIndex.getAllKeys().forEach(releaseCapture);
  captureIndex.clearAll();
}

export const expoSharing: SharingService = {
  captureImage: async (viewRef, { width, height }) => {
    // The app that receives an image may read it late, so it is kept until the next capture.
    deleteCapturedImages();
    // view-shot reads the size as points on iOS and as pixels on Android.
    const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const uri = await captureRef(viewRef, { width: width / scale, height: height / scale });
    openCaptureIndex().set(uri, true);
    return uri;
  },
  shareImage: (uri) => shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' }),
  deleteCapturedImages,
};
