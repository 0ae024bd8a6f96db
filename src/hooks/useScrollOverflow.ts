import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Layout rounds each height to a pixel, so equal heights can differ by this much. */
const ROUNDING_TOLERANCE = 1;

/** Whether the content of the scroll view that receives `scrollProps` is taller than that view. */
export function useScrollOverflow() {
  const heightsRef = useRef({ view: Infinity, content: 0 });
  const [hasOverflow, setHasOverflow] = useState(false);

  function updateHeight(name: 'view' | 'content', height: number): void {
    const heights = heightsRef.current;
    heights[name] = height;
    setHasOverflow(heights.content - heights.view > ROUNDING_TOLERANCE);
  }

  const scrollProps: ScrollViewProps = {
    onLayout: ({ nativeEvent }) => updateHeight('view', nativeEvent.layout.height),
    onContentSizeChange: (_width, height) => updateHeight('content', height),
  };
  return { hasOverflow, scrollProps };
}
