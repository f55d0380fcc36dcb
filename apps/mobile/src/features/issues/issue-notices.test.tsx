import { screen } from '@testing-library/react-native';
import { createIssueNote, type RecordStore } from '@tracker/client';
import { insertIssue, insertRecord, insertVersion } from '@tracker/client/test';

import { renderApp } from '../../../test/render-app.tsx';
import {
  findButton,
  openIssue,
  openTab,
  pickOption,
  pressButton,
  waitUntilAbsent,
} from '../../../test/user-actions.ts';

function insertConflict(store: RecordStore, record: { type: string; id: string }, field: string) {
  return insertRecord(store, 'text_conflicts', {
    recordType: record.type,
    recordId: record.id,
    field,
    text: 'From the tablet',
  });
}

async function insertDescriptionConflict(store: RecordStore) {
  await insertConflict(store, await insertIssue(store, { title: 'Crash' }), 'description');
}

async function insertNoteConflict(store: RecordStore) {
  const issue = await insertIssue(store, { title: 'Crash' });
  await insertConflict(store, await createIssueNote(store, issue.id, 'From the phone'), 'body');
}

test.each([
  ['description', insertDescriptionConflict],
  ['note', insertNoteConflict],
])('Issue Detail leads to the text conflict of its %s', async (_field, insertFixture) => {
  await renderApp(insertFixture);
  await openIssue('Crash');

  await pressButton('Edited on two devices');

  expect(await screen.findByText('From the tablet')).toBeOnTheScreen();
});

test('the Settings tab shows a badge for a text conflict', async () => {
  await renderApp(insertDescriptionConflict);

  expect(await screen.findByLabelText('Settings tab, 1 item to review')).toHaveTextContent(/1/);
});

test('the Settings tab has no badge without a problem', async () => {
  await renderApp();

  expect(screen.getByLabelText('Settings tab')).toHaveTextContent('Settings');
});

test('a fixed issue shows the environment that has its version', async () => {
  await renderApp(async (store) => {
    const { id: versionId, projectId } = await insertVersion(store);
    const { id: buildId } = await insertRecord(store, 'builds', { versionId });
    const { id: environmentId } = await insertRecord(store, 'environments', { projectId });
    await insertRecord(store, 'deployments', { buildId, environmentId });
    await insertIssue(store, { projectId, versionId, title: 'Crash', stage: 'closed', resolution: 'fixed' });
  });
  await openTab('Issues');
  await pickOption('Status filter', 'Closed');

  await pressButton('Crash');

  expect(await screen.findByText('Has the fix')).toBeOnTheScreen();
});

test('"Next up" is one tap from the Issues tab', async () => {
  await renderApp((store) => insertIssue(store, { title: 'Crash', stage: 'coding', priority: 'critical' }));
  await openTab('Issues');

  await pressButton('Next up');

  await waitUntilAbsent('Status filter');
  expect(await findButton('Crash')).toBeOnTheScreen();
});
