import { StyleSheet } from 'react-native';
import { SPACING_SCALE } from '../../constants/layout';
import { AppText } from './AppText';

/** A caption between two cards. */
export function NoteText({ text }: { text: string }) {
  return (
    <AppText preset="caption" color="textSecondary" style={styles.note}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ note: { marginHorizontal: SPACING_SCALE.xs } });
