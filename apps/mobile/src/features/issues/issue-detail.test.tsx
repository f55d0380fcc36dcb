import { screen } from '@testing-library/react-native';
import { deleteRecord, type RecordStore, setFeatureEnabled } from '@tracker/client';
import { insertIssue, insertRecord, insertVersion } from '@tracker/client/test';
import type { Issue } from '@tracker/domain';

import { renderApp } from '../../../test/render-app.tsx';
import {
  chooseMenuItem,
  chooseOption,
  findButton,
  openIssue,
  pressButton,
  queryButton,
  writeRemotely,
} from '../../../test/user-actions.ts';

async function openIssueDetail(
  overrides: Partial<Issue> = {},
  writeRecords?: (store: RecordStore, issue: Issue) => Promise<unknown>,
) {
  const app = await renderApp(async (store) => {
    const { id: versionId, projectId } = await insertVersion(store, { label: '1.0' });
    const { id: reporterId } = await insertRecord(store, 'reporters', { email: 'tester@example.com' });
    const issue = await insertIssue(store, { projectId, versionId, reporterId, title: 'Crash', ...overrides });
    await writeRecords?.(store, issue);
    return issue;
  });
  await openIssue('Crash');
  await screen.findByRole('heading', { name: 'Crash' });
  return app;
}

function findCurrentStage(name: string) {
  return screen.findByRole('radio', { name, checked: true });
}

test("the screen shows the issue's fields", async () => {
  await openIssueDetail({ number: 14, priority: 'critical', description: 'After a reinstall' });

  for (const text of ['#14', 'Bug', 'Critical', 'Reported', '1.0', 'Beta tester', 'After a reinstall'])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test('the project name opens the project', async () => {
  await openIssueDetail();

  await pressButton('Project, Tidepool');

  expect(await findButton('Add version')).toBeOnTheScreen();
});

test("the version chip opens the version's to-do list", async () => {
  await openIssueDetail();

  await pressButton('Version, 1.0');

  expect(await screen.findByText('0 of 1')).toBeOnTheScreen();
});

test('a linked journal entry is listed', async () => {
  await openIssueDetail({}, (store, { id: issueId, projectId }) =>
    insertRecord(store, 'journal_entries', { issueId, projectId, title: 'Test the first launch' }),
  );

  expect(await screen.findByText('Test the first launch')).toBeOnTheScreen();
});

test('a "renumbered" StageChange reads as a renumbering', async () => {
  await openIssueDetail({}, (store, { id: issueId }) =>
    insertRecord(store, 'stage_changes', { issueId, from: 'reported', to: 'reported', note: 'renumbered' }),
  );

  expect(await screen.findByText('Renumbered')).toBeOnTheScreen();
  expect(screen.queryByText(/^Moved to/)).toBeNull();
});

test.each([
  ['attachments', 'Add attachment'],
  ['versions', 'Version'],
  ['journal', 'Add journal entry'],
] as const)('switching off %s hides "%s"', async (feature, buttonName) => {
  await openIssueDetail({}, (store) => setFeatureEnabled(store, feature, false));

  expect(queryButton(buttonName)).toBeNull();
});

test('switching off versions leaves the version out of the e-mail subject', async () => {
  const { services } = await openIssueDetail({}, (store) => setFeatureEnabled(store, 'versions', false));
  services.composeEmail.mockResolvedValue('not_sent');

  await pressButton('E-mail reporter');

  expect(services.composeEmail).toHaveBeenCalledWith(expect.objectContaining({ subject: '[Tidepool] Crash' }));
});

test('"Back" moves one stage back', async () => {
  await openIssueDetail({ stage: 'coding' });

  await pressButton('Back to Analysis');

  expect(await findCurrentStage('Analysis')).toBeOnTheScreen();
});

test('"Turn on skipping" completes a blocked move back', async () => {
  await openIssueDetail({ stage: 'coding' });
  await chooseOption('Reported');

  await pressButton('Turn on skipping');

  expect(await findCurrentStage('Reported')).toBeOnTheScreen();
});

test.each([
  ['Reopen', 'Reported'],
  ['Back to Testing', 'Testing'],
])('"%s" moves a closed issue to %s without its resolution', async (buttonName, expectedStage) => {
  await openIssueDetail({ stage: 'testing' });
  await pressButton('Close issue');
  await chooseOption('Fixed');
  await pressButton('Save');

  await pressButton(buttonName);

  expect(await findCurrentStage(expectedStage)).toBeOnTheScreen();
  expect(screen.queryByText('Fixed')).toBeNull();
});

test('the delete confirmation states the counts', async () => {
  await openIssueDetail({}, (store, { id: issueId }) => insertRecord(store, 'attachments', { issueId }));

  await chooseMenuItem('Issue actions', 'Delete');

  expect(await screen.findByText(/This also deletes 1 attachment\./)).toBeOnTheScreen();
});

test('deleting returns to the list without the issue', async () => {
  await openIssueDetail();

  await chooseMenuItem('Issue actions', 'Delete');
  await pressButton('Delete');

  expect(await screen.findByText('No open issues')).toBeOnTheScreen();
});

test('an issue that another device deleted says so', async () => {
  const app = await openIssueDetail();

  await writeRemotely(app, (store) => deleteRecord(store, 'issues', app.fixture.id));

  expect(await screen.findByText('This issue was deleted')).toBeOnTheScreen();
});
