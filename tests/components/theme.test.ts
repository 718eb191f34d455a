import { darkTheme, lightTheme } from '../../src/components/theme';

function computeLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...colors) {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors }) => {
  test.each([
    ['text', 'background'],
    ['textSecondary', 'background'],
    ['textSecondary', 'surface'],
    ['textSecondary', 'neutralContainer'],
    ['onPrimary', 'primary'],
    ['onInverseSecondary', 'inverse'],
    ...['primary', 'ok', 'due', 'defect', 'alert'].flatMap((tone) => [
      [tone, 'surface'],
      [tone, `${tone}Container`],
    ]),
    ['primary', 'dueContainer'],
    ['primary', 'alertContainer'],
  ])('%s on %s meets the WCAG AA contrast ratio', (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
