import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING_SCALE } from '../../constants/layout';
import { RANGE_DAY_COUNTS, type RangeDayCount } from '../../domain/rangeTotals';
import type { TrackingOverview } from '../../store/trackingQueries';
import { DeferredContent } from '../common/DeferredContent';
import { SegmentedControl } from '../common/SegmentedControl';
import { CigarettesCard } from './CigarettesCard';
import { CravingsCard } from './CravingsCard';
import { SavingsCard } from './SavingsCard';
import { TrackingHeader } from './TrackingHeader';

export interface TrackingChartsProps {
  overview: TrackingOverview;
  onRangeChange: (rangeDayCount: RangeDayCount) => void;
}

/** The top of the tab. It is memoized, so the deferred render of the rows skips it. */
export const TrackingCharts = memo(function TrackingCharts(props: TrackingChartsProps) {
  const { overview, onRangeChange } = props;
  const { t } = useTranslation();
  return (
    <View style={styles.charts}>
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
      <DeferredContent>
        <CravingsCard overview={overview} />
      </DeferredContent>
    </View>
  );
});

const styles = StyleSheet.create({
  charts: { gap: SPACING_SCALE.md, paddingTop: SPACING_SCALE.lg, paddingBottom: SPACING_SCALE.md },
});
