import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { SPACING_SCALE } from '../../constants/layout';
import type { DaySummary } from '../../domain/daySummary';
import { clampToRange } from '../../domain/limits';
import type { DayKey } from '../../domain/model';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useFormatters } from '../../hooks/useFormatters';
import type { ChartScale } from './chartScale';
import { ChartTooltip } from './ChartTooltip';

export interface ChartTouchAreaProps {
  accessibilityLabel: string;
  days: DaySummary[];
  /** The values of a logged day, in words. */
  describeDay: (day: DaySummary, dayIndex: number) => string;
  scale: ChartScale;
  children: ReactNode;
}

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * Selects a day by touch, by drag or by a screen reader's adjust gesture. A second touch on that
 * day, or a scroll, clears it. It owns the selection, so a drag does not render `children` again.
 */
export function ChartTouchArea(props: ChartTouchAreaProps) {
  const { accessibilityLabel, days, describeDay, scale, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatLongDay } = useFormatters();
  const [selectedDayKey, setSelectedDayKey] = useState<DayKey>();
  const touchedIndexRef = useRef(0);

  // A change of range keeps the selection only while it contains that day.
  const selectedIndex = days.findIndex(({ dayKey }) => dayKey === selectedDayKey);
  const hasSelection = selectedIndex >= 0;
  const indexRange = { min: 0, max: days.length - 1 };
  const dayIndex = hasSelection ? selectedIndex : indexRange.max;
  const day = days[dayIndex];
  const label = day ? formatLongDay(day.dayKey) : '';
  const value = day?.isLogged ? describeDay(day, dayIndex) : t('tracking.day.unlogged');

  const selectDay = (index: number) =>
    setSelectedDayKey(days[clampToRange(index, indexRange)]?.dayKey);
  const clearSelection = () => setSelectedDayKey(undefined);

  function startTouch({ nativeEvent }: GestureResponderEvent): void {
    const touchedIndex = scale.getDayIndex(nativeEvent.locationX);
    touchedIndexRef.current = touchedIndex;
    if (touchedIndex === selectedIndex) {
      clearSelection();
    } else {
      selectDay(touchedIndex);
    }
  }

  function moveTouch({ nativeEvent }: GestureResponderEvent): void {
    const touchedIndex = scale.getDayIndex(nativeEvent.locationX);
    if (touchedIndex !== touchedIndexRef.current) {
      touchedIndexRef.current = touchedIndex;
      selectDay(touchedIndex);
    }
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={accessibilityLabel}
      aria-valuemin={indexRange.min}
      aria-valuemax={indexRange.max}
      aria-valuenow={dayIndex}
      aria-valuetext={t('common.labeledValue', { label, value })}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        selectDay(dayIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onStartShouldSetResponder={() => true}
      onResponderGrant={startTouch}
      onResponderMove={moveTouch}
      onResponderTerminate={clearSelection}
      style={styles.area}
    >
      {hasSelection && (
        <>
          <View
            style={[styles.highlight, { left: dayIndex * scale.slotWidth, width: scale.slotWidth }]}
          />
          <ChartTooltip title={label} text={value} position={(dayIndex + 0.5) / days.length} />
        </>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // `locationX` is relative to the touched view, so no child may be the target of a touch.
  area: { flex: 1, pointerEvents: 'box-only', userSelect: 'none' },
  highlight: {
    position: 'absolute',
    height: '100%',
    borderRadius: SPACING_SCALE.xs,
    backgroundColor: colors.outline,
    opacity: 0.3,
  },
}));
