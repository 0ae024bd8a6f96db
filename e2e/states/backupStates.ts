import { BACKUP_FIXTURE_TEXT, editBackupFixture } from '../../test/support/backupFixture';
import type { AppDriver, ScreenState } from '../support/AppDriver';

async function openBackupScreen(app: AppDriver): Promise<void> {
  await app.openTab('profile');
  await app.pressControl('profile.backup.title');
}

async function chooseFile(app: AppDriver, content: string | Buffer): Promise<void> {
  await app.pressControl('backup.restore.title');
  const chooserPromise = app.page.waitForEvent('filechooser');
  await app.pressControl('backup.restore.choose');
  const buffer = typeof content === 'string' ? Buffer.from(content) : content;
  await (
    await chooserPromise
  ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
  await app.findControl('backup.restore.chooseAnother').waitFor();
}

const REFUSED_CONTENTS = {
  empty: '',
  truncated: BACKUP_FIXTURE_TEXT.slice(0, 900),
  foreign: 'date,count',
  newer: editBackupFixture('version', 2),
  damaged: editBackupFixture('cigarettes.2.smokedAt', 'yesterday'),
  binary: Buffer.of(0xff, 0xd8),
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
  { name: 'restore-intro', navigate: (app) => app.pressControl('backup.restore.title') },
  { name: 'restore-preview-onboarding', navigate: (app) => chooseFile(app, BACKUP_FIXTURE_TEXT) },
  {
    name: 'restore-preview',
    query: 'scenario=week-4',
    navigate: async (app) => {
      await openBackupScreen(app);
      await chooseFile(app, BACKUP_FIXTURE_TEXT);
    },
  },
  {
    name: 'restore-done',
    query: 'scenario=week-4',
    navigate: async (app) => {
      await openBackupScreen(app);
      await chooseFile(app, editBackupFixture('profile.language', 'system'));
      await app.pressControl('backup.restore.replace');
      await app.page.getByText(app.t('backup.restore.done')).waitFor();
    },
  },
  ...Object.entries(REFUSED_CONTENTS).map(([cause, content]) => ({
    name: `restore-refused-${cause}`,
    navigate: (app: AppDriver) => chooseFile(app, content),
  })),
  {
    name: 'report',
    query: 'scenario=week-4',
    navigate: async (app) => {
      await app.openTab('profile');
      await app.pressControl('profile.report');
    },
  },
];
