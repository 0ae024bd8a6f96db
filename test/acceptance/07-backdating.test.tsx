import { screen } from '@testing-library/react-native';
import { longPressButton, pressButton, renderApp } from '../support/renderApp';

test('a long press on +1, then 09:00, saves a backdated cigarette at 09:00', async () => {
  const { readEntries } = await renderApp({ now: '2026-03-10T14:30+01:00' });

  await longPressButton('+1, log a cigarette');
  await pressButton('09:00');

  expect((await readEntries()).cigarettes).toMatchObject([
    { smokedAt: Date.parse('2026-03-10T09:00+01:00'), source: 'backdated' },
  ]);
});

test('at 14:30 no hour after 14:00 can be picked', async () => {
  await renderApp({ now: '2026-03-10T14:30+01:00' });

  await longPressButton('+1, log a cigarette');

  expect(screen.getByRole('button', { name: '14:00' })).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: /^(1[5-9]|2\d):00$/ })).toEqual([]);
});
