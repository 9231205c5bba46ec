import { collectGraphemes } from 'unicode-segmenter/grapheme';

function countCommonPrefix(left: string[], right: string[]): number {
  const mismatchIndex = left.findIndex((grapheme, index) => grapheme !== right[index]);
  return mismatchIndex === -1 ? left.length : mismatchIndex;
}

/**
 * Applies the edit from `previousText` to `editedText` within `maxGraphemeCount`. Only the
 * inserted text is shortened, so typing in the middle of a full field keeps the field's tail.
 */
export function limitGraphemes(
  previousText: string,
  editedText: string,
  maxGraphemeCount: number,
): string {
  const edited = collectGraphemes(editedText);
  if (edited.length <= maxGraphemeCount) {
    return editedText;
  }
  const previous = collectGraphemes(previousText);
  const prefixLength = countCommonPrefix(previous, edited);
  const suffixLength = countCommonPrefix(
    previous.slice(prefixLength).reverse(),
    edited.slice(prefixLength).reverse(),
  );
  const headLength = Math.max(prefixLength, maxGraphemeCount - suffixLength);
  return [...edited.slice(0, headLength), ...edited.slice(edited.length - suffixLength)].join('');
}
