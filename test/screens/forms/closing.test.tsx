import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import type { TestServices } from '../../support/createTestServices';
import { DISCARD_TITLE } from '../../support/messages';
import { openProfile } from '../../support/openProfile';
import { CIGARETTE_ROW, GROUP_ROW, openYesterday } from '../../support/openYesterday';
import {
  advanceTime,
  enterText,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
} from '../../support/renderApp';

const WRITE_DELAY_MS = 2000;

async function openEditor(buttonName: string) {
  const services = await openYesterday();
  await pressButton(buttonName);
  return services;
}

async function typeInTriggerSheet(text: string) {
  const services = await renderApp();
  await pressButton('+1, log a cigarette');
  await pressButton('Add your own');
  await enterText('Your own trigger', text);
  return services;
}

/** Delays the start of the next transaction by `WRITE_DELAY_MS`. */
function delayNextWrite({ database }: TestServices): void {
  const executeScript = database.executeScript.bind(database);
  jest.spyOn(database, 'executeScript').mockImplementationOnce(async (sql) => {
    await new Promise((resolve) => setTimeout(resolve, WRITE_DELAY_MS));
    await executeScript(sql);
  });
}

const getDayHeading = () => screen.getByRole('heading', { name: 'Monday 9 March' });

describe('the Trigger sheet', () => {
  test('stays open when a tap on the backdrop dismisses the keyboard', async () => {
    await typeInTriggerSheet('');
    jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
    const dismissSpy = jest.spyOn(Keyboard, 'dismiss');

    await pressButton('Close');

    expect(dismissSpy).toHaveBeenCalled();
    expect(screen.getByLabelText('Your own trigger')).toBeOnTheScreen();
  });

  test('keeps a typed label when the discard confirmation is cancelled', async () => {
    await typeInTriggerSheet('Driving');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Your own trigger')).toHaveDisplayValue('Driving');
  });

  test.each([
    ['Skip', 'Driving', '1 of 20 today'],
    ['Save', 'Driving', '1 of 20 today'],
    ['Undo', 'Driving', '0 of 20 today'],
    ['Close', ' ', '1 of 20 today'],
  ])('closes without asking on %s with the draft "%s"', async (name, text, expectedLabel) => {
    await typeInTriggerSheet(text);
    await pressButton(name);
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });
});

describe('the discard confirmation', () => {
  test.each([
    [CIGARETTE_ROW, 'Close'],
    [GROUP_ROW, 'Close'],
    ['Change the day’s total', 'Back'],
  ])('opens for a changed trigger in "%s"', async (buttonName, closeName) => {
    await openEditor(buttonName);
    await pressControl('checkbox', 'Work');
    await pressButton(closeName);
    expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
  });

  test('opens for a changed time', async () => {
    await openEditor(CIGARETTE_ROW);
    await pressButton('Time, 09:15');
    await pickValue(600);
    await pressButton('Close');
    expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
  });

  test('opens for a typed trigger name', async () => {
    await openProfile({}, /^Triggers/, 'Add a trigger');
    await enterText('Name', 'Driving');
    await pressButton('Close');
    expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
  });

  test('closes the form without saving on "Leave"', async () => {
    await openEditor(CIGARETTE_ROW);
    await pressControl('checkbox', 'Work');
    await pressButton('Close');
    await pressButton('Leave');
    expect(screen.getByRole('button', { name: CIGARETTE_ROW })).toBeOnTheScreen();
  });

  test('does not open for a change that was reverted', async () => {
    await openEditor(CIGARETTE_ROW);
    await pressControl('checkbox', 'Coffee');
    await pressControl('checkbox', 'Coffee');
    await pressButton('Close');
    expect(screen.getByRole('button', { name: CIGARETTE_ROW })).toBeOnTheScreen();
  });
});

describe('a write that ends after the user went back', () => {
  test('does not pop the screen under an entry sheet', async () => {
    delayNextWrite(await openEditor(CIGARETTE_ROW));
    await pressButton('Delete');
    await pressButton('Close');

    await advanceTime(WRITE_DELAY_MS);

    expect(getDayHeading()).toBeOnTheScreen();
  });

  test('does not pop the screens under the backfill confirmation', async () => {
    const services = await openEditor('Change the day’s total');
    await pressButton('Save this day');
    delayNextWrite(services);
    await pressButton('Replace');
    await pressButton('Cancel');

    await advanceTime(WRITE_DELAY_MS);

    expect(screen.getByRole('button', { name: 'Save this day' })).toBeOnTheScreen();
  });

  test('closes the sheet together with its discard confirmation', async () => {
    delayNextWrite(await openEditor(CIGARETTE_ROW));
    await pressControl('checkbox', 'Work');
    await pressButton('Save');
    await pressButton('Close');
    expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();

    await advanceTime(WRITE_DELAY_MS);

    expect(getDayHeading()).toBeOnTheScreen();
  });
});
