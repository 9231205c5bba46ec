import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_BOTTOM_INSET = 12;

/** The bottom safe-area inset, with a margin for phones that have none. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_INSET);
}
