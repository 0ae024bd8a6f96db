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

/** Calls `onPress` on a press, and repeatedly while it is held. */
export function RepeatButton({ onPress, ...buttonProps }: RepeatButtonProps) {
  const [isHeld, setIsHeld] = useState(false);
  const repeatPress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isHeld) {
      return;
    }
    const intervalId = setInterval(() => repeatPress(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHeld]);

  return (
    <IconButton
      {...buttonProps}
      variant="soft"
      onPress={onPress}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { width: BUTTON_HEIGHT, height: BUTTON_HEIGHT } });
