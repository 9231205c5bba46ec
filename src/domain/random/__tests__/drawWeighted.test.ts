import { drawWeighted } from '../drawWeighted';

const OPTIONS = [
  { name: 'first', weight: 1 },
  { name: 'second', weight: 2 },
  { name: 'third', weight: 1 },
];

function drawName(options: typeof OPTIONS, randomValue: number) {
  return drawWeighted(
    options,
    ({ weight }) => weight,
    () => randomValue,
  )?.name;
}

it.each([
  [0, 'first'],
  [0.249, 'first'],
  [0.25, 'second'],
  [0.749, 'second'],
  [0.75, 'third'],
  [1 - Number.EPSILON, 'third'],
])('maps the random value %d to the %s option', (randomValue, expectedName) => {
  expect(drawName(OPTIONS, randomValue)).toBe(expectedName);
});

it('returns undefined when there are no options', () => {
  expect(drawName([], 0)).toBeUndefined();
});
