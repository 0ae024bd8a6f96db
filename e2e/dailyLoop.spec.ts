import { expect, test, type Page } from '@playwright/test';
import { AppDriver } from './support/AppDriver';

async function onboardAndLog(page: Page): Promise<void> {
  const app = new AppDriver(page);
  await page.goto('/');
  await app.pressControl('common.continue');
  await app.enterText('common.fields.packPrice', '12');
  await app.pressControl('common.continue');
  await app.pressControl('common.continue');
  await app.pressControl('onboarding.start');

  await app.pressControl('today.logCigarette');
  await app.pressControl('triggers.builtIn.coffee', 'checkbox');
  await app.pressControl('common.save');
  await app.pressControl('today.startCraving');
  await page.getByRole('timer').waitFor();
  await app.pressControl('common.skip');
  await app.pressControl('craving.resisted');
  await app.pressControl('common.done');
}

test('the plan, a cigarette, its trigger and a craving survive a reload', async ({ page }) => {
  await onboardAndLog(page);

  await page.reload();

  await expect(page.getByLabel('1 of 20 today')).toBeVisible();
  await expect(page.getByLabel('Held on: 1', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: /^Your day/ }).click();
  await expect(page.getByRole('button', { name: /Coffee/ })).toBeVisible();
});

test('no request leaves localhost', async ({ page, context }) => {
  const hostnames = new Set<string>();
  context.on('request', (request) => hostnames.add(new URL(request.url()).hostname));

  await onboardAndLog(page);

  expect([...hostnames]).toEqual(['localhost']);
});
