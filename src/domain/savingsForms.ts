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

/** The latest change of the fields that `values` has; null when they have never changed. */
export function findLatestChange(periods: SavingsPeriod[], values: SavingsValues) {
  const formFields = SAVINGS_FIELDS.filter((field) => values[field] !== undefined);
  const [period, previousPeriod] = listChangedPeriods(periods, formFields).reverse();
  return period && previousPeriod
    ? { period, fields: formFields.filter((field) => period[field] !== previousPeriod[field]) }
    : null;
}

/** `period` replaces the periods that start on or after its `startDay`. */
export function appendPeriod(periods: SavingsPeriod[], period: SavingsPeriod): SavingsPeriod[] {
  const earlierPeriods = periods.filter(({ startDay }) => startDay < period.startDay);
  return listChangedPeriods([...earlierPeriods, period], SAVINGS_FIELDS);
}

function pickValues(values: SavingsValues, fields: SavingsField[]): SavingsValues {
  return Object.fromEntries(fields.map((field) => [field, values[field]]));
}

/** Without an edited field it corrects the latest change, which may have had the wrong scope. */
function correctPeriods(periods: SavingsPeriod[], values: SavingsValues): SavingsPeriod[] {
  const editedFields = listEditedFields(periods, values);
  const fields = editedFields.length > 0 ? editedFields : findLatestChange(periods, values)?.fields;
  const corrections = pickValues(values, fields ?? []);
  const correctedPeriods = periods.map((period) => ({ ...period, ...corrections }));
  return listChangedPeriods(correctedPeriods, SAVINGS_FIELDS);
}

/** The periods after an edit. A field that the edit does not change keeps its history. */
export function applySavingsEdit(
  periods: SavingsPeriod[],
  edit: SavingsEdit,
  todayKey: DayKey,
): SavingsPeriod[] {
  if (edit.scope === 'fromStart') {
    return correctPeriods(periods, edit);
  }
  const editedFields = listEditedFields(periods, edit);
  if (editedFields.length === 0) {
    return periods;
  }
  const latestPeriod = getLatestSavingsPeriod(periods);
  if (todayKey < latestPeriod.startDay) {
    const message = `todayKey ${todayKey} is before the latest startDay ${latestPeriod.startDay}`;
    throw new RuleError('clockSetBack', message);
  }
  const changes = pickValues(edit, editedFields);
  return appendPeriod(periods, { ...latestPeriod, ...changes, startDay: todayKey });
}
