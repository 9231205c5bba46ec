/**
 * Returns one of `options`, with a probability proportional to its weight, or `undefined` when
 * `options` is empty. `random` returns a number in [0, 1).
 */
export function drawWeighted<Option>(
  options: readonly Option[],
  getWeight: (option: Option) => number,
  random: () => number,
): Option | undefined {
  const totalWeight = options.reduce((sum, option) => sum + getWeight(option), 0);
  const threshold = random() * totalWeight;
  let cumulativeWeight = 0;
  return options.find((option) => {
    cumulativeWeight += getWeight(option);
    return threshold < cumulativeWeight;
  });
}
