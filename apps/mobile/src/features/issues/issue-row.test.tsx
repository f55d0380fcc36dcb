import { updateIssue } from '@tracker/client';
import { insertIssue, insertRecord } from '@tracker/client/test';
import ReportedIcon from 'lucide-react-native/icons/inbox';

import { renderApp } from '../../../test/render-app.tsx';
import { findButton, openTab, pressButton, toggleCheckbox, writeRemotely } from '../../../test/user-actions.ts';

// Each render of a reported issue's row renders this icon once.
jest.mock('lucide-react-native/icons/inbox', () => jest.fn(() => null));

async function openIssueList() {
  const device = await renderApp(async (store) => {
    const fields = { projectId: (await insertRecord(store, 'projects')).id };
    const oldestIssue = await insertIssue(store, { ...fields, title: 'Crash' });
    for (const title of ['Leak', 'Typo', 'Slow export']) await insertIssue(store, { ...fields, title });
    return oldestIssue;
  });
  await openTab('Issues');
  await findButton('Crash');
  return device;
}

test('a change to one issue renders only its row', async () => {
  const device = await openIssueList();
  jest.mocked(ReportedIcon).mockClear();

  await writeRemotely(device, (store) => updateIssue(store, device.fixture.id, { title: 'Crash on launch' }));

  await findButton('Crash on launch');
  expect(ReportedIcon).toHaveBeenCalledTimes(1);
});

test('selecting an issue renders only its row', async () => {
  await openIssueList();
  await pressButton('Select issues');
  jest.mocked(ReportedIcon).mockClear();

  await toggleCheckbox('Crash');

  expect(ReportedIcon).toHaveBeenCalledTimes(1);
});

test('a change renders no row of a hidden list', async () => {
  const device = await openIssueList();
  await openTab('Projects');
  jest.mocked(ReportedIcon).mockClear();

  await writeRemotely(device, (store) => insertIssue(store, { projectId: device.fixture.projectId }));

  await findButton(/5 open$/);
  expect(ReportedIcon).not.toHaveBeenCalled();
});
