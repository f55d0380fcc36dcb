import { type BrowserContext, test as baseTest } from '@playwright/test';
import { createEmail, startSmtpInbox, startTestServer } from '@tracker/server/test';

import { servePreview } from '../support/browser.ts';
import { PhonePage } from '../support/phone-page.ts';

interface Backend {
  serverUrl: string;
  previewUrl: string;
  codesByEmail: Map<string, string>;
}

export const test = baseTest.extend<{ openPhone(): Promise<PhonePage> }, { backend: Backend }>({
  backend: [
    async ({}, provide) => {
      const inbox = await startSmtpInbox();
      const preview = await servePreview();
      const server = await startTestServer({ mailer: inbox.mailer, config: { corsOrigins: [preview.url] } });
      await provide({ serverUrl: server.url, previewUrl: preview.url, codesByEmail: inbox.codesByEmail });
      await Promise.all([server.close(), preview.close(), inbox.close()]);
    },
    { scope: 'worker' },
  ],

  /** Each call signs another device in to this test's account, with a code received over SMTP. */
  async openPhone({ browser, backend }, provide) {
    const email = createEmail();
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      const phone = new PhonePage(await context.newPage());
      await phone.page.goto(`${backend.previewUrl}/?server=${backend.serverUrl}`);
      await phone.signIn(email, backend.codesByEmail);
      return phone;
    });
    for (const context of contexts) await context.close();
  },
});
