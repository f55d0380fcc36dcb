import { chromium } from '@playwright/test';
import type { RecordStore } from '@tracker/client';
import { createEmail, startTestServer } from '@tracker/server/test';

import { getLaunchOptions, PHONE_CONTEXT_OPTIONS, servePreview } from '../test/support/browser.ts';
import { PhonePage } from '../test/support/phone-page.ts';
import { seedAccount } from './seed-account.ts';

/** Opens the built preview, signed in to a temporary account that holds the records of `insertRecords`. */
export async function runOnPreviewPhone(
  insertRecords: (store: RecordStore) => Promise<void>,
  runSteps: (phone: PhonePage) => Promise<void>,
): Promise<void> {
  const preview = await servePreview();
  const server = await startTestServer({ config: { corsOrigins: [preview.url] } });
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const email = createEmail();
    await seedAccount(server, email, insertRecords);
    const phone = new PhonePage(await browser.newPage({ ...PHONE_CONTEXT_OPTIONS, deviceScaleFactor: 2 }));
    await phone.page.goto(`${preview.url}/?server=${server.url}`);
    await phone.signIn(email, server.codesByEmail);
    await runSteps(phone);
  } finally {
    await browser.close();
    await server.close();
    preview.close();
  }
}
