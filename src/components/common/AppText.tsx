import { memo } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { TEXT_PRESETS, type TextPreset } from '../../constants/typography';
import { useColorTokens } from '../../hooks/useColorTokens';
import { composeStyles } from './composeStyles';

interface AppTextProps extends TextProps {
  preset?: TextPreset;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives every digit the same width, so that a changing number does not shift. */
  isTabular?: boolean;
}

/** Memoized, because most texts of a screen stay the same when its figures change. */
export const AppText = memo(function AppText({
  preset = 'body',
  color = 'text',
  isCentered = false,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColorTokens();
  const textStyles = composeStyles(styles, 'text', preset, {
    centered: isCentered,
    tabular: isTabular,
  });
  return <Text style={[textStyles, { color: colors[color] }, style]} {...textProps} />;
});

const styles = StyleSheet.create({
  ...TEXT_PRESETS,
  // Text in a row wraps instead of pushing its siblings out.
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
