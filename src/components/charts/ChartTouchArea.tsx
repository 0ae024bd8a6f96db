import { useRef, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { SPACING_SCALE } from '../../constants/layout';
import { clampToRange } from '../../domain/limits';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { ChartScale } from './chartScale';

interface ChartTouchAreaProps {
  accessibilityLabel: string;
  /** Describes the selected day, or the last one when there is no selection. */
  valueText: string;
  scale: ChartScale;
  selectedIndex: number | null;
  onSelect: (dayIndex: number | null) => void;
  children: ReactNode;
}

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * Selects a day by touch, by drag or by a screen reader's adjust gesture. A second touch on that
 * day, or a scroll, clears the selection.
 */
export function ChartTouchArea(props: ChartTouchAreaProps) {
  const { accessibilityLabel, valueText, scale, selectedIndex, onSelect, children } = props;
  const styles = useStyles();
  const touchedIndexRef = useRef(0);
  const { indexRange, slotWidth, height } = scale;
  const dayIndex = selectedIndex ?? indexRange.max;

  function startTouch({ nativeEvent }: GestureResponderEvent): void {
    const touchedIndex = scale.getDayIndex(nativeEvent.locationX);
    touchedIndexRef.current = touchedIndex;
    onSelect(touchedIndex === selectedIndex ? null : touchedIndex);
  }

  function moveTouch({ nativeEvent }: GestureResponderEvent): void {
    const touchedIndex = scale.getDayIndex(nativeEvent.locationX);
    if (touchedIndex !== touchedIndexRef.current) {
      touchedIndexRef.current = touchedIndex;
      onSelect(touchedIndex);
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
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onSelect(clampToRange(dayIndex + (actionName === 'increment' ? 1 : -1), indexRange))
      }
      onStartShouldSetResponder={() => true}
      onResponderGrant={startTouch}
      onResponderMove={moveTouch}
      onResponderTerminate={() => onSelect(null)}
      style={[styles.area, { height }]}
    >
      {selectedIndex !== null && (
        <View style={[styles.highlight, { left: selectedIndex * slotWidth, width: slotWidth }]} />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // `locationX` is relative to the touched view, so no child may be the target of a touch.
  area: { pointerEvents: 'box-only' },
  highlight: {
    position: 'absolute',
    height: '100%',
    borderRadius: SPACING_SCALE.xs,
    backgroundColor: colors.outline,
    opacity: 0.3,
  },
}));
