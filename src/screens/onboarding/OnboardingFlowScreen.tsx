import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { RestoreLink } from '../../components/backup/RestoreLink';
import { ActionButton } from '../../components/common/ActionButton';
import { FadeInView } from '../../components/common/FadeInView';
import { PressLock } from '../../components/common/PressLock';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { useAppForm } from '../../components/common/useAppForm';
import { RemindLaterLink } from '../../components/notifications/RemindLaterLink';
import { BaselineStep } from '../../components/onboarding/BaselineStep';
import { onboardingFormOptions } from '../../components/onboarding/onboardingFormOptions';
import { PaceStep } from '../../components/onboarding/PaceStep';
import { PackStep } from '../../components/onboarding/PackStep';
import { StepProgress } from '../../components/onboarding/StepProgress';
import { SummaryStep } from '../../components/onboarding/SummaryStep';
import { SPACING_SCALE } from '../../constants/layout';
import { getOnboardingDefaults, type OnboardingValues } from '../../domain/onboarding';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { completeOnboarding } from '../../store/onboardingActions';

/** The fields that must be valid to leave each step. */
const STEP_FIELDS: (keyof OnboardingValues)[][] = [
  ['baselinePerDay'],
  ['packPrice', 'packSize'],
  ['weekCount', 'targetPerDay'],
  [],
];

export function OnboardingFlowScreen() {
  const { t } = useTranslation();
  const store = useAppStore();
  const regionCode = useAppState(({ locale }) => locale.regionCode);
  const isLargeText = useIsLargeText();
  const [stepIndex, setStepIndex] = useState(0);
  const form = useAppForm({
    ...onboardingFormOptions,
    defaultValues: getOnboardingDefaults(regionCode),
  });

  useFocusEffect(
    useCallback(
      () =>
        store.services.device.addBackListener(() => {
          setStepIndex(Math.max(0, stepIndex - 1));
          return stepIndex > 0;
        }),
      [store, stepIndex],
    ),
  );

  async function goToNextStep(): Promise<void> {
    const fieldNames = STEP_FIELDS[stepIndex] ?? [];
    // The form has no `onSubmit`, so this only shows and announces the errors of the mounted fields.
    await form.handleSubmit();
    if (fieldNames.every((fieldName) => form.getFieldMeta(fieldName)?.isValid)) {
      Keyboard.dismiss();
      setStepIndex(stepIndex + 1);
    }
  }

  const isLastStep = stepIndex === STEP_FIELDS.length - 1;
  // With large text, pinned links would leave no room for the question.
  const links = stepIndex === 0 && (
    <View style={styles.links}>
      <RestoreLink />
      <RemindLaterLink />
    </View>
  );
  return (
    <ScreenFrame
      header={
        <StepProgress
          stepIndex={stepIndex}
          stepCount={STEP_FIELDS.length}
          onBack={() => setStepIndex(stepIndex - 1)}
        />
      }
      footer={
        <PressLock stepIndex={stepIndex}>
          <ActionButton
            label={t(isLastStep ? 'onboarding.start' : 'common.continue')}
            onPress={isLastStep ? () => completeOnboarding(store, form.state.values) : goToNextStep}
          />
          {!isLargeText && links}
        </PressLock>
      }
      scrollKey={stepIndex}
    >
      <FadeInView style={styles.step}>
        {stepIndex === 0 && <BaselineStep form={form} />}
        {stepIndex === 1 && <PackStep form={form} />}
        {stepIndex === 2 && <PaceStep form={form} />}
        {isLastStep && <SummaryStep values={form.state.values} />}
      </FadeInView>
      {isLargeText && links}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, gap: SPACING_SCALE.md },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    marginTop: SPACING_SCALE.xs,
  },
});
