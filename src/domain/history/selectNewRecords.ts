/** Decides which records of a file are added to the log, and why the others are skipped. */
import { millisecondsInSecond } from 'date-fns/constants';
import { getDayKey, type ZonedNow } from '../calendar';
import { MAX_CIGARETTES_PER_DAY } from '../limits';
import type { DayKey, EntrySet } from '../model';
import { Tally } from '../Tally';
import type { CigaretteRecord, HistoryRecord } from './historyRows';

type SkipReason = 'future' | 'overLimit' | 'alreadyPresent';

/** The record to add, whose count may be lower than in the file, or the reason to skip it. */
type Decision = HistoryRecord | SkipReason;

/** Files hold whole seconds, while stored entries have milliseconds. */
function getInstantKey(entryType: string, timestamp: number): string {
  return `${entryType} ${Math.floor(timestamp / millisecondsInSecond)}`;
}

function indexStoredEntries({ cigarettes, cravings }: EntrySet) {
  const countByDay = new Tally<DayKey>();
  const backfilledCountByDay = new Tally<DayKey>();
  const countByInstant = new Tally<string>();
  for (const { dayKey, source, smokedAt } of cigarettes) {
    countByDay.addCount(dayKey);
    if (source === 'backfilled') {
      backfilledCountByDay.addCount(dayKey);
    } else {
      countByInstant.addCount(getInstantKey('cigarette', smokedAt));
    }
  }
  for (const { outcome, startedAt } of cravings) {
    countByInstant.addCount(getInstantKey(outcome, startedAt));
  }
  return { countByDay, backfilledCountByDay, countByInstant };
}

/** Each stored entry matches one cigarette or craving of the file, so equal rows stay distinct. */
export function selectNewRecords(
  records: HistoryRecord[],
  storedEntries: EntrySet,
  { now, timeZone }: ZonedNow,
) {
  const todayKey = getDayKey(now, timeZone);
  const { countByDay, backfilledCountByDay, countByInstant } = indexStoredEntries(storedEntries);
  const smokeFreeDays = new Set(storedEntries.smokeFreeDays);
  const addedCountByDay = new Tally<DayKey>();

  function decideCigarettes(record: CigaretteRecord, count: number): Decision {
    const { dayKey } = record;
    const dayCount = countByDay.getCount(dayKey) + addedCountByDay.getCount(dayKey) + count;
    if (dayCount > MAX_CIGARETTES_PER_DAY) {
      return 'overLimit';
    }
    addedCountByDay.addCount(dayKey, count);
    return { ...record, count };
  }

  function decideDayTotal(record: CigaretteRecord): Decision {
    const { dayKey, count } = record;
    // Today cannot be called smoke-free before it ends.
    if (dayKey > todayKey || (dayKey === todayKey && count === 0)) {
      return 'future';
    }
    backfilledCountByDay.consumeCount(dayKey, count);
    if (countByDay.getCount(dayKey) > 0 || (count === 0 && smokeFreeDays.has(dayKey))) {
      return 'alreadyPresent';
    }
    if (count === 0) {
      smokeFreeDays.add(dayKey);
    }
    return decideCigarettes(record, count);
  }

  function decideRecord(record: HistoryRecord): Decision {
    if ((record.timestamp ?? now) > now) {
      return 'future';
    }
    if (record.kind === 'craving') {
      const instantKey = getInstantKey(record.outcome, record.timestamp);
      return countByInstant.consumeCount(instantKey, 1) > 0 ? 'alreadyPresent' : record;
    }
    if (record.timestamp === null) {
      return decideDayTotal(record);
    }
    let newCount = record.count;
    newCount -= countByInstant.consumeCount(getInstantKey('cigarette', record.timestamp), newCount);
    // A stored total already counts the cigarettes of its day, whatever their times.
    newCount -= backfilledCountByDay.consumeCount(record.dayKey, newCount);
    return newCount === 0 ? 'alreadyPresent' : decideCigarettes(record, newCount);
  }

  const newRecords: HistoryRecord[] = [];
  const skippedCounts: Record<SkipReason, number> = { future: 0, overLimit: 0, alreadyPresent: 0 };
  // Totals come first, because the stored totals that they match must not match a timed row too.
  const totals = records.filter(({ timestamp }) => timestamp === null);
  const timedRecords = records.filter(({ timestamp }) => timestamp !== null);
  for (const decision of [...totals, ...timedRecords].map(decideRecord)) {
    if (typeof decision === 'string') {
      skippedCounts[decision] += 1;
    } else {
      newRecords.push(decision);
    }
  }
  return { newRecords, skippedCounts };
}
