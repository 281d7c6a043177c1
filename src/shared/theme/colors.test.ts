import { darkColors, gradeColors, lightColors, tones } from './colors';

const MINIMUM_TEXT_CONTRAST = 4.5;

const getLuminance = color => {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrast = (first, second) => {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const BACKGROUNDS = [
  'background',
  'surface',
  'surfaceMuted',
  'accentTint',
  'warningTint',
  'dangerTint',
];

const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'accent'].flatMap(text =>
    BACKGROUNDS.map(background => [text, background]),
  ),
  ...Object.values(tones).map(({ foreground, background }) => [foreground, background]),
  ['textSecondary', 'border'],
  ['onAccent', 'accent'],
  ['onHeader', 'header'],
  ['onHeaderSecondary', 'header'],
  ['onHeaderSecondary', 'cameraBackground'],
  ['onDestructive', 'destructive'],
  ['onSearchHit', 'searchHit'],
  ['onSearchHit', 'currentSearchHit'],
  ['onToast', 'toast'],
  ['toastAction', 'toast'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_themeName, colors) => {
  it.each(TEXT_PAIRS)('meets WCAG AA for %s on %s', (text, background) => {
    expect(getContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(
      MINIMUM_TEXT_CONTRAST,
    );
  });
});

it.each(Object.entries(gradeColors))('meets WCAG AA on the %s badge', (_grade, colors) => {
  expect(getContrast(colors.text, colors.background)).toBeGreaterThanOrEqual(MINIMUM_TEXT_CONTRAST);
});
