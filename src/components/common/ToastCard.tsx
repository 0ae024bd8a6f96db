import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { OVERLAY_SHADOW } from '../../constants/colors';
import { CONTENT_COLUMN, CORNER_RADII, SPACING_SCALE } from '../../constants/layout';
import { PINNED_FONT_SCALE } from '../../constants/typography';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useAppStore } from '../../hooks/useAppStore';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Toast } from '../../store/createAppStore';
import { hideToast } from '../../store/toastActions';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { FadeInView } from './FadeInView';
import { TextLink } from './TextLink';

export interface ToastCardProps {
  toast: Toast;
  /** The edge of the parent that the toast floats at, and slides in from. */
  edge: 'top' | 'bottom';
  /** The part of that edge to leave free. */
  inset: number;
}

export function ToastCard({ toast, edge, inset }: ToastCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const store = useAppStore();
  const isLargeText = useIsLargeText();
  const { kind, undo } = toast;
  const message = t(toast.messageKey, { ...toast.messageValues });

  return (
    <View style={[styles.host, { [edge]: inset + SPACING_SCALE.md }]}>
      <FadeInView
        startOffset={edge === 'top' ? -SPACING_SCALE.lg : SPACING_SCALE.lg}
        style={styles.card}
      >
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
        <View style={[styles.content, isLargeText && styles.wrapping]}>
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
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: { ...CONTENT_COLUMN, position: 'absolute', pointerEvents: 'box-none' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.md,
    // Tall enough to cover the whole header of a screen.
    minHeight: 64,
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
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING_SCALE.sm,
  },
  wrapping: { flexWrap: 'wrap' },
  dismissal: { position: 'absolute', inset: 0 },
  message: { flexGrow: 1, paddingVertical: SPACING_SCALE.md, pointerEvents: 'none' },
}));
