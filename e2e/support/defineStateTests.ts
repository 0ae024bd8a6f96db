/** Defines one test per state and setting, which visits the state in each variant. */
import { test, type Page } from '@playwright/test';
import { AppDriver, type ScreenState } from './AppDriver';
import { scaleText } from './scaleText';
import { SCREEN_STATES } from './screenStates';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const ALL_VARIANTS = [
  { viewport: LARGE_PHONE, colorScheme: 'light' },
  { viewport: LARGE_PHONE, colorScheme: 'dark' },
  { viewport: SMALL_PHONE, colorScheme: 'dark' },
  { viewport: SMALL_PHONE, colorScheme: 'light' },
] as const;

/** A setting needs a new launch. A variant is applied to the running app. */
const SETTINGS = [
  { name: 'en', language: 'en', locale: 'en-GB', fontScale: 1, variants: ALL_VARIANTS },
  { name: 'fr', language: 'fr', locale: 'fr-FR', fontScale: 1, variants: ALL_VARIANTS },
  { name: 'fr200', language: 'fr', locale: 'fr-FR', fontScale: 2, variants: [ALL_VARIANTS[3]] },
] as const;

/** Long enough for a resize to be measured and rendered. */
export const SETTLE_TIMEOUT_MS = 300;

interface Visit {
  page: Page;
  state: ScreenState;
  /** Such as `390-en-light`. */
  variantName: string;
  /** The errors logged to the console since launch. */
  consoleErrors: string[];
}

export function defineStateTests(visitState: (visit: Visit) => Promise<void>): void {
  for (const { name, language, locale, fontScale, variants } of SETTINGS) {
    test.describe(name, () => {
      test.use({ locale, contextOptions: { reducedMotion: 'reduce' } });

      for (const state of SCREEN_STATES) {
        test(state.name, async ({ page }) => {
          const consoleErrors: string[] = [];
          page.on('pageerror', (error) => consoleErrors.push(`Uncaught ${error.message}`));
          page.on('console', (message) => {
            if (message.type() === 'error' && !state.logsError) {
              consoleErrors.push(`Console error ${message.text()}`);
            }
          });
          const app = new AppDriver(page, language);
          const query = `${state.query ?? ''}&fontScale=${fontScale}&toastTimeout=600000`;
          await app.openApp(query, state.now);
          await state.navigate?.(app);

          for (const { viewport, colorScheme } of variants) {
            await page.setViewportSize(viewport);
            await page.emulateMedia({ colorScheme });
            await page.waitForTimeout(SETTLE_TIMEOUT_MS);
            if (fontScale > 1) {
              await scaleText(page, fontScale);
              await page.waitForTimeout(SETTLE_TIMEOUT_MS);
            }
            const variantName = `${viewport.width}-${name}-${colorScheme}`;
            await visitState({ page, state, variantName, consoleErrors });
          }
        });
      }
    });
  }
}
