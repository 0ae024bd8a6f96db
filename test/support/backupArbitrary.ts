/** Generates any backup that the app could write, with day keys derived in the given zone. */
import fc from 'fast-check';
import type { Backup } from '../../src/domain/backup/Backup';
import { addDays, getDayKey } from '../../src/domain/calendar';
import * as model from '../../src/domain/model';

const instantArbitrary = fc.integer({ min: Date.UTC(2025, 0, 1), max: Date.UTC(2027, 0, 1) });
const dayArbitrary = fc.nat(730).map((dayIndex) => addDays('2025-01-01', dayIndex));
const optionalDayArbitrary = fc.option(dayArbitrary);

const createDayListArbitrary = (minLength: number) =>
  fc.uniqueArray(dayArbitrary, { minLength, maxLength: 5 }).map((dayKeys) => dayKeys.sort());

/** Any Unicode text except NUL, or a text that SQL or JSON could mistake for syntax. */
const createTextArbitrary = (maxLength: number) =>
  fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength }).filter((text) => !text.includes('\0')),
    fc.constantFrom("'); DROP TABLE plans;--", '{"a":[1]}', 'null', '007', '\\"'),
  );

const plansArbitrary = createDayListArbitrary(1).chain((startDates) =>
  fc.tuple(
    ...startDates.map((startDate, index) =>
      fc.nat(100).chain((baselinePerDay) =>
        fc.record({
          id: fc.constant(`plan${index}`),
          startDate: fc.constant(startDate),
          baselinePerDay: fc.constant(baselinePerDay),
          targetPerDay: fc.nat(baselinePerDay),
          lengthDays: fc.integer({ min: 14, max: 182 }),
          supersededAt: fc.constant(startDates[index + 1] ?? null),
          isTargetKept: fc.boolean(),
        }),
      ),
    ),
  ),
);

function createDatedRowsArbitrary<Fields>(minLength: number, fields: fc.Arbitrary<Fields>) {
  return createDayListArbitrary(minLength).chain((startDays) =>
    fc.tuple(...startDays.map((startDay) => fields.map((row) => ({ ...row, startDay })))),
  );
}

const CUSTOM_TRIGGER_IDS = ['custom0', 'custom1', 'custom2'];
const copingPlanArbitrary = fc.option(createTextArbitrary(140));

const triggersArbitrary = fc.tuple<model.Trigger[]>(
  ...model.BUILT_IN_TRIGGER_KEYS.map((labelKey) =>
    copingPlanArbitrary.map((copingPlan) => ({
      id: labelKey,
      builtIn: true as const,
      labelKey,
      archived: false,
      copingPlan,
    })),
  ),
  ...CUSTOM_TRIGGER_IDS.map((id) =>
    fc.record({
      id: fc.constant(id),
      builtIn: fc.constant(false as const),
      customLabel: createTextArbitrary(24),
      archived: fc.boolean(),
      copingPlan: copingPlanArbitrary,
    }),
  ),
);

const notificationSettingsArbitrary = fc.tuple(
  ...model.NOTIFICATION_FAMILIES.map((family) =>
    fc.record({
      family: fc.constant(family),
      enabled: fc.boolean(),
      time: fc.constantFrom('00:00', '09:05', '23:59'),
      frequency: fc.constantFrom(...model.NOTIFICATION_FREQUENCIES),
      recurrenceStartDay: dayArbitrary,
    }),
  ),
);

/** Each event is a cigarette, a craving, or a craving linked to its cigarette. */
const eventArbitrary = fc.record({
  timestamp: instantArbitrary,
  createdAt: instantArbitrary,
  source: fc.option(fc.constantFrom(...model.CIGARETTE_SOURCES)),
  outcome: fc.option(fc.constantFrom(...model.CRAVING_OUTCOMES)),
  durationSec: fc.nat(600),
  triggerIds: fc.subarray([...model.BUILT_IN_TRIGGER_KEYS, ...CUSTOM_TRIGGER_IDS].sort()),
});

function createEntriesArbitrary(timeZone: string) {
  const options = { selector: (event: { timestamp: number }) => event.timestamp, maxLength: 40 };
  return fc.uniqueArray(eventArbitrary, { ...options, size: 'max' }).map((events) => {
    const entries: Omit<model.EntrySet, 'smokeFreeDays'> = { cigarettes: [], cravings: [] };
    events.sort((left, right) => left.timestamp - right.timestamp);
    for (const { timestamp, createdAt, source, outcome, durationSec, triggerIds } of events) {
      const id = String(timestamp);
      const dayKey = getDayKey(timestamp, timeZone);
      if (source) {
        entries.cigarettes.push({ id, smokedAt: timestamp, dayKey, source, triggerIds, createdAt });
      }
      if (outcome) {
        const cigaretteId = source && outcome === 'smoked' ? id : null;
        entries.cravings.push({
          id,
          startedAt: timestamp,
          dayKey,
          durationSec,
          outcome,
          cigaretteId,
        });
      }
    }
    return entries;
  });
}

const stateArbitrary = fc.record({
  createdAt: instantArbitrary,
  profile: fc.record({
    id: fc.constant('profile'),
    currency: fc.constantFrom(...model.CURRENCIES),
    language: fc.constantFrom(...model.LANGUAGE_PREFERENCES),
    theme: fc.constantFrom(...model.THEME_PREFERENCES),
    onboardedAt: instantArbitrary,
  }),
  plans: plansArbitrary,
  pauses: createDatedRowsArbitrary(0, fc.record({ dayCount: fc.integer({ min: 1, max: 7 }) })),
  savingsPeriods: createDatedRowsArbitrary(
    1,
    fc.record({
      baselinePerDay: fc.integer({ min: 1, max: 100 }),
      packSize: fc.integer({ min: 1, max: 50 }),
      packPriceCents: fc.integer({ min: 1, max: 10_000 }),
    }),
  ),
  triggers: triggersArbitrary,
  reasons: fc
    .array(createTextArbitrary(80), { maxLength: 5 })
    .map((texts) => texts.map((text, index) => ({ id: `reason${9 - index}`, text }))),
  notificationSettings: notificationSettingsArbitrary,
  acknowledgedMilestoneIds: fc.shuffledSubarray([
    'resistedCount-5',
    'avoidedCount-20',
    'savedCents-2500',
  ]),
  settings: fc.record({
    areNotificationsOff: fc.boolean(),
    unloggedDismissedDay: optionalDayArbitrary,
    paceOfferDismissedDay: optionalDayArbitrary,
  }),
  smokeFreeDays: createDayListArbitrary(0),
});

export function createBackupArbitrary(timeZone: string): fc.Arbitrary<Backup> {
  return fc
    .tuple(stateArbitrary, createEntriesArbitrary(timeZone))
    .map(([state, entries]) => ({ ...state, ...entries }));
}
