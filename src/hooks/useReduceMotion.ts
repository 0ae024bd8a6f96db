import { createContext, use, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

export const ReduceMotionContext = createContext(false);

/** Gate every animation on this. Reanimated's own check is read only once, at startup. */
export function useReduceMotion(): boolean {
  return use(ReduceMotionContext);
}

/** The app's one subscription to the system setting. It is true until the setting has been read. */
export function useSystemReduceMotion(): boolean {
  const [isEnabled, setIsEnabled] = useState(true);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}
