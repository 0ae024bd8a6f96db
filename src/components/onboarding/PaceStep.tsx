import { useSelector } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { PLAN_WEEKS_RANGE } from '../../domain/limits';
import { describePace, getPlanParameters, onboardingSchema } from '../../domain/onboarding';
import { AppText } from '../common/AppText';
import { SurfaceCard } from '../common/SurfaceCard';
import { withForm } from '../common/useAppForm';
import { onboardingFormOptions } from './onboardingFormOptions';
import { PaceIllustration } from './PaceIllustration';
import { StepHeading } from './StepHeading';

export const PaceStep = withForm({
  ...onboardingFormOptions,
  render: function PaceFields({ form }) {
    const { t } = useTranslation();
    const values = useSelector(form.store, (state) => state.values);
    const parsedValues = onboardingSchema.safeParse(values).data;
    const pace = parsedValues && describePace(getPlanParameters(parsedValues));
    return (
      <>
        <StepHeading title={t('onboarding.pace.title')} subtitle={t('onboarding.pace.subtitle')} />
        <SurfaceCard>
          <PaceIllustration />
          <AppText preset="caption" color="textSecondary" isCentered>
            {pace ? t(`onboarding.pace.${pace.unit}`, { count: pace.count }) : '…'}
          </AppText>
        </SurfaceCard>
        <SurfaceCard>
          <form.AppField name="weekCount">
            {(field) => (
              <field.Stepper
                label={t('common.fields.planLength')}
                caption={t('common.units.weeks')}
                range={PLAN_WEEKS_RANGE}
              />
            )}
          </form.AppField>
        </SurfaceCard>
        <SurfaceCard>
          <form.AppField name="targetPerDay">
            {(field) => (
              <field.Stepper
                label={t('common.fields.target')}
                caption={t('common.units.cigarettesPerDay', { count: Number(values.targetPerDay) })}
                range={{ min: 0, max: Number(values.baselinePerDay) - 1 }}
              />
            )}
          </form.AppField>
        </SurfaceCard>
      </>
    );
  },
});
