import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CRAVING_COLORS } from '../../constants/colors';
import { CORNER_RADII } from '../../constants/layout';

/** The gradient circle inside two translucent rings. `size` is the diameter of the outer ring. */
export function HaloCircle({ size, children }: { size: number; children?: ReactNode }) {
  const getDiameterStyle = (ratio: number) => ({ width: size * ratio, height: size * ratio });
  return (
    <View style={[styles.circle, styles.halo, getDiameterStyle(1)]}>
      <View style={[styles.circle, styles.halo, getDiameterStyle(0.84)]}>
        <View style={[styles.circle, styles.glow]}>
          <LinearGradient
            colors={CRAVING_COLORS.circleGradient}
            start={{ x: 0.1, y: 0.1 }}
            end={{ x: 0.9, y: 0.9 }}
            style={[styles.circle, getDiameterStyle(0.67)]}
          >
            {children}
          </LinearGradient>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER_RADII.pill },
  halo: { backgroundColor: CRAVING_COLORS.halo },
  glow: { boxShadow: CRAVING_COLORS.glow },
});
