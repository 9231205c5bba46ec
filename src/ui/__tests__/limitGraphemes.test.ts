import { limitGraphemes } from '../limitGraphemes';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

test('keeps 19 letters and a family emoji whole within a limit of 20', () => {
  const nickname = 'a'.repeat(19) + FAMILY_EMOJI;

  expect(limitGraphemes('', nickname, 20)).toBe(nickname);
});

test('keeps one whole emoji of two that follow 139 letters within a limit of 140', () => {
  const letters = 'a'.repeat(139);

  expect(limitGraphemes('', letters + FAMILY_EMOJI + FAMILY_EMOJI, 140)).toBe(
    letters + FAMILY_EMOJI,
  );
});

test.each([
  ['start', 'Xabcde'],
  ['middle', 'abXcde'],
  ['end', 'abcdeX'],
])('ignores a letter typed at the %s of a full field', (_position, editedText) => {
  expect(limitGraphemes('abcde', editedText, 5)).toBe('abcde');
});

test('shortens a paste in the middle and keeps the tail', () => {
  expect(limitGraphemes('abc', 'aWXYZbc', 5)).toBe('aWXbc');
});

test('shortens a paste that replaces a selection', () => {
  expect(limitGraphemes('abcde', 'aWXYZde', 5)).toBe('aWXde');
});

test('accepts a combining accent on the last letter of a full field', () => {
  expect(limitGraphemes('abcde', 'abcde\u0301', 5)).toBe('abcde\u0301');
});

test('deletes one letter at a time from text that is already over the limit', () => {
  expect(limitGraphemes('abcdefg', 'abcefg', 5)).toBe('abcefg');
});
