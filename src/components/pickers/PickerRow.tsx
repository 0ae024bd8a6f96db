import { use, useState } from 'react';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import type { IconName } from '../common/AppIcon';
import { ListRow } from '../common/ListRow';
import { DateTimePickerContext, type PickerValueProps } from './DateTimePickerContext';

type PickerRowProps = PickerValueProps & {
  label: string;
  /** Distinguishes rows that share a `label`. */
  accessibilityLabel?: string;
  icon?: IconName;
};

/** A row that shows a date or a time and opens the picker. On iOS, `onChange` fires on each turn. */
export function PickerRow({
  label,
  accessibilityLabel = label,
  icon,
  ...valueProps
}: PickerRowProps) {
  const { formatLongDay, formatMinuteOfDay } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const pickers = use(DateTimePickerContext);
  if (!pickers) {
    throw new Error('PickerRow was rendered outside DateTimePickerContext');
  }
  const valueText =
    valueProps.mode === 'date'
      ? formatLongDay(valueProps.value)
      : formatMinuteOfDay(valueProps.value);

  return (
    <View>
      <ListRow
        icon={icon}
        title={label}
        value={valueText}
        accessibilityLabel={`${accessibilityLabel}, ${valueText}`}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <pickers.DateTimePicker
          {...valueProps}
          label={accessibilityLabel}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
