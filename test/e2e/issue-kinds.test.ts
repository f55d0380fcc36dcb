import { expect } from '@playwright/test';

import { test } from './fixtures.ts';

test('dragging the handle of an issue kind reorders the kinds', async ({ openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  await phone.openTab('Settings');
  await phone.pressButton('Issue kinds');
  const { x, bottom } = await page
    .getByLabel('Drag Task')
    .evaluate((handle) => handle.getBoundingClientRect().toJSON());

  await page.getByLabel('Drag Bug').hover();
  await page.mouse.down();
  await page.mouse.move(x + 24, bottom, { steps: 40 });
  await page.mouse.up();

  await expect(page.getByText(/^(Bug|Feature request|Task)$/)).toHaveText(['Feature request', 'Task', 'Bug']);
});
