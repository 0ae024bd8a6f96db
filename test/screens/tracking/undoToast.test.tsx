import { screen } from '@testing-library/react-native';
import { CIGARETTE_ROW, CRAVING_ROW, openYesterday } from '../../support/openYesterday';
import { pressButton } from '../../support/renderApp';

async function deleteCigarette() {
  const services = await openYesterday();
  await pressButton(CIGARETTE_ROW);
  await pressButton('Delete');
  return services;
}

test('only the focused route draws the Undo of a deletion', async () => {
  await deleteCigarette();

  expect(screen.getAllByText('Undo', { includeHiddenElements: true })).toHaveLength(1);
});

test('a deletion can be undone above the sheet of another entry', async () => {
  const { readEntries } = await deleteCigarette();
  await pressButton(CRAVING_ROW);

  await pressButton('Undo');

  expect((await readEntries()).cigarettes).toHaveLength(13);
});
