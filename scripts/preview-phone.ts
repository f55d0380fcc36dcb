import { chromium } from '@playwright/test';
import type { RecordStore } from '@tracker/client';
import { createEmail, startTestServer } from '@tracker/server/test';

import { getLaunchOptions, PHONE_CONTEXT_OPTIONS, servePreview } from '../test/support/browser.ts';
import { PhonePage } from '../test/support/phone-page.ts';
import { seedAccount } from './seed-account.ts';

export interface PreviewAccount {
  email: string;
  codesByEmail: Map<string, string>;
}

/** Opens the built preview on a temporary server, whose one account holds the records of `insertRecords`. */
export async function runOnSignedOutPhone(
  insertRecords: (store: RecordStore) => Promise<void>,
  runSteps: (phone: PhonePage, account: PreviewAccount) => Promise<void>,
): Promise<void> {
  const preview = await servePreview();
  const server = await startTestServer({ config: { corsOrigins: [preview.url] } });
  // A temporary profile on disk. In Playwright's default incognito context, SQLite writes take nine times as long.
  const browser = await chromium.launchPersistentContext('', {
    ...getLaunchOptions(),
    ...PHONE_CONTEXT_OPTIONS,
    deviceScaleFactor: 2,
  });
  try {
    const email = createEmail();
    await seedAccount(server, email, insertRecords);
    const phone = new PhonePage(await browser.newPage());
    await phone.page.goto(`${preview.url}/?server=${server.url}`);
    await runSteps(phone, { email, codesByEmail: server.codesByEmail });
  } finally {
    await browser.close();
    await server.close();
    preview.close();
  }
}

/** `runOnSignedOutPhone`, after signing in. */
export function runOnPreviewPhone(
  insertRecords: (store: RecordStore) => Promise<void>,
  runSteps: (phone: PhonePage) => Promise<void>,
): Promise<void> {
  return runOnSignedOutPhone(insertRecords, async (phone, { email, codesByEmail }) => {
    await phone.signIn(email, codesByEmail);
    await runSteps(phone);
  });
}
