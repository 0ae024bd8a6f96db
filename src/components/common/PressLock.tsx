import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** The longest interval between the two taps of a double tap. */
export const PRESS_LOCK_MS = 300;

/**
 * Blocks touches on `children` for `PRESS_LOCK_MS` after `stepIndex` changes, so that a double tap
 * advances one step. Their appearance does not change.
 */
export function PressLock({ stepIndex, children }: { stepIndex: number; children: ReactNode }) {
  const [unlockedIndex, setUnlockedIndex] = useState(stepIndex);
  useEffect(() => {
    const timeoutId = setTimeout(() => setUnlockedIndex(stepIndex), PRESS_LOCK_MS);
    return () => clearTimeout(timeoutId);
  }, [stepIndex]);

  const isLocked = stepIndex !== unlockedIndex;
  return (
    <View testID="pressLock" aria-disabled={isLocked} style={isLocked && styles.locked}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ locked: { pointerEvents: 'none' } });
