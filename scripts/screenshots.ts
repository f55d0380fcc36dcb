import { join } from 'node:path';

import type { PhonePage } from '../test/support/phone-page.ts';
import { insertSampleData } from './insert-sample-data.ts';
import { runOnPreviewPhone } from './preview-phone.ts';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../docs/images');

/** `expectedTexts` holds one text from each query that fills the visible part of the screen. */
async function saveScreenshot(phone: PhonePage, name: string, expectedTexts: (string | RegExp)[]): Promise<void> {
  for (const text of expectedTexts) await phone.getText(text).waitFor();
  await phone.page.screenshot({ path: join(OUTPUT_DIRECTORY, `${name}.png`), animations: 'disabled' });
}

async function saveDarkScreenshots(phone: PhonePage): Promise<void> {
  await phone.page.emulateMedia({ colorScheme: 'dark' });
  await phone.openTab('Journal');
  await saveScreenshot(phone, 'journal', ['Project', 'Pricing notes']);
  await phone.openTab('Issues');
  await saveScreenshot(phone, 'issues', ['Send payment reminders']);
  await phone.pressButton('Crash on empty config');
  await saveScreenshot(phone, 'issue', ['E-mail reporter', /^Add logs/, /^Note what worked/, 'Moved to Analysis']);
}

/** Releases a version, so it runs last. */
async function saveLightScreenshots(phone: PhonePage): Promise<void> {
  await phone.page.emulateMedia({ colorScheme: 'light' });
  await phone.openTab('Projects');
  await saveScreenshot(phone, 'projects', ['1.10 · 5 of 9']);
  await phone.pressButton('Tidepool');
  await saveScreenshot(phone, 'project', ['Last journal entry', '5 open', 'In progress', '1.10 (88)']);
  await phone.pressButton('Insights');
  await saveScreenshot(phone, 'insights', [/^\d+ opened$/, /^[\d.]+ hours$/, /first release$/]);
  await phone.goBack();
  await phone.pressButton('1.10');
  await saveScreenshot(phone, 'version', ['Draft release notes', '#11 · Bug']);
  await phone.pressButton('Release…');
  await phone.pressButton('Move to next version');
  await saveScreenshot(phone, 'release', [/^Drafted from/, 'Save']);
}

await runOnPreviewPhone(
  (store) => store.runTransaction(insertSampleData),
  async (phone) => {
    await phone.waitUntilSynced();
    await saveDarkScreenshots(phone);
    await saveLightScreenshots(phone);
  },
);
