/** One month of the quota calendar. A month is identified by its first day. */
import { daysInWeek } from 'date-fns/constants';
import { addDays, clampDay, getUtcDayKey, getUtcMidnight } from './calendar';
import {
  isOverQuota,
  summarizeDays,
  type DayCounts,
  type DaySummary,
  type SummaryContext,
} from './daySummary';
import { countDaysWithinQuota, listCompletedDays } from './dayTotals';
import type { DayKey, DayRange } from './model';
import { getIndexInWeek } from './weekdays';

/** `noQuota` is a logged day before the first plan. An `inactive` day has nothing to open. */
export type CalendarStatus =
  | 'withinQuota'
  | 'smokeFree'
  | 'overQuota'
  | 'firstDay'
  | 'noQuota'
  | 'unlogged'
  | 'today'
  | 'inactive';

export interface CalendarDay extends DaySummary {
  status: CalendarStatus;
}

export interface CalendarPage {
  monthStart: DayKey;
  /** The first and the last month of the history. */
  monthRange: DayRange;
  /** Rows of seven cells. A cell outside the month is null. */
  weeks: (CalendarDay | null)[][];
  /** As in Tracking, only a completed day is within or over its quota. */
  totals: Record<'withinQuota' | 'overQuota' | 'unlogged', number>;
}

export function addMonths(dayKey: DayKey, monthCount: number): DayKey {
  const date = new Date(getUtcMidnight(getMonthStart(dayKey)));
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getUtcDayKey(date.getTime());
}

function getMonthStart(dayKey: DayKey): DayKey {
  return `${dayKey.slice(0, 7)}-01`;
}

export function getHistoryMonths(historyStartDay: DayKey, todayKey: DayKey): DayRange {
  return { startDay: getMonthStart(historyStartDay), endDay: getMonthStart(todayKey) };
}

/** The days of the month of `dayKey`, or of the nearest month in `monthRange`. */
export function getPageRange(dayKey: DayKey, monthRange: DayRange): DayRange {
  const startDay = clampDay(getMonthStart(dayKey), monthRange);
  return { startDay, endDay: addDays(addMonths(startDay, 1), -1) };
}

function getCalendarStatus(day: DaySummary, todayKey: DayKey): CalendarStatus {
  if (day.dayKey >= todayKey) {
    return day.dayKey === todayKey ? 'today' : 'inactive';
  }
  // Catch-up starts with the first plan, so an unlogged day without a quota cannot be filled in.
  if (day.quota === null) {
    return day.isLogged ? 'noQuota' : 'inactive';
  }
  if (!day.isLogged) {
    return 'unlogged';
  }
  if (!day.isCompleted) {
    return 'firstDay';
  }
  if (day.isSmokeFree) {
    return 'smokeFree';
  }
  return isOverQuota(day) ? 'overQuota' : 'withinQuota';
}

interface CalendarPageInput {
  pageRange: DayRange;
  monthRange: DayRange;
  dayCounts: DayCounts[];
  firstWeekday: number;
}

export function buildCalendarPage(
  { pageRange, monthRange, dayCounts, firstWeekday }: CalendarPageInput,
  context: SummaryContext,
): CalendarPage {
  const days = summarizeDays(pageRange, dayCounts, context).map((day) => ({
    ...day,
    status: getCalendarStatus(day, context.todayKey),
  }));
  const leadingCount = getIndexInWeek(pageRange.startDay, firstWeekday);
  const weekCount = Math.ceil((leadingCount + days.length) / daysInWeek);
  return {
    monthStart: pageRange.startDay,
    monthRange,
    weeks: Array.from({ length: weekCount }, (_, weekIndex) =>
      Array.from(
        { length: daysInWeek },
        (_, columnIndex) => days[weekIndex * daysInWeek + columnIndex - leadingCount] ?? null,
      ),
    ),
    totals: {
      withinQuota: countDaysWithinQuota(days),
      overQuota: listCompletedDays(days).filter(isOverQuota).length,
      unlogged: days.filter(({ status }) => status === 'unlogged').length,
    },
  };
}
