import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton, renderApp } from '../support/renderApp';

async function openCraving(reduceMotion: boolean) {
  await renderApp({ reduceMotion });
  await pressButton('I want to smoke');
}

test('without reduce-motion the circle grows for 4 s and shrinks for 6 s', async () => {
  await openCraving(false);

  const readScale = () =>
    screen.getByTestId('animatedCircle').props.jestAnimatedStyle.value.transform[0].scale as number;
  await advanceTime(4000);
  expect(readScale()).toBeCloseTo(1);

  await advanceTime(6000);
  expect(readScale()).toBeCloseTo(0.74);
});

test('with reduce-motion the circle is static', async () => {
  await openCraving(true);

  expect(screen.getByText('Breathe in')).toBeOnTheScreen();
  expect(screen.queryByTestId('animatedCircle')).not.toBeOnTheScreen();
});

test('with reduce-motion the text cue alternates', async () => {
  await openCraving(true);

  await advanceTime(4000);
  expect(screen.getByText('Breathe out')).toBeOnTheScreen();

  await advanceTime(6000);
  expect(screen.getByText('Breathe in')).toBeOnTheScreen();
});

test('with reduce-motion the timer still runs', async () => {
  await openCraving(true);

  await advanceTime(36_000);

  expect(screen.getByRole('timer')).toHaveTextContent('1:24');
});
