import fc from 'fast-check';
import { addDays } from '../../src/domain/calendar';
import { summarizeLoggedDays, type DayCounts } from '../../src/domain/daySummary';
import {
  listFeaturedMilestones,
  listHighestMilestones,
  listMilestones,
  listNewMilestones,
  type Milestone,
} from '../../src/domain/milestones';
import { buildContext, buildCounts } from '../support/summaryContext';

const START_DAY = '2026-03-01';

function computeMilestones(
  dayCounts: DayCounts[],
  todayKey = '2026-03-10',
  acknowledgedIds: string[] = [],
) {
  const days = summarizeLoggedDays(dayCounts, buildContext(START_DAY, todayKey));
  return listMilestones(days, acknowledgedIds);
}

const listIds = (milestones: Milestone[]) => milestones.map(({ id }) => id);
const listReachedIds = (milestones: Milestone[]) => listIds(listNewMilestones(milestones, []));

const SAMPLE_COUNTS = [
  buildCounts('2026-03-02', 10, { resistedCount: 20 }),
  buildCounts('2026-03-03', 0, { resistedCount: 5, hasSmokeFreeRow: true }),
  buildCounts('2026-03-05', 30),
];

test('with only unlogged days, the 15 milestones have no progress', () => {
  const milestones = computeMilestones([]);

  expect(milestones).toHaveLength(15);
  expect(milestones.filter(({ progress, isReached }) => progress > 0 || isReached)).toEqual([]);
});

test('sums each metric over the completed days', () => {
  const totals = listHighestMilestones(computeMilestones(SAMPLE_COUNTS));

  expect(totals.map(({ id, progress }) => [id, progress])).toEqual([
    ['resistedCount-100', 25],
    ['avoidedCount-1000', 30],
    ['savedCents-50000', 1800],
    ['withinQuotaDayCount-60', 2],
    ['smokeFreeDayCount-30', 1],
  ]);
});

test('a milestone is reached at its threshold', () => {
  expect(listReachedIds(computeMilestones(SAMPLE_COUNTS))).toEqual([
    'resistedCount-5',
    'resistedCount-25',
    'avoidedCount-20',
    'smokeFreeDayCount-1',
  ]);
});

test('today and the onboarding day do not count', () => {
  const dayCounts = [START_DAY, '2026-03-10'].map((dayKey) =>
    buildCounts(dayKey, 0, { resistedCount: 9 }),
  );

  expect(listReachedIds(computeMilestones(dayCounts))).toEqual([]);
});

test('an acknowledged milestone stays reached, and is not new, after its entries are deleted', () => {
  const milestones = computeMilestones([], '2026-03-10', ['resistedCount-5']);

  expect(milestones[0]).toMatchObject({ id: 'resistedCount-5', progress: 5, isReached: true });
  expect(listNewMilestones(milestones, ['resistedCount-5'])).toEqual([]);
});

test('one more day never lowers any progress', () => {
  const smokedCounts = fc.array(fc.integer({ min: 0, max: 100 }), { minLength: 1, maxLength: 30 });
  const property = fc.property(smokedCounts, (counts) => {
    const dayCounts = counts.map((count, dayIndex) =>
      buildCounts(addDays(START_DAY, dayIndex), count),
    );
    const before = computeMilestones(dayCounts, addDays(START_DAY, counts.length - 1));
    const after = computeMilestones(dayCounts, addDays(START_DAY, counts.length));

    expect(after.filter(({ progress }, index) => progress < before[index]!.progress)).toEqual([]);
  });
  fc.assert(property, { seed: 5 });
});

test('features two reached milestones and the nearest one', () => {
  expect(listIds(listFeaturedMilestones(computeMilestones(SAMPLE_COUNTS)))).toEqual([
    'resistedCount-25',
    'avoidedCount-20',
    'savedCents-2500',
  ]);
});

test('features three first milestones when none is reached', () => {
  expect(listIds(listFeaturedMilestones(computeMilestones([])))).toEqual([
    'resistedCount-5',
    'avoidedCount-20',
    'savedCents-2500',
  ]);
});

test('features three last milestones when all are reached', () => {
  const milestones = computeMilestones([], '2026-03-10', listIds(computeMilestones([])));

  expect(listIds(listFeaturedMilestones(milestones))).toEqual([
    'resistedCount-100',
    'avoidedCount-1000',
    'savedCents-50000',
  ]);
});
