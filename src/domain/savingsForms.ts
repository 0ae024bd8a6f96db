/** The baseline and pack forms of Profile, and what they do to the savings periods. */
import { z } from 'zod/v3';
import { createIntegerFieldSchema } from './fieldSchemas';
import { BASELINE_RANGE } from './limits';
import type { DayKey, SavingsPeriod } from './model';
import { packFormSchema } from './onboarding';
import { RuleError } from './RuleError';
import { getLatestSavingsPeriod } from './savings';

export const EDIT_SCOPES = ['fromToday', 'fromStart'] as const;
export type EditScope = (typeof EDIT_SCOPES)[number];

const SAVINGS_FIELDS = ['baselinePerDay', 'packSize', 'packPriceCents'] as const;
export type SavingsField = (typeof SAVINGS_FIELDS)[number];
type SavingsValues = Partial<Pick<SavingsPeriod, SavingsField>>;
export type SavingsEdit = SavingsValues & { scope: EditScope };

export const baselineEditSchema = z.object({
  baselinePerDay: createIntegerFieldSchema(BASELINE_RANGE),
  scope: z.enum(EDIT_SCOPES),
});
export type BaselineEditValues = z.input<typeof baselineEditSchema>;

export const packEditSchema = packFormSchema
  .extend({ scope: z.enum(EDIT_SCOPES) })
  .transform(({ packPrice, ...fields }) => ({ ...fields, packPriceCents: packPrice }));
export type PackEditValues = z.input<typeof packEditSchema>;

/** The fields of `values` that differ from the latest period. */
export function listEditedFields(periods: SavingsPeriod[], values: SavingsValues): SavingsField[] {
  const latestPeriod = getLatestSavingsPeriod(periods);
  return SAVINGS_FIELDS.filter(
    (field) => values[field] !== undefined && values[field] !== latestPeriod[field],
  );
}

/** The first period, and each one in which one of `fields` differs from the period before. */
export function listChangedPeriods(
  periods: SavingsPeriod[],
  fields: readonly SavingsField[],
): SavingsPeriod[] {
  return periods.filter((period, index) =>
    fields.some((field) => period[field] !== periods[index - 1]?.[field]),
  );
}

/** The periods after an edit. A field that the user did not edit keeps its history. */
export function applySavingsEdit(
  periods: SavingsPeriod[],
  edit: SavingsEdit,
  todayKey: DayKey,
): SavingsPeriod[] {
  const editedFields = listEditedFields(periods, edit);
  if (editedFields.length === 0) {
    return periods;
  }
  const changes: SavingsValues = Object.fromEntries(
    editedFields.map((field) => [field, edit[field]]),
  );
  if (edit.scope === 'fromStart') {
    const correctedPeriods = periods.map((period) => ({ ...period, ...changes }));
    return listChangedPeriods(correctedPeriods, SAVINGS_FIELDS);
  }
  const latestPeriod = getLatestSavingsPeriod(periods);
  if (todayKey < latestPeriod.startDay) {
    const message = `todayKey ${todayKey} is before the latest startDay ${latestPeriod.startDay}`;
    throw new RuleError('clockSetBack', message);
  }
  const pastPeriods = periods.filter(({ startDay }) => startDay < todayKey);
  const newPeriod = { ...latestPeriod, ...changes, startDay: todayKey };
  return listChangedPeriods([...pastPeriods, newPeriod], SAVINGS_FIELDS);
}
