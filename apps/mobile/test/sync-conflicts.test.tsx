import { screen } from '@testing-library/react-native';
import { type RecordStore, setFeatureEnabled } from '@tracker/client';
import { insertIssue, insertRecord } from '@tracker/client/test';

import { renderApp } from './render-app.tsx';
import { findButton, openIssue, openTab, pressButton } from './user-actions.ts';

async function insertIssueWithConflict(store: RecordStore, otherText = 'From the tablet') {
  const issue = await insertIssue(store, { title: 'Crash on launch', description: 'From the phone' });
  await insertRecord(store, 'text_conflicts', { recordId: issue.id, text: otherText });
}

async function openConflict(otherText?: string) {
  await renderApp((store) => insertIssueWithConflict(store, otherText));
  await openTab('Settings');
  await pressButton('1 text conflict');
  await pressButton('#1 Crash on launch');
}

test('a conflict shows both texts', async () => {
  await openConflict();

  expect(await screen.findByText('From the phone')).toBeOnTheScreen();
  expect(screen.getByText('From the tablet')).toBeOnTheScreen();
});

test.each([
  ['Keep current text', 'From the phone'],
  ['Keep other text', 'From the tablet'],
  ['Keep both', 'From the phone\n\nFrom the tablet'],
])('"%s" sets the description', async (choice, expected) => {
  await openConflict();

  await pressButton(choice);

  await screen.findByText('No text conflicts');
  await openIssue('Crash on launch');
  await pressButton('Edit issue');
  expect(await screen.findByLabelText('Description')).toHaveDisplayValue(expected);
});

test('"Keep both" is unavailable when the texts together exceed the length limit', async () => {
  await openConflict('x'.repeat(100_000));

  expect(await findButton('Keep both')).toBeDisabled();
  expect(screen.getByText(/^Together they exceed 100,000 characters/)).toBeOnTheScreen();
});

test('"Show all" expands a long text', async () => {
  await openConflict(`${'x'.repeat(1000)} The end`);

  await pressButton('Show all');

  expect(await screen.findByText(/The end$/)).toBeOnTheScreen();
});

test('the conflict of a feature that is off is not counted', async () => {
  await renderApp(async (store) => {
    await insertIssueWithConflict(store);
    const entry = await insertRecord(store, 'journal_entries');
    await insertRecord(store, 'text_conflicts', { recordType: entry.type, recordId: entry.id, field: 'body' });
    await setFeatureEnabled(store, 'journal', false);
  });

  await openTab('Settings');

  expect(await findButton('1 text conflict')).toBeOnTheScreen();
});
