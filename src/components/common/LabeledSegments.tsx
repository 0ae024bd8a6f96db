import { StyleSheet, View } from 'react-native';
import { SPACING_SCALE } from '../../constants/layout';
import { AppText } from './AppText';
import { SegmentedControl } from './SegmentedControl';

interface LabeledSegmentsProps<Value> {
  label: string;
  values: readonly Value[];
  getValueLabel: (value: Value) => string;
  value: Value;
  onChange: (value: Value) => unknown;
}

/** A `SegmentedControl` under its visible label. */
export function LabeledSegments<Value extends string>(props: LabeledSegmentsProps<Value>) {
  const { label, values, getValueLabel, ...controlProps } = props;
  const options = values.map((value) => ({ value, label: getValueLabel(value) }));
  return (
    <View style={styles.field}>
      {/* Not hidden, because VoiceOver does not read the label of a radio group. */}
      <AppText preset="bodyStrong">{label}</AppText>
      <SegmentedControl {...controlProps} accessibilityLabel={label} options={options} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING_SCALE.sm } });
