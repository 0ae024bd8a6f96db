/** Milestones are cumulative totals over completed days, so no later day lowers them. */
import { isWithinQuota, type DaySummary } from './daySummary';
import { sumDays } from './dayTotals';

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
  /** A `new` milestone is reached and not yet acknowledged. */
  status: 'pending' | 'new' | 'acknowledged';
}

function computeTotals(days: DaySummary[]): Record<MilestoneMetric, number> {
  const completedDays = days.filter(({ isCompleted }) => isCompleted);
  return {
    resistedCount: sumDays(completedDays, 'resistedCount'),
    avoidedCount: sumDays(completedDays, 'avoidedCount'),
    savedCents: sumDays(completedDays, 'savedCents'),
    withinQuotaDayCount: completedDays.filter(isWithinQuota).length,
    smokeFreeDayCount: completedDays.filter(({ isSmokeFree }) => isSmokeFree).length,
  };
}

/** An acknowledged milestone stays reached even when an edit of the past lowers its total. */
export function listMilestones(days: DaySummary[], acknowledgedIds: string[]): Milestone[] {
  const totals = computeTotals(days);
  return MILESTONE_METRICS.flatMap((metric) =>
    THRESHOLDS[metric].map((threshold): Milestone => {
      const id = `${metric}-${threshold}`;
      if (acknowledgedIds.includes(id)) {
        return { id, metric, threshold, progress: threshold, status: 'acknowledged' };
      }
      const progress = Math.min(totals[metric], threshold);
      return { id, metric, threshold, progress, status: progress < threshold ? 'pending' : 'new' };
    }),
  );
}

export function isMilestoneReached({ status }: Milestone): boolean {
  return status !== 'pending';
}

/** The highest milestone of each metric among `milestones`. */
export function listHighestMilestones(milestones: Milestone[]): Milestone[] {
  return milestones.filter(({ metric }, index) => milestones[index + 1]?.metric !== metric);
}

/** The pending milestone closest to its threshold, after the highest reached ones; three in all. */
export function listFeaturedMilestones(milestones: Milestone[]): Milestone[] {
  const nextMilestones = MILESTONE_METRICS.flatMap(
    (metric) =>
      milestones.find((item) => item.metric === metric && !isMilestoneReached(item)) ?? [],
  ).sort((left, right) => right.progress / right.threshold - left.progress / left.threshold);
  const reachedCount = nextMilestones.length === 0 ? FEATURED_COUNT : FEATURED_COUNT - 1;
  return listHighestMilestones(milestones.filter(isMilestoneReached))
    .slice(0, reachedCount)
    .concat(nextMilestones)
    .slice(0, FEATURED_COUNT);
}
