import { PALETTE } from '../palette';
import { SURFACES } from '../surfaces';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_OUTLINE_CONTRAST = 3;

const PAGE_FILLS = ['background', 'surface', 'surfaceMuted'];
const INVERSE_FILLS = ['surfaceInverse', 'surfaceInverseRaised', 'ink', 'inkRay', 'toast'];
const BLOCK_FILLS = ['blockWarmup', 'blockStrength', 'blockPlyo', 'blockCooldown'];

const FILLS_BY_TEXT_TOKEN = {
  textPrimary: [...PAGE_FILLS, 'track', 'accentMuted'],
  textSecondary: [...PAGE_FILLS, 'track'],
  textOnInverse: INVERSE_FILLS,
  textOnInverseSecondary: INVERSE_FILLS,
  accent: INVERSE_FILLS,
  accentText: [...PAGE_FILLS, 'accentMuted'],
  onAccent: ['accentRay', ...BLOCK_FILLS],
  onSelected: ['selected'],
  onSelectedIcon: ['selected'],
  onChecked: ['checked'],
  danger: [...PAGE_FILLS, 'dangerMuted'],
  onDanger: ['danger'],
  blockWarmupText: PAGE_FILLS,
  blockStrengthText: PAGE_FILLS,
  blockPlyoText: PAGE_FILLS,
  blockCooldownText: PAGE_FILLS,
  white: ['chartBar'],
};

const TEXT_PAIRS = [
  ...Object.entries(FILLS_BY_TEXT_TOKEN).flatMap(([text, fills]) =>
    fills.map((fill) => [text, fill]),
  ),
  ...Object.values(SURFACES).flatMap(({ primary, secondary, fill, control }) =>
    [primary, secondary].flatMap((text) => [
      [text, fill],
      [text, control],
    ]),
  ),
];

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors: string[]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTE))('%s theme', (_theme, colors: Record<string, string>) => {
  test.each(TEXT_PAIRS)(
    '%s on %s has a contrast of at least 4.5:1',
    (text: string, fill: string) => {
      expect(getContrastRatio(colors[text], colors[fill])).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );

  test.each(PAGE_FILLS)('a control outline on %s has a contrast of at least 3:1', (fill) => {
    expect(getContrastRatio(colors.borderStrong, colors[fill])).toBeGreaterThanOrEqual(
      MIN_OUTLINE_CONTRAST,
    );
  });
});
