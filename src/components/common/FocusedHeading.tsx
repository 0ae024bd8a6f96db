import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { MAX_TITLE_FONT_SCALE } from '../../constants/typography';
import { useAppStore } from '../../hooks/useAppStore';
import { AppText } from './AppText';

/** A screen reader ignores a focus request for a view during its entry transition. */
const FOCUS_DELAY_MS = 400;

interface FocusedHeadingProps {
  title: string;
  preset?: 'title' | 'heading';
  color?: ColorName;
  isCentered?: boolean;
}

/** The title of a screen or sheet. It takes the screen reader's focus each time the route does. */
export function FocusedHeading({ title, preset = 'title', ...textProps }: FocusedHeadingProps) {
  const { device } = useAppStore().services;
  const viewRef = useRef<View>(null);
  useFocusEffect(
    useCallback(() => {
      const timeoutId = setTimeout(() => {
        if (viewRef.current) {
          device.moveAccessibilityFocus(viewRef.current);
        }
      }, FOCUS_DELAY_MS);
      return () => clearTimeout(timeoutId);
    }, [device]),
  );
  return (
    <View ref={viewRef} accessible role="heading" aria-label={title} style={styles.heading}>
      <AppText preset={preset} maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE} {...textProps}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { flexShrink: 1 } });
