import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppLogo } from '../../components/common/AppLogo';
import { AppText } from '../../components/common/AppText';
import { IconParagraph } from '../../components/common/IconParagraph';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionTitle } from '../../components/common/SectionTitle';
import { SurfaceCard } from '../../components/common/SurfaceCard';
import { HealthNoticeCard } from '../../components/health/HealthNoticeCard';
import { SPACING_SCALE } from '../../constants/layout';
import { useAppStore } from '../../hooks/useAppStore';

const PRIVACY_TOPICS = [
  { topic: 'storage', icon: 'phone-portrait-outline' },
  { topic: 'sharing', icon: 'share-outline' },
  { topic: 'erasing', icon: 'trash-outline' },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const { appVersion } = useAppStore().services.device;
  return (
    <ScreenFrame header={<ScreenHeader title={t('profile.about.title')} />}>
      <HealthNoticeCard />
      <SectionTitle title={t('profile.about.privacy')} />
      <SurfaceCard style={styles.privacy}>
        {PRIVACY_TOPICS.map(({ topic, icon }) => (
          <IconParagraph
            key={topic}
            icon={icon}
            tone="success"
            title={t(`profile.about.${topic}Title`)}
            body={t(`profile.about.${topic}Body`)}
          />
        ))}
      </SurfaceCard>
      <View style={styles.identity}>
        <AppLogo size={56} />
        <AppText preset="bodyStrong" isCentered>
          {t('profile.about.version', { version: appVersion })}
        </AppText>
        <AppText preset="caption" color="textSecondary" isCentered>
          {t('profile.about.tagline')}
        </AppText>
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  privacy: { gap: SPACING_SCALE.lg },
  identity: { alignItems: 'center', gap: SPACING_SCALE.sm, padding: SPACING_SCALE.lg },
});
