/**
 * Renders each SVG in assets/source to the PNG of the same name in assets.
 * Requires `chromium` and `optipng` on PATH.
 */
import { chromium } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { findChromium } from '../e2e/support/findChromium';

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');

/** The largest size in pixels that `expo prebuild` derives from each image. */
const ICON_SIZES = {
  icon: 1024,
  'adaptive-foreground': 432,
  'adaptive-background': 432,
  'adaptive-monochrome': 432,
  'notification-icon': 96,
  'splash-icon': 448,
};

async function renderIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const [name, size] of Object.entries(ICON_SIZES)) {
    const svg = readFileSync(path.join(ASSETS_DIRECTORY, 'source', `${name}.svg`), 'utf8');
    const outputPath = path.join(ASSETS_DIRECTORY, `${name}.png`);
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`);
    await page.screenshot({ path: outputPath, omitBackground: true });
    // -nx keeps the colour type and bit depth, so the outputs stay 8-bit RGB or RGBA.
    execFileSync('optipng', ['-quiet', '-nx', '-o2', outputPath]);
  }
  await browser.close();
}

void renderIcons();
