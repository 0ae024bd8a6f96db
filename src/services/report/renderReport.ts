import { html } from './html';
import type { ReportInput } from './ReportInput';
import {
  renderCravingsSection,
  renderPlanSection,
  renderTriggersSection,
  renderUnloggedSection,
  renderWeeksSection,
} from './reportSections';
import { REPORT_STYLES } from './reportStyles';

/** The doctor's report as a self-contained HTML document. */
export function renderReport(input: ReportInput): string {
  const { range, t, formatters } = input;
  const subtitle = t('report.subtitle', {
    startDate: formatters.formatFullDate(range.startDay),
    endDate: formatters.formatFullDate(range.endDay),
  });
  return html`<!doctype html>
    <html lang="${formatters.appLanguageTag}">
      <head>
        <meta charset="utf-8" />
        <title>${t('report.title')}</title>
        ${REPORT_STYLES}
      </head>
      <body>
        <header>
          <h1>${t('report.title')}</h1>
          <p>${subtitle}</p>
          <p class="note"><b>${t('health.noticeTitle')}.</b> ${t('health.noticeBody')}</p>
        </header>
        ${[
          renderPlanSection(input),
          renderWeeksSection(input),
          renderTriggersSection(input),
          renderCravingsSection(input),
          renderUnloggedSection(input),
        ]}
      </body>
    </html>`.markup;
}
