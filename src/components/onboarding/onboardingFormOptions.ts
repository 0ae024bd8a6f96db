import { formOptions } from '@tanstack/react-form';
import { getOnboardingDefaults, onboardingSchema } from '../../domain/onboarding';

/** The one form that the four steps share, so that Back keeps the values. */
export const onboardingFormOptions = formOptions({
  defaultValues: getOnboardingDefaults(null),
  validators: { onChange: onboardingSchema },
});
