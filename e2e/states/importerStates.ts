import {
  OVERSIZED_CONTENT,
  type AppDriver,
  type FileContent,
  type ScreenState,
} from '../support/AppDriver';

const query = 'scenario=week-4';

const SPREADSHEET_TEXT = [
  'Date;Heure;Déclencheur;Humeur',
  '03/11/2026;08:10;Café;',
  '03/11/2026;12h45;Métro;',
  '04/11/2026;09:00;En attendant le dernier bus du soir;',
  '04/11/2026;vers midi;;',
  '05/11/2062;09:00;;',
  'Total;5;;',
].join('\n');

const EXPORT_TEXT = [
  'Date,Time,Type',
  ...Array.from({ length: 1200 }, (_, index) => `2026-10-${10 + (index % 20)},,Cigarette`),
  '2026-11-01,10:00,Craving overcome',
  '2026-11-01,,Smoke-free day',
  '2026-11-02,,Smoke-free day',
].join('\n');

async function openScreen(app: AppDriver): Promise<void> {
  await app.openTab('profile');
  await app.pressControl('profile.backup.title');
  await app.pressControl('importer.title');
}

async function pickFile(app: AppDriver, content: FileContent): Promise<void> {
  await openScreen(app);
  await app.chooseFile('importer.import.action', 'smoking-log-2026.csv', content);
  await app.findControl('common.cancel').waitFor();
}

export const IMPORTER_STATES: ScreenState[] = [
  { name: 'import-menu', query, navigate: openScreen },
  {
    name: 'import-reading',
    query,
    navigate: async (app) => {
      await openScreen(app);
      // A listener keeps the file chooser open.
      app.page.on('filechooser', () => undefined);
      await app.pressControl('importer.import.action');
    },
  },
  { name: 'import-preview', query, navigate: (app) => pickFile(app, EXPORT_TEXT) },
  { name: 'import-date-order', query, navigate: (app) => pickFile(app, SPREADSHEET_TEXT) },
  {
    name: 'import-nothing-new',
    query,
    navigate: (app) => pickFile(app, 'Date,Cigarettes\n2027-01-25,12'),
  },
  {
    name: 'import-refused',
    query,
    navigate: (app) => pickFile(app, 'Date,Time,Number\n2026-11-03,8:00,1\n2026-11-03,9:00,2'),
  },
  { name: 'import-oversized', query, navigate: (app) => pickFile(app, OVERSIZED_CONTENT) },
  {
    name: 'import-writing',
    query,
    navigate: async (app) => {
      await pickFile(app, EXPORT_TEXT);
      await app.blockDatabase();
      await app.pressControl('importer.preview.confirm');
    },
  },
  {
    name: 'import-day-before-plan',
    query,
    navigate: async (app) => {
      await pickFile(app, 'Date,Cigarettes\n2027-01-02,22');
      await app.pressControl('importer.preview.confirm');
      await app.pressControl('importer.done.action');
      await app.openTab('insights');
      const name = app.t('insights.calendar.day.noQuota', { day: '', smoked: 22 });
      await app.page.getByRole('button', { name }).click();
      await app.page.getByText(app.t('tracking.detail.beforePlan')).waitFor();
    },
  },
  {
    name: 'import-completed',
    query,
    navigate: async (app) => {
      await pickFile(app, EXPORT_TEXT);
      await app.pressControl('importer.preview.confirm');
      await app.findControl('importer.done.undo').waitFor();
    },
  },
];
