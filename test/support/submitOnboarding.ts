import { enterText, pressButton } from './renderApp';

/** Goes from the first step to Today, with the defaults and a pack price of 12. */
export async function submitOnboarding(): Promise<void> {
  await pressButton('Continue');
  await enterText('Pack price', '12');
  await pressButton('Continue');
  await pressButton('Continue');
  await pressButton('Start');
}
