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
  /** Called at intervals during a long press. */
  onRepeat: () => void;
}

export function RepeatButton({ onRepeat, ...buttonProps }: RepeatButtonProps) {
  const [isLongPressed, setIsLongPressed] = useState(false);
  const repeatPress = useEffectEvent(onRepeat);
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
      onLongPress={() => setIsLongPressed(true)}
      onPressOut={() => setIsLongPressed(false)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { width: BUTTON_HEIGHT, height: BUTTON_HEIGHT } });
