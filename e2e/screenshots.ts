/** Writes `screenshots/<variant>/<state>.png`, and `<state>.full.png` when the content scrolls. */
import type { Page } from '@playwright/test';
import { defineStateTests, SETTLE_TIMEOUT_MS } from './support/defineStateTests';

const MAX_HEIGHT = 2200;

function measureHiddenHeight(page: Page): Promise<number> {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (element) =>
        getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'),
    );
    return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
  });
}

defineStateTests(async ({ page, state, variantName }) => {
  const basePath = `screenshots/${variantName}/${state.name}`;
  await page.screenshot({ path: `${basePath}.png` });

  const viewport = page.viewportSize()!;
  const fullHeight = Math.min(viewport.height + (await measureHiddenHeight(page)), MAX_HEIGHT);
  if (fullHeight > viewport.height) {
    await page.setViewportSize({ ...viewport, height: fullHeight });
    await page.waitForTimeout(SETTLE_TIMEOUT_MS);
    await page.screenshot({ path: `${basePath}.full.png` });
  }
});
