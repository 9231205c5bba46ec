import type { ColorToken } from './palette';

/** The roles whose color depends on the surface behind a component. */
export type SurfaceRole = 'primary' | 'secondary' | 'control' | 'trackFill' | 'divider';

export type Surface = 'background' | 'surface' | 'inverse' | 'accent';

export const SURFACES: Record<Surface, Record<SurfaceRole | 'fill', ColorToken>> = {
  background: {
    fill: 'background',
    primary: 'textPrimary',
    secondary: 'textSecondary',
    control: 'surface',
    trackFill: 'track',
    divider: 'track',
  },
  surface: {
    fill: 'surface',
    primary: 'textPrimary',
    secondary: 'textSecondary',
    control: 'surfaceMuted',
    trackFill: 'track',
    divider: 'border',
  },
  inverse: {
    fill: 'surfaceInverse',
    primary: 'textOnInverse',
    secondary: 'textOnInverseSecondary',
    control: 'surfaceInverseRaised',
    trackFill: 'surfaceInverseRaised',
    divider: 'surfaceInverseRaised',
  },
  accent: {
    fill: 'accent',
    primary: 'onAccent',
    secondary: 'onAccentSecondary',
    control: 'accentControl',
    trackFill: 'accentTrack',
    divider: 'accentTrack',
  },
};
