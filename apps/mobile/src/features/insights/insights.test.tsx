import { screen } from '@testing-library/react-native';
import { type RecordStore, setFeatureEnabled } from '@tracker/client';
import { insertIssue, insertRecord, insertVersion } from '@tracker/client/test';

import { renderApp } from '../../../test/render-app.tsx';
import { openVersion, pressButton } from '../../../test/user-actions.ts';

/** One issue was closed after three days in 2020, and another is new. */
async function insertHistory(store: RecordStore) {
  const { projectId, id: versionId } = await insertVersion(store, { label: '1.0', targetDate: '2020-02-01' });
  const { id: issueId } = await insertIssue(store, {
    projectId,
    versionId,
    stage: 'closed',
    resolution: 'fixed',
    createdAt: '2020-01-01T12:00:00.000Z',
    updatedAt: '2020-01-04T12:00:00.000Z',
  });
  await insertRecord(store, 'stage_changes', {
    issueId,
    from: 'reported',
    to: 'closed',
    at: '2020-01-04T12:00:00.000Z',
  });
  await insertIssue(store, { projectId, versionId });
  await insertVersion(store, { projectId, label: '0.8', status: 'released', releasedAt: '2019-12-01' });
  await insertVersion(store, { projectId, label: '0.9', status: 'released', releasedAt: '2019-12-11' });
  return projectId;
}

async function openInsights(insertFixture: (store: RecordStore) => Promise<unknown>) {
  await renderApp(insertFixture);
  await pressButton('Tidepool');
  await pressButton('Insights');
  await screen.findByText('Median time in each stage');
}

describe('the burn-up chart', () => {
  beforeEach(() => renderApp(insertHistory));

  test('has a text alternative', async () => {
    await openVersion('Tidepool', '1.0');

    expect(await screen.findByLabelText(/^Burn-up.*0 of 1 closed.*1 of 1 closed.*1 of 2 closed/)).toBeOnTheScreen();
  });

  test('names the target date', async () => {
    await openVersion('Tidepool', '1.0');

    expect(await screen.findByText(/^Target .*2020/)).toBeOnTheScreen();
  });

  test('is absent from an empty version', async () => {
    await openVersion('Tidepool', '0.9');
    await screen.findByText('No builds logged yet.');

    expect(screen.queryByText('Burn-up')).toBeNull();
  });
});

describe('Insights', () => {
  test.each([
    ['weekly chart', /^Bar chart\. Week of .*: 1 opened, 0 closed\.$/],
    ['stage chart', 'Reported, 3 days'],
    ['release timeline', /^0\.9, .* after 10 days$/],
  ])('the %s has a text alternative', async (_chartName, expectedLabel) => {
    await openInsights(insertHistory);

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('each chart of an empty project says why it is empty', async () => {
    await openInsights((store) => insertRecord(store, 'projects'));

    expect(screen.getAllByText(/^(No issue was opened|Move an issue|Release a version)/)).toHaveLength(3);
  });

  test('has no release timeline while versions are off', async () => {
    await openInsights(async (store) => {
      await insertHistory(store);
      await setFeatureEnabled(store, 'versions', false);
    });

    expect(screen.queryByText('Release timeline')).toBeNull();
  });

  test('the stage chart of a large project includes older issues on request', async () => {
    await openInsights(async (store) => {
      const projectId = await insertHistory(store);
      for (let index = 0; index < 200; index++) await insertIssue(store, { projectId });
    });

    await pressButton('Include all 202 issues');

    expect(await screen.findByLabelText('Reported, 3 days')).toBeOnTheScreen();
  });
});
