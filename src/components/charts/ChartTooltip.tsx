import { View } from 'react-native';
import { CORNER_RADII, SPACING_SCALE } from '../../constants/layout';
import { PINNED_FONT_SCALE } from '../../constants/typography';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { AppText } from '../common/AppText';

/** The values of the touched day, over the header of the chart, where the finger does not hide them. */
export function ChartTooltip({ title, text }: { title: string; text: string }) {
  const styles = useStyles();
  const textProps = { color: 'surface', maxFontSizeMultiplier: PINNED_FONT_SCALE } as const;
  return (
    <View style={styles.tooltip}>
      <AppText preset="caption" {...textProps}>
        {title}
      </AppText>
      <AppText preset="bodyStrong" {...textProps}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tooltip: {
    position: 'absolute',
    width: '100%',
    minHeight: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACING_SCALE.md,
    paddingVertical: SPACING_SCALE.xs,
    borderRadius: CORNER_RADII.tile,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
