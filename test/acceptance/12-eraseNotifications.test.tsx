import { NOTIFICATION_FAMILIES } from '../../src/domain/model';
import { withEnabledFamilies } from '../support/notifications';
import {
  enterText,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  resumeAppAt,
} from '../support/renderApp';

async function eraseAllData() {
  await openTab('Profile');
  await pressButton('Erase all data');
  await enterText('Type ERASE to confirm', 'ERASE');
  await pressButton('Erase everything');
}

test('erasing leaves no notification pending, after a restart too', async () => {
  const services = await renderApp(withEnabledFamilies(NOTIFICATION_FAMILIES));
  expect(services.scheduler.pending).toHaveLength(30);

  await eraseAllData();
  expect(services.scheduler.pending).toEqual([]);

  await restartApp(services);
  expect(services.scheduler.pending).toEqual([]);
});

test('erasing dismisses the delivered notifications', async () => {
  const services = await renderApp(withEnabledFamilies(['feedback']));
  await resumeAppAt(services, '2026-03-10T16:00+01:00');
  expect(services.scheduler.delivered).toHaveLength(1);

  await eraseAllData();

  expect(services.scheduler.delivered).toEqual([]);
});
