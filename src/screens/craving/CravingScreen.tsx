import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/common/ActionButton';
import { PressLock } from '../../components/common/PressLock';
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
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useCravingSession } from '../../hooks/useCravingSession';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { logCraving } from '../../store/loggingActions';

function Acknowledgement({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  return (
    <CravingFrame
      footer={<ActionButton label={t('common.done')} variant="bright" onPress={onDone} />}
    >
      <CravingStage
        icon="shield-checkmark-outline"
        title={t('craving.acknowledgementTitle')}
        subtitle={t('craving.acknowledgementSubtitle')}
      />
    </CravingFrame>
  );
}

/** The timer, then the outcomes. Each mount starts a new timer. */
function CravingTimerFlow({ onResisted }: { onResisted: () => void }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const confirmCigarette = useCigaretteConfirmation(useCloseScreen());
  // One guard for both outcomes, so that pressing the two together saves one craving.
  const runAction = useGuardedAction();
  const { startedAt, endAt, durationSec, stopTimer, restartTimer } = useCravingSession();

  async function saveOutcome(outcome: Craving['outcome']): Promise<void> {
    const committedChange = await logCraving(store, { startedAt, durationSec, outcome });
    if (outcome === 'smoked') {
      await confirmCigarette(committedChange);
    } else {
      store.services.device.playHaptic('success');
      onResisted();
    }
  }

  if (endAt !== null) {
    return (
      <CravingFrame
        scrollKey="breathing"
        footer={
          <PressLock stepIndex={0}>
            <TextLink label={t('common.skip')} color="onAccent" onPress={stopTimer} />
          </PressLock>
        }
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
        <PressLock stepIndex={1}>
          {/* "I held on" is first, clear of the position that Done takes in the next stage. */}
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
            <TextLink
              label={t('craving.extend')}
              color="onAccentSecondary"
              onPress={restartTimer}
            />
          </View>
        </PressLock>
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

/** `hasResisted` is a route parameter, so a link clears it and starts a new session. */
export function CravingScreen({ navigation, route }: RootScreenProps<'Craving'>) {
  function showAcknowledgement(): void {
    // The user may have closed the screen during the write.
    if (navigation.isFocused()) {
      navigation.setParams({ hasResisted: true });
    }
  }

  return route.params?.hasResisted ? (
    <Acknowledgement onDone={() => navigation.goBack()} />
  ) : (
    <CravingTimerFlow onResisted={showAcknowledgement} />
  );
}

const styles = StyleSheet.create({ outcomes: { gap: SPACING_SCALE.sm } });
