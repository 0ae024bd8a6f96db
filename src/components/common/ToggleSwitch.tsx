import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { CORNER_RADII } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { composeStyles } from './composeStyles';
import { PressableControl } from './PressableControl';

interface ToggleSwitchProps {
  accessibilityLabel: string;
  isOn: boolean;
  disabled?: boolean;
  onChange: (isOn: boolean) => unknown;
}

const TRACK_WIDTH = 51;
const TRACK_PADDING = 2;
const THUMB_SIZE = 27;
const THUMB_TRAVEL = TRACK_WIDTH - 2 * TRACK_PADDING - THUMB_SIZE;
const SLIDE_DURATION_MS = 180;

/** React Native's `Switch` is under 44 pt tall, and it moves before the write has succeeded. */
export function ToggleSwitch({ accessibilityLabel, isOn, disabled, onChange }: ToggleSwitchProps) {
  const styles = useStyles();
  const thumbOffset = useAnimatedNumber(isOn ? THUMB_TRAVEL : 0, SLIDE_DURATION_MS);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: thumbOffset.get() }] }));
  return (
    <PressableControl
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={accessibilityLabel}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
    >
      <View style={composeStyles(styles, 'track', { checked: isOn })}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </PressableControl>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: CORNER_RADII.pill,
    backgroundColor: colors.outline,
  },
  checked: { backgroundColor: colors.chartPrimary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: CORNER_RADII.pill,
    backgroundColor: colors.onAccent,
  },
}));
