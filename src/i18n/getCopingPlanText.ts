import type { TFunction } from 'i18next';
import type { Trigger } from '../domain/model';

/** The user's plan, else the suggestion of a built-in trigger, else empty text. */
export function getCopingPlanText(trigger: Trigger, t: TFunction): string {
  const suggestion = trigger.builtIn ? t(`coping.suggestions.${trigger.labelKey}`) : '';
  return trigger.copingPlan || suggestion;
}
