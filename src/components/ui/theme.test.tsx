import { darkTheme, lightTheme, toneColors } from './theme';

/** WCAG 2 relative luminance of `#RRGGBB`. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('keeps a text contrast of 4.5 in the %s theme', (_, { colors, doorColors }) => {
  const tones = Object.values(toneColors);
  const pairs = [
    ...tones.map(({ foreground, background }) => [colors[foreground], colors[background]]),
    ...tones.map(({ foreground }) => [colors[foreground], colors.background]),
    ...tones.map(({ foreground }) => [colors[foreground], colors.surface]),
    ...doorColors.map((fill) => [colors.text, fill]),
    [colors.onPrimary, colors.primary],
    [colors.primarySurface, colors.text],
  ];
  expect(pairs.filter((pair) => getContrastRatio(pair) < 4.5)).toEqual([]);
});
