import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, SPACING_SCALE } from '../../constants/layout';
import { FocusedHeading } from './FocusedHeading';

/** The title of a tab, with an optional action. It scrolls with the content. */
export function TabHeader({ title, action }: { title: string; action?: ReactNode }) {
  return (
    <View style={styles.header}>
      <FocusedHeading title={title} />
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: SPACING_SCALE.sm,
    minHeight: MIN_TARGET_SIZE,
  },
});
