/** Which notifications are pending, and what each one says. */
import {
  addDays,
  countDaysBetween,
  getDayKey,
  getTrailingRange,
  UNIX_EPOCH_DAY,
  type ZonedNow,
} from './calendar';
import { summarizeDays, type DayCounts } from './daySummary';
import { countDaysWithinQuota, sumDays } from './dayTotals';
import type { DayKey, DayRange, NotificationSetting, PlanHistory } from './model';
import {
  getNextDeliveryDay,
  getOccurrence,
  INTERVAL_DAYS,
  listOccurrences,
  type Occurrence,
} from './notificationRecurrence';
import { getActivePlan, getPlanEndDay } from './quota';

const MAX_PENDING_COUNT = 30;
const MAX_SETUP_REMINDER_COUNT = 3;
const FEEDBACK_DAY_COUNT = 7;
const ONBOARDING_REMINDER_TIME = '10:00';

export type NotificationMessage =
  | { family: 'setup'; reason: 'onboardingUnfinished' | 'planEnded' }
  | { family: 'feedback'; resistedCount: number; withinQuotaDayCount: number }
  /** `sequenceNumber` rises by one per occurrence, and a reschedule does not change it. */
  | { family: 'encouragement'; sequenceNumber: number };

type PlannedNotification = NotificationMessage & Occurrence;

interface OccurrenceContext extends ZonedNow, Pick<PlanHistory, 'plans' | 'pauses'> {}

export interface ScheduleInput extends ZonedNow, PlanHistory {
  notificationSettings: NotificationSetting[];
  areNotificationsOff: boolean;
  /** The counts of `getFeedbackRange(today)`. */
  dayCounts: DayCounts[];
}

/** The days that a feedback notification delivered on `deliveryDay` reports on. */
export function getFeedbackRange(deliveryDay: DayKey): DayRange {
  return getTrailingRange(deliveryDay, FEEDBACK_DAY_COUNT);
}

/** The next occurrences of one family, before the limit that the families share. */
export function listFamilyOccurrences(
  { family, enabled, time, frequency, recurrenceStartDay }: NotificationSetting,
  { plans, pauses, now, timeZone }: OccurrenceContext,
): Occurrence[] {
  if (!enabled || recurrenceStartDay === null) {
    return [];
  }
  const nextDay = getNextDeliveryDay(time, { now, timeZone });
  if (family !== 'setup') {
    return listOccurrences(
      { time, frequency, recurrenceStartDay },
      { fromDay: nextDay, count: MAX_PENDING_COUNT, timeZone },
    );
  }
  const plan = getActivePlan(plans, getDayKey(now, timeZone));
  if (plan.isTargetKept) {
    return [];
  }
  // The first reminder falls on the day that the plan ends, whatever the frequency.
  const endDay = getPlanEndDay(plan, pauses);
  const clampToEndDay = (dayKey: DayKey) => (dayKey < endDay ? endDay : dayKey);
  return listOccurrences(
    { time, frequency, recurrenceStartDay: clampToEndDay(recurrenceStartDay) },
    { fromDay: clampToEndDay(nextDay), count: MAX_SETUP_REMINDER_COUNT, timeZone },
  );
}

function createMessage(
  { family, frequency }: NotificationSetting,
  deliveryDay: DayKey,
  input: ScheduleInput,
): NotificationMessage {
  switch (family) {
    case 'setup':
      return { family, reason: 'planEnded' };
    case 'feedback': {
      const context = { ...input, todayKey: deliveryDay };
      const days = summarizeDays(getFeedbackRange(deliveryDay), input.dayCounts, context);
      return {
        family,
        resistedCount: sumDays(days, 'resistedCount'),
        withinQuotaDayCount: countDaysWithinQuota(days),
      };
    }
    case 'encouragement': {
      const dayNumber = countDaysBetween(UNIX_EPOCH_DAY, deliveryDay);
      return { family, sequenceNumber: Math.floor(dayNumber / INTERVAL_DAYS[frequency]) };
    }
  }
}

/** Setup reminders first, then the earliest of the other families, up to `MAX_PENDING_COUNT`. */
export function planNotifications(input: ScheduleInput): PlannedNotification[] {
  const settings = input.areNotificationsOff ? [] : input.notificationSettings;
  const candidates = settings
    .flatMap((setting) =>
      listFamilyOccurrences(setting, input).map((occurrence) => ({ setting, occurrence })),
    )
    .sort((left, right) => left.occurrence.deliverAt - right.occurrence.deliverAt);
  return [
    ...candidates.filter(({ setting }) => setting.family === 'setup'),
    ...candidates.filter(({ setting }) => setting.family !== 'setup'),
  ]
    .slice(0, MAX_PENDING_COUNT)
    .map(({ setting, occurrence }) => ({
      ...occurrence,
      ...createMessage(setting, occurrence.deliveryDay, input),
    }));
}

/** The one reminder of "Remind me later". */
export function planOnboardingReminder({ now, timeZone }: ZonedNow): PlannedNotification {
  const tomorrow = addDays(getDayKey(now, timeZone), 1);
  return {
    ...getOccurrence(tomorrow, ONBOARDING_REMINDER_TIME, timeZone),
    family: 'setup',
    reason: 'onboardingUnfinished',
  };
}
