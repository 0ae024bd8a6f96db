import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { createExpoScheduler } from '../../src/services/notifications/createExpoScheduler';
import { nativeNotifications } from '../support/nativeNotificationModules';

jest.mock('expo-notifications', () =>
  jest
    .requireActual<{ loadExpoNotifications: () => object }>('../support/nativeNotificationModules')
    .loadExpoNotifications(),
);

const DELIVER_AT = Date.parse('2027-01-27T08:00:00Z');

/** Android serializes `data` to a string; iOS returns the object. */
function createNativeRequest(identifier: string, data: object) {
  const payload = Platform.OS === 'android' ? { dataString: JSON.stringify(data) } : { data };
  return {
    identifier,
    content: { title: 'Title', body: 'Body', ...payload },
    trigger: { type: 'timeInterval', seconds: 3600 },
  };
}

function createNativeResponse(identifier: string, family: string) {
  const request = createNativeRequest(identifier, { family, deliverAt: DELIVER_AT });
  return { notification: { request } };
}

function emitTap(identifier: string, family: string) {
  DeviceEventEmitter.emit(
    'onDidReceiveNotificationResponse',
    createNativeResponse(identifier, family),
  );
}

beforeEach(() => jest.clearAllMocks());

describe('permission', () => {
  it('reports that a fresh Android 13 install can still be asked', async () => {
    nativeNotifications.getPermissionsAsync.mockResolvedValue({
      status: 'denied',
      granted: false,
      canAskAgain: true,
    });
    expect(await createExpoScheduler().getPermission()).toEqual({
      isGranted: false,
      canAskAgain: true,
    });
  });

  it('is not granted when the runtime permission is held but notifications are off', async () => {
    nativeNotifications.getPermissionsAsync.mockResolvedValue({
      status: 'denied',
      granted: true,
      canAskAgain: true,
    });
    expect(await createExpoScheduler().getPermission()).toMatchObject({ isGranted: false });
  });

  it('requests alerts and sounds but no badge', async () => {
    nativeNotifications.requestPermissionsAsync.mockResolvedValue({
      status: 'granted',
      granted: true,
      canAskAgain: true,
    });
    expect(await createExpoScheduler().requestPermission()).toMatchObject({ isGranted: true });
    expect(nativeNotifications.requestPermissionsAsync).toHaveBeenCalledWith(
      Platform.select({ ios: { allowAlert: true, allowSound: true } }),
    );
  });
});

describe('scheduling', () => {
  it('creates one channel per family, on Android only', async () => {
    await createExpoScheduler().registerChannels({ setup: 'A', feedback: 'B', encouragement: 'C' });
    expect(nativeNotifications.setNotificationChannelAsync.mock.calls).toMatchObject(
      Platform.OS === 'android'
        ? [
            ['setup', { name: 'A' }],
            ['feedback', { name: 'B' }],
            ['encouragement', { name: 'C' }],
          ]
        : [],
    );
  });

  it('schedules a date trigger on the channel of the family, with no action button', async () => {
    const id = await createExpoScheduler().schedule(
      'feedback',
      { deliverAt: DELIVER_AT },
      { title: 'Title', body: 'Body' },
    );
    expect(nativeNotifications.scheduleNotificationAsync).toHaveBeenCalledWith(
      id,
      {
        title: 'Title',
        body: 'Body',
        sound: true,
        data: { family: 'feedback', deliverAt: DELIVER_AT },
      },
      { type: 'date', timestamp: DELIVER_AT, channelId: 'feedback' },
    );
  });

  it('lists a pending notification with its delivery time', async () => {
    nativeNotifications.getAllScheduledNotificationsAsync.mockResolvedValue([
      createNativeRequest('a', { family: 'setup', deliverAt: DELIVER_AT }),
    ]);
    expect(await createExpoScheduler().listPending()).toEqual([
      { id: 'a', family: 'setup', deliverAt: DELIVER_AT, title: 'Title', body: 'Body' },
    ]);
  });

  it('cancels one notification by id', async () => {
    await createExpoScheduler().cancel('a');
    expect(nativeNotifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('a');
  });

  it('cancels every pending notification', async () => {
    await createExpoScheduler().cancelAll();
    expect(nativeNotifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  });

  it('dismisses the delivered notifications', async () => {
    await createExpoScheduler().dismissDelivered();
    expect(nativeNotifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });

  it('lists a notification silently while the app is in the foreground', async () => {
    createExpoScheduler();
    DeviceEventEmitter.emit('onHandleNotification', {
      id: 'a',
      ...createNativeResponse('a', 'feedback'),
    });
    await waitFor(() =>
      expect(nativeNotifications.handleNotificationAsync).toHaveBeenCalledWith('a', {
        shouldShowBanner: false,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    );
  });
});

describe('taps', () => {
  it('reports the family of each tap until unsubscribed', () => {
    const listener = jest.fn();
    const unsubscribe = createExpoScheduler().subscribeToTaps(listener);
    emitTap('a', 'feedback');
    emitTap('b', 'setup');
    unsubscribe();
    emitTap('c', 'encouragement');
    expect(listener.mock.calls).toEqual([['feedback'], ['setup']]);
  });

  it('reports the cold-start tap once although it also arrives as an event, and clears it', () => {
    nativeNotifications.getLastNotificationResponse.mockReturnValueOnce(
      createNativeResponse('a', 'feedback'),
    );
    const listener = jest.fn();
    const unsubscribe = createExpoScheduler().subscribeToTaps(listener);
    expect(listener).toHaveBeenCalledWith('feedback');
    expect(nativeNotifications.clearLastNotificationResponse).toHaveBeenCalled();
    emitTap('a', 'feedback');
    unsubscribe();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('ignores a tap whose payload has an unknown family', () => {
    const listener = jest.fn();
    const unsubscribe = createExpoScheduler().subscribeToTaps(listener);
    emitTap('a', 'unknown');
    unsubscribe();
    expect(listener).not.toHaveBeenCalled();
  });
});
