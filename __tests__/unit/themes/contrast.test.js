import { darkTheme, lightTheme } from '../../../src/themes';

const getLuminance = (hexColor) => {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

/** The contrast ratio of WCAG 2. */
const getContrastRatio = (...colors) => {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const TEXT_PAIRS = [
  ...['background', 'surface', 'card'].flatMap((background) =>
    ['text', 'textSecondary', 'link', 'error', 'success'].map((text) => [text, background]),
  ),
  ['text', 'header'],
  ['onPrimary', 'primary'],
  ['onSelected', 'selected'],
  ['white', 'errorHeader'],
  ['textSecondary', 'mapLand'],
  ['textSecondary', 'mapWater'],
];

test('both themes define the same colours and tones', () => {
  expect(Object.keys(darkTheme.colors)).toEqual(Object.keys(lightTheme.colors));
  expect(Object.keys(darkTheme.tones)).toEqual(Object.keys(lightTheme.tones));
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors, tones }) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.entries(tones))('tone %s has a contrast of at least 4.5', (_tone, tone) => {
    expect(getContrastRatio(tone.text, tone.background)).toBeGreaterThanOrEqual(4.5);
    expect(getContrastRatio(colors.link, tone.background)).toBeGreaterThanOrEqual(4.5);
    expect(getContrastRatio(colors.textSecondary, tone.background)).toBeGreaterThanOrEqual(4.5);
    expect(getContrastRatio(colors.white, tone.solid)).toBeGreaterThanOrEqual(4.5);
  });

  test('a field border has a contrast of at least 3', () => {
    expect(getContrastRatio(colors.inputBorder, colors.background)).toBeGreaterThanOrEqual(3);
  });
});
