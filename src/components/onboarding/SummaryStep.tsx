import { useTranslation } from 'react-i18next';
import {
  getPlanParameters,
  onboardingSchema,
  type OnboardingValues,
} from '../../domain/onboarding';
import { computeQuota } from '../../domain/quota';
import { HealthNoticeCard } from '../health/HealthNoticeCard';
import { QuotaPreview } from '../plan/QuotaPreview';
import { StepHeading } from './StepHeading';

/** The previous steps have validated `values`. */
export function SummaryStep({ values }: { values: OnboardingValues }) {
  const { t } = useTranslation();
  const plan = getPlanParameters(onboardingSchema.parse(values));
  return (
    <>
      <StepHeading
        title={t('onboarding.summary.title')}
        subtitle={t('onboarding.summary.subtitle')}
      />
      <QuotaPreview todayQuota={computeQuota(plan, 0)} tomorrowQuota={computeQuota(plan, 1)} />
      <HealthNoticeCard />
    </>
  );
}
