import { LinearGradient } from 'expo-linear-gradient';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { LOGO_COLORS } from '../../constants/colors';

export function AppLogo({ size }: { size: number }) {
  return (
    <LinearGradient
      aria-hidden
      colors={LOGO_COLORS.gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ width: size, height: size, borderRadius: (size * 26) / 96 }}
    >
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <G stroke={LOGO_COLORS.bar} strokeWidth={10} strokeLinecap="round">
          <Path d="M24 28V68" />
          <Path d="M40 41V68" opacity={0.9} />
          <Path d="M56 54V68" opacity={0.8} />
        </G>
        <Circle cx={72} cy={67.5} r={5.5} fill={LOGO_COLORS.dot} />
      </Svg>
    </LinearGradient>
  );
}
