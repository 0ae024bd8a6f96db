import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { FIXED_SHAPE_FONT_SCALE, FONT_FAMILIES } from '../../constants/typography';
import { computeRingFractions, isZeroQuotaMet } from '../../domain/todayProgress';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useColorTokens } from '../../hooks/useColorTokens';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { AppText } from '../common/AppText';

const SIZE = 208;
const SHORT_WINDOW_SIZE = 164;
const STROKE_WIDTH = 16;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
/** Two half turns, clockwise from the top. */
const RING_PATH = `M${CENTER} ${CENTER - RADIUS}
  a${RADIUS} ${RADIUS} 0 0 1 0 ${2 * RADIUS} a${RADIUS} ${RADIUS} 0 0 1 0 ${-2 * RADIUS}`;

const AnimatedPath = Animated.createAnimatedComponent(Path);

function RingArc({ fraction, stroke }: { fraction: number; stroke: string }) {
  const animatedFraction = useAnimatedNumber(fraction, 500);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - animatedFraction.get()),
  }));
  return (
    <AnimatedPath
      d={RING_PATH}
      fill="none"
      stroke={stroke}
      strokeWidth={STROKE_WIDTH}
      strokeLinecap="round"
      strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
      animatedProps={animatedProps}
    />
  );
}

export function QuotaRing({ smokedCount, quota }: { smokedCount: number; quota: number }) {
  const { t } = useTranslation();
  const colors = useColorTokens();
  const { withinFraction, excessFraction } = computeRingFractions(smokedCount, quota);
  const isShortWindow = useIsShortWindow();
  const size = isShortWindow ? SHORT_WINDOW_SIZE : SIZE;
  const isLongCount = `${smokedCount}${quota}`.length > 4;
  return (
    <View
      accessible
      role="group"
      aria-label={t('today.countLabel', { smoked: smokedCount, quota })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${SIZE} ${SIZE}`}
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
        {withinFraction > 0 && <RingArc fraction={withinFraction} stroke="url(#quotaRing)" />}
        {excessFraction > 0 && <RingArc fraction={excessFraction} stroke={colors.chartWarning} />}
      </Svg>
      <View style={styles.count}>
        <AppText
          preset={isLongCount || isShortWindow ? 'numeral' : 'display'}
          maxFontSizeMultiplier={1}
        >
          {smokedCount}
        </AppText>
        <AppText
          preset="title"
          color="textSecondary"
          maxFontSizeMultiplier={1}
          style={[styles.quota, isShortWindow && styles.smallQuota]}
        >
          {`/ ${quota}`}
        </AppText>
      </View>
      <AppText
        preset="caption"
        color="textSecondary"
        maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
        isCentered
        style={{ maxWidth: size * 0.72 }}
      >
        {t('today.countCaption', { count: smokedCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  count: { flexDirection: 'row', alignItems: 'baseline', gap: 5 },
  quota: { fontFamily: FONT_FAMILIES.bold, fontSize: 25 },
  smallQuota: { fontSize: 18 },
});
