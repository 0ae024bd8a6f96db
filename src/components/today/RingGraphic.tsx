import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { computeRingFractions, isZeroQuotaMet } from '../../domain/todayProgress';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useColorTokens } from '../../hooks/useColorTokens';

const VIEW_BOX_SIZE = 208;
const STROKE_WIDTH = 16;
const CENTER = VIEW_BOX_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
/** Two half turns, clockwise from the top. */
const RING_PATH = `M${CENTER} ${CENTER - RADIUS}
  a${RADIUS} ${RADIUS} 0 0 1 0 ${2 * RADIUS} a${RADIUS} ${RADIUS} 0 0 1 0 ${-2 * RADIUS}`;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** It stays mounted while empty, because mounting an animated path would slow a +1. */
function RingArc({ fraction, stroke }: { fraction: number; stroke: string }) {
  const animatedFraction = useAnimatedNumber(fraction, 500);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - animatedFraction.get()),
  }));
  return (
    <AnimatedPath
      d={RING_PATH}
      fill="none"
      // The round caps would draw an empty arc as a dot.
      stroke={fraction > 0 ? stroke : 'none'}
      strokeWidth={STROKE_WIDTH}
      strokeLinecap="round"
      strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
      animatedProps={animatedProps}
    />
  );
}

interface RingGraphicProps {
  smokedCount: number;
  quota: number;
  size: number;
}

/** The track, the arc of the count up to the quota and the arc of the excess. */
export const RingGraphic = memo(function RingGraphic({
  smokedCount,
  quota,
  size,
}: RingGraphicProps) {
  const colors = useColorTokens();
  const { withinFraction, excessFraction } = computeRingFractions(smokedCount, quota);
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id="quotaRing" x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={colors.chartSuccess} />
          <Stop offset={0.65} stopColor={colors.chartPrimary} />
        </LinearGradient>
      </Defs>
      <Circle
        cx={CENTER}
        cy={CENTER}
        r={RADIUS}
        fill="none"
        stroke={isZeroQuotaMet(smokedCount, quota) ? colors.successSoft : colors.surfaceMuted}
        strokeWidth={STROKE_WIDTH}
      />
      <RingArc fraction={withinFraction} stroke="url(#quotaRing)" />
      <RingArc fraction={excessFraction} stroke={colors.chartWarning} />
    </Svg>
  );
});
