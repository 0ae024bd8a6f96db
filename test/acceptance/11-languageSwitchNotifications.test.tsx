import { NOTIFICATION_FAMILIES } from '../../src/domain/model';
import { buildCraving } from '../support/entries';
import {
  listDeliveryTimes,
  listPendingTitles,
  withEnabledFamilies,
} from '../support/notifications';
import { openProfile } from '../support/openProfile';
import { pressControl } from '../support/renderApp';

function openProfileInFrench() {
  return openProfile({
    ...withEnabledFamilies(NOTIFICATION_FAMILIES),
    profile: { language: 'fr' },
    cravings: [buildCraving('2026-03-10T10:00+01:00')],
  });
}

test('selecting English reschedules the pending notifications in English, at the same times', async () => {
  const { scheduler } = await openProfileInFrench();
  const deliveryTimes = listDeliveryTimes(scheduler);
  expect(listPendingTitles(scheduler)).toContain('1 envie surmontée cette semaine');

  await pressControl('radio', 'English');

  expect(listPendingTitles(scheduler).sort()).toEqual([
    '1 craving resisted this week',
    'A word for you',
    'Your plan has reached its end',
    'Your week at a glance',
  ]);
  expect(listDeliveryTimes(scheduler)).toEqual(deliveryTimes);
});

test('selecting English renames the Android channels', async () => {
  const { scheduler } = await openProfileInFrench();
  expect(scheduler.channelNames?.feedback).toBe('Point sur vos efforts');

  await pressControl('radio', 'English');

  expect(scheduler.channelNames?.feedback).toBe('Feedback on effort');
});
