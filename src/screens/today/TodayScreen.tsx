import { memo, useDeferredValue, useEffect } from 'react';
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

const MemoizedDayTimeline = memo(DayTimeline);

/** The count is what a tap waits for, so the timeline follows in a later render. */
function DeferredDayTimeline({ overview }: { overview: TodayOverview }) {
  return <MemoizedDayTimeline overview={useDeferredValue(overview)} />;
}

const TodayCards = memo(function TodayCards({ overview }: { overview: TodayOverview }) {
  return (
    <>
      <QuotaCard overview={overview} />
      {overview.notice && <TodayNoticeCard notice={overview.notice} quota={overview.quota} />}
      <DeferredDayTimeline overview={overview} />
    </>
  );
});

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
