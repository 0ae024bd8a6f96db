/** Maps the trigger labels of a file to stored triggers, and creates the missing ones. */
import { BUILT_IN_TRIGGER_KEYS, type BuiltInTriggerKey, type Trigger } from '../model';
import { Tally } from '../Tally';
import { normalizeText } from '../text';
import {
  findTriggerByLabel,
  hasReachedTriggerLimit,
  validateLabelLength,
  type LabeledTrigger,
} from '../triggers';
import { foldWords } from './cellText';

/** A file can be in either language, whatever the app's. The names are in `foldWords` form. */
const BUILT_IN_NAMES: Record<BuiltInTriggerKey, string[]> = {
  stress: ['stress'],
  coffee: ['coffee', 'cafe'],
  party: ['party', 'soiree'],
  boredom: ['boredom', 'ennui'],
  alcohol: ['alcohol', 'alcool'],
  afterMeal: ['after meal', 'after a meal', 'apres le repas', 'apres repas'],
  work: ['work', 'travail'],
  other: ['other', 'autre'],
};

function findBuiltInKey(label: string): BuiltInTriggerKey | undefined {
  const name = foldWords(label);
  return BUILT_IN_TRIGGER_KEYS.find((key) => BUILT_IN_NAMES[key].includes(name));
}

/** The distinct labels, most frequent first. */
function rankLabels(labels: string[]): string[] {
  return new Tally(labels)
    .listCounts()
    .sort(([, leftCount], [, rightCount]) => rightCount - leftCount)
    .map(([label]) => label);
}

/**
 * `labels` has one item per use, so that the most frequent get the free custom slots. A label that
 * is too long or finds no slot is dropped. An archived trigger matches and stays archived.
 */
export function mapTriggerLabels(labels: string[], triggers: Trigger[], generateId: () => string) {
  const customTriggers: LabeledTrigger[] = triggers.flatMap((trigger) =>
    trigger.builtIn ? [] : [{ ...trigger, label: trigger.customLabel }],
  );
  const newTriggers: LabeledTrigger[] = [];
  const droppedLabels: string[] = [];
  const triggerIdByLabel = new Map<string, string>();

  for (const fileLabel of rankLabels(labels)) {
    const label = normalizeText(fileLabel);
    const knownTriggers = [...customTriggers, ...newTriggers];
    const knownId = findTriggerByLabel(knownTriggers, label)?.id ?? findBuiltInKey(label);
    if (knownId) {
      triggerIdByLabel.set(fileLabel, knownId);
    } else if (!validateLabelLength(label) && !hasReachedTriggerLimit(knownTriggers)) {
      const id = generateId();
      newTriggers.push({
        id,
        builtIn: false,
        customLabel: label,
        label,
        archived: false,
        copingPlan: null,
      });
      triggerIdByLabel.set(fileLabel, id);
    } else if (label !== '') {
      droppedLabels.push(label);
    }
  }
  return { triggerIdByLabel, newTriggers, droppedLabels };
}
