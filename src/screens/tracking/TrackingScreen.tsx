import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/common/ActionButton';
import { EmptyPlaceholder } from '../../components/common/EmptyPlaceholder';
import { QueryFallback } from '../../components/common/QueryFallback';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { TrackingHeader } from '../../components/tracking/TrackingHeader';
import { TrackingList } from '../../components/tracking/TrackingList';
import { getBackfillRange } from '../../domain/backfill';
import type { RangeDayCount } from '../../domain/rangeTotals';
import { useAppState } from '../../hooks/useAppStore';
import { useStateQuery } from '../../hooks/useStateQuery';
import { loadTrackingOverviews } from '../../store/trackingQueries';

export function TrackingScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [rangeDayCount, setRangeDayCount] = useState<RangeDayCount>(7);
  const query = useStateQuery(loadTrackingOverviews);
  const overview = query.data?.find((item) => item.rangeDayCount === rangeDayCount);
  const hasPastDay = useAppState(getBackfillRange) !== null;

  if (overview?.hasEntries) {
    return (
      <ScreenFrame isScrollable={false}>
        <TrackingList overview={overview} onRangeChange={setRangeDayCount} />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame>
      <TrackingHeader hasBackfillButton={hasPastDay} />
      {query.data ? (
        <EmptyPlaceholder
          icon="stats-chart-outline"
          title={t('tracking.empty.title')}
          body={t('tracking.empty.body')}
          action={
            <ActionButton
              label={t('tracking.empty.action')}
              variant="secondary"
              onPress={() => navigation.navigate('Tabs', { screen: 'Today' })}
            />
          }
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </ScreenFrame>
  );
}
