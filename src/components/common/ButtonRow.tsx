import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING_SCALE } from '../../constants/layout';

/** Buttons side by side, which stack when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING_SCALE.md },
  cell: { flexGrow: 1, minWidth: '44%', maxWidth: '100%' },
});
