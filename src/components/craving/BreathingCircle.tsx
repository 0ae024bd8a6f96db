import { millisecondsInSecond } from 'date-fns/constants';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { SCREEN_GUTTER } from '../../constants/layout';
import { getBreathExpansion, getBreathPhase } from '../../domain/cravingTimer';
import { useAppStore } from '../../hooks/useAppStore';
import { useClockValue } from '../../hooks/useClockValue';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { AppText } from '../common/AppText';
import { HaloCircle } from './HaloCircle';

const MAX_SIZE = 330;
const EXHALED_SCALE = 0.74;

/** Scales on the UI thread from the clock, so it stays in step with the cue after the background. */
function AnimatedCircle({ endAt, size }: { endAt: number; size: number }) {
  const expansion = useSharedValue(0);
  useFrameCallback(() => expansion.set(getBreathExpansion(endAt, Date.now())));
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: EXHALED_SCALE + (1 - EXHALED_SCALE) * expansion.get() }],
  }));
  return (
    <Animated.View testID="animatedCircle" style={scaleStyle}>
      <HaloCircle size={size} />
    </Animated.View>
  );
}

/** Names the phase, and marks its start with a haptic and an announcement. */
function BreathCue({ endAt, preset }: { endAt: number; preset: 'heading' | 'bodyStrong' }) {
  const { t } = useTranslation();
  const { device } = useAppStore().services;
  const phase = useClockValue(
    useCallback((now) => getBreathPhase(endAt, now), [endAt]),
    { intervalMs: millisecondsInSecond, originAt: endAt },
  );
  const cue = t(`craving.${phase}`);
  useEffect(() => {
    device.playHaptic('soft');
    device.announceText(cue);
  }, [device, cue]);
  return (
    <AppText preset={preset} color="onBright" maxFontSizeMultiplier={1} style={styles.cue}>
      {cue}
    </AppText>
  );
}

export function BreathingCircle({ endAt }: { endAt: number }) {
  const reduceMotion = useReduceMotion();
  const { width, height } = useWindowDimensions();
  const size = Math.min(MAX_SIZE, width - 2 * SCREEN_GUTTER, height * 0.38);
  return (
    <View style={styles.container}>
      {reduceMotion ? <HaloCircle size={size} /> : <AnimatedCircle endAt={endAt} size={size} />}
      <BreathCue endAt={endAt} preset={size < 280 ? 'bodyStrong' : 'heading'} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  cue: { position: 'absolute' },
});
