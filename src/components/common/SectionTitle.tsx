import { StyleSheet } from 'react-native';
import { SPACING_SCALE } from '../../constants/layout';
import { AppText } from './AppText';

/** The overline above a group of cards. */
export function SectionTitle({ title }: { title: string }) {
  return (
    <AppText role="heading" preset="overline" color="textSecondary" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING_SCALE.md, marginHorizontal: SPACING_SCALE.xs },
});
