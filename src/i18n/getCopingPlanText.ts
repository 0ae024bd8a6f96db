import type { TFunction } from 'i18next';
import { getCopingPlanSource } from '../domain/coping';
import type { Trigger } from '../domain/model';
import type { LabeledTrigger } from '../domain/triggers';

/** The user's plan, else the suggestion of a built-in trigger, else empty text. */
export function getCopingPlanText(trigger: Trigger, t: TFunction): string {
  const suggestion = trigger.builtIn ? t(`coping.suggestions.${trigger.labelKey}`) : '';
  return trigger.copingPlan || suggestion;
}

/** Says whose plan it is and for which trigger. */
export function getCopingPlanHeading(trigger: LabeledTrigger, t: TFunction): string {
  return t(`coping.plans.heading.${getCopingPlanSource(trigger)}`, { trigger: trigger.label });
}
