import { useTranslation } from 'react-i18next';
import { withForm } from '../common/useAppForm';
import { PACK_FIELD_NAMES, PackFields } from '../plan/PackFields';
import { onboardingFormOptions } from './onboardingFormOptions';
import { StepHeading } from './StepHeading';

export const PackStep = withForm({
  ...onboardingFormOptions,
  render: function PackStepFields({ form }) {
    const { t } = useTranslation();
    return (
      <>
        <StepHeading title={t('onboarding.pack.title')} subtitle={t('onboarding.pack.subtitle')} />
        <PackFields form={form} fields={PACK_FIELD_NAMES} />
      </>
    );
  },
});
