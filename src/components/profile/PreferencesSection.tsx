import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_PREFERENCES, THEME_PREFERENCES } from '../../domain/model';
import { countActiveFamilies } from '../../domain/notificationCount';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { usePermissionStatus } from '../../hooks/usePermissionStatus';
import { savePreference } from '../../store/preferenceActions';
import { selectTheme } from '../../store/selectors';
import { LabeledSegments } from '../common/LabeledSegments';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionTitle } from '../common/SectionTitle';
import { SurfaceCard } from '../common/SurfaceCard';

export function PreferencesSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const selectedLanguage = useAppState(({ profile }) => profile?.language ?? 'system');
  const selectedTheme = useAppState(selectTheme);
  const isPermitted = usePermissionStatus() === 'granted';
  const enabledCount = useAppState((state) => countActiveFamilies(state, isPermitted));
  return (
    <>
      <SectionTitle title={t('profile.sections.preferences')} />
      <SurfaceCard>
        <LabeledSegments
          label={t('profile.language.title')}
          values={LANGUAGE_PREFERENCES}
          getValueLabel={(language) => t(`profile.language.${language}`)}
          value={selectedLanguage}
          onChange={(language) => savePreference(store, { language })}
        />
        <LabeledSegments
          label={t('profile.theme.title')}
          values={THEME_PREFERENCES}
          getValueLabel={(theme) => t(`profile.theme.${theme}`)}
          value={selectedTheme}
          onChange={(theme) => savePreference(store, { theme })}
        />
      </SurfaceCard>
      <ListCard>
        <ListRow
          icon="notifications-outline"
          title={t('profile.notifications.title')}
          value={
            enabledCount > 0
              ? t('profile.notifications.enabledCount', { count: enabledCount })
              : t('profile.notifications.off')
          }
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </ListCard>
    </>
  );
}
