import { getDailyCounts, getRefusal, parseText, planText } from '../../support/historyFiles';

const MORNING = Date.parse('2025-05-12T08:15+02:00');
const AFTER_MIDNIGHT = Date.parse('2025-05-13T00:10+02:00');

describe('SmokingYou', () => {
  const text = JSON.stringify({
    entries: [
      { timestamp: MORNING, trigger: 'Food/Coffee', isResisted: false },
      { timestamp: MORNING + 60_000, trigger: 'Stress', isResisted: true },
      { timestamp: AFTER_MIDNIGHT, trigger: 'Social' },
    ],
  });

  test('reads cigarettes on their local day, with our triggers', () => {
    expect(planText(text).added.cigarettes).toMatchObject([
      { smokedAt: MORNING, dayKey: '2025-05-12', triggerIds: ['coffee'], source: 'backdated' },
      { smokedAt: AFTER_MIDNIGHT, dayKey: '2025-05-13', triggerIds: ['party'] },
    ]);
  });

  test('reads a resisted entry as a craving', () => {
    expect(planText(text).added.cravings).toMatchObject([
      { startedAt: MORNING + 60_000, outcome: 'resisted' },
    ]);
  });

  test('reads the older layout', () => {
    const legacyText = JSON.stringify({
      smokingEntries: [MORNING, AFTER_MIDNIGHT],
      entryTriggers: { [MORNING]: 'Boredom' },
    });
    const { cigarettes } = planText(legacyText).added;
    expect(cigarettes.map(({ triggerIds }) => triggerIds)).toEqual([['boredom'], []]);
  });

  test('an invalid entry is unreadable and the others are kept', () => {
    const entries = [{ timestamp: MORNING }, null, { timestamp: 0 }];
    expect(parseText(JSON.stringify({ entries })).unreadableRows).toEqual([
      { rowNumber: 2, value: 'null' },
      { rowNumber: 3, value: '0' },
    ]);
  });
});

describe('Smoking Tracker', () => {
  const text = JSON.stringify({
    history: [
      { createdAt: '2025-05-12T08:15', trigger: 'AFTER_MEAL', isLent: false },
      { createdAt: '2025-05-12T09:00:30', trigger: 'STRESS', isLent: true },
      { createdAt: '2025-05-13T00:10:00.987654', trigger: 'NO_REASON', isLent: false },
    ],
  });

  test('reads local times and skips lent cigarettes', () => {
    expect(planText(text)).toMatchObject({
      added: {
        cigarettes: [
          { smokedAt: MORNING, triggerIds: ['afterMeal'] },
          { smokedAt: AFTER_MIDNIGHT, triggerIds: [] },
        ],
      },
      newTriggers: [],
      skippedCounts: { ignored: 1 },
    });
  });
});

describe('Loop Habit Tracker', () => {
  test('divides values by 1,000, reads NO as zero and leaves other days unlogged', () => {
    const text =
      'Date,Value,Notes\n2025-05-15,SKIP,\n2025-05-14,UNKNOWN,\n2025-05-13,NO,\n2025-05-12,9000,"a, b"';
    expect(getDailyCounts(text)).toEqual({ '2025-05-12': 9, '2025-05-13': 0 });
  });

  test('a fraction of a cigarette is unreadable', () => {
    const { unreadableRows } = parseText('Date,Value\n2025-05-13,2500\n2025-05-12,9000');
    expect(unreadableRows).toEqual([{ rowNumber: 2, value: '2500' }]);
  });

  test('refuses a yes/no habit', () => {
    const text = 'Date,Value,Notes\n2025-05-13,NO,\n2025-05-12,YES_MANUAL,';
    expect(getRefusal(text)).toEqual({ code: 'yesNoHabit' });
  });
});

test.each([
  ['{"format":"calando-backup","version":1}', 'backupFile'],
  ['{"entries":[{"timestamp":17470', 'invalidJson'],
  ['// Saved in May\n{"history":[]}', 'invalidJson'],
  ['{"recipes":[]}', 'unknownJson'],
  ['[1, 2]', 'unknownJson'],
  ['{"history":[]}', 'noRows'],
])('refuses %s as %s', (text, code) => {
  expect(getRefusal(text)).toEqual({ code });
});
