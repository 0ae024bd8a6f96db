/** Statement builders. Table and column names come from the source; values are always bound. */
import type { SqlDatabase, SqlValue } from './SqlDatabase';

/** The columns of each table, in the order of the schema. */
const TABLE_COLUMNS = {
  settings: [
    'dayKeyTimeZone',
    'hasRequestedPermission',
    'areNotificationsOff',
    'unloggedDismissedDay',
    'paceOfferDismissedDay',
    'lastBackupAt',
  ],
  profile: ['id', 'currency', 'language', 'theme', 'onboardedAt'],
  plans: [
    'id',
    'startDate',
    'baselinePerDay',
    'targetPerDay',
    'lengthDays',
    'supersededAt',
    'isTargetKept',
  ],
  planPauses: ['startDay', 'dayCount'],
  savingsPeriods: ['startDay', 'baselinePerDay', 'packSize', 'packPriceCents'],
  triggers: ['id', 'labelKey', 'customLabel', 'archived', 'copingPlan'],
  cigarettes: ['id', 'smokedAt', 'dayKey', 'source', 'createdAt'],
  cigaretteTriggers: ['cigaretteId', 'triggerId'],
  cravings: ['id', 'startedAt', 'dayKey', 'durationSec', 'outcome', 'cigaretteId'],
  smokeFreeDays: ['dayKey'],
  reasons: ['id', 'text'],
  acknowledgedMilestones: ['id'],
  notificationSettings: [
    'family',
    'enabled',
    'time',
    'frequency',
    'recurrenceStartDay',
    'scheduledIds',
  ],
} as const;

type TableName = keyof typeof TABLE_COLUMNS;
type ColumnName<Table extends TableName> = (typeof TABLE_COLUMNS)[Table][number];

/** A boolean is stored as 0 or 1 and a list as JSON. */
type FieldValue = SqlValue | boolean | string[];
type Fields<Table extends TableName> = Partial<Record<ColumnName<Table>, FieldValue>>;

/** Bounds the size of the JSON parameter of one statement. */
const INSERT_BATCH_SIZE = 5000;

/** Reads whole tables in one statement. `sortColumns` names each table and the column that orders it. */
export async function selectTables<Tables extends Partial<Record<TableName, unknown[]>>>(
  database: SqlDatabase,
  sortColumns: Record<keyof Tables & TableName, string>,
): Promise<Tables> {
  const members = Object.entries<string>(sortColumns).map(([table, sortColumn]) => {
    const fields = TABLE_COLUMNS[table as TableName].map((column) => `'${column}', ${column}`);
    const rows = `json_group_array(json_object(${fields.join()}) ORDER BY ${sortColumn})`;
    return `'${table}', json((SELECT ${rows} FROM ${table}))`;
  });
  const [row] = await database.selectRows<{ tables: string }>(
    `SELECT json_object(${members.join()}) AS tables`,
  );
  return JSON.parse(row?.tables ?? '') as Tables;
}

/** Inserts `rows` in batches. A missing field is NULL, and a field that is no column is ignored. */
export async function insertRows<Table extends TableName>(
  database: SqlDatabase,
  table: Table,
  rows: Fields<Table>[],
): Promise<void> {
  const columns: readonly ColumnName<Table>[] = TABLE_COLUMNS[table];
  const values = columns.map((_, columnIndex) => `value ->> ${columnIndex}`);
  const sql = `INSERT INTO ${table} (${columns.join()}) SELECT ${values.join()} FROM json_each(?)`;
  for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE) {
    const batch = rows.slice(offset, offset + INSERT_BATCH_SIZE);
    const tuples = batch.map((row) => columns.map((column) => row[column]));
    await database.executeStatement(sql, [JSON.stringify(tuples)]);
  }
}

/** Sets `fields` on the rows that equal `filter`, or on every row when it is omitted. */
export async function updateRows<Table extends TableName>(
  database: SqlDatabase,
  table: Table,
  fields: Fields<Table>,
  filter: Fields<Table> = {},
): Promise<void> {
  const columns: readonly ColumnName<Table>[] = TABLE_COLUMNS[table];
  const assignments = columns
    .filter((column) => fields[column] !== undefined)
    .map((column) => `${column} = ?1 ->> 'fields' ->> '${column}'`);
  const conditions = columns
    .filter((column) => filter[column] !== undefined)
    .map((column) => `AND ${column} IS ?1 ->> 'filter' ->> '${column}'`);
  await database.executeStatement(
    `UPDATE ${table} SET ${assignments.join()} WHERE true ${conditions.join(' ')}`,
    [JSON.stringify({ fields, filter })],
  );
}

/** Deletes the rows whose `column` is one of `keys`. */
export async function deleteRows<Table extends TableName>(
  database: SqlDatabase,
  table: Table,
  column: ColumnName<Table>,
  keys: string[],
): Promise<void> {
  if (keys.length > 0) {
    await database.executeStatement(
      `DELETE FROM ${table} WHERE ${column} IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(keys)],
    );
  }
}
