import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { getMinuteOfDay } from '../../domain/calendar';
import { getGreetingKey } from '../../domain/todayProgress';
import { useAppState } from '../../hooks/useAppStore';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { FocusedHeading } from '../common/FocusedHeading';

/** Under this window height, the greeting would push a notice card out of sight. */
const MIN_GREETING_WINDOW_HEIGHT = 600;

export function TodayHeader() {
  const { t } = useTranslation();
  const { formatLongDay } = useFormatters();
  const { todayKey, timeZone } = useAppState(({ todayKey, timeZone }) => ({ todayKey, timeZone }));
  const greetingKey = getGreetingKey(getMinuteOfDay(useCurrentMinute(), timeZone));
  const { height } = useWindowDimensions();
  if (height < MIN_GREETING_WINDOW_HEIGHT) {
    return <FocusedHeading title={formatLongDay(todayKey)} preset="heading" />;
  }
  return (
    <View>
      <AppText color="textSecondary">{formatLongDay(todayKey)}</AppText>
      <FocusedHeading title={t(`today.greeting.${greetingKey}`)} />
    </View>
  );
}
