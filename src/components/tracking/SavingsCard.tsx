import { useTranslation } from 'react-i18next';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { listCumulativeSavingsCents } from '../../domain/rangeTotals';
import { useColorTokens } from '../../hooks/useColorTokens';
import { useFormatters } from '../../hooks/useFormatters';
import type { TrackingOverview } from '../../store/trackingQueries';
import { ChartHeader } from '../charts/ChartHeader';
import { buildAreaPath, buildLinePath } from '../charts/chartPaths';
import { listAxisTicks, type ChartScale } from '../charts/chartScale';
import { DayChart } from '../charts/DayChart';
import { SurfaceCard } from '../common/SurfaceCard';
import { AllTimeSavingsRow } from './AllTimeSavingsRow';

const CENTS_PER_UNIT = 100;
const DOT_RADIUS = 4;

export function SavingsCard({ overview }: { overview: TrackingOverview }) {
  const { t } = useTranslation();
  const { chartSuccess } = useColorTokens();
  const { formatMoney, formatWholeMoney, formatDecimal } = useFormatters();
  const { days, totals } = overview;
  const cumulativeCents = listCumulativeSavingsCents(days);

  const renderSeries = (scale: ChartScale) => (
    <>
      <Defs>
        <LinearGradient id="savingsArea" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={chartSuccess} stopOpacity={0.32} />
          <Stop offset={1} stopColor={chartSuccess} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Path d={buildAreaPath(scale, cumulativeCents)} fill="url(#savingsArea)" />
      <Path
        d={buildLinePath(scale, cumulativeCents, (dayIndex) => days[dayIndex]?.isLogged === true)}
        fill="none"
        stroke={chartSuccess}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle
        cx={Math.min(scale.getCenterX(days.length - 1), scale.width - DOT_RADIUS)}
        cy={scale.getY(totals.savedCents)}
        r={DOT_RADIUS}
        fill={chartSuccess}
      />
    </>
  );

  return (
    <SurfaceCard>
      <DayChart
        header={
          <ChartHeader
            title={t('tracking.savings.title')}
            value={formatMoney(totals.savedCents)}
            valueColor="success"
            summary={
              totals.avoidedCount === 0
                ? t('tracking.savings.none')
                : t('tracking.savings.summary', {
                    count: totals.avoidedCount,
                    total: formatDecimal(totals.avoidedCount),
                  })
            }
          />
        }
        accessibilityLabel={t('tracking.savings.chartLabel')}
        days={days}
        height={96}
        ticks={listAxisTicks(totals.savedCents, CENTS_PER_UNIT)}
        formatTick={formatWholeMoney}
        describeDay={(day, dayIndex) =>
          t('tracking.savings.day', {
            amount: formatMoney(day.savedCents),
            total: formatMoney(cumulativeCents[dayIndex] ?? 0),
          })
        }
        renderSeries={renderSeries}
      />
      <AllTimeSavingsRow />
    </SurfaceCard>
  );
}
