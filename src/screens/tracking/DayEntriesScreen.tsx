import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/common/ActionButton';
import { EmptyPlaceholder } from '../../components/common/EmptyPlaceholder';
import { QueryFallback } from '../../components/common/QueryFallback';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { DayEntryList } from '../../components/entries/DayEntryList';
import { DayMetricsCard } from '../../components/entries/DayMetricsCard';
import { canBackfillDay } from '../../domain/backfill';
import { listBackfillTriggerIds } from '../../domain/dayEntries';
import { useAppState } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useStateQuery } from '../../hooks/useStateQuery';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { loadDayOverview, type DayOverview } from '../../store/trackingQueries';

function DayContent({ day, entries }: DayOverview) {
  const { t } = useTranslation();
  if (entries.length > 0) {
    return (
      <>
        <DayMetricsCard day={day} />
        <DayEntryList entries={entries} />
      </>
    );
  }
  // Today is the only day that is logged without an entry.
  return day.isLogged ? (
    <>
      <DayMetricsCard day={day} />
      <EmptyPlaceholder
        icon="sunny-outline"
        title={t('today.timeline.empty')}
        body={t('tracking.detail.emptyToday')}
      />
    </>
  ) : (
    <EmptyPlaceholder
      icon="calendar-outline"
      title={t('tracking.detail.unlogged')}
      body={t('today.unloggedDays.explanation')}
    />
  );
}

export function DayEntriesScreen({ navigation, route }: RootScreenProps<'DayEntries'>) {
  const { t } = useTranslation();
  const { formatLongDay } = useFormatters();
  const { dayKey } = route.params;
  const canBackfill = useAppState((state) => canBackfillDay(dayKey, state));
  const query = useStateQuery(
    useCallback((database, state) => loadDayOverview(database, state, dayKey), [dayKey]),
  );
  const entries = query.data?.entries ?? [];
  const hasEntries = entries.length > 0;

  return (
    <ScreenFrame
      header={<ScreenHeader title={formatLongDay(dayKey)} />}
      footer={
        canBackfill &&
        query.data && (
          <ActionButton
            label={t(`tracking.detail.${hasEntries ? 'replaceCount' : 'backfill'}`)}
            variant={hasEntries ? 'secondary' : 'primary'}
            onPress={() =>
              navigation.navigate('Backfill', {
                dayKey,
                triggerIds: listBackfillTriggerIds(entries),
              })
            }
          />
        )
      }
    >
      {query.data ? <DayContent {...query.data} /> : <QueryFallback query={query} />}
    </ScreenFrame>
  );
}
