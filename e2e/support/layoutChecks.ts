/** Checks of the visible screen. Each returns one description per problem. */
import type { Page } from '@playwright/test';
import { MIN_TARGET_SIZE } from '../../src/constants/layout';
import { en } from '../../src/i18n/en';

const CONTROL_SELECTOR = `:is(button, input, textarea, [role=button], [role=checkbox], [role=radio],
  [role=switch], [role=tab]):not([aria-hidden=true], [aria-hidden=true] *)`;
const TEXT_SELECTOR = '[dir=auto]:not(input, textarea, [aria-hidden=true] [dir])';

export function findSmallTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter((control) => control.checkVisibility())
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(({ ariaLabel, offsetWidth, offsetHeight }) => {
          return `Target "${ariaLabel}" is ${offsetWidth} x ${offsetHeight}`;
        }),
    MIN_TARGET_SIZE,
  );
}

export function findUnnamedControls(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .evaluateAll((controls) =>
      controls
        .filter((control) => control.checkVisibility() && !control.ariaLabel?.trim())
        .map((control) => `Control without a label: ${control.outerHTML.slice(0, 120)}`),
    );
}

/** Finds a translation key, an unfilled placeholder or a missing value in a text or a label. */
export async function findMissingTranslations(page: Page): Promise<string[]> {
  const pattern = new RegExp(`\\b(${Object.keys(en).join('|')})\\.[a-z]\\w+|{{|undefined|NaN`);
  const lines = (await page.locator('body').ariaSnapshot()).split('\n');
  return lines.filter((line) => pattern.test(line)).map((line) => `Untranslated: ${line.trim()}`);
}

/** Finds a string outside a `Text`, which a browser draws and React Native rejects. */
export function findUnwrappedStrings(page: Page): Promise<string[]> {
  return page
    .locator('#root div:not([dir])')
    .evaluateAll((views) =>
      views
        .flatMap((view) => [...view.childNodes].filter((node) => node instanceof Text))
        .map((node) => `String outside a Text: "${node.data}"`),
    );
}

/** Finds text that leaves its box, one of its containers or the screen, outside of scrolling. */
export function findClippedText(page: Page): Promise<string[]> {
  return page.locator(TEXT_SELECTOR).evaluateAll((texts: HTMLElement[]) => {
    const TOLERANCE = 1.5;

    function isClipped(text: HTMLElement): boolean {
      const bounds = text.getBoundingClientRect();
      let isScrolled = false;
      for (let parent = text.parentElement; parent; parent = parent.parentElement) {
        const { left, right, top, bottom, width } = parent.getBoundingClientRect();
        isScrolled ||= getComputedStyle(parent).overflowY === 'auto';
        const overflows = [left - bounds.left, bounds.right - right];
        if (!isScrolled && parent.offsetHeight > 0) {
          overflows.push(top - bounds.top, bounds.bottom - bottom);
        }
        if (width > 0 && Math.max(...overflows) > TOLERANCE) {
          return true;
        }
      }
      const lineHeight = parseFloat(getComputedStyle(text).lineHeight);
      const hasHiddenLine = text.scrollHeight - text.clientHeight > lineHeight / 2;
      return hasHiddenLine || text.scrollWidth - text.clientWidth > TOLERANCE;
    }

    return texts
      .filter((text) => text.checkVisibility({ opacityProperty: true }) && isClipped(text))
      .map((text) => `Clipped text "${text.textContent}"`);
  });
}

/** Finds a word that is broken across two lines because its box is too narrow. */
export function findBrokenWords(page: Page): Promise<string[]> {
  return page.locator(TEXT_SELECTOR).evaluateAll((texts) =>
    texts
      .flatMap((text) => [...text.childNodes].filter((node) => node instanceof Text))
      .flatMap((node) =>
        [...node.data.matchAll(/[\p{L}\d’]+/gu)].flatMap(({ 0: word, index }) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
          return lineTops.size > 1 ? [`Broken word "${word}" in "${node.data}"`] : [];
        }),
      ),
  );
}
