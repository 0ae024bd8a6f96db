import { StyleSheet, View } from 'react-native';
import { SPACING_SCALE } from '../../constants/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { IconName } from './AppIcon';
import { AppText } from './AppText';
import { IconTile, type Tone } from './IconTile';

interface IconParagraphProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  body: string;
}

export function IconParagraph({ icon, tone, title, body }: IconParagraphProps) {
  const hasIconSpace = !useIsLargeText();
  return (
    <View style={styles.row}>
      {hasIconSpace && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <AppText preset="bodyStrong">{title}</AppText>
        <AppText preset="caption" color="textSecondary">
          {body}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING_SCALE.md },
  texts: { flex: 1, gap: 2 },
});
