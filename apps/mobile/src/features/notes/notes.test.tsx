import { screen } from '@testing-library/react-native';
import { createIssueNote } from '@tracker/client';
import { insertIssue, insertRecord } from '@tracker/client/test';

import { renderApp } from '../../../test/render-app.tsx';
import {
  chooseOption,
  enterText,
  findButton,
  findTexts,
  openIssue,
  pressButton,
  runRowAction,
} from '../../../test/user-actions.ts';

async function openIssueWithNote() {
  await renderApp(async (store) => createIssueNote(store, (await insertIssue(store, { title: 'Crash' })).id, 'A race'));
  await openIssue('Crash');
}

async function saveNote(text: string) {
  await enterText('Note', text);
  await pressButton('Save');
}

test('a new note appears in the history', async () => {
  await openIssueWithNote();

  await pressButton('Add note');
  await saveNote('The lock is taken twice');

  expect(await screen.findByText('The lock is taken twice')).toBeOnTheScreen();
});

test('a blank note is refused', async () => {
  await openIssueWithNote();

  await pressButton('New note');
  await saveNote(' \n');

  expect(await screen.findByText('Required')).toBeOnTheScreen();
});

test('a note can be edited', async () => {
  await openIssueWithNote();

  await pressButton('Note');
  await saveNote('A deadlock');

  expect(await screen.findByText('A deadlock')).toBeOnTheScreen();
  expect(screen.queryByText('A race')).toBeNull();
});

test('a note can be deleted', async () => {
  await openIssueWithNote();

  await runRowAction('Note', 'Delete');
  await pressButton('Delete');

  expect(await screen.findByText('Notes, stage changes and e-mails will appear here.')).toBeOnTheScreen();
});

test('a note over 100,000 characters can become a file', async () => {
  await openIssueWithNote();
  await pressButton('Add note');

  await saveNote('x'.repeat(100_001));
  await pressButton('Attach as a file');

  expect(await findButton('Note.txt, 100 KB')).toBeOnTheScreen();
});

test('the history orders entries of every type newest first', async () => {
  await renderApp(async (store) => {
    const { id: issueId } = await insertIssue(store, { title: 'Crash' });
    await insertRecord(store, 'issue_notes', { issueId, body: 'A race', createdAt: '2027-01-02T00:00:00.000Z' });
    await insertRecord(store, 'stage_changes', { issueId, to: 'coding', at: '2027-01-03T00:00:00.000Z' });
    await insertRecord(store, 'email_logs', { issueId, subject: 'Thanks', sentAt: '2027-01-01T00:00:00.000Z' });
  });

  await openIssue('Crash');

  expect(await findTexts(/^(Note$|Moved to|Thanks)/)).toEqual(['Moved to Coding', 'Note', 'Thanks']);
});

test.each([
  ['the toast', 'Add a note'],
  ['its history entry', 'Moved to Data gathering'],
])('a one-tap advance takes a note through %s', async (_source, buttonName) => {
  await openIssueWithNote();
  await pressButton('Move to Data gathering');

  await pressButton(buttonName);
  await saveNote('Asked for the log');

  expect(await screen.findByText('Asked for the log')).toBeOnTheScreen();
});

test('closing takes a note', async () => {
  await renderApp((store) => insertIssue(store, { title: 'Crash', stage: 'testing' }));
  await openIssue('Crash');
  await pressButton('Close issue');
  await chooseOption('Fixed');

  await saveNote('Released the lock');

  expect(await screen.findByText('Released the lock')).toBeOnTheScreen();
});

test('closing an issue removes the toast of its previous move', async () => {
  await renderApp((store) => insertIssue(store, { title: 'Crash', stage: 'coding' }));
  await openIssue('Crash');
  await pressButton('Move to Testing');
  await screen.findByText('Now in Testing');

  await pressButton('Close issue');
  await chooseOption('Fixed');

  expect(screen.queryByText('Now in Testing')).toBeNull();
});
