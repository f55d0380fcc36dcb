import { screen } from '@testing-library/react-native';
import { deleteIssueKind, type RecordStore } from '@tracker/client';
import { insertIssue, insertRecord, insertVersion } from '@tracker/client/test';
import { SEED_KIND_IDS } from '@tracker/domain';

import { renderApp } from '../../../test/render-app.tsx';
import {
  enterText,
  findButton,
  findTexts,
  openTab,
  openVersion,
  pressButton,
  queryButton,
  runRowAction,
  saveForm,
  setSwitch,
} from '../../../test/user-actions.ts';

describe('feature toggles', () => {
  async function switchOff(name: string) {
    await openTab('Settings');
    await setSwitch(name, false);
    await openTab('Projects');
  }

  test.each([
    ['Versions/Builds', 'Add version'],
    ['Environments', 'Add environment'],
    ['Dependencies', 'Add dependency'],
    ['Deliverables', 'Add deliverable'],
    ['Journal', 'Add journal entry'],
  ])('switching %s off removes its section from Project Detail', async (switchName, buttonName) => {
    await renderApp((store) => insertRecord(store, 'projects', { name: 'Tidepool' }));
    await pressButton('Tidepool');
    await findButton(buttonName);

    await switchOff(switchName);
    await findButton('Edit project');

    expect(queryButton(buttonName)).toBeNull();
  });

  test('switching a feature off closes its screen in another tab', async () => {
    await renderApp((store) => insertVersion(store, { label: '1.0' }));
    await openVersion('Tidepool', '1.0');

    await switchOff('Versions/Builds');

    expect(await findButton('Edit project')).toBeOnTheScreen();
  });
});

test('"Reporters" opens the list of reporters', async () => {
  await renderApp((store) => insertRecord(store, 'reporters', { name: 'Beta tester' }));
  await openTab('Settings');

  await pressButton('Reporters');

  expect(await findButton('Beta tester')).toBeOnTheScreen();
});

describe('issue kinds', () => {
  const KIND_NAME_PATTERN = /^(Bug|Feature request|Task|Chore)$/;

  async function openIssueKinds(insertFixture: (store: RecordStore) => Promise<unknown> = insertIssue) {
    await renderApp(insertFixture);
    await openTab('Settings');
    await pressButton('Issue kinds');
  }

  test('a new kind is listed last', async () => {
    await openIssueKinds();

    await pressButton('Add issue kind');
    await enterText('Name', 'Chore');
    await saveForm();

    expect(await findTexts(KIND_NAME_PATTERN)).toEqual(['Bug', 'Feature request', 'Task', 'Chore']);
  });

  test('a renamed kind keeps its issues', async () => {
    await openIssueKinds();

    await pressButton('Bug');
    await enterText('Name', 'Defect');
    await saveForm();

    expect(await findButton('Defect, 1 issue')).toBeOnTheScreen();
  });

  test.each([
    ['Move up', ['Feature request', 'Bug', 'Task']],
    ['Move down', ['Bug', 'Task', 'Feature request']],
  ])('the accessibility action "%s" reorders a kind', async (actionName, expectedNames) => {
    await openIssueKinds();

    await runRowAction('Feature request', actionName);

    expect(await findTexts(KIND_NAME_PATTERN)).toEqual(expectedNames);
  });

  test('a kind that is moved to the top is the default of a new issue', async () => {
    await openIssueKinds();

    await runRowAction('Feature request', 'Move up');
    await openTab('Issues');
    await pressButton('New issue');

    expect(await screen.findByRole('radio', { name: 'Feature request' })).toBeChecked();
  });

  test('an unused kind is deleted', async () => {
    await openIssueKinds();

    await pressButton('Task');
    await pressButton('Delete issue kind');
    await pressButton('Delete');

    expect(await findTexts(KIND_NAME_PATTERN)).toEqual(['Bug', 'Feature request']);
  });

  test('deleting a kind that is in use is blocked', async () => {
    await openIssueKinds();

    await runRowAction('Bug', 'Delete');

    expect(await screen.findByText(/^Some issues still have this kind/)).toBeOnTheScreen();
  });

  test('deleting the last kind is blocked', async () => {
    await openIssueKinds(async (store) => {
      await deleteIssueKind(store, SEED_KIND_IDS.bug);
      await deleteIssueKind(store, SEED_KIND_IDS.featureRequest);
    });

    await runRowAction('Task', 'Delete');

    expect(await screen.findByText('You need at least one issue kind.')).toBeOnTheScreen();
  });
});
