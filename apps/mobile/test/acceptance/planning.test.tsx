import { screen } from '@testing-library/react-native';
import { insertIssue, insertRecord, insertVersion, VALID_CODE } from '@tracker/client/test';

import { launchApp, renderApp } from '../render-app.tsx';
import {
  chooseOption,
  enterText,
  findButton,
  openIssue,
  openTab,
  openVersion,
  pickOption,
  pressButton,
} from '../user-actions.ts';

async function openTodoList() {
  await openTab('Projects');
  await openVersion('Tidepool', '1.0');
}

describe('1. Starting empty', () => {
  test('a fresh sign-in shows the empty Projects tab', async () => {
    await launchApp();

    await pressButton('Sign in');
    await enterText('E-mail address', 'developer@example.com');
    await pressButton('Send code');
    await enterText('Code', VALID_CODE);
    await pressButton('Continue');

    expect(await screen.findByText('No projects yet — create your first')).toBeOnTheScreen();
  });
});

describe('2. Adding a version', () => {
  async function addVersion(label: string) {
    await pressButton('Add version');
    await enterText('Label', label);
    await pressButton('Save');
  }

  test('a duplicate label is rejected', async () => {
    await renderApp((store) => insertRecord(store, 'projects', { name: 'Tidepool' }));
    await pressButton('Tidepool');
    await addVersion('1.0');

    await addVersion('1.0');

    expect(await screen.findByText('Label already used')).toBeOnTheScreen();
  });
});

describe('3. Version to-do list', () => {
  async function assignIssueToVersion() {
    await renderApp(async (store) => {
      const { projectId } = await insertVersion(store, { label: '1.0' });
      await insertIssue(store, { projectId, title: 'Crash on launch' });
    });
    await openIssue('Crash on launch');
    await pressButton('Edit issue');
    await pickOption('Version', '1.0');
    await pressButton('Save');
  }

  test('an assigned issue appears in the to-do list', async () => {
    await assignIssueToVersion();

    await openTodoList();

    expect(await findButton('Crash on launch')).toBeOnTheScreen();
  });

  test('an assigned issue counts towards the progress', async () => {
    await assignIssueToVersion();

    await openTodoList();

    expect(await screen.findByText('0 of 1')).toBeOnTheScreen();
  });
});

describe('4. Stage skipping', () => {
  beforeEach(async () => {
    await renderApp((store) => insertIssue(store, { title: 'Crash on launch', stage: 'reported' }));
    await openIssue('Crash on launch');
  });

  test('a move from reported to coding is blocked', async () => {
    await chooseOption('Coding');

    expect(await screen.findByText('Stage skipping is off')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Reported', includeHiddenElements: true })).toBeChecked();
  });

  test('advancing one step moves the issue to data gathering', async () => {
    await pressButton('Move to Data gathering');

    expect(await screen.findByRole('radio', { name: 'Data gathering', checked: true })).toBeOnTheScreen();
  });

  test('advancing one step adds one history entry', async () => {
    await pressButton('Move to Data gathering');

    expect(await screen.findAllByText(/^Moved to/)).toHaveLength(1);
  });
});

describe('5. Closing an issue', () => {
  beforeEach(async () => {
    await renderApp(async (store) => {
      const { projectId, id: versionId } = await insertVersion(store, { label: '1.0' });
      await insertIssue(store, { projectId, versionId, title: 'Crash on launch', stage: 'testing' });
    });
    await openIssue('Crash on launch');
    await pressButton('Close issue');
  });

  test('closing without a resolution is prevented', async () => {
    await pressButton('Save');

    expect(await screen.findByText('Choose a resolution')).toBeOnTheScreen();
  });

  test('choosing "Fixed" closes the issue', async () => {
    await chooseOption('Fixed');
    await pressButton('Save');

    expect(await screen.findByRole('radio', { name: 'Closed', checked: true })).toBeOnTheScreen();
  });

  test("closing updates the version's progress", async () => {
    await chooseOption('Fixed');
    await pressButton('Save');

    await openTodoList();

    expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
  });
});
