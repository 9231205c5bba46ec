import { useContext } from 'react';

import { PALETTE, type ColorToken, type ThemeColors } from './palette';
import { SurfaceContext } from './SurfaceContext';
import { SURFACES, type Surface, type SurfaceRole } from './surfaces';
import { useThemeColors } from './useThemeColors';

/** A palette token, or a role that the enclosing surface resolves to a token. */
export type Color = ColorToken | SurfaceRole;

function isColorToken(color: Color): color is ColorToken {
  return color in PALETTE.light;
}

function resolveColor(color: Color, surface: Surface, colors: ThemeColors): string {
  return colors[isColorToken(color) ? color : SURFACES[surface][color]];
}

export function useColor(color: Color): string {
  return resolveColor(color, useContext(SurfaceContext), useThemeColors());
}
