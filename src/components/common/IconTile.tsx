import { StyleSheet, View } from 'react-native';
import { CORNER_RADII } from '../../constants/layout';
import { useColorTokens } from '../../hooks/useColorTokens';
import { AppIcon, type IconName } from './AppIcon';

/** A colour token that has a `Soft` background token. */
export type Tone = 'primary' | 'success' | 'warning';

export function IconTile({ icon, tone = 'primary' }: { icon: IconName; tone?: Tone }) {
  const colors = useColorTokens();
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Soft`] }]}>
      <AppIcon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 38,
    height: 38,
    borderRadius: CORNER_RADII.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
