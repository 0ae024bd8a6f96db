import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING_SCALE } from '../../constants/layout';
import { FocusedHeading } from './FocusedHeading';
import { IconButton } from './IconButton';

/** The header of a pushed screen. */
export function ScreenHeader({ title }: { title: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        accessibilityLabel={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <FocusedHeading title={title} preset="heading" />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING_SCALE.md },
});
