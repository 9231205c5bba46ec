import { PALETTE } from '@/ui/theme/palette';

export type MedalCategory = 'streak' | 'variety' | 'intensity' | 'consistency';
export type MedalTier = 'bronze' | 'silver' | 'gold';

/** Paths in a 100 × 100 view box, centered on (50, 48). */
export const MEDAL_SHAPES: Record<MedalCategory, { rim: string; face: string; ribbons?: string }> =
  {
    streak: {
      rim: 'M50 4L59.7 11.8L72 9.9L76.5 21.5L88.1 26L86.2 38.3L94 48L86.2 57.7L88.1 70L76.5 74.5L72 86.1L59.7 84.2L50 92L40.3 84.2L28 86.1L23.5 74.5L11.9 70L13.8 57.7L6 48L13.8 38.3L11.9 26L23.5 21.5L28 9.9L40.3 11.8z',
      face: 'M50 16.8a31.2 31.2 0 1 1 0 62.4a31.2 31.2 0 0 1 0 -62.4z',
    },
    variety: {
      rim: 'M50 4L88.1 26L88.1 70L50 92L11.9 70L11.9 26z',
      face: 'M50 12.8L80.5 30.4L80.5 65.6L50 83.2L19.5 65.6L19.5 30.4z',
    },
    intensity: {
      rim: 'M50 5L87 15V48C87 69 70 84 50 92 30 84 13 69 13 48V15z',
      face: 'M50 13.6L79.6 21.6V48C79.6 64.8 66 76.8 50 83.2 34 76.8 20.4 64.8 20.4 48V21.6z',
    },
    consistency: {
      rim: 'M50 8a40 40 0 1 1 0 80a40 40 0 0 1 0 -80z',
      face: 'M50 16a32 32 0 1 1 0 64a32 32 0 0 1 0 -64z',
      ribbons: 'M20 62L5 88l13-1 6 12 16-24zM80 62l15 26-13-1-6 12-16-24z',
    },
  };

const { accent, ink, textSecondary, white } = PALETTE.light;

const TIER_COLORS = {
  bronze: { rimLight: '#F0B584', rim: '#CF8549', rimDark: '#96562A' },
  silver: { rimLight: '#DDE3EC', rim: '#AEB8C7', rimDark: '#6F7A8C' },
  gold: { rimLight: '#FFDD55', rim: '#F2B313', rimDark: '#AD7403' },
};

const CATEGORY_COLORS = {
  streak: { faceLight: '#E8392E', face: '#BB2019', glyph: white },
  variety: { faceLight: '#12A06B', face: '#0A7A50', glyph: white },
  intensity: { faceLight: '#2759E0', face: '#1A3FAB', glyph: white },
  consistency: { faceLight: '#30343F', face: ink, glyph: accent },
};

export const LOCKED_MEDAL_COLORS = {
  light: {
    rimLight: '#DEDAD2',
    rim: '#D2CDC3',
    rimDark: '#BDB8AD',
    faceLight: '#F1EEE9',
    face: '#E9E5DE',
    glyph: '#8B867C',
    ribbons: '#D2CDC3',
    label: textSecondary,
  },
  dark: {
    rimLight: '#3D414C',
    rim: '#343842',
    rimDark: '#2A2D35',
    faceLight: '#262930',
    face: '#21242A',
    glyph: '#80848E',
    ribbons: '#343842',
    label: PALETTE.dark.textOnInverseSecondary,
  },
};

export type MedalColors = typeof LOCKED_MEDAL_COLORS.light;

export function getMedalColors(category: MedalCategory, tier: MedalTier): MedalColors {
  return { ...TIER_COLORS[tier], ...CATEGORY_COLORS[category], ribbons: '#B9DB1F', label: ink };
}
