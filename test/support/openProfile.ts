import type { TestOptions } from './createTestServices';
import { openTab, pressButton, renderApp } from './renderApp';

/** Renders the app, opens Profile in either language, then presses each of `buttonNames`. */
export async function openProfile(options?: TestOptions, ...buttonNames: (string | RegExp)[]) {
  const services = await renderApp(options);
  await openTab(/^Profil/);
  for (const name of buttonNames) {
    await pressButton(name);
  }
  return services;
}
