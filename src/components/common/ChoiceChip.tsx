import { CORNER_RADII, SPACING_SCALE } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { ActionHandler } from '../../hooks/useGuardedAction';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { composeStyles } from './composeStyles';
import { PressableControl } from './PressableControl';

interface ChoiceChipProps {
  label: string;
  icon: IconName;
  /** Omit it for a chip that is an action and not a choice. */
  isSelected?: boolean;
  onPress: ActionHandler;
}

export function ChoiceChip({ label, icon, isSelected, onPress }: ChoiceChipProps) {
  const styles = useStyles();
  const isAction = isSelected === undefined;
  const unselectedColor = isAction ? 'primary' : 'text';
  const color = isSelected ? 'onPrimary' : unselectedColor;
  return (
    <PressableControl
      role={isAction ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      accessibilityLabel={label}
      onPress={onPress}
      style={composeStyles(styles, 'chip', { selected: isSelected, action: isAction })}
    >
      <AppIcon name={isSelected ? 'checkmark' : icon} size={17} color={color} />
      <AppText preset="label" color={color}>
        {label}
      </AppText>
    </PressableControl>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: SPACING_SCALE.xs,
    borderRadius: CORNER_RADII.sheet,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.primary },
  action: {
    backgroundColor: 'transparent',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));
