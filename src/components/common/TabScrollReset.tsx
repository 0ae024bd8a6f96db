import { useScrollToTop } from '@react-navigation/native';
import type { RefObject } from 'react';
import type { ScrollView } from 'react-native';

/** Scrolls to the top on a press of the selected tab. Unlike the hook, it can be left out. */
export function TabScrollReset({ scrollRef }: { scrollRef: RefObject<ScrollView | null> }) {
  useScrollToTop(scrollRef);
  return null;
}
