import { screen } from '@testing-library/react-native';
import { setFeatureEnabled } from '@tracker/client';
import { insertIssue, insertRecord, insertVersion } from '@tracker/client/test';
import type { Feature } from '@tracker/domain';

import { renderApp } from '../../../test/render-app.tsx';
import {
  enterText,
  findButton,
  openIssue,
  openTab,
  pickOption,
  pressButton,
  setSwitch,
} from '../../../test/user-actions.ts';

const LONG_TEXT = 'x'.repeat(100_001);

async function openIssueEditor(disabledFeature?: Feature) {
  const { services } = await renderApp(async (store) => {
    const { id: versionId, projectId } = await insertVersion(store, { label: '1.0' });
    await insertRecord(store, 'reporters', { name: 'Tester' });
    await insertIssue(store, { projectId, versionId, title: 'Crash', description: 'After a reinstall' });
    if (disabledFeature) await setFeatureEnabled(store, disabledFeature, false);
  });
  await openIssue('Crash');
  await pressButton('Edit issue');
  return services;
}

test('a new issue without any project offers to create one', async () => {
  await renderApp();
  await openTab('Issues');

  await pressButton('New issue');

  expect(await findButton('Create a project')).toBeOnTheScreen();
});

test.each([
  ['right-to-left text with emoji', 'تعطل عند التشغيل 👩‍💻'],
  ['120 characters without a space', 'W'.repeat(120)],
])('a title of %s is shown whole', async (_description, title) => {
  await openIssueEditor();

  await enterText('Title', ` ${title} `);
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});

test.each([
  ['Required', ' '],
  ['Too long: use at most 120 characters', 'W'.repeat(121)],
])('an invalid title shows "%s"', async (expectedMessage, title) => {
  await openIssueEditor();

  await enterText('Title', title);
  await pressButton('Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('saving while versions are off keeps the version', async () => {
  await openIssueEditor('versions');
  await enterText('Title', 'Crash at start');
  await pressButton('Save');

  await openTab('Settings');
  await setSwitch('Versions/Builds', true);
  await openTab('Issues');

  expect(await findButton('Version, 1.0')).toBeOnTheScreen();
});

describe('the reporter', () => {
  async function createReporter(name: string) {
    await pressButton('New reporter');
    await enterText('Name', name);
    await pressButton('Save');
    await findButton(`Reporter, ${name}`);
  }

  test('a picked reporter is saved', async () => {
    await openIssueEditor();

    await pickOption('Reporter', 'Tester');
    await pressButton('Save');

    expect(await findButton('Reporter, Tester, No e-mail address')).toBeOnTheScreen();
  });

  test('a reporter created in the editor is saved', async () => {
    await openIssueEditor();

    await createReporter('Customer');
    await pressButton('Save');

    expect(await findButton('Reporter, Customer, No e-mail address')).toBeOnTheScreen();
  });

  test('creating a reporter keeps the typed title', async () => {
    await openIssueEditor();
    await enterText('Title', 'Crash at start');

    await createReporter('Customer');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Crash at start');
  });
});

describe('a description over 100,000 characters', () => {
  async function saveLongDescription() {
    await enterText('Description', LONG_TEXT);
    await pressButton('Save');
  }

  test('a new issue gets the whole text as a file', async () => {
    const { services } = await renderApp((store) => insertRecord(store, 'projects'));
    await openTab('Issues');
    await pressButton('New issue');
    await enterText('Title', 'Crash');
    await saveLongDescription();

    await pressButton('Attach as a file');
    await pressButton('Crash');

    expect(await findButton('Description.txt, 100 KB')).toBeOnTheScreen();
    expect(await services.fileStore.getFileSize(services.fileStore.getUris()[0])).toBe(LONG_TEXT.length);
  });

  test('an existing issue keeps its saved description beside the file', async () => {
    await openIssueEditor();
    await saveLongDescription();

    await pressButton('Attach as a file');

    expect(await findButton('Description.txt')).toBeOnTheScreen();
    expect(screen.getByText('After a reinstall')).toBeOnTheScreen();
  });

  test('"Keep editing" keeps the text', async () => {
    await openIssueEditor();
    await saveLongDescription();

    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Description')).toHaveDisplayValue(LONG_TEXT);
  });

  test('with attachments off the field states the limit', async () => {
    await openIssueEditor('attachments');

    await saveLongDescription();

    expect(await screen.findByText(`Too long: use at most ${(100_000).toLocaleString()} characters`)).toBeOnTheScreen();
  });
});
