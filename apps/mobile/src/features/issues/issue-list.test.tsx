import { screen, waitFor, within } from '@testing-library/react-native';
import type { RecordStore } from '@tracker/client';
import { insertIssue, insertRecord, insertVersion } from '@tracker/client/test';
import { type Issue, SEED_KIND_IDS } from '@tracker/domain';

import { renderApp } from '../../../test/render-app.tsx';
import {
  chooseMenuItem,
  enterText,
  findButton,
  findTexts,
  openTab,
  pickOption,
  pressButton,
  runRowAction,
} from '../../../test/user-actions.ts';

async function insertIssues(store: RecordStore) {
  const { id: versionId, projectId } = await insertVersion(store, { label: '1.0' });
  const otherProject = await insertRecord(store, 'projects', { name: 'logsift' });
  const issuesByAge: Partial<Issue>[] = [
    { title: 'Typo', number: 1, stage: 'closed', resolution: 'fixed', versionId },
    { title: 'Crash', number: 2, stage: 'coding', priority: 'critical', versionId },
    { title: 'Résumé export', number: 14, kindId: SEED_KIND_IDS.task, priority: 'low' },
    { title: 'Slow parser', number: 3, projectId: otherProject.id },
  ];
  for (const [index, fields] of issuesByAge.entries())
    await insertIssue(store, { projectId, updatedAt: `2026-01-0${index + 1}T00:00:00.000Z`, ...fields });
}

function expectTitles(expectedTitles: string[]) {
  return waitFor(async () =>
    expect(await findTexts(/^(Typo|Crash|Résumé export|Slow parser)$/)).toEqual(expectedTitles),
  );
}

beforeEach(async () => {
  await renderApp(insertIssues);
  await openTab('Issues');
});

test('the list starts with the open issues of all projects, last updated first', async () => {
  await expectTitles(['Slow parser', 'Résumé export', 'Crash']);
});

test('a row describes its issue', async () => {
  const row = within(await findButton('Crash'));

  for (const text of ['Crash', 'Tidepool', '#2 · Bug', 'Coding']) expect(row.getByText(text)).toBeOnTheScreen();
});

test.each([
  [{ Status: 'Closed' }, ['Typo']],
  [{ Project: 'logsift' }, ['Slow parser']],
  [{ Kind: 'Task' }, ['Résumé export']],
  [{ Stage: 'Coding' }, ['Crash']],
  [{ Stage: 'Closed' }, ['Typo']],
  [{ Stage: 'Coding', Status: 'Closed' }, ['Typo']],
  [{ Status: 'Open and closed', Version: '1.0' }, ['Crash', 'Typo']],
  [{ Project: 'Tidepool', Kind: 'Bug', Stage: 'Coding', Version: '1.0' }, ['Crash']],
])('the filters %j list %j', async (optionsByFilter, expectedTitles) => {
  for (const [filterName, option] of Object.entries(optionsByFilter)) await pickOption(`${filterName} filter`, option);

  await expectTitles(expectedTitles);
});

test.each(['resum', '#14'])('the search text %s finds the issue', async (searchText) => {
  await enterText('Search issues', searchText);

  await expectTitles(['Résumé export']);
});

test('"Clear filters" restores the list after a search without results', async () => {
  await pickOption('Kind filter', 'Task');
  await enterText('Search issues', 'crash');

  await pressButton('Clear filters');

  await expectTitles(['Slow parser', 'Résumé export', 'Crash']);
});

test.each([
  ['Priority', ['Crash', 'Slow parser', 'Résumé export']],
  ['Number', ['Résumé export', 'Slow parser', 'Crash']],
])('the sort %s lists %j', async (sortLabel, expectedTitles) => {
  await chooseMenuItem('Sort issues', sortLabel);

  await expectTitles(expectedTitles);
});

describe('row actions', () => {
  test('"Move to" advances the issue', async () => {
    await runRowAction('Crash', 'Move to Testing');

    expect(await findButton(/^Crash, .*, Testing,/)).toBeOnTheScreen();
  });

  test('"Reopen" returns a closed issue to Reported', async () => {
    await pickOption('Status filter', 'Open and closed');

    await runRowAction('Typo', 'Reopen');

    expect(await findButton(/^Typo, .*, Reported,/)).toBeOnTheScreen();
  });

  test('"Edit" opens the editor', async () => {
    await runRowAction('Crash', 'Edit');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Crash');
  });

  test('"Delete" removes the issue', async () => {
    await runRowAction('Crash', 'Delete');
    await pressButton('Delete');

    await expectTitles(['Slow parser', 'Résumé export']);
  });
});

describe('a new issue', () => {
  test('a title alone gets the defaults in the last used project', async () => {
    await pressButton('New issue');
    await enterText('Title', 'Leak');
    await pressButton('Save');

    expect(await findButton('Leak, logsift #4 · Bug, Reported, Normal priority')).toBeOnTheScreen();
  });

  test('the filtered project is the default', async () => {
    await pickOption('Project filter', 'Tidepool');

    await pressButton('New issue');

    expect(await findButton('Project, Tidepool')).toBeOnTheScreen();
  });

  test('choosing another project clears the version', async () => {
    await pressButton('New issue');
    await pickOption('Project', 'Tidepool');
    await pickOption('Version', '1.0');

    await pickOption('Project', 'logsift');
    await pickOption('Project', 'Tidepool');

    expect(await findButton('Version, None')).toBeOnTheScreen();
  });
});
