/** The rows of day detail, and the rules for editing them. */
import { getMinuteOfDay, getTimestamp } from './calendar';
import type { Cigarette, Craving, DayKey, DayRange, EntrySet, Plan } from './model';
import { getFirstPlan } from './quota';

/** `kind` and `id` identify an entry within its day. */
export type DayEntry = { id: string; dayKey: DayKey } & (
  | { kind: 'cigarette'; timestamp: number; cigarette: Cigarette }
  | { kind: 'craving'; timestamp: number; craving: Craving }
  | { kind: 'backfilled'; cigarettes: Cigarette[] }
  | { kind: 'smokeFree' }
);

export type DayEntryOf<Kind extends DayEntry['kind']> = Extract<DayEntry, { kind: Kind }>;

export interface WallClockTime {
  dayKey: DayKey;
  minuteOfDay: number;
}

function listUntimedEntries(dayKey: DayKey, { cigarettes, smokeFreeDays }: EntrySet): DayEntry[] {
  if (cigarettes.length === 0 && smokeFreeDays.length > 0) {
    return [{ kind: 'smokeFree', id: dayKey, dayKey }];
  }
  const backfilled = cigarettes.filter(({ source }) => source === 'backfilled');
  return backfilled.length > 0
    ? [{ kind: 'backfilled', id: dayKey, dayKey, cigarettes: backfilled }]
    : [];
}

/** The entry without a time, if any, then the others, latest first. `rows` are those of `dayKey`. */
export function listDayEntries(dayKey: DayKey, rows: EntrySet): DayEntry[] {
  const cigaretteEntries = rows.cigarettes
    .filter(({ source }) => source !== 'backfilled')
    .map((cigarette): DayEntryOf<'cigarette'> => {
      const { id, smokedAt } = cigarette;
      return { kind: 'cigarette', id, dayKey, timestamp: smokedAt, cigarette };
    });
  const cravingEntries = rows.cravings.map((craving): DayEntryOf<'craving'> => {
    const { id, startedAt } = craving;
    return { kind: 'craving', id, dayKey, timestamp: startedAt, craving };
  });
  const timedEntries = [...cigaretteEntries, ...cravingEntries].sort(
    (left, right) => right.timestamp - left.timestamp,
  );
  return [...listUntimedEntries(dayKey, rows), ...timedEntries];
}

/** The stored rows that `entry` represents. */
export function getEntryRows(entry: DayEntry): Partial<EntrySet> {
  switch (entry.kind) {
    case 'cigarette':
      return { cigarettes: [entry.cigarette] };
    case 'craving':
      return { cravings: [entry.craving] };
    case 'backfilled':
      return { cigarettes: entry.cigarettes };
    case 'smokeFree':
      return { smokeFreeDays: [entry.dayKey] };
  }
}

/** The triggers that at least one of `cigarettes` has. */
export function listTriggerIds(cigarettes: Cigarette[]): string[] {
  return [...new Set(cigarettes.flatMap(({ triggerIds }) => triggerIds))];
}

/** The triggers that every backfilled cigarette of a day has, which a new total starts from. */
export function listBackfillTriggerIds(entries: DayEntry[]): string[] {
  const cigarettes = entries.find((entry) => entry.kind === 'backfilled')?.cigarettes ?? [];
  return listTriggerIds(cigarettes).filter((id) =>
    cigarettes.every(({ triggerIds }) => triggerIds.includes(id)),
  );
}

/**
 * Makes `selectedIds` the triggers of a group. A new one goes to every cigarette; one that only
 * some of them had stays on those, so that saving does not inflate its count.
 */
export function replaceGroupTriggers(cigarettes: Cigarette[], selectedIds: string[]): Cigarette[] {
  const previousIds = listTriggerIds(cigarettes);
  return cigarettes.map((cigarette) => ({
    ...cigarette,
    triggerIds: selectedIds.filter(
      (id) => cigarette.triggerIds.includes(id) || !previousIds.includes(id),
    ),
  }));
}

/** The days to which a cigarette of `dayKey` can move. The range always contains `dayKey`. */
export function getEditableDayRange(dayKey: DayKey, plans: Plan[], todayKey: DayKey): DayRange {
  const { startDate } = getFirstPlan(plans);
  return {
    startDay: dayKey < startDate ? dayKey : startDate,
    endDay: dayKey > todayKey ? dayKey : todayKey,
  };
}

export function getWallClockTime({ dayKey, smokedAt }: Cigarette, timeZone: string): WallClockTime {
  return { dayKey, minuteOfDay: getMinuteOfDay(smokedAt, timeZone) };
}

/**
 * The instant of `time`; undefined when `cigarette` already has that time, so that it keeps its
 * seconds and its occurrence of an hour that DST repeats.
 */
export function getChangedSmokedAt(
  cigarette: Cigarette,
  time: WallClockTime,
  timeZone: string,
): number | undefined {
  const { dayKey, minuteOfDay } = getWallClockTime(cigarette, timeZone);
  return time.dayKey === dayKey && time.minuteOfDay === minuteOfDay
    ? undefined
    : getTimestamp(time.dayKey, time.minuteOfDay, timeZone);
}
