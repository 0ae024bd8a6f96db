import type { Page } from '@playwright/test';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean } | null;
}

/** Changes the font scale that the layouts of the running app read. */
export function setFontScale(page: Page, fontScale: number): Promise<void> {
  return page.evaluate((requestedScale) => {
    history.replaceState(null, '', `${location.search}&fontScale=${requestedScale}`);
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }, fontScale);
}

/**
 * Enlarges the text on screen as a phone's font scale would. The browser build drops
 * `maxFontSizeMultiplier` and `allowFontScaling`, so they are read from the React tree.
 */
export function scaleText(page: Page, fontScale: number): Promise<void> {
  return page.evaluate((requestedScale) => {
    function findScale(element: HTMLElement): number {
      const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
      for (let fiber = entry?.[1] as Fiber | null; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false || maxFontSizeMultiplier) {
          return Math.min(requestedScale, maxFontSizeMultiplier ?? 1);
        }
      }
      return requestedScale;
    }

    const selector = ':is([dir], [dir] > span, input, textarea):not([data-scaled])';
    const texts = [...document.querySelectorAll<HTMLElement>(selector)].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, scale: findScale(element) };
    });
    for (const { element, fontSize, lineHeight, scale } of texts) {
      element.dataset.scaled = 'true';
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, fontScale);
}
