/** Milestones are cumulative totals over completed days, so no later day lowers them. */
import type { DaySummary } from './daySummary';
import { countDaysWithinQuota, listCompletedDays, sumDays } from './dayTotals';

export const MILESTONE_METRICS = [
  'resistedCount',
  'avoidedCount',
  'savedCents',
  'withinQuotaDayCount',
  'smokeFreeDayCount',
] as const;
export type MilestoneMetric = (typeof MILESTONE_METRICS)[number];

/** In ascending order. A metric and a threshold form the stored id, so neither may be renamed. */
const THRESHOLDS: Record<MilestoneMetric, number[]> = {
  resistedCount: [5, 25, 100],
  avoidedCount: [20, 200, 1000],
  savedCents: [2500, 10_000, 50_000],
  withinQuotaDayCount: [3, 14, 60],
  smokeFreeDayCount: [1, 7, 30],
};

const FEATURED_COUNT = 3;

export interface Milestone {
  id: string;
  metric: MilestoneMetric;
  threshold: number;
  /** From 0 to `threshold`. */
  progress: number;
  isReached: boolean;
}

function computeTotals(days: DaySummary[]): Record<MilestoneMetric, number> {
  const completedDays = listCompletedDays(days);
  return {
    resistedCount: sumDays(completedDays, 'resistedCount'),
    avoidedCount: sumDays(completedDays, 'avoidedCount'),
    savedCents: sumDays(completedDays, 'savedCents'),
    withinQuotaDayCount: countDaysWithinQuota(days),
    smokeFreeDayCount: completedDays.filter(({ isSmokeFree }) => isSmokeFree).length,
  };
}

/** An acknowledged milestone stays reached even when an edit of the past lowers its total. */
export function listMilestones(days: DaySummary[], acknowledgedIds: string[]): Milestone[] {
  const totals = computeTotals(days);
  return MILESTONE_METRICS.flatMap((metric) =>
    THRESHOLDS[metric].map((threshold): Milestone => {
      const id = `${metric}-${threshold}`;
      const isReached = totals[metric] >= threshold || acknowledgedIds.includes(id);
      return { id, metric, threshold, isReached, progress: isReached ? threshold : totals[metric] };
    }),
  );
}

/** The reached milestones that are not yet acknowledged. */
export function listNewMilestones(milestones: Milestone[], acknowledgedIds: string[]): Milestone[] {
  return milestones.filter(({ id, isReached }) => isReached && !acknowledgedIds.includes(id));
}

/** The highest milestone of each metric among `milestones`. */
export function listHighestMilestones(milestones: Milestone[]): Milestone[] {
  return milestones.filter(({ metric }, index) => milestones[index + 1]?.metric !== metric);
}

/** Three milestones of different metrics: the highest reached ones, then at least one of the nearest. */
export function listFeaturedMilestones(milestones: Milestone[]): Milestone[] {
  const nextMilestones = MILESTONE_METRICS.flatMap(
    (metric) => milestones.find((item) => item.metric === metric && !item.isReached) ?? [],
  ).sort((left, right) => right.progress / right.threshold - left.progress / left.threshold);
  const [nearest] = nextMilestones;
  const reachedMilestones = listHighestMilestones(
    milestones.filter(({ metric, isReached }) => isReached && metric !== nearest?.metric),
  ).slice(0, nearest ? FEATURED_COUNT - 1 : FEATURED_COUNT);
  const shownMetrics = reachedMilestones.map(({ metric }) => metric);
  return reachedMilestones
    .concat(nextMilestones.filter(({ metric }) => !shownMetrics.includes(metric)))
    .slice(0, FEATURED_COUNT);
}
