import { useWindowDimensions } from 'react-native';
import { CONTENT_COLUMN, SCREEN_GUTTER, SPACING_SCALE } from '../constants/layout';
import { TEXT_PRESETS, type TextPreset } from '../constants/typography';

/** The average width of a character of the app's font, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.55;
const COLUMN_PADDING = 6;

/**
 * Returns a test of whether each of `texts` fits on one line of an equal column of a card. The
 * width is an estimate, because measuring the texts would take a second render.
 */
export function useCanFitEqualColumns(): (texts: string[], preset: TextPreset) => boolean {
  const { width, fontScale } = useWindowDimensions();
  const rowWidth =
    Math.min(width, CONTENT_COLUMN.maxWidth) - 2 * (SCREEN_GUTTER + SPACING_SCALE.lg);
  return (texts, preset) => {
    const characterWidth = TEXT_PRESETS[preset].fontSize * fontScale * CHARACTER_WIDTH_RATIO;
    const columnWidth = rowWidth / texts.length - COLUMN_PADDING;
    return texts.every((text) => text.length * characterWidth <= columnWidth);
  };
}
