import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../support/renderApp';

test('15 cigarettes of a baseline of 20, at 12.00 CHF per 20, save CHF 3.00', async () => {
  await renderApp({ profile: { currency: 'CHF' } });

  for (let count = 0; count < 15; count++) {
    await pressButton('+1, log a cigarette');
    await pressButton('Skip');
  }

  expect(screen.getByLabelText('Saved today: CHF 3.00')).toBeOnTheScreen();
});
