import {
  countTriggersNearTime,
  listCopingCards,
  listFrequentTriggers,
} from '../../src/domain/coping';
import type { RankedTrigger } from '../../src/domain/triggers';

const REASONS = [
  { id: 'first', text: 'The kids' },
  { id: 'second', text: 'The sea' },
];

function buildRanked(
  id: string,
  count: number,
  fields: { archived?: boolean; copingPlan?: null } = {},
): RankedTrigger {
  const labels = { builtIn: false, customLabel: id, label: id } as const;
  return {
    count,
    share: 0,
    trigger: { id, archived: false, copingPlan: 'I walk.', ...labels, ...fields },
  };
}

function countNearTime(time: string, triggerIdsByTime: Record<string, string[]>) {
  const cigarettes = Object.entries(triggerIdsByTime).map(([smokedTime, triggerIds]) => ({
    smokedAt: Date.parse(`2026-03-05T${smokedTime}+01:00`),
    triggerIds,
  }));
  return countTriggersNearTime(cigarettes, Date.parse(`2026-03-10T${time}+01:00`), 'Europe/Paris');
}

test('counts the triggers within 90 minutes of the time of day', () => {
  const triggerIdsByTime = {
    '07:29': ['party'],
    '07:30': ['coffee'],
    '10:30': ['coffee', 'work'],
    '10:31': ['party'],
  };

  expect(countNearTime('09:00', triggerIdsByTime)).toEqual({
    counts: [
      { triggerId: 'coffee', count: 2 },
      { triggerId: 'work', count: 1 },
    ],
    taggedCount: 2,
  });
});

test('the window extends across midnight', () => {
  expect(countNearTime('00:15', { '23:00': ['party'] }).counts).toEqual([
    { triggerId: 'party', count: 1 },
  ]);
});

test('a frequent trigger is active and was chosen at least 3 times', () => {
  const ranking = [
    buildRanked('bus', 9, { archived: true }),
    buildRanked('car', 3),
    buildRanked('phone', 2),
  ];

  expect(listFrequentTriggers(ranking).map(({ id }) => id)).toEqual(['car']);
});

test('the cards are one plan, then the reasons, then the tips', () => {
  const cards = listCopingCards([buildRanked('car', 5), buildRanked('bus', 4)], REASONS, 0);

  expect(cards.slice(0, 4)).toMatchObject([
    { kind: 'plan', trigger: { id: 'car' } },
    { kind: 'reason', text: 'The kids' },
    { kind: 'reason', text: 'The sea' },
    { kind: 'tip', tipKey: 'walk' },
  ]);
});

test('a custom trigger without a plan is skipped for the next one', () => {
  const ranking = [buildRanked('car', 5, { copingPlan: null }), buildRanked('bus', 4)];

  expect(listCopingCards(ranking, [], 0)[0]).toMatchObject({ trigger: { id: 'bus' } });
});

test('without data, every card is a tip', () => {
  expect(listCopingCards([], [], 0).map(({ kind }) => kind)).toEqual(Array(6).fill('tip'));
});

test('a craving that starts a minute later opens on the next reason', () => {
  expect(listCopingCards([], REASONS, 60_000)[0]).toEqual({ kind: 'reason', text: 'The sea' });
});
