import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TARGET_SIZE } from '../../constants/layout';
import { useGuardedAction, type ActionHandler } from '../../hooks/useGuardedAction';
import { usePressRecorder } from '../../hooks/useScreenReaderFocus';

export interface PressableControlProps extends Omit<
  PressableProps,
  'onPress' | 'style' | 'children'
> {
  accessibilityLabel: string;
  onPress: ActionHandler;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/**
 * The base of every control: a label, a 44 pt target and press feedback. It ignores presses while
 * `onPress` is running and shows the error of a failed one.
 */
export function PressableControl({
  accessibilityLabel,
  onPress,
  style,
  role = 'button',
  ...pressableProps
}: PressableControlProps) {
  const runAction = useGuardedAction();
  const { viewRef, recordPress } = usePressRecorder();
  return (
    <Pressable
      {...pressableProps}
      ref={viewRef}
      role={role}
      aria-label={accessibilityLabel}
      onPress={() => {
        recordPress();
        runAction(onPress);
      }}
      style={({ pressed }) => [
        styles.control,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  control: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.8, transform: [{ scale: 0.97 }] },
  disabled: { opacity: 0.4 },
});
