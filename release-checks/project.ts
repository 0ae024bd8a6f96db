import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.join(__dirname, '..');

/** Creates a directory that is deleted after the tests of the calling file. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'calando-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}

export function runExpoCommand(commandArguments: string[], projectRoot: string): void {
  execFileSync('npx', ['expo', ...commandArguments], {
    cwd: projectRoot,
    // Jest sets NODE_ENV to "test", which Expo's CLI would otherwise inherit.
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}
