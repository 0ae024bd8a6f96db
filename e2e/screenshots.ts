/** Writes `screenshots/<variant>/<state>.png`, and `<state>.full.png` when the content scrolls. */
import { test, type Page } from '@playwright/test';
import { AppDriver } from './support/AppDriver';
import { SCREEN_STATES } from './support/screenStates';
import { VARIANTS } from './support/variants';

const SETTLE_TIMEOUT_MS = 400;

function measureHiddenHeight(page: Page): Promise<number> {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (element) =>
        getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'),
    );
    return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
  });
}

for (const { name: variantName, language, options } of VARIANTS) {
  test.describe(variantName, () => {
    test.use({ ...options, deviceScaleFactor: 1.5 });

    for (const { name, query, now, navigate } of SCREEN_STATES) {
      test(name, async ({ page }) => {
        const app = new AppDriver(page, language);
        await app.openApp(query, now);
        await navigate?.(app);
        await page.waitForTimeout(SETTLE_TIMEOUT_MS);
        await page.screenshot({ path: `screenshots/${variantName}/${name}.png` });

        const hiddenHeight = await measureHiddenHeight(page);
        if (hiddenHeight > 0) {
          const { width, height } = options.viewport;
          await page.setViewportSize({ width, height: Math.min(height + hiddenHeight, 2200) });
          await page.waitForTimeout(SETTLE_TIMEOUT_MS);
          await page.screenshot({ path: `screenshots/${variantName}/${name}.full.png` });
        }
      });
    }
  });
}
