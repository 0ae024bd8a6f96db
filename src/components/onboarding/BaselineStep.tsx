import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BASELINE_RANGE } from '../../domain/limits';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { AppLogo } from '../common/AppLogo';
import { SurfaceCard } from '../common/SurfaceCard';
import { withForm } from '../common/useAppForm';
import { onboardingFormOptions } from './onboardingFormOptions';
import { StepHeading } from './StepHeading';

export const BaselineStep = withForm({
  ...onboardingFormOptions,
  render: function BaselineFields({ form }) {
    const { t } = useTranslation();
    const isShortWindow = useIsShortWindow();
    return (
      <View style={styles.step}>
        {!isShortWindow && (
          <View style={styles.logo}>
            <AppLogo size={88} />
          </View>
        )}
        <StepHeading
          title={t('onboarding.baseline.title')}
          subtitle={t('onboarding.baseline.subtitle')}
          isCentered
        />
        <SurfaceCard style={!isShortWindow && styles.card}>
          <form.AppField name="baselinePerDay">
            {(field) => (
              <field.Stepper
                label={t('onboarding.baseline.question')}
                caption={t('common.units.cigarettes', { count: Number(field.state.value) })}
                range={BASELINE_RANGE}
                isProminent
              />
            )}
          </form.AppField>
        </SurfaceCard>
      </View>
    );
  },
});

const styles = StyleSheet.create({
  step: { flexGrow: 1, justifyContent: 'center', gap: 10 },
  logo: { alignItems: 'center' },
  card: { marginTop: 14, paddingVertical: 22 },
});
