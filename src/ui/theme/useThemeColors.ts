import { useContext } from 'react';

import { PALETTE, type ThemeColors } from './palette';
import { ThemeContext } from './ThemeContext';

export function useThemeColors(): ThemeColors {
  return PALETTE[useContext(ThemeContext)];
}
