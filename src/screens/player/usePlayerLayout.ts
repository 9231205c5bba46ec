import { useWindowDimensions } from 'react-native';

const SCREEN_MARGIN = 16;

type PlayerLayout = {
  contentWidth: number;
  /** True when the header has no room for the Mirror label, or the controls for full size. */
  isNarrow: boolean;
  /** True when the work card needs the small ring, and the mirror's panels go side by side. */
  isCompact: boolean;
  /** True when rest has room for the large ring under its title. */
  isTall: boolean;
};

export function usePlayerLayout(): PlayerLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const isNarrow = width < 360 || fontScale > 1.3;
  return {
    contentWidth: width - 2 * SCREEN_MARGIN,
    isNarrow,
    isCompact: isNarrow || height < 660,
    isTall: !isNarrow && height >= 800,
  };
}
