import { daysInWeek, monthsInYear } from 'date-fns/constants';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { MIN_TARGET_SIZE, SCREEN_GUTTER, SPACING_SCALE } from '../../constants/layout';
import { FIXED_SHAPE_FONT_SCALE } from '../../constants/typography';
import { addMonths, type CalendarPage } from '../../domain/calendarPage';
import type { DayKey } from '../../domain/model';
import { listWeekDays } from '../../domain/weekdays';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { SurfaceCard } from '../common/SurfaceCard';
import { TextLink } from '../common/TextLink';
import { CalendarCell, StatusTile } from './CalendarCell';

/** Seven full-size targets and the two borders of the card. */
const MIN_CARD_WIDTH = daysInWeek * MIN_TARGET_SIZE + 2;
const LEGEND_STATUSES = ['withinQuota', 'overQuota', 'unlogged'] as const;

/** Reduces the card's padding, then the screen's gutters, to keep the cells 44 pt wide. */
function useCardLayout(): ViewStyle {
  const horizontalMargin = (useWindowDimensions().width - MIN_CARD_WIDTH) / 2 - SCREEN_GUTTER;
  return horizontalMargin < 0
    ? styles.edgeToEdge
    : { paddingHorizontal: Math.min(horizontalMargin, SPACING_SCALE.sm) };
}

function WeekdayHeader({ monthStart }: { monthStart: DayKey }) {
  const { formatWeekday } = useFormatters();
  const firstWeekday = useAppState(({ locale }) => locale.firstWeekday);
  return (
    <View aria-hidden style={styles.week}>
      {listWeekDays(monthStart, firstWeekday).map((dayKey) => (
        <AppText
          key={dayKey}
          preset="captionStrong"
          color="textSecondary"
          maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
          isCentered
          style={styles.weekday}
        >
          {formatWeekday(dayKey, 'narrow')}
        </AppText>
      ))}
    </View>
  );
}

/** The legend with its counts is also the text summary of the month. */
function CalendarLegend({ totals }: Pick<CalendarPage, 'totals'>) {
  const { t } = useTranslation();
  return (
    <View style={styles.legend}>
      {LEGEND_STATUSES.map((status) => (
        <View key={status} style={styles.legendItem}>
          <StatusTile status={status} />
          <AppText preset="caption" color="textSecondary">
            {t('common.labeledValue', {
              label: t(`insights.calendar.legend.${status}`),
              value: totals[status],
            })}
          </AppText>
        </View>
      ))}
    </View>
  );
}

interface QuotaCalendarProps {
  page: CalendarPage;
  onMonthChange: (monthStart: DayKey) => void;
}

export const QuotaCalendar = memo(function QuotaCalendar(props: QuotaCalendarProps) {
  const { monthStart, monthRange, weeks, totals } = props.page;
  const { t } = useTranslation();
  const { device } = useAppStore().services;
  const { formatMonth } = useFormatters();
  const cardLayout = useCardLayout();

  function canShiftMonth(monthCount: number): boolean {
    const newMonthStart = addMonths(monthStart, monthCount);
    return newMonthStart >= monthRange.startDay && newMonthStart <= monthRange.endDay;
  }

  function shiftMonth(monthCount: number): void {
    const newMonthStart = addMonths(monthStart, monthCount);
    props.onMonthChange(newMonthStart);
    device.announceText(formatMonth(newMonthStart));
  }

  return (
    <SurfaceCard style={[styles.card, cardLayout]}>
      <View style={styles.header}>
        <AppText role="heading" preset="subheading" style={styles.title}>
          {formatMonth(monthStart)}
        </AppText>
        <IconButton
          icon="chevron-back"
          variant="plain"
          accessibilityLabel={t('insights.calendar.previousMonth')}
          disabled={!canShiftMonth(-1)}
          onPress={() => shiftMonth(-1)}
        />
        <IconButton
          icon="chevron-forward"
          variant="plain"
          accessibilityLabel={t('insights.calendar.nextMonth')}
          disabled={!canShiftMonth(1)}
          onPress={() => shiftMonth(1)}
        />
      </View>
      <WeekdayHeader monthStart={monthStart} />
      <View>
        {weeks.map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((day, columnIndex) => (
              <CalendarCell key={columnIndex} day={day} />
            ))}
          </View>
        ))}
      </View>
      {monthStart === monthRange.endDay && Object.values(totals).every((total) => total === 0) ? (
        <AppText preset="caption" color="textSecondary" style={styles.legend}>
          {t('insights.calendar.pending')}
        </AppText>
      ) : (
        <CalendarLegend totals={totals} />
      )}
      <View style={styles.yearLinks}>
        {canShiftMonth(-monthsInYear) && (
          <TextLink
            label={t('insights.calendar.previousYear')}
            onPress={() => shiftMonth(-monthsInYear)}
          />
        )}
        {canShiftMonth(monthsInYear) && (
          <TextLink
            label={t('insights.calendar.nextYear')}
            onPress={() => shiftMonth(monthsInYear)}
          />
        )}
      </View>
    </SurfaceCard>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING_SCALE.xs, paddingVertical: SPACING_SCALE.sm },
  edgeToEdge: {
    marginHorizontal: -SCREEN_GUTTER,
    paddingHorizontal: SPACING_SCALE.xs,
    borderRadius: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, marginLeft: SPACING_SCALE.sm },
  week: { flexDirection: 'row' },
  weekday: { flex: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING_SCALE.md,
    rowGap: SPACING_SCALE.xs,
    paddingHorizontal: SPACING_SCALE.sm,
    paddingVertical: SPACING_SCALE.xs,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  yearLinks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING_SCALE.xs,
  },
});
