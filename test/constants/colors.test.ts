import {
  ACCENT_GRADIENT,
  COLOR_TOKENS,
  CRAVING_COLORS,
  type ColorName,
} from '../../src/constants/colors';

/** The relative luminance of WCAG 2. */
function computeLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function computeContrast(...colors: [string, string]): number {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background] as const),
  );
}

const TEXT_PAIRS = [
  ...listPairs(
    ['text', 'textSecondary', 'primary', 'success', 'warning', 'danger'],
    ['background', 'surface', 'surfaceRaised', 'surfaceMuted'],
  ),
  ...listPairs(['text', 'textSecondary'], ['primarySoft', 'successSoft', 'warningSoft']),
  ...listPairs(['primary'], ['primarySoft']),
  ...listPairs(['success'], ['successSoft']),
  ...listPairs(['warning'], ['warningSoft']),
  ...listPairs(['onPrimary'], ['primary']),
  ...listPairs(['onBright'], ['onAccent']),
];
const MARK_PAIRS = listPairs(
  ['chartPrimary', 'chartSuccess', 'chartWarning', 'outline'],
  ['surface', 'background'],
);

describe.each(Object.entries(COLOR_TOKENS))('%s theme', (_themeName, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has a text contrast of 4.5', (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(MARK_PAIRS)('%s on %s has a mark contrast of 3', (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
  });
});

test.each([
  ...ACCENT_GRADIENT.map((stop) => ['onAccent', stop] as const),
  ...CRAVING_COLORS.backgroundGradient.map((stop) => ['onAccentSecondary', stop] as const),
  ...CRAVING_COLORS.circleGradient.map((stop) => ['onBright', stop] as const),
])('%s on the gradient stop %s has a text contrast of 4.5', (foreground, stop) => {
  expect(computeContrast(COLOR_TOKENS.light[foreground], stop)).toBeGreaterThanOrEqual(4.5);
});
