import { screen } from '@testing-library/react-native';
import { WRITE_ERROR_TEXT } from '../../support/messages';
import { listDeliveryTimes, withEnabledFamilies } from '../../support/notifications';
import { getSwitch, openNotificationSettings } from '../../support/openNotificationSettings';
import {
  pickValue,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../../support/renderApp';
import { submitOnboarding } from '../../support/submitOnboarding';

describe('Notification settings', () => {
  describe('enabling the first family', () => {
    async function enableEncouragement() {
      const { scheduler } = await openNotificationSettings();
      await pressControl('switch', 'Encouragement');
      return scheduler;
    }

    test('prompts once for the permission', async () => {
      const scheduler = await enableEncouragement();

      expect(scheduler.promptCount).toBe(1);
    });

    test('schedules it from tomorrow at 09:00', async () => {
      const scheduler = await enableEncouragement();

      expect(getSwitch('Encouragement')).toBeChecked();
      expect(screen.getByText('The next one comes tomorrow.')).toBeOnTheScreen();
      expect(listDeliveryTimes(scheduler)[0]).toBe('2026-03-11T08:00');
    });

    test('schedules 30 distinct texts', async () => {
      const scheduler = await enableEncouragement();

      expect(new Set(scheduler.pending.map(({ body }) => body)).size).toBe(30);
    });
  });

  test('changing the time keeps the frequency and adds no duplicate', async () => {
    const { scheduler } = await openNotificationSettings(
      withEnabledFamilies(['feedback'], { frequency: 'weekly', recurrenceStartDay: '2026-03-08' }),
    );

    await pressButton('Feedback on effort, time, 15:00');
    await pickValue(18 * 60 + 5);

    expect(screen.getByText('18:05')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Weekly' })).toBeChecked();
    expect(screen.getByText('The next one comes on Sunday 15 March.')).toBeOnTheScreen();
    expect(listDeliveryTimes(scheduler).slice(0, 2)).toEqual([
      '2026-03-15T17:05',
      '2026-03-22T17:05',
    ]);
    expect(scheduler.pending).toHaveLength(30);
  });

  test('changing the frequency reschedules from the next occurrence of the time', async () => {
    const { scheduler } = await openNotificationSettings(withEnabledFamilies(['feedback']));

    await pressControl('radio', 'Every 2 days');

    expect(screen.getByText('The next one comes today.')).toBeOnTheScreen();
    expect(listDeliveryTimes(scheduler).slice(0, 2)).toEqual([
      '2026-03-10T14:00',
      '2026-03-12T14:00',
    ]);
  });

  test('disabling a family cancels its notifications only', async () => {
    const { scheduler } = await openNotificationSettings(
      withEnabledFamilies(['setup', 'feedback']),
    );

    await pressControl('switch', 'Feedback on effort');

    expect(scheduler.pending.map(({ family }) => family)).toEqual(['setup', 'setup', 'setup']);
  });

  test('setup reminders do not reveal the end date of the plan', async () => {
    await openNotificationSettings(withEnabledFamilies(['setup']));

    expect(getSwitch('Setup reminders')).toBeChecked();
    expect(screen.queryByText(/^The next one/)).not.toBeOnTheScreen();
  });

  test('"All off" cancels every notification', async () => {
    const { scheduler } = await openNotificationSettings(withEnabledFamilies(['feedback']));

    await pressControl('switch', 'All off');

    expect(scheduler.pending).toEqual([]);
  });

  test('"All off" unchecks and disables the three families', async () => {
    await openNotificationSettings(withEnabledFamilies(['feedback']));

    await pressControl('switch', 'All off');

    expect(screen.getAllByRole('switch', { disabled: true, checked: false })).toHaveLength(3);
  });

  test('clearing "All off" restores the settings and their schedule', async () => {
    const { scheduler } = await openNotificationSettings(withEnabledFamilies(['feedback']));
    const deliveryTimes = listDeliveryTimes(scheduler);
    await pressControl('switch', 'All off');

    await pressControl('switch', 'All off');

    expect(getSwitch('Feedback on effort')).toBeChecked();
    expect(listDeliveryTimes(scheduler)).toEqual(deliveryTimes);
  });

  test('a failed schedule call is logged, leaves the toggle off and shows a toast', async () => {
    const { scheduler, device } = await openNotificationSettings();
    scheduler.failingFamilies = ['encouragement'];

    await pressControl('switch', 'Encouragement');

    expect(device.loggedErrors).toHaveLength(1);
    expect(getSwitch('Encouragement')).not.toBeChecked();
    expect(screen.getByText(/^Your phone could not schedule/)).toBeOnTheScreen();
  });

  test('a failed write of the time shows the toast and keeps the previous time', async () => {
    const { database } = await openNotificationSettings(withEnabledFamilies(['feedback']));
    database.setWritesFailing(true);

    await pressButton('Feedback on effort, time, 15:00');
    await pickValue(600);

    expect(screen.getByText(WRITE_ERROR_TEXT)).toBeOnTheScreen();
    expect(screen.getByText('15:00')).toBeOnTheScreen();
  });

  test('an enabled family is shown off until the permission has been requested', async () => {
    const { scheduler } = await openNotificationSettings({
      ...withEnabledFamilies(['feedback']),
      permission: 'undetermined',
    });
    expect(getSwitch('Feedback on effort')).not.toBeChecked();

    await pressControl('switch', 'Feedback on effort');

    expect(scheduler.pending).toHaveLength(30);
  });
});

describe('Remind me later', () => {
  async function requestReminder() {
    const services = await renderApp({ profile: null });
    await pressButton('Remind me later');
    return services;
  }

  test('schedules one reminder for tomorrow at 10:00, even when pressed twice', async () => {
    const { scheduler } = await requestReminder();

    await pressButton('Remind me later');

    expect(screen.getByText('We will remind you tomorrow at 10:00.')).toBeOnTheScreen();
    expect(listDeliveryTimes(scheduler)).toEqual(['2026-03-11T09:00']);
  });

  test('stores only hasRequestedPermission', async () => {
    const services = await renderApp({ profile: null });
    const stateBefore = await services.readStoredState();

    await pressButton('Remind me later');

    expect(await services.readStoredState()).toEqual({
      ...stateBefore,
      settings: { ...stateBefore.settings, hasRequestedPermission: true },
    });
  });

  test('the reminder is still pending after a restart', async () => {
    const services = await requestReminder();

    await restartApp(services);

    expect(services.scheduler.pending).toMatchObject([{ title: 'Ready when you are' }]);
  });

  test('Start cancels the reminder', async () => {
    const { scheduler } = await requestReminder();

    await submitOnboarding();

    expect(scheduler.pending).toEqual([]);
  });

  test('a denied permission says that there will be no reminder', async () => {
    await renderApp({ profile: null, permission: 'denied' });

    await pressButton('Remind me later');

    expect(screen.getByText(/there will be no reminder/)).toBeOnTheScreen();
  });
});
