import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Milestone, MilestoneMetric } from '../../domain/milestones';
import { useColorTokens } from '../../hooks/useColorTokens';
import { AppIcon, type IconName } from '../common/AppIcon';
import type { Tone } from '../common/IconTile';

const APPEARANCES = {
  resistedCount: { icon: 'shield-checkmark', tone: 'success' },
  avoidedCount: { icon: 'trending-down', tone: 'primary' },
  savedCents: { icon: 'wallet', tone: 'warning' },
  withinQuotaDayCount: { icon: 'flag', tone: 'primary' },
  smokeFreeDayCount: { icon: 'leaf', tone: 'success' },
} as const satisfies Record<MilestoneMetric, { icon: IconName; tone: Tone }>;

const SIZE = 52;
const CENTER = SIZE / 2;
const RING = { cx: CENTER, cy: CENTER, r: CENTER - 2, strokeWidth: 3 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** A ring that closes with the progress. The disc and its icon fill once it is reached. */
export function MilestoneMedal({ milestone }: { milestone: Milestone }) {
  const colors = useColorTokens();
  const { icon, tone } = APPEARANCES[milestone.metric];
  const { isReached } = milestone;
  const arcLength = (CIRCUMFERENCE * milestone.progress) / milestone.threshold;
  return (
    <View aria-hidden style={styles.medal}>
      <Svg width={SIZE} height={SIZE} style={styles.rings}>
        <Circle
          {...RING}
          stroke={colors.surfaceMuted}
          fill={isReached ? colors[`${tone}Soft`] : 'none'}
        />
        <Circle
          {...RING}
          stroke={colors[tone]}
          strokeDasharray={[arcLength, CIRCUMFERENCE]}
          fill="none"
        />
      </Svg>
      <AppIcon
        name={isReached ? icon : `${icon}-outline`}
        size={22}
        color={isReached ? tone : 'textSecondary'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  medal: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  // The stroke of a circle starts at 3 o'clock.
  rings: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
