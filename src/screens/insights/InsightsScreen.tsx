import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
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
import { useDeferredQuery } from '../../hooks/useDeferredQuery';
import { useStateQuery } from '../../hooks/useStateQuery';
import {
  loadCalendarPage,
  loadInsightsOverview,
  loadMilestones,
} from '../../store/insightsQueries';

function InsightsContent() {
  // Undefined follows the current month.
  const [monthStart, setMonthStart] = useState<DayKey>();
  const overview = useStateQuery(loadInsightsOverview);
  const calendar = useStateQuery(
    useCallback((database, state) => loadCalendarPage(database, state, monthStart), [monthStart]),
  );
  // Declared last, so that the all-time query is queued after the two others.
  const milestones = useDeferredQuery(loadMilestones);

  if (!overview.data) {
    const retryQueries = () => [overview, calendar, milestones].forEach(({ retry }) => retry());
    return <QueryFallback query={{ ...overview, retry: retryQueries }} />;
  }
  return (
    <>
      <WeekComparisonCard comparison={overview.data.weekComparison} />
      {milestones.data && <NewMilestonesCard milestones={milestones.data} />}
      <HeatmapCard heatmap={overview.data.heatmap} />
      <TopTriggerCard triggerCounts={overview.data.triggerCounts} />
      {calendar.data ? (
        <QuotaCalendar page={calendar.data} onMonthChange={setMonthStart} />
      ) : (
        <QueryFallback query={calendar} />
      )}
      {milestones.data ? (
        <FeaturedMilestones milestones={milestones.data} />
      ) : (
        <QueryFallback query={milestones} />
      )}
    </>
  );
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
