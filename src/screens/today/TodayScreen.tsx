import { useDeferredValue, useEffect } from 'react';
import { QueryFallback } from '../../components/common/QueryFallback';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { DayTimeline } from '../../components/today/DayTimeline';
import { QuotaCard } from '../../components/today/QuotaCard';
import { TodayActions } from '../../components/today/TodayActions';
import { TodayHeader } from '../../components/today/TodayHeader';
import { TodayNoticeCard } from '../../components/today/TodayNoticeCard';
import { useAppStore } from '../../hooks/useAppStore';
import { useStateQuery } from '../../hooks/useStateQuery';
import { loadTodayOverview, type TodayOverview } from '../../store/todayQueries';

function TodayCards({ overview }: { overview: TodayOverview }) {
  // The count is what a tap waits for, so the timeline follows in a later render.
  const deferredSummary = useDeferredValue(overview.summary);
  return (
    <>
      <QuotaCard overview={overview} />
      {overview.notice && <TodayNoticeCard notice={overview.notice} quota={overview.quota} />}
      <DayTimeline summary={deferredSummary} />
    </>
  );
}

/** A separate component, so that a new count renders neither the header nor the actions. */
function TodayContent() {
  const { device } = useAppStore().services;
  const query = useStateQuery(loadTodayOverview);
  const isSettled = query.data !== undefined || query.hasFailed;
  useEffect(() => {
    if (isSettled) {
      device.hideSplashScreen();
    }
  }, [device, isSettled]);
  return query.data ? <TodayCards overview={query.data} /> : <QueryFallback query={query} />;
}

export function TodayScreen() {
  return (
    <ScreenFrame footer={<TodayActions />}>
      <TodayHeader />
      <TodayContent />
    </ScreenFrame>
  );
}
