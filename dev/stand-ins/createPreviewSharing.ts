import { captureRef } from 'react-native-view-shot';
import type { SharingService } from '@/services/services';

/** Shows the captured image where a phone would open its share sheet. A click closes it. */
function showShareSheet(uri: string): Promise<void> {
  const image = Object.assign(new Image(), { src: uri, alt: 'Shared image' });
  image.style.cssText = `position: fixed; inset: 0; box-sizing: border-box; width: 100%;
    height: 100%; padding: 40px; object-fit: contain; background: #000c; cursor: pointer`;
  document.body.append(image);

  return new Promise((resolve) => {
    image.addEventListener('click', () => {
      image.remove();
      resolve();
    });
  });
}

export function createPreviewSharing(isAvailable: boolean): SharingService {
  return {
    captureImage: (viewRef, size) => captureRef(viewRef, { ...size, result: 'data-uri' }),
    shareImage: (uri) =>
      isAvailable ? showShareSheet(uri) : Promise.reject(new Error('Sharing is unavailable')),
    // A data URI leaves no file.
    deleteCapturedImages: () => undefined,
  };
}
