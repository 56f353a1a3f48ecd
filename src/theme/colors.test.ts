import { darkColors, lightColors } from './colors';

// WCAG 2 relative luminance.
function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first, second) {
  const luminances = [first, second].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s palette', (_name, colors) => {
  test.each([
    ['text', 'card'],
    ['secondaryText', 'screen'],
    ['secondaryText', 'searchField'],
    ['secondaryText', 'shortcutBlue'],
    ['onPrimary', 'primary'],
    ['onPrimary', 'blocking'],
    ['primary', 'primaryTint'],
    ['success', 'successTint'],
    ['advisory', 'advisoryTint'],
    ['blocking', 'blockingTint'],
    ['info', 'infoTint'],
  ])('gives %s on %s a contrast of 4.5', (foreground, background) => {
    expect(
      computeContrast(colors[foreground], colors[background]),
    ).toBeGreaterThanOrEqual(4.5);
  });
});
