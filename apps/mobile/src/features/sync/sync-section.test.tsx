import { openSessionManager } from '@tracker/client';
import { insertIssue, insertRecord, startWithoutAccount } from '@tracker/client/test';

import { createTestDevice, launchApp } from '../../../test/render-app.tsx';
import { findButton, openTab } from '../../../test/user-actions.ts';

test('Settings lists a text conflict without an account', async () => {
  const device = createTestDevice();
  const sessionManager = await openSessionManager(device.services);
  const store = await startWithoutAccount(sessionManager);
  const { id: recordId } = await insertIssue(store);
  await insertRecord(store, 'text_conflicts', { recordType: 'issues', recordId, field: 'description' });
  await sessionManager.close();
  await launchApp(device);

  await openTab('Settings');

  expect(await findButton('1 text conflict')).toBeOnTheScreen();
});
