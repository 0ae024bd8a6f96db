/** Moves a screen reader to the title of a new route, and back to the control that opened it. */
import { NavigationContext, useFocusEffect } from '@react-navigation/native';
import { use, useCallback, useRef, type RefObject } from 'react';
import { Keyboard, type View } from 'react-native';
import { useAppStore } from './useAppStore';

type ViewRef = RefObject<View | null>;

/** A screen reader ignores a focus request for a view during its entry transition. */
const FOCUS_DELAY_MS = 400;

/** `navigation` identifies the route of the control. */
let lastPress: { navigation: unknown; viewRef: ViewRef } | undefined;

/** For a control: attach `viewRef` to its view, and call `recordPress` on each press. */
export function usePressRecorder(): { viewRef: ViewRef; recordPress: () => void } {
  const navigation = use(NavigationContext);
  const viewRef = useRef<View>(null);
  function recordPress(): void {
    lastPress = { navigation, viewRef };
  }
  return { viewRef, recordPress };
}

/** Returns the ref for the title of a route. */
export function useRouteFocus(): ViewRef {
  const { device } = useAppStore().services;
  const navigation = use(NavigationContext);
  const titleRef = useRef<View>(null);
  const returnTargetRef = useRef<ViewRef>(undefined);
  useFocusEffect(
    useCallback(() => {
      const timeoutId = setTimeout(() => {
        const view = returnTargetRef.current?.current ?? titleRef.current;
        // A field with `autoFocus` keeps the focus.
        if (view && !Keyboard.isVisible()) {
          device.moveAccessibilityFocus(view);
        }
      }, FOCUS_DELAY_MS);
      return () => {
        clearTimeout(timeoutId);
        returnTargetRef.current =
          lastPress?.navigation === navigation ? lastPress?.viewRef : undefined;
      };
    }, [device, navigation]),
  );
  return titleRef;
}
