import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import {
  CONTENT_COLUMN,
  CORNER_RADII,
  MIN_TARGET_SIZE,
  SCREEN_GUTTER,
  SPACING_SCALE,
} from '../../constants/layout';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { useScrollOverflow } from '../../hooks/useScrollOverflow';
import { AppText } from './AppText';
import { FocusedHeading } from './FocusedHeading';
import { FooterEdge } from './FooterEdge';
import { UndoToastSlot } from './UndoToastSlot';

const DISMISS_DISTANCE = 80;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_PROJECTION_SEC = 0.1;

interface BottomSheetProps {
  title: string;
  subtitle?: string;
  /** Pinned under the content, and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/**
 * The content of a sheet route. Back, a swipe down on its title or a tap on the backdrop closes it.
 * While the keyboard is visible, that tap only dismisses the keyboard.
 */
export function BottomSheet({ title, subtitle, footer, children }: BottomSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const returnDuration = useReduceMotion() ? 0 : 200;
  const runAction = useGuardedAction();
  const closeSheet = () => runAction(() => navigation.goBack());
  const { hasOverflow, scrollProps } = useScrollOverflow();

  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .withTestId('sheetDrag')
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      dragOffset.set(withTiming(0, { duration: returnDuration }));
      if (isCompleted && translationY + velocityY * FLICK_PROJECTION_SEC > DISMISS_DISTANCE) {
        scheduleOnRN(closeSheet);
      }
    });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Animated.View
        onAccessibilityEscape={closeSheet}
        style={[
          styles.sheet,
          { paddingBottom: Math.max(insets.bottom, SPACING_SCALE.lg) },
          dragStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View style={styles.header} collapsable={false}>
            <View style={styles.handle} />
            <FocusedHeading title={title} preset="heading" />
          </View>
        </GestureDetector>
        <ScrollView
          {...scrollProps}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            subtitle === undefined && styles.contentWithoutSubtitle,
          ]}
        >
          {subtitle !== undefined && <AppText color="textSecondary">{subtitle}</AppText>}
          {children}
        </ScrollView>
        {footer && hasOverflow && <FooterEdge />}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : closeSheet())}
        style={[styles.backdrop, { minHeight: insets.top + MIN_TARGET_SIZE }]}
      />
      <UndoToastSlot edge="top" inset={insets.top} />
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Reversed, so that the backdrop is above the sheet on screen and after it in the focus order.
  container: { flex: 1, flexDirection: 'column-reverse' },
  backdrop: { flexGrow: 1 },
  sheet: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    paddingHorizontal: 0,
    borderTopLeftRadius: CORNER_RADII.sheet,
    borderTopRightRadius: CORNER_RADII.sheet,
    backgroundColor: colors.surface,
  },
  header: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING_SCALE.xs },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: SPACING_SCALE.md,
    marginBottom: SPACING_SCALE.lg,
    borderRadius: CORNER_RADII.pill,
    backgroundColor: colors.border,
  },
  content: {
    gap: SPACING_SCALE.lg,
    paddingHorizontal: SCREEN_GUTTER,
    paddingBottom: SPACING_SCALE.sm,
  },
  contentWithoutSubtitle: { paddingTop: SPACING_SCALE.md },
  footer: { gap: SPACING_SCALE.sm, paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING_SCALE.md },
}));
