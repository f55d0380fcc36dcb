import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { getLaunchOptions } from '../test/support/browser.ts';

const ASSET_DIRECTORY = join(import.meta.dirname, '../apps/mobile/assets');

const LOGO_STYLES = {
  'icon.png': 'background: #4F46E5',
  'splash-icon.png': 'background: #4F46E5; border-radius: 22%',
  // An Android launcher shows the central 72 dp of the 108 dp layer.
  'adaptive-icon.png': `scale: ${72 / 108}`,
};

const logo = readFileSync(join(ASSET_DIRECTORY, 'logo.svg'), 'utf8');
const browser = await chromium.launch(getLaunchOptions());
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
for (const [fileName, logoStyle] of Object.entries(LOGO_STYLES)) {
  await page.setContent(`<style>body { margin: 0 } svg { display: block; ${logoStyle} }</style>${logo}`);
  await page.screenshot({ path: join(ASSET_DIRECTORY, fileName), omitBackground: true });
}
await browser.close();
