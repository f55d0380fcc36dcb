import { expect } from '@playwright/test';

import { test } from './fixtures.ts';

test.describe('9. Offline sync', () => {
  test('a journal entry that was written offline reaches a second device', async ({ openPhone }) => {
    const firstPhone = await openPhone();
    const secondPhone = await openPhone();
    await firstPhone.waitUntilSynced();
    await firstPhone.page.context().setOffline(true);
    await firstPhone.openTab('Journal');
    await firstPhone.pressButton('New journal entry');
    await firstPhone.enterText('Title', 'Written on a train');
    await firstPhone.pressButton('Save');
    await firstPhone.openTab('Settings');
    await firstPhone.getText('Offline — 1 change pending').waitFor();

    await firstPhone.page.context().setOffline(false);
    await firstPhone.waitUntilSynced();
    await secondPhone.openTab('Settings');
    await secondPhone.pressButton('Sync now');
    await secondPhone.openTab('Journal');

    await expect(secondPhone.getText('Written on a train')).toBeVisible();
  });
});
