import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { CRAVING_COLORS } from '../../constants/colors';

export function CravingBackground() {
  const [innerColor, middleColor, outerColor] = CRAVING_COLORS.backgroundGradient;
  return (
    <Svg width="100%" height="100%" aria-hidden style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id="cravingBackground" cx="50%" cy="40%" r="75%">
          <Stop offset={0} stopColor={innerColor} />
          <Stop offset={0.55} stopColor={middleColor} />
          <Stop offset={1} stopColor={outerColor} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#cravingBackground)" />
    </Svg>
  );
}
