import type { ReportPeriod } from '../domain/report';
import { createFormatters } from '../i18n/createFormatters';
import { labelTriggers } from '../i18n/labelTriggers';
import { createReport } from '../services/report/createReport';
import type { AppStore } from './createAppStore';
import { createTranslator, selectFormatterOptions } from './selectors';

/** Opens the share sheet with the doctor's report as a PDF, in the app's language. */
export async function shareReport(store: AppStore, period: ReportPeriod): Promise<void> {
  const { repository, files } = store.services;
  const state = store.getState();
  const t = createTranslator(state);
  const report = await repository.runQuery((database) =>
    createReport(database, {
      period,
      context: state,
      triggers: labelTriggers(state.triggers, t),
      firstWeekday: state.locale.firstWeekday,
      t,
      formatters: createFormatters(selectFormatterOptions(state)),
    }),
  );
  await files.sharePdf(report);
}
