/**
 * Prints what importing a file into an empty log would add, as `YYYY-MM-DD,count` lines. Skipped
 * rows and refusals go to standard error. The time zone comes from `TZ`.
 */
import { readFile, stat } from 'node:fs/promises';
import { HistoryFileError } from '../src/domain/history/HistoryFileError';
import { parseHistoryFile } from '../src/domain/history/parseHistoryFile';
import { planImport, SKIP_REASONS } from '../src/domain/history/planImport';
import { summarizeImport } from '../src/domain/history/summarizeImport';
import { createI18n } from '../src/i18n/createI18n';
import { readFileText } from '../src/services/files/readFileText';

const { t } = createI18n('en');

function printPreview(text: string): void {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const history = parseHistoryFile(text, { timeZone, dateOrder: 'dayFirst' });
  let idCount = 0;
  const { added, skippedCounts } = planImport(history, {
    now: Date.now(),
    timeZone,
    storedEntries: { cigarettes: [], cravings: [], smokeFreeDays: [] },
    triggers: [],
    generateId: () => String(idCount++),
  });
  for (const dailyCount of summarizeImport(added).dailyCounts) {
    console.log(dailyCount.join());
  }
  if (history.ambiguousDate) {
    const { text: dateText, dayFirst } = history.ambiguousDate;
    console.error(`Ambiguous dates are read day first: ${dateText} is ${dayFirst}.`);
  }
  for (const reason of SKIP_REASONS.filter((candidate) => skippedCounts[candidate] > 0)) {
    console.error(`Skipped. ${t(`importer.skipped.reasons.${reason}`)}: ${skippedCounts[reason]}`);
  }
  for (const row of history.unreadableRows) {
    console.error(t('importer.skipped.unreadableRow', { ...row }));
  }
}

async function previewFile(filePath: string | undefined): Promise<void> {
  if (filePath === undefined) {
    throw new Error('Usage: npm run -s import:preview -- FILE');
  }
  const { size } = await stat(filePath);
  const file = { name: filePath, sizeBytes: size, readBytes: () => readFile(filePath) };
  const result = await readFileText(file);
  if ('refusal' in result) {
    throw new Error(t(`backup.fileRefusals.${result.refusal}`));
  }
  printPreview(result.text);
}

function describeError(error: unknown): string {
  if (error instanceof HistoryFileError) {
    return t(`importer.refusals.${error.code}`, { replace: error.details });
  }
  return error instanceof Error ? error.message : String(error);
}

previewFile(process.argv[2]).catch((error: unknown) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
