// The mark, in a 100 × 100 view box: a "j" of two track lanes and a ball.

export const LOGO_LANES = {
  d: 'M51.5 38V57A13 13 0 0 1 38.5 70H19M70 38V57A31.5 31.5 0 0 1 38.5 88.5H19',
  strokeWidth: '14',
  transform: 'translate(10 1) skewX(-9)',
};

export const LOGO_BALL = { cx: '69', cy: '18', r: '15.5' };
