/** Size tokens, in points. */

export const SPACING_SCALE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const CORNER_RADII = { tile: 12, control: 16, card: 20, sheet: 28, pill: 999 } as const;

export const SCREEN_GUTTER = SPACING_SCALE.xl;
export const MIN_TARGET_SIZE = 44;
export const BUTTON_HEIGHT = 56;

/** Centres content in a column on tablets. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: 560,
  alignSelf: 'center',
  paddingHorizontal: SCREEN_GUTTER,
} as const;
