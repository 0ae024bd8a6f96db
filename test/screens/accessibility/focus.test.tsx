import { fireEvent, screen } from '@testing-library/react-native';
import type { ViewProps } from 'react-native';
import type { TestServices } from '../../support/createTestServices';
import { buildCigarette } from '../../support/entries';
import { DISCARD_TITLE } from '../../support/messages';
import { openProfile } from '../../support/openProfile';
import { advanceTime, enterNumber, openTab, pressButton, renderApp } from '../../support/renderApp';

const LOG_BUTTON = '+1, log a cigarette';
/** Longer than the delay of a focus request. */
const FOCUS_TIMEOUT_MS = 500;

/** `Pressable` passes its `aria-label` on as `accessibilityLabel`. */
function getLabel({ props }: { props: ViewProps }): string | undefined {
  return props['aria-label'] ?? props.accessibilityLabel;
}

async function expectFocusedLabel({ device }: TestServices, label: string): Promise<void> {
  await advanceTime(FOCUS_TIMEOUT_MS);
  expect(getLabel(device.focusedView as unknown as { props: ViewProps })).toBe(label);
}

/** The labels that are not hidden from a screen reader, in the order of the view tree. */
function listLabels() {
  return screen.getAllByLabelText(/./).map(getLabel);
}

describe('focus order', () => {
  test('Today has its title, its figures, its actions, then the tabs', async () => {
    await renderApp();

    expect(listLabels()).toEqual([
      'Good afternoon',
      '0 of 20 today',
      'Tomorrow: 20',
      'Saved today: €12.00',
      'Held on: 0',
      'Your day. Cigarettes: 0. Held on: 0.',
      'I want to smoke',
      LOG_BUTTON,
      'Forgot one?',
      'Today',
      'Tracking',
      'Insights',
      'Profile',
    ]);
  });

  test('a sheet has its title, its controls, then Close, and hides the screen under it', async () => {
    await renderApp({ now: '2026-03-10T01:30+01:00' });

    await pressButton('Forgot one?');

    expect(listLabels()).toEqual(['When was it?', '01:00', '00:00', 'Close']);
  });

  test('the craving screen has Close, its title, the timer, the card, then Skip', async () => {
    await renderApp();

    await pressButton('I want to smoke');

    expect(listLabels()).toEqual([
      'Close',
      'Let it pass',
      'Time left: 2:00',
      'Something to try. Take a short walk, even just around the room.',
      'Skip',
    ]);
  });

  test('an unselected tab is hidden', async () => {
    await openProfile();

    expect(
      screen.getByLabelText('0 of 20 today', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText('0 of 20 today')).not.toBeOnTheScreen();
  });
});

describe('the focus', () => {
  test.each([
    [LOG_BUTTON, 'What brought this one on?'],
    ['Forgot one?', 'When was it?'],
    ['I want to smoke', 'Let it pass'],
    ['Your day. Cigarettes: 0. Held on: 0.', 'Tuesday 10 March'],
  ])('moves from "%s" to the title "%s"', async (buttonName, title) => {
    const services = await renderApp();

    await pressButton(buttonName);

    await expectFocusedLabel(services, title);
  });

  test('moves to the title of a selected tab', async () => {
    await expectFocusedLabel(await openProfile(), 'Profile');
  });

  test('moves to the title of the next onboarding step', async () => {
    const services = await renderApp({ profile: null });

    await pressButton('Continue');

    await expectFocusedLabel(services, 'What does a pack cost?');
  });

  test('moves to the question when the craving timer ends', async () => {
    const services = await renderApp();
    await pressButton('I want to smoke');

    await advanceTime(120_000);

    await expectFocusedLabel(services, 'How did it go?');
  });

  test('moves to the title of the discard confirmation', async () => {
    const services = await openProfile({}, 'Edit your plan');
    await enterNumber('Target', 3);

    await pressButton('Back');

    await expectFocusedLabel(services, DISCARD_TITLE);
  });

  test('returns to +1 when a sheet closes', async () => {
    const services = await renderApp();
    await pressButton(LOG_BUTTON);
    await advanceTime(FOCUS_TIMEOUT_MS);

    await pressButton('Skip');

    await expectFocusedLabel(services, LOG_BUTTON);
  });

  test('returns to the pressed row after Back', async () => {
    const services = await openProfile({}, 'About and health notice');
    await advanceTime(FOCUS_TIMEOUT_MS);

    await pressButton('Back');

    await expectFocusedLabel(services, 'About and health notice');
  });

  test('moves to the title on a second visit to a tab', async () => {
    const services = await renderApp();
    await pressButton(LOG_BUTTON);
    await pressButton('Skip');
    await openTab('Profile');

    await openTab('Today');

    await expectFocusedLabel(services, 'Good afternoon');
  });

  test('moves to the title when the pressed control is gone', async () => {
    const services = await renderApp({ cigarettes: [buildCigarette('2026-03-10T09:00+01:00')] });
    await pressButton(/^Your day/);
    await pressButton(/^Cigarette,/);

    await pressButton('Delete');

    await expectFocusedLabel(services, 'Tuesday 10 March');
  });
});

test('the escape gesture closes a sheet', async () => {
  await renderApp();
  await pressButton('Forgot one?');

  fireEvent(screen.getByRole('heading', { name: 'When was it?' }), 'accessibilityEscape');
  await advanceTime(0);

  expect(screen.getByLabelText('0 of 20 today')).toBeOnTheScreen();
});

test('the escape gesture closes a pushed screen', async () => {
  await openProfile({}, 'About and health notice');

  fireEvent(
    screen.getByRole('heading', { name: 'About and health notice' }),
    'accessibilityEscape',
  );
  await advanceTime(0);

  expect(screen.getByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
});
