import type { TFunction } from 'i18next';
import type { DaySummary } from '../../domain/daySummary';

/** The count of a logged day against its quota, as a sentence. */
export function describeSmokedCount(day: DaySummary, t: TFunction): string {
  const smoked = day.isSmokeFree
    ? t('tracking.day.smokeFree')
    : t('tracking.day.smoked', { count: day.smokedCount });
  return day.quota === null ? smoked : t('tracking.day.withQuota', { smoked, quota: day.quota });
}

/** "7 / 13", or "7" for a day without a quota. */
export function formatSmokedCount({ smokedCount, quota }: DaySummary): string {
  return quota === null ? String(smokedCount) : `${smokedCount}\u00a0/\u00a0${quota}`;
}
