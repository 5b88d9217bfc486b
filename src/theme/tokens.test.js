import { AVATAR_COLORS, DARK_COLORS, LIGHT_COLORS, TONES } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_OUTLINE_CONTRAST = 3;

const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'primary', 'accent', 'success', 'warning', 'error'].flatMap(
    (color) => ['background', 'surface', 'fill'].map((background) => [color, background]),
  ),
  ...Object.values(TONES).map(({ color, tint }) => [color, tint]),
  ['onAccent', 'accent'],
  ['onPrimary', 'primary'],
];

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((hexByte) => parseInt(hexByte, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (name, colors) => {
  test.each(TEXT_PAIRS)('has readable %s on %s', (color, background) => {
    expect(computeContrast(colors[color], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(colors.heroGradient)(
    'has readable secondary text on the gradient stop %s',
    (background) => {
      expect(computeContrast(colors.onHeroSecondary, background)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );

  test('has visible field outlines', () => {
    expect(computeContrast(colors.inputBorder, colors.surface)).toBeGreaterThanOrEqual(
      MIN_OUTLINE_CONTRAST,
    );
  });
});

test.each(AVATAR_COLORS)('initials in $color are readable on $tint', ({ color, tint }) => {
  expect(computeContrast(color, tint)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
