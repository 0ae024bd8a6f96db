import { screen } from '@testing-library/react-native';
import type { TestOptions } from '../../support/createTestServices';
import { insertCustomTriggers } from '../../support/customTriggers';
import { WRITE_ERROR_TEXT } from '../../support/messages';
import { openProfile } from '../../support/openProfile';
import { enterText, pressButton, pressControl } from '../../support/renderApp';

const TEST_OPTIONS: TestOptions = {
  profile: { startDate: '2026-03-02' },
  seed: (database) => insertCustomTriggers(database, ['Driving'], ['Phone']),
};

async function openScreenWithFailingWrites(buttonNames: (string | RegExp)[]) {
  const services = await openProfile(TEST_OPTIONS, ...buttonNames);
  const storedState = await services.readStoredState();
  services.database.setWritesFailing(true);
  return { storedState, readStoredState: services.readStoredState };
}

test.each([
  { form: 'plan', buttons: ['Edit your plan'], label: 'Type a number: Start from' },
  { form: 'baseline', buttons: [/^Before Calando/], label: /^Type a number: How many/ },
  { form: 'pack', buttons: [/^Pack/], label: 'Pack price' },
  { form: 'new trigger', buttons: [/^Triggers/, 'Add a trigger'], label: 'Name' },
  { form: 'rename', buttons: [/^Triggers/, 'Rename Driving'], label: 'Name' },
])(
  'a failed save of the $form form shows the toast, keeps the input and stores nothing',
  async ({ buttons, label }) => {
    const { storedState, readStoredState } = await openScreenWithFailingWrites(buttons);
    await enterText(label, '15');

    await pressButton('Save');

    expect(screen.getByText(WRITE_ERROR_TEXT)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue('15');
    expect(await readStoredState()).toEqual(storedState);
  },
);

test.each([
  { role: 'button', name: 'Hold for 3 days', buttons: ['Edit your plan'] },
  { role: 'button', name: 'End the hold', buttons: ['Edit your plan', 'Hold for 3 days'] },
  { role: 'button', name: 'Archive Driving', buttons: [/^Triggers/] },
  { role: 'button', name: 'Restore Phone', buttons: [/^Triggers/] },
  { role: 'radio', name: 'Français', buttons: [] },
  { role: 'radio', name: 'Dark', buttons: [] },
])(
  'a failed "$name" shows the toast, keeps the control and stores nothing',
  async ({ role, name, buttons }) => {
    const { storedState, readStoredState } = await openScreenWithFailingWrites(buttons);

    await pressControl(role, name);

    expect(screen.getByText(WRITE_ERROR_TEXT)).toBeOnTheScreen();
    expect(screen.getByRole(role, { name })).toBeOnTheScreen();
    expect(await readStoredState()).toEqual(storedState);
  },
);
