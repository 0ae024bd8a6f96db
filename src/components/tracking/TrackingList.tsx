import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, SPACING_SCALE } from '../../constants/layout';
import type { DaySummary } from '../../domain/daySummary';
import { RANGE_DAY_COUNTS, type RangeDayCount } from '../../domain/rangeTotals';
import { rankTriggers, type RankedTrigger } from '../../domain/triggers';
import { useFormatters } from '../../hooks/useFormatters';
import { useLabeledTriggers } from '../../hooks/useLabeledTriggers';
import type { VersionedOverview } from '../../hooks/useTrackingOverview';
import { CardSegment } from '../common/CardSegment';
import { SectionTitle } from '../common/SectionTitle';
import { SegmentedControl } from '../common/SegmentedControl';
import { CigarettesCard } from './CigarettesCard';
import { CravingsCard } from './CravingsCard';
import { DayRow } from './DayRow';
import { RankingHeader, RankingRow } from './RankingRows';
import { SavingsCard } from './SavingsCard';
import { TrackingHeader } from './TrackingHeader';

type ListItem = { key: string } & (
  | { type: 'rankingHeader'; taggedCount: number }
  | { type: 'rank'; rank: RankedTrigger; isLast: boolean }
  | { type: 'sectionTitle'; title: string }
  | { type: 'day'; day: DaySummary; daysAgo: number; isLast: boolean }
);

interface TrackingListProps {
  overview: VersionedOverview;
  onRangeChange: (rangeDayCount: RangeDayCount) => void;
}

function renderItem({ item }: ListRenderItemInfo<ListItem>) {
  switch (item.type) {
    case 'rankingHeader':
      return <RankingHeader taggedCount={item.taggedCount} />;
    case 'rank':
      return <RankingRow rank={item.rank} isLast={item.isLast} />;
    case 'sectionTitle':
      return (
        <View style={styles.sectionTitle}>
          <SectionTitle title={item.title} />
        </View>
      );
    case 'day':
      return (
        <CardSegment isFirst={item.daysAgo === 0} isLast={item.isLast} isDivided>
          <DayRow day={item.day} daysAgo={item.daysAgo} />
        </CardSegment>
      );
  }
}

function useListItems({ days, triggerCounts }: VersionedOverview): ListItem[] {
  const { t } = useTranslation();
  const ranking = rankTriggers(triggerCounts, useLabeledTriggers(), useFormatters().compareLabels);
  return [
    { type: 'rankingHeader', key: 'rankingHeader', taggedCount: triggerCounts.taggedCount },
    ...ranking.map((rank, rankIndex): ListItem => {
      const isLast = rankIndex === ranking.length - 1;
      return { type: 'rank', key: `rank ${rankIndex}`, rank, isLast };
    }),
    { type: 'sectionTitle', key: 'sectionTitle', title: t('tracking.dayList') },
    ...[...days].reverse().map((day, daysAgo): ListItem => {
      const isLast = daysAgo === days.length - 1;
      return { type: 'day', key: day.dayKey, day, daysAgo, isLast };
    }),
  ];
}

/** The whole tab as one list. It is memoized, so a range switch renders it once, with the result. */
export const TrackingList = memo(function TrackingList(props: TrackingListProps) {
  const { overview, onRangeChange } = props;
  const { t } = useTranslation();
  return (
    <FlashList
      data={useListItems(overview)}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      maintainVisibleContentPosition={{ disabled: true }}
      style={styles.list}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <TrackingHeader hasBackfillButton />
          <SegmentedControl
            accessibilityLabel={t('tracking.range.label')}
            options={RANGE_DAY_COUNTS.map((value) => ({
              value,
              label: t(`tracking.range.days${value}`),
            }))}
            value={overview.rangeDayCount}
            onChange={onRangeChange}
          />
          <CigarettesCard overview={overview} />
          <SavingsCard overview={overview} />
          <CravingsCard overview={overview} />
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  list: { ...CONTENT_COLUMN, paddingHorizontal: 0 },
  content: { paddingHorizontal: CONTENT_COLUMN.paddingHorizontal, paddingBottom: SPACING_SCALE.lg },
  header: { gap: SPACING_SCALE.md, paddingTop: SPACING_SCALE.lg, paddingBottom: SPACING_SCALE.md },
  sectionTitle: { paddingVertical: SPACING_SCALE.md },
});
