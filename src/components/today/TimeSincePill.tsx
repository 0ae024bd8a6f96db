import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { splitDuration } from '../../domain/lastCigarette';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { StatusPill } from '../common/StatusPill';

function describeDuration(durationMs: number, t: TFunction): string {
  const { days, hours, minutes } = splitDuration(durationMs);
  if (days > 0) {
    return t('today.sinceLast.days', { count: days, hours });
  }
  if (hours > 0) {
    return t('today.sinceLast.hours', { hours, minutes: String(minutes).padStart(2, '0') });
  }
  return minutes > 0 ? t('today.sinceLast.minutes', { minutes }) : t('today.sinceLast.justNow');
}

export function TimeSincePill({ lastSmokedAt }: { lastSmokedAt: number }) {
  const { t } = useTranslation();
  const now = useCurrentMinute(lastSmokedAt);
  return <StatusPill icon="time-outline" text={describeDuration(now - lastSmokedAt, t)} />;
}
