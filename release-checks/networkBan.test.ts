/** Proves that the ESLint configuration rejects network and push-token APIs in the app's source. */
import type { ESLint } from 'eslint';
import { spawnSync } from 'node:child_process';
import { PROJECT_ROOT } from './project';

const BANNED_STATEMENTS = [
  "import 'expo/fetch';",
  "import { getExpoPushTokenAsync } from 'expo-notifications';",
  'void Notifications.getDevicePushTokenAsync();',
  'Notifications.addPushTokenListener(listener);',
  'void Notifications.setAutoServerRegistrationEnabledAsync(true);',
  'void fetch(url);',
  'void globalThis.fetch(url);',
  'new XMLHttpRequest();',
  'new WebSocket(url);',
  'new EventSource(url);',
];

/** Lints `statements` as the content of `filePath` and returns those with a restriction error. */
function listRejectedStatements(statements: string[], filePath: string): string[] {
  const { stdout } = spawnSync(
    'npx',
    ['eslint', '--format', 'json', '--stdin', '--stdin-filename', filePath],
    { cwd: PROJECT_ROOT, input: statements.join('\n'), encoding: 'utf8' },
  );
  const [{ messages }] = JSON.parse(stdout) as [ESLint.LintResult];
  const errors = messages.filter(({ message }) => /no network request|no push token/.test(message));
  return statements.filter((_statement, index) => errors.some(({ line }) => line === index + 1));
}

// The files must exist for type-aware linting. Screens and domain override the import rule.
it.each(['src/CalandoApp.tsx', 'src/screens/today/TodayScreen.tsx', 'src/domain/quota.ts'])(
  'rejects every network and push-token API in %s',
  (filePath) => {
    expect(listRejectedStatements(BANNED_STATEMENTS, filePath)).toEqual(BANNED_STATEMENTS);
  },
);
