import { CRAVING_COLORS, type ColorName } from '../../constants/colors';
import { CORNER_RADII } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { AppIcon, type IconName } from './AppIcon';
import { composeStyles } from './composeStyles';
import { PressableControl, type PressableControlProps } from './PressableControl';

const ICON_COLORS = {
  outlined: 'text',
  plain: 'text',
  soft: 'primary',
  translucent: 'onAccent',
} satisfies Record<string, ColorName>;

interface IconButtonProps extends Omit<PressableControlProps, 'children'> {
  icon: IconName;
  variant?: keyof typeof ICON_COLORS;
}

export function IconButton({
  icon,
  variant = 'outlined',
  style,
  ...controlProps
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <PressableControl {...controlProps} style={[composeStyles(styles, 'button', variant), style]}>
      <AppIcon name={icon} size={22} color={ICON_COLORS[variant]} />
    </PressableControl>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', borderRadius: CORNER_RADII.pill },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  plain: { backgroundColor: 'transparent' },
  soft: { backgroundColor: colors.primarySoft },
  translucent: { backgroundColor: CRAVING_COLORS.surface },
}));
