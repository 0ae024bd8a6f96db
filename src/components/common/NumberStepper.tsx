import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { CORNER_RADII, MIN_TARGET_SIZE, SPACING_SCALE } from '../../constants/layout';
import { FIXED_SHAPE_FONT_SCALE, TEXT_PRESETS } from '../../constants/typography';
import { parseWholeNumber } from '../../domain/fieldSchemas';
import { clampToRange, type IntegerRange } from '../../domain/limits';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useAppStore } from '../../hooks/useAppStore';
import { AdjustableView } from './AdjustableView';
import { AppText } from './AppText';
import { composeStyles } from './composeStyles';
import { FieldError } from './FieldError';
import { RepeatButton } from './RepeatButton';

export interface NumberStepperProps {
  label: string;
  /** The text as typed, which may not be a valid number. */
  value: string;
  onChange: (value: string) => void;
  range: IntegerRange;
  /** A unit or a hint, under the number. */
  caption?: string;
  /** For the main question of a screen: centred, with a larger number. */
  isProminent?: boolean;
  errorMessage?: string;
  /** A new value announces `errorMessage` again. */
  errorKey?: number;
}

/** A whole number, changed with two buttons, by typing, or by a screen reader's adjust gesture. */
export function NumberStepper(props: NumberStepperProps) {
  const { label, value, onChange, range, caption, isProminent = false, errorMessage } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { device } = useAppStore().services;
  const currentNumber = parseWholeNumber(value) || 0;
  const setNumber = (number: number) => onChange(String(clampToRange(number, range)));
  const incrementLabel = t('common.increase', { label });
  const decrementLabel = t('common.decrease', { label });

  /** The focus stays on the button, so a screen reader would not read the new number. */
  function setAndAnnounceNumber(number: number): void {
    setNumber(number);
    device.announceText(String(clampToRange(number, range)));
  }

  return (
    <View style={styles.stepper}>
      <AdjustableView
        label={label}
        value={currentNumber}
        valueText={value}
        range={range}
        incrementLabel={incrementLabel}
        decrementLabel={decrementLabel}
        onChange={setNumber}
      >
        <AppText preset={isProminent ? 'subheading' : 'bodyStrong'} isCentered={isProminent}>
          {label}
        </AppText>
      </AdjustableView>
      <View style={styles.row}>
        <RepeatButton
          icon="remove"
          accessibilityLabel={decrementLabel}
          onPress={() => setAndAnnounceNumber(currentNumber - 1)}
          onRepeat={() => setNumber(currentNumber - 1)}
        />
        <TextInput
          aria-label={t('common.typeNumber', { label })}
          value={value}
          onChangeText={onChange}
          inputMode="numeric"
          returnKeyType="done"
          inputAccessoryViewButtonLabel={t('common.done')}
          maxLength={3}
          selectTextOnFocus
          maxFontSizeMultiplier={isProminent ? 1 : FIXED_SHAPE_FONT_SCALE}
          style={composeStyles(styles, 'input', { prominent: isProminent })}
        />
        <RepeatButton
          icon="add"
          accessibilityLabel={incrementLabel}
          onPress={() => setAndAnnounceNumber(currentNumber + 1)}
          onRepeat={() => setNumber(currentNumber + 1)}
        />
      </View>
      {caption !== undefined && (
        <AppText preset="caption" color="textSecondary" isCentered style={styles.caption}>
          {caption}
        </AppText>
      )}
      <FieldError key={props.errorKey} message={errorMessage} isCentered />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: { gap: SPACING_SCALE.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING_SCALE.xs },
  // No line height: iOS misplaces the text of an input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    borderRadius: CORNER_RADII.tile,
    color: colors.text,
    fontFamily: TEXT_PRESETS.numeral.fontFamily,
    fontSize: TEXT_PRESETS.numeral.fontSize,
    textAlign: 'center',
  },
  prominent: { fontSize: TEXT_PRESETS.display.fontSize },
  caption: { marginTop: -SPACING_SCALE.sm },
}));
