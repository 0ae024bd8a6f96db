import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { SPACING_SCALE } from '../../constants/layout';
import { AppText } from '../common/AppText';

interface ChartHeaderProps {
  title: string;
  /** The main figure of the range. */
  value: string;
  unit?: string;
  valueColor?: ColorName;
  /** What the chart shows, in words. */
  summary: string;
}

export function ChartHeader({ title, value, unit, valueColor, summary }: ChartHeaderProps) {
  return (
    <View>
      <View
        accessible
        role="heading"
        aria-label={[title, value, unit].filter(Boolean).join(' ')}
        style={styles.header}
      >
        <AppText preset="subheading">{title}</AppText>
        <View style={styles.figure}>
          <AppText preset="heading" color={valueColor}>
            {value}
          </AppText>
          {unit !== undefined && (
            <AppText preset="caption" color="textSecondary">
              {unit}
            </AppText>
          )}
        </View>
      </View>
      <AppText preset="caption" color="textSecondary">
        {summary}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING_SCALE.sm,
  },
  figure: { flexShrink: 1, flexDirection: 'row', alignItems: 'baseline', gap: SPACING_SCALE.xs },
});
