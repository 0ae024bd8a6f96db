import { listDays } from '../../../src/domain/calendar';
import { BUILT_IN_TRIGGER_KEYS, type Trigger } from '../../../src/domain/model';
import { en } from '../../../src/i18n/en';
import { fr } from '../../../src/i18n/fr';
import { getRefusal, IMPORT_CLOCK, planText } from '../../support/historyFiles';

const createTimedText = (...rows: string[]) => ['Date,Time,Trigger', ...rows].join('\n');
const createTotalsText = (...rows: string[]) => ['Date,Cigarettes', ...rows].join('\n');

function createCustomTrigger(customLabel: string, archived = false): Trigger {
  return { id: customLabel, builtIn: false, customLabel, archived, copingPlan: null };
}

describe('timed rows', () => {
  const row = '2025-05-12,08:15:20';

  test('two rows with one timestamp stay two', () => {
    expect(planText(createTimedText(row, row)).added.cigarettes).toHaveLength(2);
  });

  test("adds the file's count minus the stored count of a timestamp", () => {
    const plan = planText(createTimedText(row, row, row), planText(createTimedText(row)).added);
    expect([plan.added.cigarettes.length, plan.skippedCounts.alreadyPresent]).toEqual([2, 1]);
  });

  test('matches a stored cigarette whose time has milliseconds', () => {
    const cigarettes = planText(createTimedText(row)).added.cigarettes.map((cigarette) => ({
      ...cigarette,
      smokedAt: cigarette.smokedAt + 750,
    }));
    expect(planText(createTimedText(row), { cigarettes }).added.cigarettes).toEqual([]);
  });

  test('does not count again the cigarettes that a stored total covers', () => {
    const stored = planText(createTotalsText('2025-05-12,2')).added;
    const plan = planText(createTimedText('2025-05-12,8:00', '2025-05-12,9:00', row), stored);
    expect([plan.added.cigarettes.length, plan.skippedCounts.alreadyPresent]).toEqual([1, 2]);
  });

  test('skips a time later today', () => {
    const plan = planText(createTimedText('2026-11-20,15:00', '2026-11-20,15:01'));
    expect([plan.added.cigarettes.length, plan.skippedCounts.future]).toEqual([1, 1]);
  });

  test('fills a day up to 100, stored cigarettes included', () => {
    const stored = planText(createTimedText(...Array<string>(98).fill('2025-05-12,7:00'))).added;
    const plan = planText(createTimedText(row, row, row), stored);
    expect([plan.added.cigarettes.length, plan.skippedCounts.overLimit]).toEqual([2, 1]);
  });
});

describe('daily totals', () => {
  test('become backfilled cigarettes at noon', () => {
    expect(planText(createTotalsText('2025-05-12,1')).added.cigarettes).toMatchObject([
      { source: 'backfilled', smokedAt: Date.parse('2025-05-12T12:00+02:00') },
    ]);
  });

  test.each(['9', '0'])('a total of %s skips a day that already has cigarettes', (count) => {
    const stored = planText(createTimedText('2025-05-12,8:00')).added;
    expect(planText(createTotalsText(`2025-05-12,${count}`), stored)).toMatchObject({
      added: { cigarettes: [], smokeFreeDays: [] },
      skippedCounts: { alreadyPresent: 1 },
    });
  });

  test('a total over 100 is skipped whole', () => {
    const plan = planText(createTotalsText('2025-05-12,101', '2025-05-13,100'));
    expect([plan.added.cigarettes.length, plan.skippedCounts.overLimit]).toEqual([100, 1]);
  });

  test('neither today nor a later day becomes smoke-free', () => {
    const plan = planText(createTotalsText('2026-11-19,0', '2026-11-20,0', '2062-11-21,0'));
    expect([plan.added.smokeFreeDays, plan.skippedCounts.future]).toEqual([['2026-11-19'], 2]);
  });

  test("today's total is added", () => {
    expect(planText(createTotalsText('2026-11-20,1')).added.cigarettes).toMatchObject([
      { dayKey: '2026-11-20', createdAt: IMPORT_CLOCK.now },
    ]);
  });

  test('refuses totals that add up to more than 250,000 cigarettes', () => {
    const days = listDays({ startDay: '2015-01-01', endDay: '2022-01-01' });
    const text = createTotalsText(...days.map((dayKey) => `${dayKey},100`));
    expect(getRefusal(text)).toEqual({ code: 'tooManyRows' });
  });
});

describe('triggers', () => {
  const planLabels = (labels: string[], triggers: Trigger[] = []) =>
    planText(createTimedText(...labels.map((label) => `2025-05-12,8:00,${label}`)), {}, triggers);

  test.each([en, fr])('every built-in label maps to its trigger (language %#)', ({ triggers }) => {
    const { added } = planLabels(BUILT_IN_TRIGGER_KEYS.map((key) => triggers.builtIn[key]));
    expect(added.cigarettes.flatMap(({ triggerIds }) => triggerIds)).toEqual(BUILT_IN_TRIGGER_KEYS);
  });

  test('spellings of an unknown label become one custom trigger', () => {
    const { newTriggers } = planLabels(['Métro', 'MÉTRO', 'Me\u0301tro']);
    expect(newTriggers).toMatchObject([{ customLabel: 'Métro', archived: false }]);
  });

  test('reuses an archived trigger', () => {
    expect(planLabels(['driving'], [createCustomTrigger('Driving', true)])).toMatchObject({
      added: { cigarettes: [{ triggerIds: ['Driving'] }] },
      newTriggers: [],
    });
  });

  test('gives the last free slot to the most frequent label', () => {
    const triggers = Array.from({ length: 19 }, (_, index) => createCustomTrigger(`T${index}`));
    expect(planLabels(['Rain', 'Bus', 'Bus'], triggers)).toMatchObject({
      newTriggers: [{ customLabel: 'Bus' }],
      droppedLabels: ['Rain'],
    });
  });

  test('keeps the cigarette of a label over 24 characters', () => {
    expect(planLabels(['Waiting for the night bus'])).toMatchObject({
      added: { cigarettes: [{ triggerIds: [] }] },
      droppedLabels: ['Waiting for the night bus'],
    });
  });

  test('creates no trigger for a skipped row', () => {
    expect(planText(createTimedText('2030-01-01,8:00,Rain')).newTriggers).toEqual([]);
  });
});
