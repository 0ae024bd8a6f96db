import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OVERLAY_SHADOW } from '../../constants/colors';
import { BUTTON_HEIGHT, CONTENT_COLUMN, CORNER_RADII, SPACING_SCALE } from '../../constants/layout';
import { PINNED_FONT_SCALE } from '../../constants/typography';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import type { Toast } from '../../store/createAppStore';
import { CONFIRMATION_TIMEOUT_MS, hideToast } from '../../store/toastActions';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { FadeInView } from './FadeInView';
import { TextLink } from './TextLink';

/** A toast that lasts longer than a confirmation leaves the header's Back button and action free. */
function getTopOffset({ timeoutMs }: Toast): number {
  return timeoutMs > CONFIRMATION_TIMEOUT_MS ? 76 : SPACING_SCALE.md;
}

function ToastCard({ toast }: { toast: Toast }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const store = useAppStore();
  const { kind, undo } = toast;
  const message = t(toast.messageKey, { ...toast.messageValues });

  useEffect(() => {
    const { device } = store.services;
    device.announceText(message);
    const timeoutId = device
      .getRecommendedTimeout(toast.timeoutMs)
      .then((timeoutMs) => setTimeout(() => hideToast(store, toast), timeoutMs));
    return () => void timeoutId.then(clearTimeout);
  }, [store, toast, message]);

  return (
    <FadeInView startOffset={-SPACING_SCALE.lg} style={styles.card}>
      <AppIcon
        name={kind === 'error' ? 'alert-circle' : 'checkmark-circle'}
        size={24}
        color={kind === 'error' ? 'warning' : 'success'}
      />
      {/* A tap outside Undo uncovers the content. A screen reader reaches that content anyway. */}
      <Pressable
        testID="toastDismissal"
        aria-hidden
        tabIndex={-1}
        onPress={() => hideToast(store, toast)}
        style={styles.dismissal}
      />
      <View style={styles.content}>
        <AppText
          role="alert"
          preset="bodyStrong"
          maxFontSizeMultiplier={PINNED_FONT_SCALE}
          style={styles.message}
        >
          {message}
        </AppText>
        {undo && (
          <TextLink
            label={t('common.undo')}
            onPress={async () => {
              await undo();
              hideToast(store, toast);
            }}
          />
        )}
      </View>
    </FadeInView>
  );
}

/** Render it after the navigator, so that the toast is drawn above every sheet. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useAppState((state) => state.toast);
  return (
    toast && (
      <View style={[styles.host, { top: insets.top + getTopOffset(toast) }]}>
        <ToastCard toast={toast} />
      </View>
    )
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: { ...CONTENT_COLUMN, position: 'absolute', pointerEvents: 'box-none' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.md,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING_SCALE.lg,
    borderRadius: CORNER_RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: OVERLAY_SHADOW,
  },
  content: {
    flex: 1,
    pointerEvents: 'box-none',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING_SCALE.sm,
  },
  dismissal: { position: 'absolute', inset: 0 },
  message: { paddingVertical: SPACING_SCALE.md, pointerEvents: 'none' },
}));
