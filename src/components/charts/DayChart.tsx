import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { SPACING_SCALE } from '../../constants/layout';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useColorTokens } from '../../hooks/useColorTokens';
import { DayAxis, ValueAxis } from './ChartAxes';
import { buildGapsPath, buildGridPath } from './chartPaths';
import { createChartScale, type ChartScale } from './chartScale';
import { ChartTouchArea, type ChartTouchAreaProps } from './ChartTouchArea';

const GROW_DURATION_MS = 350;

interface DayChartProps extends Omit<ChartTouchAreaProps, 'scale' | 'children'> {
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

/** The axes, the grid, the gap markers and the touch handling of a chart with one slot per day. */
export function DayChart(props: DayChartProps) {
  const { height, ticks, formatTick = String, renderSeries, ...touchProps } = props;
  const { days } = touchProps;
  const colors = useColorTokens();
  const [width, setWidth] = useState(0);
  const scale = createChartScale({ width, height, dayCount: days.length, axisMax: ticks[0] });
  const gapsPath = buildGapsPath(
    scale,
    days.map(({ isLogged }) => !isLogged),
  );

  return (
    <View style={styles.chart}>
      <ValueAxis labels={ticks.map(formatTick)} height={height} />
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <View style={{ height }}>
          <ChartTouchArea {...touchProps} scale={scale}>
            <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
              <Path d={buildGridPath(scale, ticks)} stroke={colors.border} />
            </Svg>
            {/* The key replays the growth when the range changes. */}
            <GrowingLayer key={days.length} baselineY={scale.baselineY}>
              <Svg aria-hidden width={width} height={height}>
                {renderSeries(scale)}
                <Path d={gapsPath} fill="none" stroke={colors.outline} strokeWidth={1.2} />
              </Svg>
            </GrowingLayer>
          </ChartTouchArea>
        </View>
        <DayAxis dayKeys={days.map(({ dayKey }) => dayKey)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACING_SCALE.xs },
  plot: { flex: 1 },
});
