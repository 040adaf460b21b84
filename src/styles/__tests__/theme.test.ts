import { darkTheme, lightTheme } from '../theme';

const MIN_CONTRAST = 4.5;
const TINT_OPACITY = 0.125;
const TEXT_TONES = [
  'text',
  'textSecondary',
  'primary',
  'success',
  'warning',
  'error',
];

function parseColor(hexColor) {
  return hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16) / 255);
}

function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, background) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme.colors],
  ['dark', darkTheme.colors],
])('%s theme contrast', (_, colors) => {
  it.each([
    ...TEXT_TONES.map((tone) => [tone, 'background']),
    ...TEXT_TONES.map((tone) => [tone, 'surface']),
    ['onPrimary', 'primary'],
    ['onPrimary', 'error'],
    ['textSecondary', 'disabled'],
  ])('%s on %s reaches 4.5:1', (foreground, background) => {
    expect(
      getContrast(
        parseColor(colors[foreground]),
        parseColor(colors[background]),
      ),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  it.each(TEXT_TONES)('%s on its own tint reaches 4.5:1', (tone) => {
    const foreground = parseColor(colors[tone]);
    const tint = parseColor(colors.surface).map(
      (value, index) => value + (foreground[index] - value) * TINT_OPACITY,
    );

    expect(getContrast(foreground, tint)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
