import { act, screen, waitFor } from '@testing-library/react-native';
import { addTextAttachment, deleteRecord, type RecordStore, restoreRecords } from '@tracker/client';
import { insertIssue } from '@tracker/client/test';

import { createTestDevice, renderApp } from '../../../test/render-app.tsx';
import {
  findButton,
  openIssue,
  openTab,
  pressButton,
  runRowAction,
  waitUntilAbsent,
  writeRemotely,
} from '../../../test/user-actions.ts';
import { runWithProgressToast } from './progress-toast.ts';

const EMPTY_TITLE = 'Nothing deleted recently';

async function insertDeletedProject(store: RecordStore) {
  const issue = await insertIssue(store, { title: 'Crash' });
  await deleteRecord(store, 'projects', issue.projectId);
  return issue;
}

async function openRecentlyDeleted() {
  await openTab('Settings');
  await pressButton('Recently deleted');
}

/** Deletes a project whose issue has an attachment, through the Projects list. */
async function deleteProjectWithFile() {
  const device = createTestDevice();
  await renderApp(async (store) => {
    const issue = await insertIssue(store, { title: 'Crash' });
    await addTextAttachment(store, device.services.fileStore, issue.id, { fileName: 'crash.log', text: 'TypeError' });
  }, device);
  await runRowAction('Tidepool', 'Delete');
  await pressButton('Delete');
  await screen.findByText('Project deleted');
  await waitUntilAbsent('Tidepool');
  return device;
}

test('Undo brings back the project with its issue and file', async () => {
  await deleteProjectWithFile();

  await pressButton('Undo');

  await openIssue('Crash');
  expect(await findButton('crash.log, 9 bytes')).toBeOnTheScreen();
  expect(screen.queryByText(/Stored on another device/)).toBeNull();
});

test('"Delete permanently" removes the files', async () => {
  const { services } = await deleteProjectWithFile();
  await openRecentlyDeleted();

  await pressButton('Delete Tidepool permanently');
  await pressButton('Delete permanently');

  expect(await screen.findByText(EMPTY_TITLE)).toBeOnTheScreen();
  await waitFor(() => expect(services.fileStore.getUris()).toEqual([]));
});

test("Restore brings back the project's issues", async () => {
  await renderApp(insertDeletedProject);
  await openRecentlyDeleted();

  await pressButton('Restore Tidepool');

  await openTab('Issues');
  expect(await findButton('Crash')).toBeOnTheScreen();
});

test.each([
  ['Delete permanently', EMPTY_TITLE],
  ['Cancel', 'Tidepool'],
])('Empty, then "%s", shows "%s"', async (buttonName, expectedText) => {
  await renderApp(insertDeletedProject);
  await openRecentlyDeleted();

  await pressButton('Empty');
  await pressButton(buttonName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('an issue of a deleted project asks for the project first', async () => {
  await renderApp(async (store) => {
    const issue = await insertIssue(store, { title: 'Crash' });
    await deleteRecord(store, 'issues', issue.id);
    await deleteRecord(store, 'projects', issue.projectId);
  });
  await openRecentlyDeleted();

  await pressButton('Restore #1 Crash');

  expect(await screen.findByText('Restore its project first')).toBeOnTheScreen();
});

test('a restore on another device leaves the list', async () => {
  const device = await renderApp(insertDeletedProject);
  await openRecentlyDeleted();
  await findButton('Restore Tidepool');

  await writeRemotely(device, (store) => restoreRecords(store, [device.fixture.projectId]));

  expect(await screen.findByText(EMPTY_TITLE)).toBeOnTheScreen();
});

test('a slow write shows its label', async () => {
  await renderApp();
  const write = Promise.withResolvers<void>();

  void runWithProgressToast('Deleting…', () => write.promise);

  expect(await screen.findByText('Deleting…')).toBeOnTheScreen();
  await act(async () => write.resolve());
});
