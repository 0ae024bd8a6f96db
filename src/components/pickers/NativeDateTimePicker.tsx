/** The system's date and time pickers: a dialog on Android, an inline view on iOS. */
import RNDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { getDayKey, getMinuteOfDay, getTimestamp, NOON_MINUTE_OF_DAY } from '../../domain/calendar';
import type { DayKey } from '../../domain/model';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useColorTokens, useThemeName } from '../../hooks/useColorTokens';
import { useFormatters } from '../../hooks/useFormatters';
import { handleActionError } from '../../store/toastActions';
import type { DateTimePickerProps, PickerValueProps } from './DateTimePickerContext';

/**
 * Converts to the library's `Date` props. A time is picked in UTC, where DST skips no hour. A date
 * and its bounds are at noon: iOS keeps the time of day of `value` when the day changes, and Android
 * widens the bounds to whole days, so both include the first and the last day.
 */
function useNativeProps(props: PickerValueProps) {
  const { timeZone, todayKey } = useAppState(({ timeZone, todayKey }) => ({ timeZone, todayKey }));
  if (props.mode === 'time') {
    return {
      mode: props.mode,
      timeZoneName: 'UTC',
      value: new Date(getTimestamp(todayKey, props.value, 'UTC')),
      onValueChange: (_event: unknown, date: Date) =>
        props.onChange(getMinuteOfDay(date.getTime(), 'UTC')),
    };
  }
  const getNoonDate = (dayKey: DayKey) =>
    new Date(getTimestamp(dayKey, NOON_MINUTE_OF_DAY, timeZone));
  return {
    mode: props.mode,
    timeZoneName: timeZone,
    value: getNoonDate(props.value),
    minimumDate: getNoonDate(props.range.startDay),
    maximumDate: getNoonDate(props.range.endDay),
    onValueChange: (_event: unknown, date: Date) =>
      props.onChange(getDayKey(date.getTime(), timeZone)),
  };
}

function AndroidPickerDialog(props: DateTimePickerProps) {
  const { t } = useTranslation();
  const store = useAppStore();
  const nativeProps = useNativeProps(props);
  const is24Hour = useAppState(({ locale }) => locale.uses24HourClock);
  const { mode, onClose } = props;

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...nativeProps,
      is24Hour,
      positiveButton: { label: t('common.confirm') },
      negativeButton: { label: t('common.cancel') },
      onDismiss: onClose,
      // Without this handler, the library discards the error of a dialog that could not open.
      onError: (error) => {
        onClose();
        handleActionError(store, error);
      },
      onValueChange: (event, date) => {
        onClose();
        nativeProps.onValueChange(event, date);
      },
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosInlinePicker(props: DateTimePickerProps) {
  const nativeProps = useNativeProps(props);
  const { appLanguageTag } = useFormatters();
  const isDate = props.mode === 'date';
  return (
    <RNDateTimePicker
      {...nativeProps}
      accessibilityLabel={props.label}
      display={isDate ? 'inline' : 'spinner'}
      // With a locale, the time wheel would ignore the phone's 12 or 24 hour setting.
      locale={isDate ? appLanguageTag : undefined}
      themeVariant={useThemeName()}
      accentColor={useColorTokens().primary}
      style={styles.picker}
    />
  );
}

export const NativeDateTimePicker =
  Platform.OS === 'android' ? AndroidPickerDialog : IosInlinePicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
