/** The navigation that differs by platform: the role of a tab, Android's Back and the iOS swipe. */
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { DISCARD_TITLE } from '../support/messages';
import { openProfile } from '../support/openProfile';
import {
  advanceTime,
  enterNumber,
  getTab,
  openTab,
  pressButton,
  renderApp,
} from '../support/renderApp';

const TRANSITION_TIMEOUT_MS = 1000;

async function pressAndroidBack(): Promise<void> {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime(0);
}

/** The props of the pan handler around the top card of the stack. */
function getSwipeHandler() {
  const handlers = screen.UNSAFE_root.findAll(
    ({ props }) => 'onHandlerStateChange' in props && 'hitSlop' in props,
  );
  return handlers.at(-1)!.props as {
    enabled: boolean;
    onHandlerStateChange: (event: object) => void;
  };
}

async function swipeBack(): Promise<void> {
  expect(getSwipeHandler().enabled).toBe(true);
  for (const state of [State.ACTIVE, State.END]) {
    const nativeEvent = { state, translationX: 600, velocityX: 500 };
    act(() => getSwipeHandler().onHandlerStateChange({ nativeEvent }));
  }
  // The card dispatches its pop one frame after the gesture, and needs a render before the next.
  await advanceTime(16);
  await advanceTime(TRANSITION_TIMEOUT_MS);
}

test('a tab is a button on iOS, and a tab on Android', async () => {
  await renderApp();
  expect(getTab('Today')).toHaveProp('role', Platform.select({ ios: 'button', android: 'tab' }));
});

if (Platform.OS === 'android') {
  describe('the Back button', () => {
    test('closes the Trigger sheet and keeps the cigarette', async () => {
      await renderApp();
      await pressButton('+1, log a cigarette');

      await pressAndroidBack();

      expect(screen.getByLabelText('1 of 20 today')).toBeOnTheScreen();
    });

    test('returns to Today from another tab', async () => {
      await openProfile();

      await pressAndroidBack();

      expect(getTab('Today')).toBeSelected();
    });

    test('opens the discard confirmation on a changed form', async () => {
      await openProfile({}, 'Edit your plan');
      await enterNumber('Target', 3);

      await pressAndroidBack();

      expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
    });

    test('returns from the discard confirmation to the changed form', async () => {
      await openProfile({}, 'Edit your plan');
      await enterNumber('Target', 3);
      await pressAndroidBack();

      await pressAndroidBack();

      expect(screen.getByLabelText('Type a number: Target')).toHaveDisplayValue('3');
    });
  });
} else {
  describe.each([false, true])('the swipe, with reduceMotion %s,', (reduceMotion) => {
    async function openPlanForm(): Promise<void> {
      await renderApp({ reduceMotion });
      await openTab('Profile');
      await pressButton('Edit your plan');
      await advanceTime(TRANSITION_TIMEOUT_MS);
    }

    test('closes an unchanged form', async () => {
      await openPlanForm();

      await swipeBack();

      expect(screen.getByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
    });

    test('keeps a changed form under the discard confirmation', async () => {
      await openPlanForm();
      await enterNumber('Target', 3);

      await swipeBack();
      await pressButton('Keep editing');

      expect(screen.getByLabelText('Type a number: Target')).toHaveDisplayValue('3');
    });

    test('is disabled on the craving screen', async () => {
      await renderApp({ reduceMotion });

      await pressButton('I want to smoke');

      expect(getSwipeHandler().enabled).toBe(false);
    });
  });
}
