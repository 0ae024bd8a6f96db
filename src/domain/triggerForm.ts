/** The form in Profile that adds or renames a custom trigger. */
import { z } from 'zod/v3';
import {
  findTriggerByLabel,
  isActiveLabel,
  validateLabelLength,
  validateNewTrigger,
  type LabeledTrigger,
  type TriggerLabelError,
} from './triggers';

type TriggerFormError = TriggerLabelError | 'labelDuplicate';

/** A trigger may take its own label in another case, but not the label of another trigger. */
export function validateRename(
  triggers: LabeledTrigger[],
  triggerId: string,
  text: string,
): TriggerFormError | null {
  const otherTriggers = triggers.filter(({ id }) => id !== triggerId);
  return findTriggerByLabel(otherTriggers, text) ? 'labelDuplicate' : validateLabelLength(text);
}

/** The label of an archived trigger is valid, because adding it restores that trigger. */
function validateAddition(triggers: LabeledTrigger[], text: string): TriggerFormError | null {
  return isActiveLabel(triggers, text) ? 'labelDuplicate' : validateNewTrigger(triggers, text);
}

/** Validates a new trigger when `triggerId` is undefined. */
export function createTriggerFormSchema(triggers: LabeledTrigger[], triggerId?: string) {
  return z.object({
    label: z.string().superRefine((text, context) => {
      const message =
        triggerId === undefined
          ? validateAddition(triggers, text)
          : validateRename(triggers, triggerId, text);
      if (message) {
        context.addIssue({ code: 'custom', message });
      }
    }),
  });
}
