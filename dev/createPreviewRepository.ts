import { openExpoDatabase } from '../src/services/storage/openExpoDatabase';
import { createRepository, type Repository } from '../src/services/storage/Repository';
import { isScenarioName, seedScenario } from './scenarios/seedScenario';

/**
 * The real repository on the browser's SQLite. Without `scenario` the database persists; with it,
 * the database is in memory. `failReads=1`, `failWrites=1` and `failOpen=1` or `newer` provoke the
 * error states.
 */
export async function createPreviewRepository(
  parameters: URLSearchParams,
  timeZone: string,
): Promise<Repository> {
  const scenarioName = parameters.get('scenario');
  const openFailure = parameters.get('failOpen');
  if (openFailure) {
    return createRepository(async () => {
      const database = await openExpoDatabase(':memory:');
      await database.executeScript(openFailure === 'newer' ? 'PRAGMA user_version = 999' : 'FAIL');
      return database;
    });
  }

  const repository = createRepository(() =>
    openExpoDatabase(scenarioName === null ? 'calando.db' : ':memory:'),
  );
  if (scenarioName !== null) {
    if (!isScenarioName(scenarioName)) {
      throw new Error(`scenario ${scenarioName} is not defined in seedScenario.ts`);
    }
    const options = { now: Date.now(), timeZone, seed: Number(parameters.get('seed') ?? 1) };
    await repository.runTransaction((database) => seedScenario(database, scenarioName, options));
  }
  if (parameters.get('failReads') === '1') {
    // The launch reads no cravings, and every screen with figures does.
    await repository.runQuery((database) => database.executeScript('DROP TABLE cravings'));
  }
  if (parameters.get('failWrites') === '1') {
    await repository.runQuery((database) => database.executeScript('PRAGMA query_only = ON'));
  }
  // This event blocks the queue for good, so that a loading state stays on screen.
  document.addEventListener('blockDatabase', () => {
    void repository.runQuery(() => new Promise(() => undefined));
  });
  return repository;
}
