import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { ACCENT_GRADIENT } from '../../constants/colors';

/** Fills its parent with the diagonal accent gradient. */
export function AccentFill({ borderRadius }: { borderRadius: number }) {
  return (
    <LinearGradient
      colors={ACCENT_GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
