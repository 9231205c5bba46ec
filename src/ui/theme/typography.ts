import type { TextStyle } from 'react-native';

/** One family per weight: Android replaces a loaded font with the system's under `fontWeight`. */
export const FONT_FAMILIES = {
  display: 'BarlowCondensed_800ExtraBold_Italic',
  medium: 'Figtree_500Medium',
  semiBold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  extraBold: 'Figtree_800ExtraBold',
};

type TypeStyle = { style: TextStyle; maxFontSizeMultiplier: number };

function createTextStyle(
  weight: keyof typeof FONT_FAMILIES,
  fontSize: number,
  lineHeight: number,
  extraStyle?: TextStyle,
): TypeStyle {
  return {
    style: { fontFamily: FONT_FAMILIES[weight], fontSize, lineHeight, ...extraStyle },
    maxFontSizeMultiplier: 2,
  };
}

/**
 * A phone clips glyphs at the view's bounds. The padding holds what overflows a tight line
 * (accented capitals, the italic overhang), and the negative margin removes it from the layout.
 */
function createDisplayStyle(fontSize: number, maxFontSizeMultiplier: number): TypeStyle {
  const topOverflow = Math.round(fontSize * 0.2);
  return {
    style: {
      fontFamily: FONT_FAMILIES.display,
      fontSize,
      lineHeight: fontSize,
      textTransform: 'uppercase',
      paddingTop: topOverflow,
      marginTop: -topOverflow,
      paddingRight: Math.max(4, Math.round(fontSize * 0.06)),
    },
    maxFontSizeMultiplier,
  };
}

/**
 * A single line of digits at the font's own line height (1.2 em), which every platform lays out
 * alike. The margins trim the box to 1 em with the digits centered in it.
 */
function createNumeralStyle(fontSize: number): TypeStyle {
  return {
    style: {
      ...createDisplayStyle(fontSize, 1).style,
      lineHeight: fontSize * 1.2,
      fontVariant: ['tabular-nums'],
      paddingTop: 0,
      marginTop: fontSize * -0.15,
      marginBottom: fontSize * -0.05,
    },
    maxFontSizeMultiplier: 1,
  };
}

export const TYPE_SCALE = {
  restTimer: createNumeralStyle(160),
  shareDuration: createNumeralStyle(132),
  workTimer: createNumeralStyle(100),
  compactTimer: createNumeralStyle(64),
  reward: createDisplayStyle(84, 1),
  stateTitle: createDisplayStyle(64, 1),
  duration: createDisplayStyle(50, 1.1),
  exerciseName: createDisplayStyle(44, 1.2),
  screenTitle: createDisplayStyle(40, 1.2),
  heroTitle: createDisplayStyle(36, 1.2),
  sheetTitle: createDisplayStyle(32, 1.3),
  section: createDisplayStyle(24, 1.5),
  numeral: createDisplayStyle(20, 1.6),
  cue: { ...createTextStyle('semiBold', 22, 27), maxFontSizeMultiplier: 1.5 },
  buttonLarge: { ...createTextStyle('extraBold', 22, 28), maxFontSizeMultiplier: 1.3 },
  heading: createTextStyle('extraBold', 18, 24),
  lead: createTextStyle('semiBold', 18, 24),
  button: { ...createTextStyle('extraBold', 17, 22), maxFontSizeMultiplier: 1.6 },
  body: createTextStyle('medium', 16, 22),
  bodyStrong: createTextStyle('bold', 16, 21),
  bodyCompact: createTextStyle('medium', 15, 20),
  bodyCompactStrong: createTextStyle('bold', 15, 20),
  small: createTextStyle('medium', 14, 19),
  smallStrong: createTextStyle('bold', 14, 19),
  label: createTextStyle('bold', 13, 17),
  caption: createTextStyle('medium', 12, 16),
  captionStrong: createTextStyle('bold', 12, 16),
  overline: {
    ...createTextStyle('extraBold', 12, 16, { letterSpacing: 1, textTransform: 'uppercase' }),
    maxFontSizeMultiplier: 1.5,
  },
};

export type TextVariant = keyof typeof TYPE_SCALE;
