import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { SPACING_SCALE } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { AdjustableView } from '../common/AdjustableView';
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

/** The horizontal distance, in points, after which a touch is a drag. */
const DRAG_THRESHOLD = 8;

/**
 * Selects a day by a tap, a horizontal drag or a screen reader's adjust gesture. Touch-down selects
 * nothing, because it may start a scroll. A scroll or a tap on the selected day clears it.
 */
export function ChartTouchArea(props: ChartTouchAreaProps) {
  const { accessibilityLabel, valueText, scale, selectedIndex, onSelect, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const touchRef = useRef({ startX: 0, startY: 0, isDragging: false });
  const { indexRange, slotWidth, height } = scale;

  function startTouch({ nativeEvent }: GestureResponderEvent): void {
    touchRef.current = { startX: nativeEvent.pageX, startY: nativeEvent.pageY, isDragging: false };
  }

  function moveTouch({ nativeEvent }: GestureResponderEvent): void {
    const touch = touchRef.current;
    const distanceX = Math.abs(nativeEvent.pageX - touch.startX);
    const distanceY = Math.abs(nativeEvent.pageY - touch.startY);
    if (distanceX > Math.max(DRAG_THRESHOLD, distanceY)) {
      touch.isDragging = true;
    }
    const touchedIndex = scale.getDayIndex(nativeEvent.locationX);
    if (touch.isDragging && touchedIndex !== selectedIndex) {
      onSelect(touchedIndex);
    }
  }

  function endTouch({ nativeEvent }: GestureResponderEvent): void {
    if (!touchRef.current.isDragging) {
      const touchedIndex = scale.getDayIndex(nativeEvent.locationX);
      onSelect(touchedIndex === selectedIndex ? null : touchedIndex);
    }
  }

  return (
    <AdjustableView
      label={accessibilityLabel}
      value={selectedIndex ?? indexRange.max}
      valueText={valueText}
      range={indexRange}
      incrementLabel={t('common.nextDay')}
      decrementLabel={t('common.previousDay')}
      onChange={onSelect}
      onStartShouldSetResponder={() => true}
      onResponderGrant={startTouch}
      onResponderMove={moveTouch}
      onResponderRelease={endTouch}
      onResponderTerminate={() => onSelect(null)}
      style={[styles.area, { height }]}
    >
      {selectedIndex !== null && (
        <View style={[styles.highlight, { left: selectedIndex * slotWidth, width: slotWidth }]} />
      )}
      {children}
    </AdjustableView>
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
