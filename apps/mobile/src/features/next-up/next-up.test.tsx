import { screen } from '@testing-library/react-native';
import { type RecordStore, setFeatureEnabled } from '@tracker/client';
import { insertIssue, insertVersion } from '@tracker/client/test';

import { renderApp } from '../../../test/render-app.tsx';
import { findTexts, openTab, pressButton } from '../../../test/user-actions.ts';

async function openNextUp(insertFixture?: (store: RecordStore) => Promise<unknown>) {
  await renderApp(insertFixture);
  await openTab('Issues');
  await pressButton('Next up');
}

test.each([
  ['by target date', true, ['Overdue', 'Planned issue', 'No target date', 'Critical issue']],
  ['by priority while versions are off', false, ['Critical issue', 'Planned issue']],
])('lists the issues of all projects %s', async (_description, hasVersions, expectedTexts) => {
  await openNextUp(async (store) => {
    const { projectId, id: versionId } = await insertVersion(store, { targetDate: '2020-01-01' });
    await insertIssue(store, { projectId, versionId, title: 'Planned issue' });
    await insertIssue(store, { title: 'Critical issue', priority: 'critical' });
    await setFeatureEnabled(store, 'versions', hasVersions);
  });

  expect(await findTexts(/^(Overdue|No target date|\w+ issue)$/)).toEqual(expectedTexts);
});

test('says so when no issue is open', async () => {
  await openNextUp();

  expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
});
