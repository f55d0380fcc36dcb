import { expect } from '@playwright/test';

import { test } from './fixtures.ts';
import { addReporter } from './reporter-actions.ts';

test("a reporter's bug goes through the whole release flow", async ({ openPhone }) => {
  const phone = await openPhone();

  await test.step('record the bug', async () => {
    await phone.planVersion('Tidepool', '1.0');
    await phone.pressButton('Add issue');
    await phone.enterText('Title', 'Crash on launch');
    await addReporter(phone, 'Beta tester', 'beta-tester@example.com');
    await phone.pressButton('Save');
  });

  await test.step('fix it', () => phone.fixIssue('Crash on launch'));

  await test.step('release with drafted notes', async () => {
    await phone.pressButton('Release…');
    await phone.pressButton('Release 1.0');
    await expect(phone.getControl('textbox', 'Release notes')).toHaveValue('### Bug\n\n- Crash on launch (#1)');
    await phone.pressButton('Save');
  });

  await test.step('deploy a build', async () => {
    await phone.pressButton('Add an environment');
    await phone.enterText('Name', 'App Store');
    await phone.pressButton('Save');
    await phone.getControl('checkbox', 'App Store').click();
    await phone.pressButton('Save');
  });

  await test.step('tell the reporter', async () => {
    await phone.pressButton('E-mail Beta tester');
    await expect(phone.page.getByRole('dialog')).toContainText(
      /beta-tester@example\.com.*\[Tidepool v1\.0\] Crash on launch/s,
    );
    await phone.pressButton('Send');
    await expect(phone.getText('Everyone has been told')).toBeVisible();
    await phone.pressButton('Next');
  });

  await test.step('write the lesson', async () => {
    await phone.chooseOption('Lesson');
    await phone.pressButton('Save');
    await expect(phone.getControl('button', '1.0 retrospective')).toContainText('Lesson');
  });

  await test.step('find the results on the issue', async () => {
    await expect(phone.getControl('button', '1, App Store')).toBeVisible();
    await phone.pressButton('Crash on launch');
    await expect(phone.getText('Has the fix')).toBeVisible();
    await expect(phone.getText('E-mailed Beta tester')).toBeVisible();
  });
});
