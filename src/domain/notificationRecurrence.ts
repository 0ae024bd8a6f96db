/** When the notifications of one family recur. */
import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import { addDays, countDaysBetween, getDayKey, getTimestamp, type ZonedNow } from './calendar';
import type { DayKey, NotificationFrequency, NotificationSetting } from './model';

interface Recurrence extends Pick<NotificationSetting, 'time' | 'frequency'> {
  /** Any day on which the recurrence falls. It sets the phase and is not a lower bound. */
  recurrenceStartDay: DayKey;
}

export interface Occurrence {
  deliveryDay: DayKey;
  deliverAt: number;
}

export type NotificationSettingChange = Partial<
  Pick<NotificationSetting, 'enabled' | 'time' | 'frequency'>
>;

export const INTERVAL_DAYS: Record<NotificationFrequency, number> = {
  daily: 1,
  every2days: 2,
  weekly: 7,
};

/** A nearer date can be past when the system receives it: Android drops it and iOS rejects it. */
const MIN_LEAD_MS = millisecondsInMinute;

/** The minutes since 00:00 of an `HH:mm` time. */
export function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * minutesInHour + Number(time.slice(3));
}

export function getOccurrence(deliveryDay: DayKey, time: string, timeZone: string): Occurrence {
  return { deliveryDay, deliverAt: getTimestamp(deliveryDay, parseMinuteOfDay(time), timeZone) };
}

/** The first day on which `time` is far enough ahead to be scheduled. */
export function getNextDeliveryDay(time: string, { now, timeZone }: ZonedNow): DayKey {
  const earliestAt = now + MIN_LEAD_MS;
  const dayKey = getDayKey(earliestAt, timeZone);
  const isAhead = getOccurrence(dayKey, time, timeZone).deliverAt >= earliestAt;
  return isAhead ? dayKey : addDays(dayKey, 1);
}

/** The first `count` occurrences on or after `fromDay`. */
export function listOccurrences(
  { time, frequency, recurrenceStartDay }: Recurrence,
  { fromDay, count, timeZone }: { fromDay: DayKey; count: number; timeZone: string },
): Occurrence[] {
  const intervalDays = INTERVAL_DAYS[frequency];
  const firstIndex = Math.ceil(countDaysBetween(recurrenceStartDay, fromDay) / intervalDays);
  return Array.from({ length: count }, (_, offset) =>
    getOccurrence(
      addDays(recurrenceStartDay, (firstIndex + offset) * intervalDays),
      time,
      timeZone,
    ),
  );
}

/** Enabling or changing the frequency restarts the recurrence; changing the time keeps its days. */
export function applySettingChange(
  setting: NotificationSetting,
  change: NotificationSettingChange,
  zonedNow: ZonedNow,
): NotificationSetting {
  const updated = { ...setting, ...change };
  const shouldRestart = change.enabled === true || updated.frequency !== setting.frequency;
  return shouldRestart
    ? { ...updated, recurrenceStartDay: getNextDeliveryDay(updated.time, zonedNow) }
    : updated;
}
