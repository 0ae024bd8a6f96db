import { Database } from 'node-sqlite3-wasm';
import type { SqlDatabase, SqlValue } from '../../src/services/storage/SqlDatabase';

/** Real SQLite for Node, in memory unless `filePath` is given, with failures on demand. */
export class TestDatabase implements SqlDatabase {
  /** Every statement received, in order. */
  readonly statements: string[] = [];
  /** A statement for which this returns true fails without running. */
  shouldFail: (sql: string) => boolean = () => false;
  private readonly connection: Database;

  constructor(filePath?: string) {
    this.connection = new Database(filePath);
  }

  /** Makes every transaction fail at its commit, after its statements have run. */
  setWritesFailing(areWritesFailing: boolean): void {
    this.shouldFail = (sql) => areWritesFailing && sql === 'COMMIT';
  }

  executeScript(sql: string): Promise<void> {
    return this.runStatement(sql, () => this.connection.exec(sql));
  }

  async executeStatement(sql: string, parameters: SqlValue[]): Promise<void> {
    await this.runStatement(sql, () => this.connection.run(sql, parameters));
  }

  selectRows<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    return this.runStatement(sql, () => this.connection.all(sql, parameters) as Row[]);
  }

  close(): void {
    this.connection.close();
  }

  private runStatement<Result>(sql: string, operation: () => Result): Promise<Result> {
    return new Promise((resolve) => {
      this.statements.push(sql);
      if (this.shouldFail(sql)) {
        throw new Error(`Injected failure of statement: ${sql}`);
      }
      resolve(operation());
    });
  }
}
