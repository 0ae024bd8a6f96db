import { View, type ViewProps } from 'react-native';
import { clampToRange, type IntegerRange } from '../../domain/limits';

interface AdjustableViewProps extends ViewProps {
  label: string;
  value: number;
  /** Spoken instead of `value`. */
  valueText: string;
  range: IntegerRange;
  incrementLabel: string;
  decrementLabel: string;
  /** Receives `value` plus or minus 1, clamped to `range`. */
  onChange: (value: number) => void;
}

/** A view whose integer value a screen reader changes with its adjust gesture or its actions. */
export function AdjustableView(props: AdjustableViewProps) {
  const { label, value, valueText, range, incrementLabel, decrementLabel, onChange, ...viewProps } =
    props;
  return (
    <View
      {...viewProps}
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={range.min}
      aria-valuemax={range.max}
      aria-valuenow={clampToRange(value, range)}
      aria-valuetext={valueText}
      accessibilityActions={[
        { name: 'increment', label: incrementLabel },
        { name: 'decrement', label: decrementLabel },
      ]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onChange(clampToRange(value + (actionName === 'increment' ? 1 : -1), range))
      }
    />
  );
}
