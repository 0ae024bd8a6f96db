import { useNavigation } from '@react-navigation/native';
import { minutesInDay } from 'date-fns/constants';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CORNER_RADII, SPACING_SCALE } from '../../constants/layout';
import { getMinuteOfDay } from '../../domain/calendar';
import type { DaySummary } from '../../domain/daySummary';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useAppState } from '../../hooks/useAppStore';
import { useStateQuery } from '../../hooks/useStateQuery';
import { loadTodayEntries } from '../../store/todayQueries';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { HourAxis } from '../common/HourAxis';
import { PressableControl } from '../common/PressableControl';
import { SurfaceCard } from '../common/SurfaceCard';

const MARKER_SIZE = 13;

/** A dot per cigarette and a diamond per resisted craving. They load after the count. */
const EntryMarkers = memo(function EntryMarkers() {
  const styles = useStyles();
  const timeZone = useAppState((state) => state.timeZone);
  const { cigarettes = [], cravings = [] } =
    useStateQuery(loadTodayEntries, { isDeferred: true }).data ?? {};
  const markers = [
    ...cigarettes
      .filter(({ source }) => source !== 'backfilled')
      .map(({ id, smokedAt }) => ({ id, timestamp: smokedAt, style: styles.cigarette })),
    ...cravings
      .filter(({ outcome }) => outcome === 'resisted')
      .map(({ id, startedAt }) => ({ id, timestamp: startedAt, style: styles.craving })),
  ];
  return markers.map(({ id, timestamp, style }) => {
    const percentage = (100 * getMinuteOfDay(timestamp, timeZone)) / minutesInDay;
    return <View key={id} style={[styles.marker, style, { left: `${percentage}%` }]} />;
  });
});

/** Today's entries on a 24-hour line. */
export const DayTimeline = memo(function DayTimeline({ summary }: { summary: DaySummary }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const counts = { smoked: summary.smokedCount, resisted: summary.resistedCount };

  return (
    <PressableControl
      accessibilityLabel={t('today.timeline.label', counts)}
      onPress={() => navigation.navigate('DayEntries', { dayKey: summary.dayKey })}
    >
      <SurfaceCard style={styles.card}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText preset="bodyStrong">{t('today.timeline.title')}</AppText>
            {counts.smoked + counts.resisted === 0 && (
              <AppText preset="caption" color="textSecondary">
                {t('today.timeline.empty')}
              </AppText>
            )}
          </View>
          <AppIcon name="chevron-forward" size={18} color="textSecondary" />
        </View>
        <View style={styles.track}>
          <EntryMarkers />
        </View>
        <HourAxis />
      </SurfaceCard>
    </PressableControl>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: { paddingTop: 14, paddingBottom: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING_SCALE.sm },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING_SCALE.sm,
  },
  track: {
    height: 6,
    justifyContent: 'center',
    borderRadius: CORNER_RADII.pill,
    backgroundColor: colors.surfaceMuted,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 1.5,
    borderColor: colors.surface,
  },
  cigarette: { borderRadius: CORNER_RADII.pill, backgroundColor: colors.chartPrimary },
  craving: {
    borderRadius: 2,
    backgroundColor: colors.chartSuccess,
    transform: [{ rotate: '45deg' }],
  },
}));
