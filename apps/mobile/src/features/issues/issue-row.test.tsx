import { updateIssue } from '@tracker/client';
import { insertIssue, insertRecord } from '@tracker/client/test';
import { SEED_KIND_IDS } from '@tracker/domain';
import BugIcon from 'lucide-react-native/icons/bug';

import { renderApp } from '../../../test/render-app.tsx';
import { findButton, openTab, writeRemotely } from '../../../test/user-actions.ts';

// Each render of a bug's row renders this icon once.
jest.mock('lucide-react-native/icons/bug', () => jest.fn(() => null));

test('a change to one issue renders only its row', async () => {
  const device = await renderApp(async (store) => {
    const fields = { projectId: (await insertRecord(store, 'projects')).id, kindId: SEED_KIND_IDS.bug };
    const oldestIssue = await insertIssue(store, { ...fields, title: 'Crash' });
    for (const title of ['Leak', 'Typo', 'Slow export']) await insertIssue(store, { ...fields, title });
    return oldestIssue;
  });
  await openTab('Issues');
  await findButton('Crash');
  jest.mocked(BugIcon).mockClear();

  await writeRemotely(device, (store) => updateIssue(store, device.fixture.id, { title: 'Crash on launch' }));

  await findButton('Crash on launch');
  expect(BugIcon).toHaveBeenCalledTimes(1);
});
