import { DARK_COLORS, LIGHT_COLORS } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_COLORS = ['text', 'secondaryText', 'primary', 'warning', 'error'];
const BACKGROUND_COLORS = ['background', 'surface', 'primaryContainer', 'warningContainer', 'errorContainer'];
const COLOR_PAIRS = [
  ['onPrimary', 'primary'],
  ...TEXT_COLORS.flatMap((foreground) => BACKGROUND_COLORS.map((background) => [foreground, background])),
];

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(hexColors: string[]) {
  const luminances = hexColors.map((hexColor) => getLuminance(hexColor) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

it.each([
  { theme: 'light', colors: LIGHT_COLORS },
  { theme: 'dark', colors: DARK_COLORS },
])('has no text colour with low contrast on any background of the $theme theme', ({ colors }) => {
  expect(COLOR_PAIRS.filter((pair) => getContrast(pair.map((name) => colors[name])) < MIN_TEXT_CONTRAST)).toEqual([]);
});
