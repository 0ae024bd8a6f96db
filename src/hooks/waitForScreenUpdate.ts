import type { Repository } from '../services/storage/Repository';

/** Resolves once the queries that are in the queue have ended and their results have been drawn. */
export async function waitForScreenUpdate(repository: Repository): Promise<void> {
  await repository.runQuery(() => Promise.resolve());
  await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
}
