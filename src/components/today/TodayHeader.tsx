import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getMinuteOfDay } from '../../domain/calendar';
import { getGreetingKey } from '../../domain/todayProgress';
import { useAppState } from '../../hooks/useAppStore';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { FocusedHeading } from '../common/FocusedHeading';

export function TodayHeader() {
  const { t } = useTranslation();
  const { formatLongDay } = useFormatters();
  const { todayKey, timeZone } = useAppState(({ todayKey, timeZone }) => ({ todayKey, timeZone }));
  const greetingKey = getGreetingKey(getMinuteOfDay(useCurrentMinute(), timeZone));
  return (
    <View>
      <AppText color="textSecondary">{formatLongDay(todayKey)}</AppText>
      <FocusedHeading title={t(`today.greeting.${greetingKey}`)} />
    </View>
  );
}
