import type { TFunction } from 'i18next';
import type { DaySummary, SummaryContext } from '../../domain/daySummary';
import type { DayRange } from '../../domain/model';
import type { RankedTrigger } from '../../domain/triggers';
import type { Formatters } from '../../i18n/createFormatters';

export interface ReportInput {
  range: DayRange;
  /** One summary per day of `range`. */
  days: DaySummary[];
  ranking: RankedTrigger[];
  context: SummaryContext;
  firstWeekday: number;
  t: TFunction;
  formatters: Formatters;
}
