/** One family name per weight: with `fontWeight`, Android falls back to the system font. */
export const FONT_FAMILIES = {
  medium: 'PlusJakartaSans_500Medium',
  semiBold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
} as const;

const { medium, semiBold, bold, extraBold } = FONT_FAMILIES;

export const TEXT_PRESETS = {
  display: { fontFamily: extraBold, fontSize: 60, lineHeight: 68, letterSpacing: -1.5 },
  numeral: { fontFamily: extraBold, fontSize: 36, lineHeight: 44, letterSpacing: -0.6 },
  title: { fontFamily: extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  subheading: { fontFamily: bold, fontSize: 17, lineHeight: 24 },
  bodyStrong: { fontFamily: bold, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: semiBold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: medium, fontSize: 15, lineHeight: 22 },
  captionStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  /** Chart axes and tab labels. */
  micro: { fontFamily: semiBold, fontSize: 11, lineHeight: 16 },
} as const;

export type TextPreset = keyof typeof TEXT_PRESETS;

/** Caps the system font scale of text that sits in a fixed shape, such as the ring or a chart. */
export const FIXED_SHAPE_FONT_SCALE = 1.2;

/** A title is already large; at this scale its longest word still fits a 320 pt screen. */
export const MAX_TITLE_FONT_SCALE = 1.4;

/** Caps buttons and the toast, which are pinned over the content and would leave it no room. */
export const PINNED_FONT_SCALE = 1.4;
