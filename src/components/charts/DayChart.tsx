import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { SPACING_SCALE } from '../../constants/layout';
import type { DaySummary } from '../../domain/daySummary';
import type { DayKey } from '../../domain/model';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useColorTokens } from '../../hooks/useColorTokens';
import { useFormatters } from '../../hooks/useFormatters';
import { DayAxis, ValueAxis } from './ChartAxes';
import { buildGapsPath, buildGridPath } from './chartPaths';
import { createChartScale, type ChartScale } from './chartScale';
import { ChartTooltip } from './ChartTooltip';
import { ChartTouchArea } from './ChartTouchArea';

const GROW_DURATION_MS = 350;

interface DayChartProps {
  /** A `ChartHeader`, which the tooltip covers. */
  header: ReactNode;
  accessibilityLabel: string;
  days: DaySummary[];
  /** The values of a logged day, in words. */
  describeDay: (day: DaySummary, dayIndex: number) => string;
  height: number;
  /** The result of `listAxisTicks`. */
  ticks: [number, number, number];
  formatTick?: (value: number) => string;
  /** Returns SVG elements. */
  renderSeries: (scale: ChartScale) => ReactNode;
}

/** Grows from the baseline when it mounts. */
function GrowingLayer({ baselineY, children }: { baselineY: number; children: ReactNode }) {
  const progress = useAnimatedNumber(1, GROW_DURATION_MS);
  const growStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: progress.get() }] }));
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { transformOrigin: `0px ${baselineY}px` }, growStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** The selected day and its texts. A change of range keeps it only while it contains that day. */
function useDaySelection({ days, describeDay }: DayChartProps) {
  const { t } = useTranslation();
  const { formatLongDay } = useFormatters();
  const [selectedDayKey, setSelectedDayKey] = useState<DayKey>();
  const foundIndex = days.findIndex(({ dayKey }) => dayKey === selectedDayKey);
  const selectedIndex = foundIndex < 0 ? null : foundIndex;
  const dayIndex = selectedIndex ?? days.length - 1;
  const day = days[dayIndex];
  return {
    selectedIndex,
    selectDay: (index: number | null) =>
      setSelectedDayKey(index === null ? undefined : days[index]?.dayKey),
    label: day ? formatLongDay(day.dayKey) : '',
    value: day?.isLogged ? describeDay(day, dayIndex) : t('tracking.day.unlogged'),
  };
}

/** The header, the axes, the grid, the gap markers and the tooltip of a chart with one slot per day. */
export function DayChart(props: DayChartProps) {
  const { accessibilityLabel, days, height, ticks, formatTick = String, renderSeries } = props;
  const { t } = useTranslation();
  const colors = useColorTokens();
  const { selectedIndex, selectDay, label, value } = useDaySelection(props);
  const [width, setWidth] = useState(0);
  const scale = createChartScale({ width, height, dayCount: days.length, axisMax: ticks[0] });
  const isGap = days.map(({ isLogged }) => !isLogged);

  return (
    <View style={styles.container}>
      <View style={styles.tooltipArea}>
        <View style={styles.header}>{props.header}</View>
        {selectedIndex !== null && <ChartTooltip title={label} text={value} />}
      </View>
      <View style={styles.chart}>
        <ValueAxis labels={ticks.map(formatTick)} height={height} />
        <View
          style={styles.plot}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <ChartTouchArea
            accessibilityLabel={accessibilityLabel}
            valueText={t('common.labeledValue', { label, value })}
            scale={scale}
            selectedIndex={selectedIndex}
            onSelect={selectDay}
          >
            {width > 0 && (
              <>
                <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
                  <Path d={buildGridPath(scale, ticks)} stroke={colors.border} />
                </Svg>
                {/* The key replays the growth when the range changes. */}
                <GrowingLayer key={days.length} baselineY={scale.baselineY}>
                  <Svg aria-hidden width={width} height={height}>
                    {renderSeries(scale)}
                    <Path
                      d={buildGapsPath(scale, isGap)}
                      fill="none"
                      stroke={colors.outline}
                      strokeWidth={1.2}
                    />
                  </Svg>
                </GrowingLayer>
              </>
            )}
          </ChartTouchArea>
          <DayAxis dayKeys={days.map(({ dayKey }) => dayKey)} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING_SCALE.sm },
  // The tooltip fills this area, which extends past the header.
  tooltipArea: { margin: -SPACING_SCALE.sm, marginBottom: -SPACING_SCALE.xs },
  header: { padding: SPACING_SCALE.sm, paddingBottom: SPACING_SCALE.xs },
  chart: { flexDirection: 'row', gap: SPACING_SCALE.xs },
  plot: { flex: 1 },
});
