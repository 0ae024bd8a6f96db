import type { DateTimePickerProps } from '../../src/components/pickers/DateTimePickerContext';
import { FONT_FAMILIES } from '../../src/constants/typography';
import { useColorTokens, useThemeName } from '../../src/hooks/useColorTokens';
import { format24HourTime } from '../../src/i18n/createFormatters';

/** The browser's date and time inputs, since the native pickers render nothing here. */
export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const colors = useColorTokens();
  const style = {
    minHeight: 44,
    marginBottom: 12,
    padding: '0 12px',
    border: `1px solid ${colors.outline}`,
    borderRadius: 12,
    background: colors.surface,
    color: colors.text,
    colorScheme: useThemeName(),
    font: `15px ${FONT_FAMILIES.semiBold}`,
  };
  return (
    <input
      type={props.mode}
      aria-label={props.label}
      style={style}
      defaultValue={props.mode === 'date' ? props.value : format24HourTime(props.value)}
      min={props.mode === 'date' ? props.range.startDay : undefined}
      max={props.mode === 'date' ? props.range.endDay : undefined}
      required
      onChange={({ target }) => {
        if (!target.validity.valid) {
          return;
        }
        if (props.mode === 'date') {
          props.onChange(target.value);
        } else {
          props.onChange(target.valueAsNumber / 60_000);
        }
      }}
    />
  );
}
