import { useColorScheme } from 'react-native';

import { PALETTE, type ThemeColors } from './palette';

/** The color tokens of the system's color scheme, for props that take no class name. */
export function useThemeColors(): ThemeColors {
  return useColorScheme() === 'dark' ? PALETTE.dark : PALETTE.light;
}
