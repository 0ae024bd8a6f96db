import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { BUTTON_HEIGHT } from '../../constants/layout';
import type { IconName } from './AppIcon';
import { IconButton } from './IconButton';

const REPEAT_INTERVAL_MS = 90;

interface RepeatButtonProps {
  accessibilityLabel: string;
  icon: IconName;
  onPress: () => void;
}

/** Calls `onPress` on a press, and repeatedly during a long press. */
export function RepeatButton({ onPress, ...buttonProps }: RepeatButtonProps) {
  const [isLongPressed, setIsLongPressed] = useState(false);
  const repeatPress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isLongPressed) {
      return;
    }
    const intervalId = setInterval(() => repeatPress(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isLongPressed]);

  return (
    <IconButton
      {...buttonProps}
      variant="soft"
      onPress={onPress}
      onLongPress={() => setIsLongPressed(true)}
      onPressOut={() => setIsLongPressed(false)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { width: BUTTON_HEIGHT, height: BUTTON_HEIGHT } });
