import { THEMES } from '../tokens';

const WCAG_AA_RATIO = 4.5;

const BACKGROUNDS_BY_FOREGROUND = {
  text: ['background', 'surface', 'surfaceInset', 'navigationBarBackground', 'neutralButton'],
  textSecondary: ['background', 'surface', 'surfaceInset', 'primaryContainer', 'accentContainer'],
  primary: ['background', 'surface', 'primaryContainer', 'tonalButton', 'surfaceButton'],
  accent: ['surface', 'accentContainer'],
  warning: ['surface', 'warningContainer', 'surfaceButton'],
  error: ['surface', 'errorContainer', 'surfaceButton'],
  onPrimary: ['primary'],
  onAccent: ['accent'],
  onDanger: ['danger'],
  onPrimaryContainer: ['primaryContainer'],
  onAccentContainer: ['accentContainer'],
  onInverseSurface: ['inverseSurface'],
  inversePrimary: ['inverseSurface'],
};

function getLuminance(color: string) {
  const [red, green, blue] = [...Buffer.from(color.slice(1), 'hex')]
    .map((channel) => channel / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(a: string, b: string) {
  const ratio = (getLuminance(a) + 0.05) / (getLuminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

test.each(Object.values(THEMES))('text in the $scheme theme meets WCAG AA', ({ colors }) => {
  const failingPairs = Object.entries(BACKGROUNDS_BY_FOREGROUND)
    .flatMap(([foreground, backgrounds]) =>
      backgrounds.map((background) => [foreground, background]),
    )
    .filter(
      ([foreground, background]) =>
        getContrastRatio(colors[foreground], colors[background]) < WCAG_AA_RATIO,
    );

  expect(failingPairs).toEqual([]);
});
