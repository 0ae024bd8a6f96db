/** The type and range of each field of backup format 1. Parsing turns instants into milliseconds. */
import { z } from 'zod/v3';
import {
  BASELINE_RANGE,
  DAILY_COUNT_RANGE,
  isInRange,
  MAX_COPING_PLAN_LENGTH,
  MAX_REASON_COUNT,
  MAX_REASON_LENGTH,
  MAX_TRIGGER_LABEL_LENGTH,
  PACK_PRICE_CENTS_RANGE,
  PACK_SIZE_RANGE,
  type IntegerRange,
} from '../limits';
import {
  BUILT_IN_TRIGGER_KEYS,
  CIGARETTE_SOURCES,
  CRAVING_OUTCOMES,
  CURRENCIES,
  LANGUAGE_PREFERENCES,
  NOTIFICATION_FAMILIES,
  NOTIFICATION_FREQUENCIES,
  THEME_PREFERENCES,
} from '../model';
import { countCodePoints } from '../text';
import type { Backup } from './Backup';

/** Years 1900 to 2199: wide enough for a wrong clock, and a bound on every loop over the calendar. */
const SUPPORTED_YEAR_PATTERN = /^(19|20|21)\d\d-/;
const DAY_COUNT_RANGE: IntegerRange = { min: 1, max: 3660 };

const createIntegerSchema = ({ min, max }: IntegerRange) => z.number().int().min(min).max(max);

/** SQLite treats a NUL character as the end of a text. */
const createTextSchema = (lengthRange: IntegerRange) =>
  z
    .string()
    .refine((text) => !text.includes('\0') && isInRange(countCodePoints(text), lengthRange));

const idSchema = z.string().regex(/^[!-~]{1,64}$/);
const dayKeySchema = z.string().regex(SUPPORTED_YEAR_PATTERN).date();

/** `.datetime()` would compile the same regular expression again for every value. */
const instantSchema = z
  .string()
  .regex(SUPPORTED_YEAR_PATTERN)
  .regex(z.datetimeRegex({ precision: 3 }));

const planSchema = z
  .object({
    id: idSchema,
    startDate: dayKeySchema,
    baselinePerDay: createIntegerSchema(DAILY_COUNT_RANGE),
    targetPerDay: createIntegerSchema(DAILY_COUNT_RANGE),
    lengthDays: createIntegerSchema(DAY_COUNT_RANGE),
    supersededAt: dayKeySchema.nullable(),
    isTargetKept: z.boolean(),
  })
  .refine((plan) => plan.targetPerDay <= plan.baselinePerDay, { path: ['targetPerDay'] });

const savingsPeriodSchema = z.object({
  startDay: dayKeySchema,
  baselinePerDay: createIntegerSchema(BASELINE_RANGE),
  packSize: createIntegerSchema(PACK_SIZE_RANGE),
  packPriceCents: createIntegerSchema(PACK_PRICE_CENTS_RANGE),
});

const commonTriggerSchema = z.object({
  id: idSchema,
  archived: z.boolean(),
  copingPlan: createTextSchema({ min: 0, max: MAX_COPING_PLAN_LENGTH }).nullable(),
});

const triggerSchema = z
  .discriminatedUnion('builtIn', [
    commonTriggerSchema.extend({
      builtIn: z.literal(true),
      labelKey: z.enum(BUILT_IN_TRIGGER_KEYS),
    }),
    commonTriggerSchema.extend({
      builtIn: z.literal(false),
      customLabel: createTextSchema({ min: 1, max: MAX_TRIGGER_LABEL_LENGTH }),
    }),
  ])
  .refine((trigger) => !trigger.builtIn || trigger.labelKey === trigger.id, { path: ['labelKey'] });

const reasonSchema = z.object({
  id: idSchema,
  text: createTextSchema({ min: 1, max: MAX_REASON_LENGTH }),
});

const notificationSettingSchema = z.object({
  family: z.enum(NOTIFICATION_FAMILIES),
  enabled: z.boolean(),
  time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  frequency: z.enum(NOTIFICATION_FREQUENCIES),
  recurrenceStartDay: dayKeySchema.nullable(),
});

const cigaretteSchema = z.object({
  id: idSchema,
  smokedAt: instantSchema,
  dayKey: dayKeySchema,
  source: z.enum(CIGARETTE_SOURCES),
  triggerIds: z.array(z.string()),
  createdAt: instantSchema,
});

const cravingSchema = z.object({
  id: idSchema,
  startedAt: instantSchema,
  dayKey: dayKeySchema,
  durationSec: z.number().int().safe().nonnegative(),
  outcome: z.enum(CRAVING_OUTCOMES),
  cigaretteId: z.string().nullable(),
});

/** The annotation makes a field that is added to the model a compile error until it is listed here. */
export const backupSchema: z.ZodType<Backup, z.ZodTypeDef, unknown> = z.object({
  createdAt: instantSchema.transform(Date.parse),
  profile: z.object({
    id: idSchema,
    currency: z.enum(CURRENCIES),
    language: z.enum(LANGUAGE_PREFERENCES),
    theme: z.enum(THEME_PREFERENCES),
    onboardedAt: instantSchema.transform(Date.parse),
  }),
  plans: z.array(planSchema).min(1),
  pauses: z.array(
    z.object({ startDay: dayKeySchema, dayCount: createIntegerSchema(DAY_COUNT_RANGE) }),
  ),
  savingsPeriods: z.array(savingsPeriodSchema).min(1),
  triggers: z.array(triggerSchema),
  reasons: z.array(reasonSchema).max(MAX_REASON_COUNT),
  notificationSettings: z.array(notificationSettingSchema).length(NOTIFICATION_FAMILIES.length),
  acknowledgedMilestoneIds: z.array(idSchema),
  settings: z.object({
    areNotificationsOff: z.boolean(),
    unloggedDismissedDay: dayKeySchema.nullable(),
    paceOfferDismissedDay: dayKeySchema.nullable(),
  }),
  // One transform per list: a transform per field doubles the parse time of a long history.
  cigarettes: z.array(cigaretteSchema).transform((rows) =>
    rows.map((row) => ({
      ...row,
      smokedAt: Date.parse(row.smokedAt),
      createdAt: Date.parse(row.createdAt),
    })),
  ),
  cravings: z
    .array(cravingSchema)
    .transform((rows) => rows.map((row) => ({ ...row, startedAt: Date.parse(row.startedAt) }))),
  smokeFreeDays: z.array(dayKeySchema),
});
