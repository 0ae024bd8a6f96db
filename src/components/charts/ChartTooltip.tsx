import { View } from 'react-native';
import { CORNER_RADII, SPACING_SCALE } from '../../constants/layout';
import { FIXED_SHAPE_FONT_SCALE } from '../../constants/typography';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { AppText } from '../common/AppText';

interface ChartTooltipProps {
  title: string;
  text: string;
  /** The horizontal position, from 0 to 1. The tooltip never leaves the width of the card. */
  position: number;
}

/** The values of the touched day, over the top of the card, where the finger does not cover them. */
export function ChartTooltip({ title, text, position }: ChartTooltipProps) {
  const styles = useStyles();
  const textProps = { color: 'surface', maxFontSizeMultiplier: FIXED_SHAPE_FONT_SCALE } as const;
  return (
    <View style={styles.track}>
      <View style={{ flexGrow: position }} />
      <View style={styles.bubble}>
        <AppText preset="micro" {...textProps}>
          {title}
        </AppText>
        <AppText preset="captionStrong" {...textProps}>
          {text}
        </AppText>
      </View>
      <View style={{ flexGrow: 1 - position }} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    position: 'absolute',
    top: SPACING_SCALE.md,
    left: SPACING_SCALE.md,
    right: SPACING_SCALE.md,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: SPACING_SCALE.md,
    paddingVertical: 6,
    borderRadius: CORNER_RADII.tile,
    backgroundColor: colors.text,
  },
}));
