import { screen } from '@testing-library/react-native';
import type { RecordStore } from '@tracker/client';
import { insertIssue, insertRecord, insertVersion } from '@tracker/client/test';

import { createTestDevice, renderApp } from './render-app.tsx';
import { findButton, openTab, pressButton } from './user-actions.ts';

/** Opens the sync errors after the server has rejected the records that `insertRecords` returns. */
async function openSyncErrors(...insertRecords: ((store: RecordStore) => Promise<{ id: string }>)[]) {
  const device = createTestDevice();
  await renderApp(async (store) => {
    device.server.setReachable(false);
    for (const insert of insertRecords)
      device.server.rejectionReasons.set((await insert(store)).id, 'Unrecognized key');
    device.server.setReachable(true);
  }, device);
  await openTab('Settings');
  await pressButton(/^\d sync error/);
  return device;
}

function insertProject(store: RecordStore) {
  return insertRecord(store, 'projects', { name: 'Tidepool' });
}

async function insertBuild(store: RecordStore) {
  return insertRecord(store, 'builds', { versionId: (await insertVersion(store)).id });
}

test('a rejected record is listed with its reason', async () => {
  await openSyncErrors(insertIssue);

  expect(await screen.findByText('#1 Crash on launch')).toBeOnTheScreen();
  expect(screen.getByText('Unrecognized key')).toBeOnTheScreen();
});

test.each([
  ['#1 Crash on launch', insertIssue, 'Edit issue'],
  ['Build 1', insertBuild, 'Delete build'],
])('"Open" leads to the screen of %s', async (title, insert, expectedButton) => {
  await openSyncErrors(insert);

  await pressButton(`Open ${title}`);

  expect(await findButton(expectedButton)).toBeOnTheScreen();
});

test.each([
  ['Retry Tidepool', [insertProject]],
  ['Retry all', [insertProject, insertIssue]],
])('"%s" syncs what the server now accepts', async (buttonLabel, insertRecords) => {
  const { server } = await openSyncErrors(...insertRecords);
  server.rejectionReasons.clear();

  await pressButton(buttonLabel);

  expect(await screen.findByText('Up to date', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getByText('No sync errors')).toBeOnTheScreen();
});
