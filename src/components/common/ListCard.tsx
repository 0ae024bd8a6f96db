import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING_SCALE } from '../../constants/layout';
import { Divider } from './Divider';
import { SurfaceCard } from './SurfaceCard';

/** A card of rows with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <SurfaceCard style={styles.card}>
      {Children.map(Children.toArray(children), (row, rowIndex) => (
        <>
          {rowIndex > 0 && <Divider />}
          {row}
        </>
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: SPACING_SCALE.xs } });
