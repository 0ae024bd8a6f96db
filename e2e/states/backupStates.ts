import type { ParseKeys } from 'i18next';
import { BACKUP_FIXTURE_TEXT, editBackupFixture } from '../../test/support/backupFixture';
import {
  OVERSIZED_CONTENT,
  type AppDriver,
  type FileContent,
  type ScreenState,
} from '../support/AppDriver';

async function openBackupScreen(app: AppDriver): Promise<void> {
  await app.openTab('profile');
  await app.pressControl('profile.backup.title');
}

async function chooseFile(app: AppDriver, content: FileContent): Promise<void> {
  await app.chooseFile('backup.restore.choose', 'backup.json', content);
  await app.findControl('backup.restore.chooseAnother').waitFor();
}

async function chooseFileInOnboarding(app: AppDriver, content: FileContent): Promise<void> {
  await app.pressControl('backup.restore.link');
  await chooseFile(app, content);
}

async function chooseFileInProfile(app: AppDriver, content: FileContent): Promise<void> {
  await openBackupScreen(app);
  await app.pressControl('backup.restore.title');
  await chooseFile(app, content);
}

async function openReportScreen(app: AppDriver): Promise<void> {
  await app.openTab('profile');
  await app.pressControl('profile.report');
}

/** A state in which the task of the button `buttonKey` is running. */
function buildBusyState(
  name: string,
  openScreen: (app: AppDriver) => Promise<void>,
  buttonKey: ParseKeys,
): ScreenState {
  return {
    name,
    query: 'scenario=week-4',
    navigate: async (app) => {
      await openScreen(app);
      await app.blockDatabase();
      await app.pressControl(buttonKey);
      await app.page.locator('[aria-busy=true]').waitFor();
    },
  };
}

const REFUSED_CONTENTS: Record<string, FileContent> = {
  empty: '',
  truncated: BACKUP_FIXTURE_TEXT.slice(0, 900),
  foreign: 'date,count',
  newer: editBackupFixture('version', 2),
  damaged: editBackupFixture('cigarettes.2.smokedAt', 'yesterday'),
  binary: Buffer.of(0xff, 0xd8),
  oversized: OVERSIZED_CONTENT,
};

export const BACKUP_STATES: ScreenState[] = [
  { name: 'backup-none', query: 'scenario=week-4', navigate: openBackupScreen },
  {
    name: 'backup-created',
    query: 'scenario=week-4',
    navigate: async (app) => {
      await openBackupScreen(app);
      const downloadPromise = app.page.waitForEvent('download');
      await app.pressControl('backup.create');
      await downloadPromise;
      await app.findControl('backup.create').waitFor();
    },
  },
  { name: 'restore-intro', navigate: (app) => app.pressControl('backup.restore.link') },
  {
    name: 'restore-preview-onboarding',
    navigate: (app) => chooseFileInOnboarding(app, BACKUP_FIXTURE_TEXT),
  },
  {
    name: 'restore-preview',
    query: 'scenario=week-4',
    navigate: (app) => chooseFileInProfile(app, BACKUP_FIXTURE_TEXT),
  },
  {
    name: 'restore-done',
    query: 'scenario=week-4',
    navigate: async (app) => {
      await chooseFileInProfile(app, editBackupFixture('profile.language', 'system'));
      await app.pressControl('backup.restore.replace');
      await app.page.getByText(app.t('backup.restore.done')).waitFor();
    },
  },
  ...Object.entries(REFUSED_CONTENTS).map(([cause, content]) => ({
    name: `restore-refused-${cause}`,
    navigate: (app: AppDriver) => chooseFileInOnboarding(app, content),
  })),
  { name: 'report', query: 'scenario=week-4', navigate: openReportScreen },
  buildBusyState('backup-busy', openBackupScreen, 'backup.create'),
  buildBusyState(
    'restore-busy',
    (app) => chooseFileInProfile(app, BACKUP_FIXTURE_TEXT),
    'backup.restore.replace',
  ),
  buildBusyState('report-busy', openReportScreen, 'report.screen.create'),
];
