import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeferredContent } from '../../components/common/DeferredContent';
import { QueryFallback } from '../../components/common/QueryFallback';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { TabHeader } from '../../components/common/TabHeader';
import { FeaturedMilestones } from '../../components/insights/FeaturedMilestones';
import { HeatmapCard } from '../../components/insights/HeatmapCard';
import { NewMilestonesCard } from '../../components/insights/NewMilestonesCard';
import { QuotaCalendar } from '../../components/insights/QuotaCalendar';
import { TopTriggerCard } from '../../components/insights/TopTriggerCard';
import { WeekComparisonCard } from '../../components/insights/WeekComparisonCard';
import type { DayKey } from '../../domain/model';
import { useStateQuery } from '../../hooks/useStateQuery';
import {
  loadCalendarPage,
  loadInsightsOverview,
  loadMilestones,
  type InsightsOverview,
} from '../../store/insightsQueries';

function CalendarSection() {
  // Undefined follows the current month.
  const [monthStart, setMonthStart] = useState<DayKey>();
  const query = useStateQuery(
    useCallback((database, state) => loadCalendarPage(database, state, monthStart), [monthStart]),
  );
  return query.data ? (
    <QuotaCalendar page={query.data} onMonthChange={setMonthStart} />
  ) : (
    <QueryFallback query={query} />
  );
}

function InsightsCards({ overview }: { overview: InsightsOverview }) {
  const milestones = useStateQuery(loadMilestones, { isDeferred: true });
  return (
    <>
      <WeekComparisonCard comparison={overview.weekComparison} />
      {milestones.data && <NewMilestonesCard milestones={milestones.data} />}
      <HeatmapCard heatmap={overview.heatmap} />
      <DeferredContent>
        <TopTriggerCard triggerCounts={overview.triggerCounts} />
        <CalendarSection />
        {milestones.data ? (
          <FeaturedMilestones milestones={milestones.data} />
        ) : (
          <QueryFallback query={milestones} />
        )}
      </DeferredContent>
    </>
  );
}

function InsightsContent() {
  const query = useStateQuery(loadInsightsOverview);
  return query.data ? <InsightsCards overview={query.data} /> : <QueryFallback query={query} />;
}

export function InsightsScreen() {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <TabHeader title={t('common.tabs.insights')} />
      <InsightsContent />
    </ScreenFrame>
  );
}
