/** Audits every screen and state in both themes, languages and phone sizes, and at 200% text. */
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { defineStateTests } from './support/defineStateTests';
import {
  findBrokenWords,
  findClippedText,
  findMissingTranslations,
  findSmallTargets,
  findUnnamedControls,
  findUnwrappedStrings,
} from './support/layoutChecks';

async function findWcagViolations(page: Page): Promise<string[]> {
  // Injecting axe takes longer than running it, so a page that has it gets an empty script.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    // The app has no frames, so axe needs no second page to merge their results.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    // A native scroll view needs no tab stop; only the browser's does.
    .disableRules('scrollable-region-focusable')
    // A covered screen is hidden from screen readers, but a browser keeps it in the tab order.
    .exclude('[aria-hidden=true]')
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `axe ${id}: ${html}`));
}

defineStateTests(async ({ page, variantName, consoleErrors }) => {
  const findProblems = async () => [
    ...(await findWcagViolations(page)),
    ...(await findSmallTargets(page)),
    ...(await findUnnamedControls(page)),
    ...(await findClippedText(page)),
    ...(await findBrokenWords(page)),
    ...(await findMissingTranslations(page)),
    ...(await findUnwrappedStrings(page)),
    ...consoleErrors,
  ];
  // Polling lets a busy machine finish the layout of a new window size.
  await expect.poll(findProblems, { message: variantName, timeout: 30_000 }).toEqual([]);
});
