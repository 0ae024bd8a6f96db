/** Defines one test per state and language, which visits the state in each variant. */
import { test, type Page } from '@playwright/test';
import { AppDriver, type ScreenState } from './AppDriver';
import { scaleText, setFontScale } from './scaleText';
import { SCREEN_STATES } from './screenStates';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const REGULAR_VARIANTS = [
  { viewport: LARGE_PHONE, colorScheme: 'light', fontScale: 1 },
  { viewport: LARGE_PHONE, colorScheme: 'dark', fontScale: 1 },
  { viewport: SMALL_PHONE, colorScheme: 'dark', fontScale: 1 },
  { viewport: SMALL_PHONE, colorScheme: 'light', fontScale: 1 },
] as const;
/** It comes last, because enlarged text cannot be restored. */
const LARGE_TEXT_VARIANT = { viewport: SMALL_PHONE, colorScheme: 'light', fontScale: 2 } as const;

/** A language needs a new launch. A variant is applied to the running app. */
const LANGUAGES = [
  { language: 'en', locale: 'en-GB', variants: REGULAR_VARIANTS },
  { language: 'fr', locale: 'fr-FR', variants: [...REGULAR_VARIANTS, LARGE_TEXT_VARIANT] },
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
  for (const { language, locale, variants } of LANGUAGES) {
    test.describe(language, () => {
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
          const query = `${state.query ?? ''}&toastTimeout=600000`;
          await app.openApp(query, state.now);
          await state.navigate?.(app);

          for (const { viewport, colorScheme, fontScale } of variants) {
            await page.setViewportSize(viewport);
            await page.emulateMedia({ colorScheme });
            if (fontScale > 1) {
              await setFontScale(page, fontScale);
              await page.waitForTimeout(SETTLE_TIMEOUT_MS);
              await scaleText(page, fontScale);
            }
            await page.waitForTimeout(SETTLE_TIMEOUT_MS);
            const name = fontScale > 1 ? `${language}${fontScale * 100}` : language;
            const variantName = `${viewport.width}-${name}-${colorScheme}`;
            await visitState({ page, state, variantName, consoleErrors });
          }
        });
      }
    });
  }
}
