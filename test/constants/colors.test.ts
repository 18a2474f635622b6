import {
  ACCENT_NAMES,
  applyOpacity,
  COVER_SCRIM_OPACITIES,
  createThemeColors,
  FROSTED_SURFACE_OPACITY,
  getTintColor,
  GRADIENTS,
  THEME_NAMES,
} from '@/constants/colors';

/** WCAG 2 level AA for text of any size. */
const MIN_CONTRAST_RATIO = 4.5;

function parseChannels(color) {
  return color.match(/\w\w/g).map((digits) => parseInt(digits, 16) / 255);
}

/** Returns the channels of `layers`, which are painted in order over the opaque first one. */
function compositeLayers(layers) {
  return layers.map(parseChannels).reduce((below, above) => {
    const alpha = above[3] ?? 1;
    return below.map((channel, index) => channel * (1 - alpha) + above[index] * alpha);
  });
}

function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(textColor, ...layers) {
  const luminances = [parseChannels(textColor), compositeLayers(layers)].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns the name and ratio of each of `textColors` whose contrast on `getLayers(color)` is too low. */
function findLowContrastColors(textColors, getLayers) {
  return Object.entries(textColors)
    .map(([name, color]) => ({ name, ratio: getContrastRatio(color, ...getLayers(color)) }))
    .filter(({ ratio }) => ratio < MIN_CONTRAST_RATIO);
}

test.each([
  ['#000000', ['#FFFFFF'], 21],
  ['#767676', ['#FFFFFF'], 4.54],
  ['#FFFFFF', ['#FFFFFF', '#00000089'], 4.54],
])('the contrast ratio of %s on %j is %d', (textColor, layers, expectedRatio) => {
  expect(getContrastRatio(textColor, ...layers)).toBeCloseTo(expectedRatio, 2);
});

describe.each(THEME_NAMES)('%s theme', (themeName) => {
  describe.each(ACCENT_NAMES)('%s accent', (accentName) => {
    const colors = createThemeColors(themeName, accentName);
    const { label, labelMuted, primary, perfect, good, miss, lanes } = colors;
    const neutralColors = { label, labelMuted };
    const textColors = { ...neutralColors, primary, perfect, good, miss, ...lanes };

    describe.each(['background', 'surface'])('on the %s', (baseName) => {
      const base = colors[baseName];

      test('every text colour reaches 4.5:1', () => {
        expect(findLowContrastColors(textColors, () => [base])).toEqual([]);
      });

      test('neutral text and the accent reach 4.5:1 on the tint of a selection', () => {
        expect(findLowContrastColors({ ...neutralColors, primary }, () => [base, colors.primaryTint])).toEqual([]);
      });
    });

    test.each(['#000000', '#FFFFFF'])('every text colour reaches 4.5:1 on its own tint over %s', (backdrop) => {
      expect(findLowContrastColors(textColors, (color) => [backdrop, getTintColor(color, themeName)])).toEqual([]);
    });

    test('neutral text reaches 4.5:1 on the raised surface', () => {
      expect(findLowContrastColors(neutralColors, () => [colors.surfaceRaised])).toEqual([]);
    });

    test.each(['#000000', '#FFFFFF'])('the text of a frosted panel reaches 4.5:1 over %s', (backdrop) => {
      const layers = [backdrop, applyOpacity(colors.surface, FROSTED_SURFACE_OPACITY)];
      expect(findLowContrastColors({ ...neutralColors, primary }, () => layers)).toEqual([]);
    });

    test.each(['#000000', '#FFFFFF'])('neutral text and grades reach 4.5:1 over a cover of %s', (cover) => {
      const layers = [cover, applyOpacity(colors.background, COVER_SCRIM_OPACITIES[themeName])];
      expect(findLowContrastColors({ ...neutralColors, perfect, good, miss }, () => layers)).toEqual([]);
    });

    test('the label of a primary button reaches 4.5:1', () => {
      expect(getContrastRatio(colors.onPrimary, primary)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    });
  });
});

test.each(Object.entries(GRADIENTS))('white text reaches 4.5:1 at the midpoint of the %s gradient', (_name, stops) => {
  expect(getContrastRatio('#FFFFFF', stops[0], applyOpacity(stops[1], 0.5))).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});
