import { join } from 'node:path';

import { expect } from '@playwright/test';

import type { PhonePage } from '../support/phone-page.ts';
import { test } from './fixtures.ts';
import { addReporter } from './reporter-actions.ts';

const IMAGE_PATH = join(import.meta.dirname, '../../apps/mobile/assets/icon.png');

/** Ends on Issue Detail. */
async function createReportedIssue(phone: PhonePage) {
  await phone.pressButton('New project');
  await phone.enterText('Name', 'Tidepool');
  await phone.pressButton('Save');

  await phone.openTab('Issues');
  await phone.pressButton('New issue');
  await phone.enterText('Title', 'Crash on launch');
  await addReporter(phone, 'Beta tester', 'beta-tester@example.com');
  await phone.pressButton('Save');
  await phone.pressButton('Crash on launch');
}

test('an attached image keeps its thumbnail after a restart', async ({ openPhone }) => {
  const phone = await openPhone();
  await createReportedIssue(phone);
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton('Add attachment');
  await phone.pressButton('Photos/Videos');
  await (await fileChooser).setFiles(IMAGE_PATH);
  await phone.getControl('button', 'icon.png').waitFor();

  await phone.page.reload();
  await phone.openTab('Issues');
  await phone.pressButton('Crash on launch');

  await expect(phone.getControl('button', 'icon.png').locator('img')).toHaveJSProperty('naturalWidth', 1024);
});

test("an e-mail to the reporter appears in the issue's history", async ({ openPhone }) => {
  const phone = await openPhone();
  await createReportedIssue(phone);

  await phone.pressButton('E-mail reporter');
  await phone.pressButton('Send');

  await expect(phone.getText('E-mailed Beta tester')).toBeVisible();
});
