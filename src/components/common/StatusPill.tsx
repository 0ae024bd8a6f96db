import { StyleSheet, View } from 'react-native';
import { CORNER_RADII, SPACING_SCALE } from '../../constants/layout';
import { useColorTokens } from '../../hooks/useColorTokens';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import type { Tone } from './IconTile';

interface StatusPillProps {
  icon: IconName;
  text: string;
  tone?: Tone;
  /** A full-width banner with larger text. */
  isBanner?: boolean;
}

export function StatusPill({ icon, text, tone = 'primary', isBanner = false }: StatusPillProps) {
  const backgroundColor = useColorTokens()[`${tone}Soft`];
  return (
    <View style={[styles.status, isBanner ? styles.banner : styles.pill, { backgroundColor }]}>
      <AppIcon name={icon} size={isBanner ? 20 : 15} color={tone} />
      <AppText preset={isBanner ? 'bodyStrong' : 'captionStrong'} color={tone}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  pill: {
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: CORNER_RADII.control,
  },
  banner: { gap: SPACING_SCALE.md, padding: SPACING_SCALE.lg, borderRadius: CORNER_RADII.card },
});
