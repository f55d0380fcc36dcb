import { join } from 'node:path';

import type { PhonePage } from '../test/support/phone-page.ts';
import { insertSampleData } from './insert-sample-data.ts';
import { runOnPreviewPhone } from './preview-phone.ts';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../docs/images');
const RENDER_DELAY_MS = 1000;

async function saveScreenshot({ page }: PhonePage, name: string, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.screenshot({ path: join(OUTPUT_DIRECTORY, `${name}.png`) });
}

await runOnPreviewPhone(
  (store) => store.runTransaction(insertSampleData),
  async (phone) => {
    await phone.getText('Tidepool').waitFor();
    await saveScreenshot(phone, 'projects', 'light');
    await phone.pressButton('Tidepool');
    await phone.pressButton('1.10');
    await saveScreenshot(phone, 'version', 'light');

    await phone.openTab('Issues');
    await saveScreenshot(phone, 'issues', 'dark');
    await phone.pressButton('Crash on empty config');
    await saveScreenshot(phone, 'issue', 'dark');
  },
);
