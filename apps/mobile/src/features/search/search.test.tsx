import { screen } from '@testing-library/react-native';
import { createIssueNote, type RecordStore, setFeatureEnabled } from '@tracker/client';
import { insertIssue, insertRecord } from '@tracker/client/test';

import { renderApp } from '../../../test/render-app.tsx';
import {
  chooseOption,
  enterText,
  findButton,
  openTab,
  pressButton,
  waitUntilAbsent,
} from '../../../test/user-actions.ts';

async function insertFixture(store: RecordStore) {
  const { id: projectId } = await insertRecord(store, 'projects', { name: 'Tidepool', description: 'Uses SQLite' });
  const { id: otherProjectId } = await insertRecord(store, 'projects', { name: 'Logsift' });
  const issue = await insertIssue(store, { projectId, title: 'Crash' });
  await createIssueNote(store, issue.id, 'The Größe column overflows in SQLite');
  await insertRecord(store, 'versions', { projectId, label: '1.2', notes: 'Newer SQLite' });
  await insertRecord(store, 'journal_entries', { title: 'Lessons', body: 'SQLite is enough' });
  await insertRecord(store, 'reporters', { name: 'Tester', notes: 'Knows SQLite' });
  await insertRecord(store, 'dependencies', { projectId, name: 'zod', versionSpec: '^4.1' });
  await insertRecord(store, 'dependencies', { projectId: otherProjectId, name: 'zod', versionSpec: '3.22' });
}

async function searchEverything(query: string, insertRecords = insertFixture) {
  await renderApp(insertRecords);
  await openTab('Issues');
  await enterText('Search issues', query);
  await pressButton('Search everything');
}

test('one query finds records of every type', async () => {
  await searchEverything('sqlite');

  for (const name of ['#1 Crash', 'Tidepool, Project', '1.2', 'Lessons', 'Tester'])
    expect(await findButton(name)).toBeOnTheScreen();
});

test("a library's name lists each project with its version", async () => {
  await searchEverything('zod');

  expect(await findButton('zod, Dependency · Tidepool, ^4.1')).toBeOnTheScreen();
  expect(await findButton('zod, Dependency · Logsift, 3.22')).toBeOnTheScreen();
});

test('the match is highlighted in the excerpt', async () => {
  await searchEverything('grosse');

  expect(await screen.findByText('Größe')).toHaveStyle({ fontWeight: '700' });
});

test('a result opens its record', async () => {
  await searchEverything('overflows');

  await pressButton('#1 Crash');

  expect(await screen.findByRole('heading', { name: 'Crash' })).toBeOnTheScreen();
});

test('a type narrows the results', async () => {
  await searchEverything('sqlite');

  await chooseOption('Journal');

  await waitUntilAbsent('#1 Crash');
  expect(await findButton('Lessons')).toBeOnTheScreen();
});

test('a feature that is off has no results', async () => {
  await searchEverything('zod', async (store) => {
    await insertFixture(store);
    await setFeatureEnabled(store, 'dependencies', false);
  });

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});

test('the Issues list finds an issue by its note', async () => {
  await renderApp(async (store) => {
    await insertFixture(store);
    await insertIssue(store, { title: 'Slow export' });
  });
  await openTab('Issues');

  await enterText('Search issues', 'overflows');

  await waitUntilAbsent('Slow export');
  expect(await findButton('Crash')).toBeOnTheScreen();
});
