import { StyleSheet } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { SPACING_SCALE } from '../../constants/layout';
import { PINNED_FONT_SCALE } from '../../constants/typography';
import type { ActionHandler } from '../../hooks/useGuardedAction';
import { AppText } from './AppText';
import { PressableControl } from './PressableControl';

interface TextLinkProps {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  onPress: ActionHandler;
  color?: ColorName;
}

/** A text-only button for a secondary action, with a full-size target. */
export function TextLink({
  label,
  accessibilityLabel = label,
  onPress,
  color = 'primary',
}: TextLinkProps) {
  return (
    <PressableControl accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.link}>
      <AppText
        preset="bodyStrong"
        color={color}
        maxFontSizeMultiplier={PINNED_FONT_SCALE}
        isCentered
      >
        {label}
      </AppText>
    </PressableControl>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'center', maxWidth: '100%', paddingHorizontal: SPACING_SCALE.xs },
});
