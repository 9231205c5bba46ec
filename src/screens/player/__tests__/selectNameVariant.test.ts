import { selectNameVariant } from '@/screens/player/selectNameVariant';

const BOX = { width: 156, height: 100 };

it('uses the largest variant for a name that fits', () => {
  expect(selectNameVariant('Goblet Squat', BOX)).toBe('exerciseName');
});

it('shrinks a name until its longest word fits a line', () => {
  expect(selectNameVariant('Inchworm', BOX)).toBe('heroTitle');
});

it('shrinks a name until its lines fit the height', () => {
  expect(selectNameVariant('Frog Jump and Freeze', BOX)).toBe('sheetTitle');
});
