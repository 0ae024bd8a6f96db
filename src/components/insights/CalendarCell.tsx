import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { CORNER_RADII, MIN_TARGET_SIZE } from '../../constants/layout';
import { FIXED_SHAPE_FONT_SCALE } from '../../constants/typography';
import type { CalendarDay, CalendarStatus } from '../../domain/calendarPage';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useFormatters } from '../../hooks/useFormatters';
import { AppIcon, type IconName } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { PressableControl } from '../common/PressableControl';

/** Each status also has its own icon or border, so that colour is never the only cue. */
const APPEARANCES: Record<CalendarStatus, { color: ColorName; icon?: IconName }> = {
  withinQuota: { color: 'success', icon: 'checkmark' },
  smokeFree: { color: 'success', icon: 'leaf' },
  overQuota: { color: 'warning', icon: 'add' },
  firstDay: { color: 'text', icon: 'flag' },
  noQuota: { color: 'text', icon: 'remove' },
  unlogged: { color: 'textSecondary' },
  today: { color: 'primary' },
  inactive: { color: 'textSecondary' },
};

/** The tile of a day, or without `dayNumber` its small form for the legend. */
export function StatusTile({ status, dayNumber }: { status: CalendarStatus; dayNumber?: number }) {
  const styles = useStyles();
  const { color, icon } = APPEARANCES[status];
  return (
    <View style={[styles.tile, dayNumber ? styles.dayTile : styles.legendTile, styles[status]]}>
      {dayNumber !== undefined && (
        <AppText
          preset="captionStrong"
          color={color}
          maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
        >
          {dayNumber}
        </AppText>
      )}
      {icon && <AppIcon name={icon} size={12} color={color} />}
    </View>
  );
}

/** A logged day opens its entries, and an unlogged one opens the backfill form. */
export function CalendarCell({ day }: { day: CalendarDay | null }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatLongDay } = useFormatters();
  if (!day) {
    return <View style={styles.cell} />;
  }
  const { dayKey, status, smokedCount, quota } = day;
  const tile = <StatusTile status={status} dayNumber={Number(dayKey.slice(-2))} />;
  if (status === 'inactive') {
    return (
      <View aria-hidden style={styles.cell}>
        {tile}
      </View>
    );
  }
  const labelValues = { day: formatLongDay(dayKey), smoked: smokedCount, quota };
  return (
    <PressableControl
      accessibilityLabel={t(`insights.calendar.day.${status}`, labelValues)}
      onPress={() =>
        navigation.navigate(status === 'unlogged' ? 'Backfill' : 'DayEntries', { dayKey })
      }
      style={styles.cell}
    >
      {tile}
    </PressableControl>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { flex: 1 },
  tile: { alignItems: 'center', justifyContent: 'center' },
  dayTile: { minHeight: MIN_TARGET_SIZE - 2, margin: 2, borderRadius: CORNER_RADII.tile },
  legendTile: { width: 18, height: 18, borderRadius: 6 },
  withinQuota: { backgroundColor: colors.successSoft },
  smokeFree: { backgroundColor: colors.successSoft },
  overQuota: { backgroundColor: colors.warningSoft },
  firstDay: { backgroundColor: colors.surfaceMuted },
  noQuota: { backgroundColor: colors.surfaceMuted },
  unlogged: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
  today: { borderWidth: 2, borderColor: colors.primary },
  inactive: {},
}));
