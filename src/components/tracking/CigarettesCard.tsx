import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';
import { useColorTokens } from '../../hooks/useColorTokens';
import { useFormatters } from '../../hooks/useFormatters';
import type { TrackingOverview } from '../../store/trackingQueries';
import { ChartHeader } from '../charts/ChartHeader';
import { buildBarsPath, buildStepPath } from '../charts/chartPaths';
import { listAxisTicks } from '../charts/chartScale';
import { DayChart } from '../charts/DayChart';
import { SurfaceCard } from '../common/SurfaceCard';
import { CigaretteLegend } from './CigaretteLegend';
import { describeSmokedCount } from './smokedCountText';

export function CigarettesCard({ overview: { days, totals } }: { overview: TrackingOverview }) {
  const { t } = useTranslation();
  const colors = useColorTokens();
  const { formatDecimal } = useFormatters();
  const { dailyAverage, smokedCount, quotaDayCount, withinQuotaCount } = totals;
  const counts = days.map((day) => day.smokedCount);
  const quotas = days.map((day) => day.quota);
  const excessStarts = days.map((day) => day.quota ?? day.smokedCount);

  function buildSummary(): string {
    if (dailyAverage === null) {
      return t('tracking.cigarettes.noAverage');
    }
    const total = t('tracking.cigarettes.total', { total: formatDecimal(smokedCount) });
    const withinQuota = t('tracking.cigarettes.withinQuota', {
      withinQuotaCount,
      count: quotaDayCount,
    });
    return quotaDayCount === 0 ? total : `${total} ${withinQuota}`;
  }

  return (
    <SurfaceCard>
      <DayChart
        header={
          <ChartHeader
            title={t('tracking.cigarettes.title')}
            value={formatDecimal(dailyAverage ?? smokedCount, 2)}
            unit={t(`tracking.cigarettes.${dailyAverage === null ? 'totalUnit' : 'averageUnit'}`)}
            summary={buildSummary()}
          />
        }
        accessibilityLabel={t('tracking.cigarettes.chartLabel')}
        days={days}
        height={132}
        ticks={listAxisTicks(Math.max(...counts, ...excessStarts))}
        describeDay={(day) => describeSmokedCount(day, t)}
        renderSeries={(scale) => (
          <>
            <Path d={buildBarsPath(scale, counts)} fill={colors.chartPrimary} />
            <Path d={buildBarsPath(scale, counts, excessStarts)} fill={colors.chartWarning} />
            <Path
              d={buildStepPath(scale, quotas)}
              fill="none"
              stroke={colors.text}
              strokeWidth={1.5}
              strokeLinejoin="round"
            />
          </>
        )}
      />
      <CigaretteLegend />
    </SurfaceCard>
  );
}
