import { screen, waitFor } from '@testing-library/react-native';
import { createIssueNote } from '@tracker/client';
import { insertIssue, insertVersion } from '@tracker/client/test';

import { renderApp } from '../../../test/render-app.tsx';
import {
  chooseOption,
  enterText,
  findButton,
  findTexts,
  openTab,
  pickOption,
  pressButton,
  toggleCheckbox,
} from '../../../test/user-actions.ts';

beforeEach(async () => {
  await renderApp(async (store) => {
    const { projectId } = await insertVersion(store, { label: '1.0' });
    const { id } = await insertIssue(store, { projectId, title: 'Issue A', labels: ['ui'] });
    await createIssueNote(store, id, 'A race');
    await insertIssue(store, { projectId, title: 'Issue B' });
    await insertIssue(store, { title: 'Issue C', labels: ['ui'] });
  });
  await openTab('Issues');
  await pressButton('Select issues');
  await toggleCheckbox('Issue A');
  await toggleCheckbox('Issue B');
});

async function expectListedTitles(expected: string[]) {
  await waitFor(async () => expect((await findTexts(/^Issue [A-C]$/)).sort()).toEqual(expected));
}

test('"Priority" changes the selected issues', async () => {
  await pickOption('Set priority', 'Critical');

  expect(await screen.findAllByRole('button', { name: /Critical priority$/ })).toHaveLength(2);
});

test('"Version" changes the selected issues', async () => {
  await pickOption('Set version', '1.0');

  await pickOption('Version filter', '1.0');
  await expectListedTitles(['Issue A', 'Issue B']);
});

test('"Version" refuses issues of several projects', async () => {
  await pressButton('Select all');

  await pressButton('Set version');

  expect(await screen.findByText('Select issues of one project')).toBeOnTheScreen();
});

test('"Labels" adds a new label to the selected issues', async () => {
  await pressButton('Set labels');
  await enterText('Find or create a label', 'sync');
  await chooseOption('Add “sync”');

  await pickOption('Label filter', 'sync');
  await expectListedTitles(['Issue A', 'Issue B']);
});

test('"Labels" removes a label from the selected issues', async () => {
  await pickOption('Set labels', 'Remove “ui”');

  await pickOption('Label filter', 'ui');
  await expectListedTitles(['Issue C']);
});

test('"Delete" states what it removes', async () => {
  await pressButton('Delete selected issues');

  expect(await screen.findByText('Delete 2 issues?')).toBeOnTheScreen();
  expect(screen.getByText(/This also deletes 1 note\./)).toBeOnTheScreen();
});

test('"Delete" removes the selected issues', async () => {
  await pressButton('Delete selected issues');
  await pressButton('Delete');

  await expectListedTitles(['Issue C']);
});

test('changing the filter clears the selection', async () => {
  await enterText('Search issues', 'C');

  expect(await findButton('Delete selected issues')).toBeDisabled();
});

test('"Done" restores the header of the list', async () => {
  await pressButton('Done');

  expect(await findButton('Sort issues')).toBeOnTheScreen();
});
