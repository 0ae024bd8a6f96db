/** Seeded sample entries with a plausible distribution over the day. */
import { addDays, getTimestamp } from '../../src/domain/calendar';
import type { BuiltInTriggerKey, DayKey, EntrySet } from '../../src/domain/model';

export interface HistoryOptions {
  startDay: DayKey;
  /** The cigarettes of each day from `startDay`; null leaves a day unlogged. */
  dailyCounts: (number | null)[];
  /** Entries after this instant are omitted. */
  now: number;
  timeZone: string;
  seed: number;
}

/** The hours of the sample entries, each with its trigger. A repeated pair has more weight. */
const HOUR_TRIGGER_PAIRS: [hour: number, triggerKey: BuiltInTriggerKey | null][] = [
  [7, 'coffee'],
  [8, 'coffee'],
  [8, 'coffee'],
  [9, 'stress'],
  [10, 'work'],
  [11, 'stress'],
  [12, null],
  [13, 'afterMeal'],
  [13, 'coffee'],
  [15, 'stress'],
  [16, 'boredom'],
  [18, null],
  [19, 'alcohol'],
  [20, 'afterMeal'],
  [22, 'party'],
];

/** The Park-Miller generator. The returned function gives an integer in `[0, bound)`. */
export function createRandom(seed: number): (bound: number) => number {
  let state = (seed % 2_147_483_646) + 1;
  return (bound) => {
    state = (state * 48_271) % 2_147_483_647;
    return state % bound;
  };
}

export function generateHistory(options: HistoryOptions): EntrySet {
  const { startDay, dailyCounts, now, timeZone, seed } = options;
  const getRandom = createRandom(seed);
  const createId = () => `${getRandom(2 ** 30).toString(16)}${getRandom(2 ** 30).toString(16)}`;
  const history: EntrySet = { cigarettes: [], cravings: [], smokeFreeDays: [] };

  function pickTimeAndTrigger(dayKey: DayKey) {
    const [hour, triggerKey] = HOUR_TRIGGER_PAIRS[getRandom(HOUR_TRIGGER_PAIRS.length)] ?? [
      12,
      null,
    ];
    return { timestamp: getTimestamp(dayKey, hour * 60 + getRandom(60), timeZone), triggerKey };
  }

  function addCigarette(dayKey: DayKey): void {
    const { timestamp, triggerKey } = pickTimeAndTrigger(dayKey);
    const followsCraving = getRandom(16) === 0;
    const id = createId();
    const triggerIds = triggerKey && getRandom(4) > 0 ? [triggerKey] : [];
    const source = followsCraving ? 'craving' : 'tap';
    const times = { smokedAt: timestamp, createdAt: timestamp };
    history.cigarettes.push({ id, dayKey, source, triggerIds, ...times });
    if (followsCraving) {
      const craving = { id: createId(), dayKey, startedAt: timestamp, durationSec: 45 };
      history.cravings.push({ ...craving, outcome: 'smoked', cigaretteId: id });
    }
  }

  function addResistedCraving(dayKey: DayKey): void {
    const craving = { id: createId(), dayKey, startedAt: pickTimeAndTrigger(dayKey).timestamp };
    history.cravings.push({ ...craving, durationSec: 120, outcome: 'resisted', cigaretteId: null });
  }

  dailyCounts.forEach((count, dayIndex) => {
    const dayKey = addDays(startDay, dayIndex);
    if (count === null) {
      return;
    }
    if (count === 0) {
      history.smokeFreeDays.push(dayKey);
    }
    Array.from({ length: count }).forEach(() => addCigarette(dayKey));
    Array.from({ length: 1 + getRandom(4) }).forEach(() => addResistedCraving(dayKey));
  });

  return {
    ...history,
    cigarettes: history.cigarettes.filter(({ smokedAt }) => smokedAt <= now),
    cravings: history.cravings.filter(({ startedAt }) => startedAt <= now),
  };
}
