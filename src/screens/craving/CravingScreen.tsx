import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/common/ActionButton';
import { TextLink } from '../../components/common/TextLink';
import { CopingCardDeck } from '../../components/coping/CopingCardDeck';
import { BreathingCircle } from '../../components/craving/BreathingCircle';
import { CravingCountdown } from '../../components/craving/CravingCountdown';
import { CravingFrame } from '../../components/craving/CravingFrame';
import { CravingStage } from '../../components/craving/CravingStage';
import { SPACING_SCALE } from '../../constants/layout';
import type { Craving } from '../../domain/model';
import { useAppStore } from '../../hooks/useAppStore';
import { useCigaretteConfirmation } from '../../hooks/useCigaretteConfirmation';
import { useCravingSession } from '../../hooks/useCravingSession';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { logCraving } from '../../store/loggingActions';

export function CravingScreen({ navigation }: RootScreenProps<'Craving'>) {
  const { t } = useTranslation();
  const store = useAppStore();
  const confirmCigarette = useCigaretteConfirmation();
  // One guard for both outcomes, so that pressing the two together saves one craving.
  const runAction = useGuardedAction();
  const { startedAt, endAt, durationSec, stopTimer, restartTimer } = useCravingSession();
  const [hasResisted, setHasResisted] = useState(false);

  async function saveOutcome(outcome: Craving['outcome']): Promise<void> {
    const committedChange = await logCraving(store, { startedAt, durationSec, outcome });
    if (outcome === 'smoked') {
      confirmCigarette(committedChange);
    } else {
      store.services.device.playHaptic('success');
      setHasResisted(true);
    }
  }

  if (hasResisted) {
    const closeScreen = () => navigation.goBack();
    return (
      <CravingFrame
        scrollKey="acknowledgement"
        footer={<ActionButton label={t('common.done')} variant="bright" onPress={closeScreen} />}
      >
        <CravingStage
          icon="shield-checkmark-outline"
          title={t('craving.acknowledgementTitle')}
          subtitle={t('craving.acknowledgementSubtitle')}
        />
      </CravingFrame>
    );
  }

  if (endAt !== null) {
    return (
      <CravingFrame
        scrollKey="breathing"
        footer={<TextLink label={t('common.skip')} color="onAccent" onPress={stopTimer} />}
      >
        <CravingStage title={t('craving.title')} subtitle={t('craving.subtitle')}>
          <BreathingCircle endAt={endAt} />
          <CravingCountdown endAt={endAt} onEnd={stopTimer} />
          <CopingCardDeck startedAt={startedAt} />
        </CravingStage>
      </CravingFrame>
    );
  }

  return (
    <CravingFrame
      scrollKey="outcome"
      footer={
        <View style={styles.outcomes}>
          <ActionButton
            label={t('craving.resisted')}
            variant="bright"
            onPress={() => runAction(() => saveOutcome('resisted'))}
          />
          <ActionButton
            label={t('craving.smoked')}
            variant="translucent"
            onPress={() => runAction(() => saveOutcome('smoked'))}
          />
          <TextLink label={t('craving.extend')} color="onAccentSecondary" onPress={restartTimer} />
        </View>
      }
    >
      <CravingStage
        icon="sunny-outline"
        title={t('craving.outcomeTitle')}
        subtitle={t('craving.outcomeSubtitle')}
      />
    </CravingFrame>
  );
}

const styles = StyleSheet.create({ outcomes: { gap: SPACING_SCALE.sm } });
