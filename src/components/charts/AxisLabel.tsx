import type { TextStyle } from 'react-native';
import { FIXED_SHAPE_FONT_SCALE } from '../../constants/typography';
import { AppText } from '../common/AppText';

export function AxisLabel({ text, style }: { text: string; style?: TextStyle }) {
  return (
    <AppText
      preset="micro"
      color="textSecondary"
      maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
      style={style}
    >
      {text}
    </AppText>
  );
}
