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

test('erasing cancels every pending notification', async () => {
  const { scheduler } = await renderApp(withEnabledFamilies(NOTIFICATION_FAMILIES));
  expect(scheduler.pending).toHaveLength(30);

  await eraseAllData();

  expect(scheduler.pending).toEqual([]);
});

test('a restart after erasing schedules no notification', async () => {
  const services = await renderApp(withEnabledFamilies(NOTIFICATION_FAMILIES));
  await eraseAllData();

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
