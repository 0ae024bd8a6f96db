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
import { clampToRange } from '../../domain/limits';
import { useAppStore } from '../../hooks/useAppStore';
import { useClockValue } from '../../hooks/useClockValue';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { AppText } from '../common/AppText';
import { HaloCircle } from './HaloCircle';

const SIZE_RANGE = { min: 150, max: 330 };
/** The height of the rest of the stage, in points, with the coping card and the safe areas. */
const RESERVED_HEIGHT = 400;
const EXHALED_SCALE = 0.74;

/** Scales on the UI thread from the clock, so it stays synchronized with the cue after a resume. */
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

/** The largest preset whose cue fits the exhaled circle of diameter `size`. */
function getCuePreset(size: number) {
  if (size < 200) {
    return 'captionStrong';
  }
  return size < 280 ? 'bodyStrong' : 'heading';
}

/** Shows the phase, and marks its start with a haptic and an announcement. */
function BreathCue({ endAt, size }: { endAt: number; size: number }) {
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
    <AppText
      preset={getCuePreset(size)}
      color="onBright"
      maxFontSizeMultiplier={1}
      style={styles.cue}
    >
      {cue}
    </AppText>
  );
}

export function BreathingCircle({ endAt }: { endAt: number }) {
  const reduceMotion = useReduceMotion();
  const { width, height } = useWindowDimensions();
  const availableSize = Math.min(
    width - 2 * SCREEN_GUTTER,
    height * 0.38,
    height - RESERVED_HEIGHT,
  );
  const size = clampToRange(availableSize, SIZE_RANGE);
  return (
    <View style={styles.container}>
      {reduceMotion ? <HaloCircle size={size} /> : <AnimatedCircle endAt={endAt} size={size} />}
      <BreathCue endAt={endAt} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  cue: { position: 'absolute' },
});
