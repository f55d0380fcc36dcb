import { screen, waitFor } from '@testing-library/react-native';
import { deleteRecord } from '@tracker/client';
import { insertIssue, insertRecord, insertVersion } from '@tracker/client/test';

import { renderApp } from '../../../test/render-app.tsx';
import {
  chooseMenuItem,
  enterText,
  findButton,
  findTexts,
  pressButton,
  queryButton,
  runRowAction,
  saveForm,
  writeRemotely,
} from '../../../test/user-actions.ts';

async function openProject() {
  const device = await renderApp((store) => insertRecord(store, 'projects', { name: 'Tidepool' }));
  await pressButton('Tidepool');
  return device;
}

describe('Projects list', () => {
  test('a card summarizes its project', async () => {
    await renderApp(async (store) => {
      const { projectId } = await insertVersion(store, { label: '1.9', status: 'released' });
      await insertVersion(store, { projectId, label: '1.10' });
      await insertIssue(store, { projectId });
    });

    expect(await findButton('Tidepool, version 1.9, 1 open')).toBeOnTheScreen();
  });

  test.each([
    ['Last updated', ['Zebra', 'alpha']],
    ['Name', ['alpha', 'Zebra']],
  ])('sorts by "%s"', async (sortLabel, expectedNames) => {
    await renderApp(async (store) => {
      await insertRecord(store, 'projects', { name: 'alpha', updatedAt: '2020-01-01T00:00:00.000Z' });
      await insertRecord(store, 'projects', { name: 'Zebra' });
    });

    await chooseMenuItem('Sort projects', sortLabel);

    await waitFor(async () => expect(await findTexts(/^(alpha|Zebra)$/)).toEqual(expectedNames));
  });

  test('the search button opens the search', async () => {
    await renderApp();

    await pressButton('Search');

    expect(await screen.findByLabelText('Search everything')).toBeOnTheScreen();
  });

  test('an archived project moves under "Archived"', async () => {
    await renderApp((store) => insertRecord(store, 'projects', { name: 'Tidepool' }));

    await runRowAction('Tidepool', 'Archive');
    await screen.findByText('All your projects are archived');
    await pressButton('Archived');

    expect(await findButton('Tidepool')).toBeOnTheScreen();
  });

  test.each(['👩🏽‍💻 Side project', 'متتبع المشاريع', 'x'.repeat(80)])('shows a new project named %s', async (name) => {
    await renderApp();

    await pressButton('New project');
    await enterText('Name', ` ${name} `);
    await saveForm();

    expect(await findButton(name)).toBeOnTheScreen();
  });
});

describe('Project Detail', () => {
  test('the delete confirmation states the counts', async () => {
    await renderApp(async (store) => {
      const { projectId } = await insertVersion(store);
      await insertIssue(store, { projectId });
      await insertIssue(store, { projectId });
    });
    await pressButton('Tidepool');

    await chooseMenuItem('Project actions', 'Delete');

    expect(await screen.findByText(/This also deletes 1 version, 2 issues\./)).toBeOnTheScreen();
  });

  test('the delete confirmation says where to undo it', async () => {
    await openProject();

    await chooseMenuItem('Project actions', 'Delete');

    expect(await screen.findByText(/for 30 days, under Recently deleted/)).toBeOnTheScreen();
  });

  test('says so when the project was deleted on another device', async () => {
    const device = await openProject();

    await writeRemotely(device, (store) => deleteRecord(store, 'projects', device.fixture.id));

    expect(await screen.findByText('This project was deleted')).toBeOnTheScreen();
  });
});

describe.each([
  { type: 'deliverables', noun: 'deliverable', fieldLabel: 'Kind' },
  { type: 'dependencies', noun: 'dependency', fieldLabel: 'Version' },
  { type: 'environments', noun: 'environment', fieldLabel: 'Description' },
] as const)('the $type of a project', ({ type, noun, fieldLabel }) => {
  async function openProjectWithRows(names: string[]) {
    await renderApp(async (store) => {
      const { id: projectId } = await insertRecord(store, 'projects', { name: 'Tidepool' });
      await store.runTransaction((transaction) =>
        names.map((name) => transaction.insertRecord(type, { projectId, name })),
      );
    });
    await pressButton('Tidepool');
  }

  async function openEditor(name: string) {
    await pressButton(name);
    if (type === 'environments') await pressButton('Edit environment');
  }

  test('the add button creates a row', async () => {
    await openProject();

    await pressButton(`Add ${noun}`);
    await enterText('Name', 'First');
    await saveForm();

    expect(await findButton('First')).toBeOnTheScreen();
  });

  test('a saved edit is shown', async () => {
    await openProjectWithRows(['First']);

    await openEditor('First');
    await enterText(fieldLabel, 'Edited');
    await saveForm();

    expect(await screen.findByText('Edited')).toBeOnTheScreen();
  });

  test('deleting in the editor removes the row', async () => {
    await openProjectWithRows(['First', 'Second']);

    await openEditor('First');
    await pressButton(`Delete ${noun}`);
    await pressButton('Delete');
    await findButton('Second');

    expect(queryButton('First')).toBeNull();
  });

  test('"See all" continues a list of 200 rows', async () => {
    await openProjectWithRows(Array.from({ length: 200 }, (_, index) => `Row ${100 + index}`));

    await pressButton(`See all ${type}`);

    expect(await findButton('Row 106')).toBeOnTheScreen();
  });
});

test.each([
  ['projects', 'description', ['Tidepool']],
  ['versions', 'notes', ['Tidepool', '1.0']],
  ['environments', 'description', ['Tidepool', 'TestFlight']],
  ['environments', 'description', ['Tidepool', 'TestFlight', 'Edit environment']],
  ['deliverables', 'notes', ['Tidepool', 'iOS app']],
  ['journal_entries', 'body', ['Tidepool', 'Last journal entry']],
] as const)(
  'a conflict in one of the %s, in its %s, is shown after pressing %j',
  async (recordType, field, buttonNames) => {
    await renderApp(async (store) => {
      const project = await insertRecord(store, 'projects');
      const record =
        recordType === 'projects' ? project : await insertRecord(store, recordType, { projectId: project.id });
      await insertRecord(store, 'text_conflicts', { recordType, recordId: record.id, field, text: 'Other text' });
    });

    for (const buttonName of buttonNames) await pressButton(buttonName);

    expect(await findButton('Edited on two devices')).toBeOnTheScreen();
  },
);
