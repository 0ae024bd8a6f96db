import type { TFunction } from 'i18next';
import type { Trigger } from '../domain/model';
import type { LabeledTrigger } from '../domain/triggers';

export function labelTriggers(triggers: Trigger[], t: TFunction): LabeledTrigger[] {
  return triggers.map((trigger) => ({
    ...trigger,
    label: trigger.builtIn ? t(`triggers.builtIn.${trigger.labelKey}`) : trigger.customLabel,
  }));
}
