import { screen } from '@testing-library/react-native';
import { insertCustomTriggers } from '../../support/customTriggers';
import { enterText, openTab, pressButton, pressControl, renderApp } from '../../support/renderApp';

async function openProfileScreen(buttonNames: (string | RegExp)[]) {
  const services = await renderApp({
    profile: { startDate: '2026-03-02' },
    seed: (database) => insertCustomTriggers(database, ['Driving'], ['Phone']),
  });
  await openTab('Profile');
  for (const name of buttonNames) {
    await pressButton(name);
  }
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
    const { storedState, readStoredState } = await openProfileScreen(buttons);
    await enterText(label, '15');

    await pressButton('Save');

    expect(screen.getByText(/^That could not be saved/)).toBeOnTheScreen();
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
    const { storedState, readStoredState } = await openProfileScreen(buttons);

    await pressControl(role, name);

    expect(screen.getByText(/^That could not be saved/)).toBeOnTheScreen();
    expect(screen.getByRole(role, { name })).toBeOnTheScreen();
    expect(await readStoredState()).toEqual(storedState);
  },
);
