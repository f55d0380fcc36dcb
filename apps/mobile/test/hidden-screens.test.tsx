import { act, screen, waitFor } from '@testing-library/react-native';
import {
  deleteRecord,
  type RecordStore,
  setFeatureEnabled,
  updateIssue,
  updateIssueNote,
  updateProject,
  updateVersion,
} from '@tracker/client';
import { insertIssue, insertRecord } from '@tracker/client/test';

import { renderApp, type TestDevice } from './render-app.tsx';
import {
  findButton,
  openIssue,
  openTab,
  openVersion,
  pressButton,
  toggleCheckbox,
  writeRemotely,
} from './user-actions.ts';

const CHECKLIST = '- [ ] Reproduce';
const EXTENDED_CHECKLIST = `${CHECKLIST}\n- [ ] Bisect`;
const THREE_DAYS_MS = 3 * 24 * 60 * 60 * 1000;

async function insertVersion(store: RecordStore) {
  const project = await insertRecord(store, 'projects', { name: 'Tidepool' });
  return insertRecord(store, 'versions', { projectId: project.id, label: '1.0', notes: CHECKLIST });
}

async function renderIssueDetail(description = '') {
  const device = await renderApp((store) => insertIssue(store, { title: 'Crash', description }));
  await openIssue('Crash');
  await findButton('Edit issue');
  return device;
}

/** Resolves once the write has reached `device`, even if no visible screen shows it. */
async function syncRemoteWrite(device: TestDevice, writeRecords: (store: RecordStore) => Promise<unknown>) {
  await writeRemotely(device, async (store) => {
    await writeRecords(store);
    await insertRecord(store, 'reporters', { name: 'Last record' });
  });
  await waitFor(async () => expect(await device.services.sqlite.hasRecordWithText('Last record')).toBe(true));
}

test('a screen in another tab shows a synced edit when its tab opens', async () => {
  const device = await renderIssueDetail();
  await openTab('Journal');
  await syncRemoteWrite(device, (store) => updateIssue(store, device.fixture.id, { description: 'On launch' }));

  await openTab('Issues');

  expect(await screen.findByText('On launch')).toBeOnTheScreen();
});

test('a screen under an editor shows a synced deletion when the editor closes', async () => {
  const device = await renderIssueDetail();
  await pressButton('Edit issue');
  await syncRemoteWrite(device, (store) => deleteRecord(store, 'issues', device.fixture.id));

  await pressButton('Cancel');

  expect(await screen.findByText('This issue was deleted')).toBeOnTheScreen();
});

test('the tab bar counts a conflict that arrived under an editor', async () => {
  const device = await renderIssueDetail('From the phone');
  await pressButton('Edit issue');
  await syncRemoteWrite(device, (store) => insertRecord(store, 'text_conflicts', { recordId: device.fixture.id }));

  await pressButton('Cancel');

  expect(await screen.findByLabelText('Settings tab, 1 item to review')).toBeOnTheScreen();
});

test('a screen is current after a synced setting removes the screen above it in a hidden tab', async () => {
  const device = await renderApp(insertVersion);
  await openVersion('Tidepool', '1.0');
  await openTab('Journal');
  await syncRemoteWrite(device, async (store) => {
    await updateProject(store, device.fixture.projectId, { description: 'A tide table' });
    await setFeatureEnabled(store, 'versions', false);
  });

  await openTab('Projects');

  expect(await screen.findByText('A tide table')).toBeOnTheScreen();
});

describe('a checkbox tapped before its screen shows a synced edit keeps that edit as a conflict', () => {
  async function toggleStaleCheckbox(device: TestDevice, tabTitle: string) {
    await device.services.sqlite.runWhileBlocked(async () => {
      await openTab(tabTitle);
      await toggleCheckbox('Reproduce');
    });
  }

  async function editWhileHidden(device: TestDevice, editText: (store: RecordStore) => Promise<unknown>) {
    await screen.findByText('Reproduce');
    await openTab('Journal');
    await syncRemoteWrite(device, editText);
  }

  test('in a description', async () => {
    const device = await renderIssueDetail(CHECKLIST);
    await editWhileHidden(device, (store) =>
      updateIssue(store, device.fixture.id, { description: EXTENDED_CHECKLIST }),
    );

    await toggleStaleCheckbox(device, 'Issues');

    expect(await screen.findByLabelText('Settings tab, 1 item to review')).toBeOnTheScreen();
  });

  test('in a note', async () => {
    const device = await renderApp(async (store) => {
      const issue = await insertIssue(store, { title: 'Crash' });
      return insertRecord(store, 'issue_notes', { issueId: issue.id, body: CHECKLIST });
    });
    await openIssue('Crash');
    await editWhileHidden(device, (store) => updateIssueNote(store, device.fixture.id, EXTENDED_CHECKLIST));

    await toggleStaleCheckbox(device, 'Issues');

    expect(await screen.findByLabelText('Settings tab, 1 item to review')).toBeOnTheScreen();
  });

  test('in release notes', async () => {
    const device = await renderApp(insertVersion);
    await openVersion('Tidepool', '1.0');
    await editWhileHidden(device, (store) => updateVersion(store, device.fixture.id, { notes: EXTENDED_CHECKLIST }));

    await toggleStaleCheckbox(device, 'Projects');

    expect(await screen.findByLabelText('Settings tab, 1 item to review')).toBeOnTheScreen();
  });
});

test('the time in a stage is current when its screen is focused again', async () => {
  const { services } = await renderIssueDetail();
  await openTab('Journal');
  services.clock.offsetMs = THREE_DAYS_MS;

  await openTab('Issues');

  expect(await screen.findByText('for 3 days')).toBeOnTheScreen();
});

test('the time in a stage is current when the app returns to the foreground', async () => {
  const { services } = await renderIssueDetail();
  await act(async () => services.isForeground$.next(false));
  services.clock.offsetMs = THREE_DAYS_MS;

  await act(async () => services.isForeground$.next(true));

  expect(await screen.findByText('for 3 days')).toBeOnTheScreen();
});
