import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { MAX_TITLE_FONT_SCALE } from '../../constants/typography';
import { useRouteFocus } from '../../hooks/useScreenReaderFocus';
import { AppText } from './AppText';

interface FocusedHeadingProps {
  title: string;
  preset?: 'title' | 'heading';
  color?: ColorName;
  isCentered?: boolean;
}

/** The title of a screen or sheet. It takes the screen reader's focus when the route opens. */
export function FocusedHeading({ title, preset = 'title', ...textProps }: FocusedHeadingProps) {
  const viewRef = useRouteFocus();
  return (
    <View ref={viewRef} accessible role="heading" aria-label={title} style={styles.heading}>
      <AppText preset={preset} maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE} {...textProps}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { flexShrink: 1 } });
