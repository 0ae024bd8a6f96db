import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING_SCALE } from '../../constants/layout';
import { getQuitLineKey } from '../../domain/locale';
import { useAppState } from '../../hooks/useAppStore';
import { IconParagraph } from '../common/IconParagraph';
import { SurfaceCard } from '../common/SurfaceCard';

/** The not-a-medical-device notice, the quit line of the phone's region and the privacy summary. */
export function HealthNoticeCard() {
  const { t } = useTranslation();
  const quitLineKey = useAppState(({ locale }) => getQuitLineKey(locale.regionCode));
  return (
    <SurfaceCard style={styles.card}>
      <IconParagraph
        icon="medkit-outline"
        title={t('health.noticeTitle')}
        body={t('health.noticeBody')}
      />
      <IconParagraph
        icon="call-outline"
        title={t('health.supportTitle')}
        body={t('health.supportBody', { quitLine: t(`health.quitLines.${quitLineKey}`) })}
      />
      <IconParagraph
        icon="lock-closed-outline"
        tone="success"
        title={t('health.privacyTitle')}
        body={t('health.privacyBody')}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING_SCALE.lg } });
