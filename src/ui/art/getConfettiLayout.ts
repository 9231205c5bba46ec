type ConfettiLayout = { x: number; y: number; rotationDeg: number };

// The steps of the R2 low-discrepancy sequence, which scatters points evenly with no randomness.
const X_STEP = 0.7548776662;
const Y_STEP = 0.569840291;

/** The position of the piece at `index`, with `x` and `y` as fractions of the area. */
export function getConfettiLayout(index: number): ConfettiLayout {
  return {
    x: (0.5 + X_STEP * index) % 1,
    y: (0.5 + Y_STEP * index) % 1,
    rotationDeg: ((index * 47) % 110) - 55,
  };
}
