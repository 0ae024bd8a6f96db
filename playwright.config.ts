import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium';

const port = Number(process.env.PREVIEW_PORT ?? 8090);

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  // The report lists a test that passes only on its second attempt as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: '100%',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    actionTimeout: 30_000,
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'benchmark',
      testDir: 'benchmarks',
      testMatch: '*.benchmark.ts',
      workers: 1,
      timeout: 0,
    },
    {
      name: 'screenshots',
      testDir: 'e2e',
      testMatch: 'screenshots.ts',
      use: { deviceScaleFactor: 1.5 },
    },
  ],
  webServer: {
    command: `npm run build:preview && sirv dev/dist --quiet --port ${port}`,
    port,
    timeout: 600_000,
  },
});
