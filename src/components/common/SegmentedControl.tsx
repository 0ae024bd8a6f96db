import { View } from 'react-native';
import { CORNER_RADII, SPACING_SCALE } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useCanFitEqualColumns } from '../../hooks/useCanFitEqualColumns';
import { AppText } from './AppText';
import { composeStyles } from './composeStyles';
import { PressableControl } from './PressableControl';

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => unknown;
}

/** One choice among a few. Labels too long for equal segments get their own width, then wrap. */
export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const canFitEqualColumns = useCanFitEqualColumns();
  const isEqual = canFitEqualColumns(
    options.map(({ label }) => label),
    'label',
  );
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableControl
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={option.label}
            onPress={() => onChange(option.value)}
            style={composeStyles(styles, 'segment', { equal: isEqual, selected: isSelected })}
          >
            <AppText preset="label" color={isSelected ? 'onPrimary' : 'textSecondary'} isCentered>
              {option.label}
            </AppText>
          </PressableControl>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: CORNER_RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: SPACING_SCALE.xs,
    borderRadius: CORNER_RADII.control - 3,
  },
  equal: { flexBasis: 0, paddingHorizontal: 0 },
  selected: { backgroundColor: colors.primary },
}));
