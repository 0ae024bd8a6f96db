/**
 * The rules that span several rows of a backup: keys, references and the sequence of plans. The
 * daily limit is not one of them, because a time-zone change can move cigarettes onto a full day.
 */
import { MAX_ACTIVE_CUSTOM_TRIGGERS } from '../limits';
import { BUILT_IN_TRIGGER_KEYS } from '../model';
import { countActiveCustomTriggers } from '../triggers';
import type { Backup } from './Backup';

/** Returns the path of the first value that breaks the rule. */
type IntegrityRule = (backup: Backup) => string | undefined;

function findRowPath<Row>(
  listName: string,
  rows: Row[],
  isInvalid: (row: Row, index: number) => boolean,
): string | undefined {
  const index = rows.findIndex(isInvalid);
  return index < 0 ? undefined : `${listName}.${index}`;
}

/** A null key is never a duplicate. */
function findDuplicatePath(listName: string, keys: (string | null)[]): string | undefined {
  const seenKeys = new Set<string | null>();
  return findRowPath(listName, keys, (key) => {
    const isDuplicate = key !== null && seenKeys.has(key);
    seenKeys.add(key);
    return isDuplicate;
  });
}

const findDuplicateKey: IntegrityRule = (backup) => {
  const keyLists: [keyof Backup, (string | null)[]][] = [
    ['plans', backup.plans.map(({ id }) => id)],
    ['pauses', backup.pauses.map(({ startDay }) => startDay)],
    ['savingsPeriods', backup.savingsPeriods.map(({ startDay }) => startDay)],
    ['triggers', backup.triggers.map(({ id }) => id)],
    ['reasons', backup.reasons.map(({ id }) => id)],
    ['notificationSettings', backup.notificationSettings.map(({ family }) => family)],
    ['acknowledgedMilestoneIds', backup.acknowledgedMilestoneIds],
    ['cigarettes', backup.cigarettes.map(({ id }) => id)],
    ['cravings', backup.cravings.map(({ id }) => id)],
    ['cravings', backup.cravings.map(({ cigaretteId }) => cigaretteId)],
    ['smokeFreeDays', backup.smokeFreeDays],
  ];
  return keyLists.map(([listName, keys]) => findDuplicatePath(listName, keys)).find(Boolean);
};

/** Each plan ends where the next one starts, and the last one is open. */
const findUnchainedPlan: IntegrityRule = ({ plans }) =>
  findRowPath('plans', plans, ({ startDate, supersededAt }, index) => {
    const nextStartDate = plans[index + 1]?.startDate ?? null;
    return supersededAt !== nextStartDate || (supersededAt !== null && supersededAt <= startDate);
  });

const findInvalidTriggerList: IntegrityRule = ({ triggers }) => {
  const builtInCount = triggers.filter(({ builtIn }) => builtIn).length;
  const isValid =
    builtInCount === BUILT_IN_TRIGGER_KEYS.length &&
    countActiveCustomTriggers(triggers) <= MAX_ACTIVE_CUSTOM_TRIGGERS;
  return isValid ? undefined : 'triggers';
};

const findInvalidTriggerReference: IntegrityRule = ({ cigarettes, triggers }) => {
  const knownIds = new Set(triggers.map(({ id }) => id));
  return findRowPath('cigarettes', cigarettes, ({ triggerIds }) =>
    triggerIds.some((id, index) => !knownIds.has(id) || triggerIds.indexOf(id) < index),
  );
};

const findInvalidCigaretteReference: IntegrityRule = ({ cravings, cigarettes }) => {
  const knownIds = new Set(cigarettes.map(({ id }) => id));
  return findRowPath(
    'cravings',
    cravings,
    ({ cigaretteId, outcome }) =>
      cigaretteId !== null && (outcome !== 'smoked' || !knownIds.has(cigaretteId)),
  );
};

const INTEGRITY_RULES = [
  findDuplicateKey,
  findUnchainedPlan,
  findInvalidTriggerList,
  findInvalidTriggerReference,
  findInvalidCigaretteReference,
];

/** The path of the first inconsistent row, such as `cravings.3`; undefined when there is none. */
export function findIntegrityViolation(backup: Backup): string | undefined {
  return INTEGRITY_RULES.map((rule) => rule(backup)).find(Boolean);
}
