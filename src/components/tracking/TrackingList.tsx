import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useDeferredValue, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, SPACING_SCALE } from '../../constants/layout';
import type { DaySummary } from '../../domain/daySummary';
import { rankTriggers, type RankedTrigger } from '../../domain/triggers';
import { useFormatters } from '../../hooks/useFormatters';
import { useLabeledTriggers } from '../../hooks/useLabeledTriggers';
import type { TrackingOverview } from '../../store/trackingQueries';
import { CardSegment } from '../common/CardSegment';
import { SectionTitle } from '../common/SectionTitle';
import { DayRow } from './DayRow';
import { RankingHeader, RankingRow } from './RankingRows';
import { TrackingCharts, type TrackingChartsProps } from './TrackingCharts';

type ListItem = { key: string } & (
  | { type: 'rankingHeader'; taggedCount: number }
  | { type: 'rank'; rank: RankedTrigger; isLast: boolean }
  | { type: 'dayListTitle' }
  | { type: 'day'; day: DaySummary; daysAgo: number; isLast: boolean }
);

function DayListTitle() {
  const { t } = useTranslation();
  return (
    <View style={styles.sectionTitle}>
      <SectionTitle title={t('tracking.dayList')} />
    </View>
  );
}

function renderItem({ item }: ListRenderItemInfo<ListItem>) {
  switch (item.type) {
    case 'rankingHeader':
      return <RankingHeader taggedCount={item.taggedCount} />;
    case 'rank':
      return <RankingRow rank={item.rank} isLast={item.isLast} />;
    case 'dayListTitle':
      return <DayListTitle />;
    case 'day':
      return (
        <CardSegment isFirst={item.daysAgo === 0} isLast={item.isLast} isDivided>
          <DayRow day={item.day} daysAgo={item.daysAgo} />
        </CardSegment>
      );
  }
}

function buildListItems(
  { days, triggerCounts }: TrackingOverview,
  ranking: RankedTrigger[],
): ListItem[] {
  return [
    { type: 'rankingHeader', key: 'rankingHeader', taggedCount: triggerCounts.taggedCount },
    ...ranking.map((rank, rankIndex): ListItem => {
      const isLast = rankIndex === ranking.length - 1;
      return { type: 'rank', key: `rank ${rankIndex}`, rank, isLast };
    }),
    { type: 'dayListTitle', key: 'dayListTitle' },
    ...[...days].reverse().map((day, daysAgo): ListItem => {
      const isLast = daysAgo === days.length - 1;
      return { type: 'day', key: day.dayKey, day, daysAgo, isLast };
    }),
  ];
}

/** The rows are below the charts and off screen, so they follow `overview` in a deferred render. */
function useListItems(overview: TrackingOverview): ListItem[] {
  const deferredOverview = useDeferredValue<TrackingOverview | null>(overview, null);
  const triggers = useLabeledTriggers();
  const { compareLabels } = useFormatters();
  return useMemo(() => {
    if (!deferredOverview) {
      return [];
    }
    const ranking = rankTriggers(deferredOverview.triggerCounts, triggers, compareLabels);
    return buildListItems(deferredOverview, ranking);
  }, [deferredOverview, triggers, compareLabels]);
}

/** The whole tab as one list. It is memoized, so a change of tab does not render it. */
export const TrackingList = memo(function TrackingList(props: TrackingChartsProps) {
  const listRef = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(listRef);
  return (
    <FlashList
      ref={listRef}
      data={useListItems(props.overview)}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      maintainVisibleContentPosition={{ disabled: true }}
      style={styles.list}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<TrackingCharts {...props} />}
    />
  );
});

const styles = StyleSheet.create({
  list: { ...CONTENT_COLUMN, paddingHorizontal: 0 },
  content: { paddingHorizontal: CONTENT_COLUMN.paddingHorizontal, paddingBottom: SPACING_SCALE.lg },
  sectionTitle: { paddingVertical: SPACING_SCALE.md },
});
