import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';
import type { DaySummary } from '../../domain/daySummary';
import { useColorTokens } from '../../hooks/useColorTokens';
import type { TrackingOverview } from '../../store/trackingQueries';
import { ChartHeader } from '../charts/ChartHeader';
import { buildBarsPath } from '../charts/chartPaths';
import { listAxisTicks } from '../charts/chartScale';
import { DayChart } from '../charts/DayChart';
import { SurfaceCard } from '../common/SurfaceCard';

type OutcomeCounts = Pick<DaySummary, 'resistedCount' | 'smokedCravingCount'>;

export function CravingsCard({ overview: { days, totals } }: { overview: TrackingOverview }) {
  const { t } = useTranslation();
  const { chartSuccess } = useColorTokens();
  const counts = days.map(({ resistedCount }) => resistedCount);

  const describeOutcomes = ({ resistedCount, smokedCravingCount }: OutcomeCounts) =>
    resistedCount + smokedCravingCount === 0
      ? t('tracking.cravings.none')
      : t('tracking.cravings.outcomes', {
          resisted: resistedCount,
          smoked: smokedCravingCount,
        });

  return (
    <SurfaceCard>
      <DayChart
        header={
          <ChartHeader
            title={t('tracking.cravings.title')}
            value={String(totals.resistedCount)}
            summary={describeOutcomes(totals)}
          />
        }
        accessibilityLabel={t('tracking.cravings.chartLabel')}
        days={days}
        height={76}
        ticks={listAxisTicks(Math.max(...counts))}
        describeDay={describeOutcomes}
        renderSeries={(scale) => <Path d={buildBarsPath(scale, counts)} fill={chartSuccess} />}
      />
    </SurfaceCard>
  );
}
