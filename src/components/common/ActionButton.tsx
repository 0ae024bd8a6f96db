import { ActivityIndicator, View } from 'react-native';
import {
  ACCENT_GRADIENT,
  ACCENT_SHADOW,
  CRAVING_COLORS,
  type ColorName,
} from '../../constants/colors';
import { BUTTON_HEIGHT, CORNER_RADII, SPACING_SCALE } from '../../constants/layout';
import { PINNED_FONT_SCALE } from '../../constants/typography';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useColorTokens } from '../../hooks/useColorTokens';
import { AccentFill } from './AccentFill';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { composeStyles } from './composeStyles';
import { PressableControl, type PressableControlProps } from './PressableControl';

/** `bright` and `translucent` are for the craving screen. */
const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'primary',
  neutral: 'text',
  danger: 'danger',
  bright: 'onBright',
  translucent: 'onAccent',
} satisfies Record<string, ColorName>;

interface ActionButtonProps extends Omit<PressableControlProps, 'accessibilityLabel' | 'children'> {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** A 44 pt pill, for a header or a card. */
  isCompact?: boolean;
  /** Shows a spinner in place of the icon. */
  isBusy?: boolean;
}

export function ActionButton({
  label,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  style,
  ...controlProps
}: ActionButtonProps) {
  const styles = useStyles();
  const colors = useColorTokens();
  const color = LABEL_COLORS[variant];
  const shapeStyle = isCompact ? styles.pill : styles.rounded;
  return (
    <PressableControl
      {...controlProps}
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      style={[composeStyles(styles, variant, isCompact ? 'compact' : 'regular'), shapeStyle, style]}
    >
      {variant === 'primary' && <AccentFill borderRadius={shapeStyle.borderRadius} />}
      <View style={styles.content}>
        {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
        {!isBusy && icon && <AppIcon name={icon} size={isCompact ? 16 : 20} color={color} />}
        <AppText
          preset={isCompact ? 'captionStrong' : 'subheading'}
          color={color}
          maxFontSizeMultiplier={PINNED_FONT_SCALE}
          isCentered
        >
          {label}
        </AppText>
      </View>
    </PressableControl>
  );
}

const useStyles = createThemedStyles((colors) => ({
  regular: { minHeight: BUTTON_HEIGHT, padding: SPACING_SCALE.md },
  compact: { paddingHorizontal: SPACING_SCALE.lg, paddingVertical: SPACING_SCALE.xs },
  rounded: { borderRadius: CORNER_RADII.control },
  pill: { borderRadius: CORNER_RADII.pill },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING_SCALE.sm,
  },
  primary: { backgroundColor: ACCENT_GRADIENT[1], boxShadow: ACCENT_SHADOW },
  secondary: { backgroundColor: colors.primarySoft },
  neutral: { backgroundColor: colors.surface },
  danger: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  bright: { backgroundColor: colors.onAccent },
  translucent: { backgroundColor: CRAVING_COLORS.surface },
}));
