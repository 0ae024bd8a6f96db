import { View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { SPACING_SCALE } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useCanFitEqualColumns } from '../../hooks/useCanFitEqualColumns';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { AppText } from './AppText';
import { composeStyles } from './composeStyles';
import { LabeledValueView } from './LabeledValueView';

interface MetricRowProps {
  metrics: { label: string; value: string; color?: ColorName }[];
  valuePreset?: 'heading' | 'numeral';
}

/** Figures side by side with dividers, or stacked with large text. Each reads as "label: value". */
export function MetricRow({ metrics, valuePreset = 'heading' }: MetricRowProps) {
  const styles = useStyles();
  const isStacked = useIsLargeText();
  const canFitEqualColumns = useCanFitEqualColumns();
  const labels = metrics.map(({ label }) => label);
  const values = metrics.map(({ value }) => value);
  const isEqual = canFitEqualColumns(labels, 'caption') && canFitEqualColumns(values, valuePreset);
  return (
    <View style={isStacked ? styles.column : styles.row}>
      {metrics.map(({ label, value, color }, metricIndex) => (
        <LabeledValueView
          key={label}
          label={label}
          value={value}
          style={
            !isStacked &&
            composeStyles(styles, 'cell', { equal: isEqual, divided: metricIndex > 0 })
          }
        >
          <AppText preset={valuePreset} color={color} isCentered>
            {value}
          </AppText>
          <AppText preset="caption" color="textSecondary" isCentered>
            {label}
          </AppText>
        </LabeledValueView>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { alignSelf: 'stretch', flexDirection: 'row' },
  column: { alignSelf: 'stretch', gap: SPACING_SCALE.md },
  // A long amount widens its cell instead of wrapping.
  cell: { flexGrow: 1, flexShrink: 1, minWidth: '26%', paddingHorizontal: SPACING_SCALE.xs },
  equal: { flexBasis: 0, paddingHorizontal: 0 },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
