import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING_SCALE } from '../../constants/layout';
import { HEATMAP_DAY_COUNT, MIN_HEATMAP_SAMPLE, type Heatmap } from '../../domain/heatmap';
import { useFormatters } from '../../hooks/useFormatters';
import { AxisLabel } from '../charts/AxisLabel';
import { AppText } from '../common/AppText';
import { SurfaceCard } from '../common/SurfaceCard';
import { HeatmapGrid, HeatmapScale } from './HeatmapGrid';

export const HeatmapCard = memo(function HeatmapCard({ heatmap }: { heatmap: Heatmap | null }) {
  const { t } = useTranslation();
  const { formatMinuteOfDay } = useFormatters();
  const summary = heatmap
    ? t(`insights.heatmap.peak.${heatmap.peak.dayType}`, {
        start: formatMinuteOfDay(heatmap.peak.startMinute),
        end: formatMinuteOfDay(heatmap.peak.endMinute),
      })
    : t('insights.heatmap.pending', MIN_HEATMAP_SAMPLE);
  const period = t('insights.heatmap.period', { count: HEATMAP_DAY_COUNT });
  return (
    <SurfaceCard>
      <View>
        <AppText role="heading" preset="subheading">
          {t('insights.heatmap.title')}
        </AppText>
        <AppText preset="caption" color="textSecondary">
          {summary}
        </AppText>
      </View>
      {heatmap ? (
        <View
          accessible
          role="img"
          aria-label={t('insights.heatmap.label', { period, summary })}
          style={styles.chart}
        >
          <HeatmapGrid levels={heatmap.levels} />
          <View style={styles.footer}>
            <AxisLabel text={period} />
            <View style={styles.legend}>
              <AxisLabel text={t('insights.heatmap.fewer')} />
              <HeatmapScale />
              <AxisLabel text={t('insights.heatmap.more')} />
            </View>
          </View>
        </View>
      ) : (
        <View aria-hidden>
          <HeatmapGrid />
        </View>
      )}
    </SurfaceCard>
  );
});

const styles = StyleSheet.create({
  chart: { gap: SPACING_SCALE.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING_SCALE.xs,
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING_SCALE.xs },
});
