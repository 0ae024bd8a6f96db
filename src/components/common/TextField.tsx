import { useState } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { BUTTON_HEIGHT, CORNER_RADII, SPACING_SCALE } from '../../constants/layout';
import { FONT_FAMILIES } from '../../constants/typography';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useColorTokens } from '../../hooks/useColorTokens';
import { AppText } from './AppText';
import { composeStyles } from './composeStyles';
import { FieldError } from './FieldError';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** A unit, shown at the end of the field. */
  suffix?: string;
  errorMessage?: string;
  /** A new value announces `errorMessage` again. */
  errorKey?: number;
}

export function TextField({
  label,
  suffix,
  errorMessage,
  errorKey,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const colors = useColorTokens();
  const [isFocused, setIsFocused] = useState(false);
  const isInvalid = errorMessage !== undefined;
  return (
    <View style={styles.field}>
      <AppText preset="bodyStrong" aria-hidden>
        {label}
      </AppText>
      <View style={composeStyles(styles, 'frame', { focused: isFocused, invalid: isInvalid })}>
        <TextInput
          {...inputProps}
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.chartPrimary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={composeStyles(styles, 'input', { multiline: inputProps.multiline })}
        />
        {suffix !== undefined && (
          <AppText preset="label" color="textSecondary" style={styles.suffix}>
            {suffix}
          </AppText>
        )}
      </View>
      <FieldError key={errorKey} message={errorMessage} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING_SCALE.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: CORNER_RADII.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: BUTTON_HEIGHT - 3,
    paddingHorizontal: SPACING_SCALE.lg,
    paddingVertical: SPACING_SCALE.md,
    borderRadius: CORNER_RADII.control - 2,
    color: colors.text,
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 17,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  suffix: { flexShrink: 0, paddingHorizontal: SPACING_SCALE.lg },
}));
