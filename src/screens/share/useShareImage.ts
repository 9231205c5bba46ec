import { useCallback, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { useServices } from '@/hooks/useServices';

const IMAGE_SIZE = { width: 1080, height: 1350 };

export type ShareFailure = 'captureFailed' | 'shareFailed';

/** Returns a function that captures the card and opens the system share sheet with the image. */
export function useShareImage(
  cardRef: RefObject<View | null>,
  onFailure: (failure: ShareFailure) => void,
): () => Promise<void> {
  const { sharing } = useServices();
  // Android rejects a second share request while one is pending.
  const isPendingRef = useRef(false);
  const imageUriRef = useRef<string>(undefined);

  return useCallback(async () => {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    try {
      imageUriRef.current ??= await sharing.captureImage(cardRef, IMAGE_SIZE);
      // The card is unmounted if the athlete closed the screen during the capture.
      if (cardRef.current) {
        await sharing.shareImage(imageUriRef.current);
      }
    } catch {
      if (cardRef.current) {
        onFailure(imageUriRef.current === undefined ? 'captureFailed' : 'shareFailed');
      }
    } finally {
      isPendingRef.current = false;
    }
  }, [cardRef, onFailure, sharing]);
}
