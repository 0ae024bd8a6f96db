import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlDatabase } from './SqlDatabase';

export async function openExpoDatabase(databaseName: string): Promise<SqlDatabase> {
  const database = await openDatabaseAsync(databaseName, { useNewConnection: true });
  return {
    executeScript: (sql) => database.execAsync(sql),
    executeStatement: async (sql, parameters) => {
      await database.runAsync(sql, parameters);
    },
    selectRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
  };
}
