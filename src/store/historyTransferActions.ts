/** CSV export and history import. */
import { ALL_DAYS } from '../domain/calendar';
import type { DateOrder } from '../domain/history/dateText';
import { formatHistoryCsv } from '../domain/history/formatHistoryCsv';
import { HistoryFileError } from '../domain/history/HistoryFileError';
import { parseHistoryFile, type ParsedHistory } from '../domain/history/parseHistoryFile';
import type { ImportPlan } from '../domain/history/planImport';
import { summarizeImport, type ImportSummary } from '../domain/history/summarizeImport';
import { labelTriggers } from '../i18n/labelTriggers';
import type { PickedFile } from '../services/files/FileService';
import { readFileText, type FileRefusal } from '../services/files/readFileText';
import { selectEntries } from '../services/storage/entryQueries';
import { deleteHistory, insertHistory, selectImportPlan } from '../services/storage/historyImport';
import { commitTransaction } from './commit';
import type { AppStore } from './createAppStore';
import { createTranslator, getZonedNow, selectLanguage } from './selectors';
import { showErrorToast } from './toastActions';

export interface RefusedImport {
  status: 'refused';
  refusal: FileRefusal | HistoryFileError;
}

export interface ImportPreview extends Omit<ImportPlan, 'added'> {
  status: 'preview';
  file: PickedFile;
  dateOrder: DateOrder;
  history: ParsedHistory;
  summary: ImportSummary;
}

export interface CompletedImport {
  status: 'completed';
  summary: ImportSummary;
  undo: () => Promise<void>;
}

/** Opens the share sheet with the whole log, unless the log is empty. */
export async function shareHistoryCsv(store: AppStore): Promise<void> {
  const { repository, files } = store.services;
  const entries = await repository.runQuery((database) => selectEntries(database, ALL_DAYS));
  if (entries.cigarettes.length + entries.cravings.length + entries.smokeFreeDays.length === 0) {
    showErrorToast(store, 'importer.export.empty');
    return;
  }
  const state = store.getState();
  const { locale, timeZone, todayKey } = state;
  const language = selectLanguage(state);
  const triggers = labelTriggers(state.triggers, createTranslator(state));
  await files.shareTextFile({
    name: `calando-${todayKey}.csv`,
    content: formatHistoryCsv(entries, { triggers, language, locale, timeZone }),
    mimeType: 'text/csv',
  });
}

/** Reads `file` and computes what it would add. Writes nothing. */
export async function previewImport(
  store: AppStore,
  file: PickedFile,
  dateOrder: DateOrder,
): Promise<ImportPreview | RefusedImport> {
  const result = await readFileText(file);
  if ('refusal' in result) {
    return { status: 'refused', refusal: result.refusal };
  }
  try {
    const zonedNow = getZonedNow(store.getState());
    const history = parseHistoryFile(result.text, { timeZone: zonedNow.timeZone, dateOrder });
    const { added, ...plan } = await store.services.repository.runQuery((database, generateId) =>
      selectImportPlan(database, history, zonedNow, generateId),
    );
    const summary = summarizeImport(added);
    return { status: 'preview', file, dateOrder, history, summary, ...plan };
  } catch (error) {
    if (error instanceof HistoryFileError) {
      return { status: 'refused', refusal: error };
    }
    throw error;
  }
}

/** Adds `history` to the log in one transaction. */
export async function importHistory(
  store: AppStore,
  history: ParsedHistory,
): Promise<CompletedImport> {
  const insertedHistory = await commitTransaction(store, (database, generateId) =>
    insertHistory(database, history, getZonedNow(store.getState()), generateId),
  );
  return {
    status: 'completed',
    summary: summarizeImport(insertedHistory.plan.added),
    undo: () => commitTransaction(store, (database) => deleteHistory(database, insertedHistory)),
  };
}
