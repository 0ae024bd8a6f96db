import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use, useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, SPACING_SCALE } from '../../constants/layout';
import { useScrollOverflow } from '../../hooks/useScrollOverflow';
import { FooterEdge } from './FooterEdge';
import { TabScrollReset } from './TabScrollReset';
import { UndoToastSlot } from './UndoToastSlot';

interface ScreenFrameProps {
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned under the content, and above the keyboard. */
  footer?: ReactNode;
  /** False when `children` is a list that scrolls itself, with `CONTENT_COLUMN` as its layout. */
  isScrollable?: boolean;
  /** A new value remounts the content, scrolled to the top. */
  scrollKey?: number | string;
  children: ReactNode;
}

/** The layout of every screen: safe areas, keyboard avoidance, scrolling and the tablet column. */
export function ScreenFrame(props: ScreenFrameProps) {
  const { header, footer, isScrollable = true, scrollKey, children } = props;
  const insets = useSafeAreaInsets();
  const hasTabBar = use(TabBarLayoutContext) !== undefined;
  const bottomPadding = hasTabBar ? 0 : Math.max(insets.bottom, SPACING_SCALE.lg);
  const contentInset = footer ? 0 : bottomPadding;
  const { hasOverflow, scrollProps } = useScrollOverflow();
  const scrollRef = useRef<ScrollView>(null);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View
        style={[
          styles.fill,
          { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        {header && <View style={styles.header}>{header}</View>}
        <View style={styles.fill}>
          {isScrollable ? (
            <ScrollView
              key={scrollKey}
              ref={scrollRef}
              {...scrollProps}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                !header && styles.headerlessContent,
                { paddingBottom: SPACING_SCALE.lg + contentInset },
              ]}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {hasTabBar && <TabScrollReset scrollRef={scrollRef} />}
          <UndoToastSlot edge="bottom" inset={contentInset} />
        </View>
        {footer && (hasOverflow || !isScrollable) && <FooterEdge />}
        {footer && <View style={[styles.footer, { paddingBottom: bottomPadding }]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { ...CONTENT_COLUMN, paddingVertical: SPACING_SCALE.md },
  content: { ...CONTENT_COLUMN, flexGrow: 1, gap: SPACING_SCALE.md },
  headerlessContent: { paddingTop: SPACING_SCALE.lg },
  footer: { ...CONTENT_COLUMN, gap: SPACING_SCALE.xs, paddingTop: SPACING_SCALE.md },
});
