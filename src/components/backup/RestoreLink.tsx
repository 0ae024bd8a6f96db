import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TextLink } from '../common/TextLink';

export function RestoreLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TextLink label={t('backup.restore.link')} onPress={() => navigation.navigate('Restore')} />
  );
}
