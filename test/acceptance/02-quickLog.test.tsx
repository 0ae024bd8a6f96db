import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton, renderApp } from '../support/renderApp';

test('+1 shows 1 of 20 behind the Trigger sheet', async () => {
  await renderApp();

  await pressButton('+1, log a cigarette');

  expect(screen.getByRole('heading', { name: 'What brought this one on?' })).toBeOnTheScreen();
  expect(screen.getByLabelText('1 of 20 today', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('the confirmation toast closes by itself after 3 s', async () => {
  await renderApp({ reduceMotion: false });
  await pressButton('+1, log a cigarette');

  await advanceTime(2800);
  expect(screen.getByText('Cigarette recorded')).toBeOnTheScreen();

  await advanceTime(300);
  expect(screen.queryByText('Cigarette recorded')).not.toBeOnTheScreen();
});
