export type SqlValue = string | number | null;

/** The part of a SQLite driver that the app uses. */
export interface SqlDatabase {
  /** Runs one or more statements that have no parameters. */
  executeScript: (sql: string) => Promise<void>;
  executeStatement: (sql: string, parameters: SqlValue[]) => Promise<void>;
  selectRows: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
}

export type IdGenerator = () => string;

/** Reads or writes through a database handle that the repository provides. */
export type DatabaseCallback<Result> = (
  database: SqlDatabase,
  generateId: IdGenerator,
) => Promise<Result>;
