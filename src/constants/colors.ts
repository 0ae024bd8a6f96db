/** Colour tokens. The `chart` tokens are for marks only: they are below 4.5:1 as text. */

const LIGHT_COLORS = {
  background: '#F5F5FB',
  surface: '#FFFFFF',
  /** The toast, which a shadow cannot lift off a dark card. */
  surfaceRaised: '#FFFFFF',
  surfaceMuted: '#ECECF6',
  border: '#E3E3F0',
  outline: '#82849F',
  text: '#17172E',
  textSecondary: '#585A76',
  primary: '#5348E0',
  primarySoft: '#EBE9FF',
  onPrimary: '#FFFFFF',
  success: '#0A7363',
  successSoft: '#DDF5F0',
  warning: '#96520A',
  warningSoft: '#FDEFD9',
  /** For erasing and form errors only, never for smoking. */
  danger: '#BE2A3B',
  chartPrimary: '#6C63FF',
  chartSuccess: '#12947F',
  chartWarning: '#BF7415',
  /** Text on `ACCENT_GRADIENT` and on the craving screen. */
  onAccent: '#FFFFFF',
  /** Secondary text on the craving screen. */
  onAccentSecondary: '#D3D1F7',
  /** Text on the breathing circle and on a white button. */
  onBright: '#1B1852',
};

export type ColorTokens = typeof LIGHT_COLORS;
export type ColorName = keyof ColorTokens;
export type ThemeName = 'light' | 'dark';

export const COLOR_TOKENS: Record<ThemeName, ColorTokens> = {
  light: LIGHT_COLORS,
  dark: {
    ...LIGHT_COLORS,
    background: '#0F0F1C',
    surface: '#1B1B30',
    surfaceRaised: '#30305A',
    surfaceMuted: '#282844',
    border: '#2C2C48',
    outline: '#8081A4',
    text: '#F4F4FC',
    textSecondary: '#AAABC9',
    primary: '#ABA5FF',
    primarySoft: '#2B2858',
    onPrimary: '#0F0F1C',
    success: '#5CDCC5',
    successSoft: '#123A39',
    warning: '#F6BE73',
    warningSoft: '#3D2E1B',
    danger: '#FF97A1',
    chartPrimary: '#8B84FF',
    chartSuccess: '#43CFBA',
    chartWarning: '#F0A94B',
  },
};

// The colours below are the same in both themes.
export const ACCENT_GRADIENT = ['#665CF5', '#4338CA'] as const;
/** The background of a pill on `ACCENT_GRADIENT`. */
export const ACCENT_PILL_COLOR = '#3A329E';
export const ACCENT_SHADOW = '0px 8px 18px rgba(83, 72, 224, 0.28)';
export const OVERLAY_SHADOW = '0px 10px 28px rgba(10, 10, 30, 0.24)';
export const SCRIM_COLOR = 'rgba(8, 8, 22, 0.6)';

export const LOGO_COLORS = {
  gradient: ['#7A71FF', '#4338CA'],
  bar: '#FFFFFF',
  dot: '#5CF0D5',
} as const;

export const CRAVING_COLORS = {
  backgroundGradient: ['#3A329E', '#1B1852', '#0F0F2A'],
  circleGradient: ['#BDB8FF', '#6FE6D2'],
  halo: 'rgba(189, 184, 255, 0.12)',
  glow: '0px 0px 48px rgba(160, 152, 255, 0.55)',
  surface: 'rgba(255, 255, 255, 0.13)',
} as const;
