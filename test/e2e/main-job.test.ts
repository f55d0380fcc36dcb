import { expect } from '@playwright/test';

import type { PhonePage } from '../support/phone-page.ts';
import { test } from './fixtures.ts';

/** Ends on Version Detail. */
async function completeMainJob(phone: PhonePage) {
  await phone.planVersion('Tidepool', '1.0');
  await phone.pressButton('Add issue');
  await phone.enterText('Title', 'Crash on launch');
  await phone.pressButton('Save');
  await phone.fixIssue('Crash on launch');
}

test('closing the only issue of a version completes its progress', async ({ openPhone }) => {
  const phone = await openPhone();

  await completeMainJob(phone);

  await expect(phone.getText('1 of 1')).toBeVisible();
});

test('a second device shows the same data', async ({ openPhone }) => {
  const firstPhone = await openPhone();
  await completeMainJob(firstPhone);
  await firstPhone.waitUntilSynced();

  const secondPhone = await openPhone();
  await secondPhone.pressButton('Tidepool');
  await secondPhone.pressButton('1.0');

  await expect(secondPhone.getText('1 of 1')).toBeVisible();
  await expect(secondPhone.getText('Crash on launch')).toBeVisible();
});

test('the data survives a reload with the server unreachable', async ({ openPhone, backend }) => {
  const phone = await openPhone();
  await phone.page.route(`${backend.serverUrl}/**`, (route) => route.abort());
  await completeMainJob(phone);

  await phone.page.reload();
  await phone.pressButton('Tidepool');
  await phone.pressButton('1.0');

  await expect(phone.getText('1 of 1')).toBeVisible();
});
