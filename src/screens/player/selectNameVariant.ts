import { TYPE_SCALE, type TextVariant } from '@/ui/theme/typography';

/** In descending order of size. */
const NAME_VARIANTS = ['exerciseName', 'heroTitle', 'sheetTitle', 'section'] as const;
/** The mean width of a display capital, with a margin for wide letters. */
const CHARACTER_WIDTH_EM = 0.49;

export type TextBox = { width: number; height: number };

/** Returns Infinity when a word is longer than a line. */
function countLines(words: string[], charactersPerLine: number): number {
  let lineCount = 0;
  let freeCharacterCount = 0;
  for (const { length } of words) {
    if (length > charactersPerLine) {
      return Infinity;
    }
    if (length > freeCharacterCount) {
      lineCount += 1;
      freeCharacterCount = charactersPerLine;
    }
    freeCharacterCount -= length + 1;
  }
  return lineCount;
}

/**
 * Returns the largest variant at which `name` fits `box` with every word whole.
 * `adjustsFontSizeToFit` cannot do this: on several lines it breaks a word before it shrinks.
 */
export function selectNameVariant(name: string, box: TextBox): TextVariant {
  const fittingVariant = NAME_VARIANTS.find((variant) => {
    const fontSize = Number(TYPE_SCALE[variant].style.fontSize);
    const charactersPerLine = Math.floor(box.width / (fontSize * CHARACTER_WIDTH_EM));
    return countLines(name.split(' '), charactersPerLine) * fontSize <= box.height;
  });
  return fittingVariant ?? 'numeral';
}
