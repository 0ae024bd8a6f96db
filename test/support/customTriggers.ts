import type { SqlDatabase } from '../../src/services/storage/SqlDatabase';
import { insertRows } from '../../src/services/storage/statements';

/** Each label is also the id of its trigger. */
export function insertCustomTriggers(
  database: SqlDatabase,
  activeLabels: string[],
  archivedLabels: string[],
): Promise<void> {
  const rows = [...activeLabels, ...archivedLabels].map((label) => ({
    id: label,
    customLabel: label,
    archived: archivedLabels.includes(label),
  }));
  return insertRows(database, 'triggers', rows);
}
