import { colors } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;

/** The relative luminance of a six-digit hex `color`, as WCAG 2 defines it. */
function computeLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(lightColor, darkColor) {
  return (computeLuminance(lightColor) + 0.05) / (computeLuminance(darkColor) + 0.05);
}

test('white on #767676 has a contrast of 4.54', () => {
  expect(computeContrast('#FFFFFF', '#767676')).toBeCloseTo(4.54);
});

describe.each(['background', 'card', 'raised'])('on %s', (surfaceName) => {
  test.each([
    'text',
    'secondaryText',
    'accent',
    'success',
    'danger',
    'dry',
    'damp',
    'puddles',
    'soaked',
    'unknown',
    'rain',
    'wind',
  ])('%s has a contrast of at least 4.5', (colorName) => {
    expect(computeContrast(colors[colorName], colors[surfaceName])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
