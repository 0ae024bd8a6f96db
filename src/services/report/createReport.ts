import { getHistoryStartDay, summarizeDays } from '../../domain/daySummary';
import { getReportRange, type ReportPeriod } from '../../domain/report';
import { rankTriggers, type LabeledTrigger } from '../../domain/triggers';
import type { PrintableDocument } from '../files/FileService';
import { selectDayCounts, selectTriggerCounts } from '../storage/countQueries';
import { selectFirstEntryDay } from '../storage/entryQueries';
import type { SqlDatabase } from '../storage/SqlDatabase';
import { renderReport } from './renderReport';
import type { ReportInput } from './ReportInput';

interface ReportOptions extends Omit<ReportInput, 'range' | 'days' | 'ranking'> {
  period: ReportPeriod;
  triggers: LabeledTrigger[];
}

/** Reads the entries of the chosen period and renders the doctor's report. */
export async function createReport(
  database: SqlDatabase,
  options: ReportOptions,
): Promise<PrintableDocument> {
  const { period, context, triggers, t, formatters } = options;
  const historyStartDay = getHistoryStartDay(await selectFirstEntryDay(database), context);
  const range = getReportRange(period, historyStartDay, context.todayKey);
  const days = summarizeDays(range, await selectDayCounts(database, range), context);
  const triggerCounts = await selectTriggerCounts(database, range);
  const ranking = rankTriggers(triggerCounts, triggers, formatters.compareLabels);
  return {
    name: t('report.fileName', { dayKey: context.todayKey }),
    html: renderReport({ ...options, range, days, ranking }),
  };
}
