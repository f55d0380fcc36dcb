import { screen } from '@testing-library/react-native';
import { setFeatureEnabled } from '@tracker/client';
import { insertIssue, insertRecord, insertVersion } from '@tracker/client/test';
import type { Feature } from '@tracker/domain';

import { renderApp } from '../../../test/render-app.tsx';
import {
  enterText,
  findButton,
  findTexts,
  pickOption,
  pressButton,
  runRowAction,
  saveForm,
} from '../../../test/user-actions.ts';

/** Production got 1.0 (1) with the app and the server, then 1.1 (2) with the app. Each version fixes one issue. */
async function openProject(disabledFeature?: Feature) {
  await renderApp(async (store) => {
    const { id: projectId } = await insertRecord(store, 'projects');
    const { id: environmentId } = await insertRecord(store, 'environments', { projectId, name: 'Production' });
    const app = await insertRecord(store, 'deliverables', { projectId, name: 'App' });
    const server = await insertRecord(store, 'deliverables', { projectId, name: 'Server' });
    for (const { label, number, deliverableIds } of [
      { label: '1.0', number: '1', deliverableIds: [app.id, server.id] },
      { label: '1.1', number: '2', deliverableIds: [app.id] },
    ]) {
      const builtAt = `2020-01-0${number}T12:00:00.000Z`;
      const { id: versionId } = await insertVersion(store, { projectId, label });
      const { id: buildId } = await insertRecord(store, 'builds', { versionId, number, builtAt, deliverableIds });
      await insertRecord(store, 'deployments', { buildId, environmentId, deployedAt: builtAt });
      await insertIssue(store, { projectId, versionId, stage: 'closed', resolution: 'fixed' });
    }
    if (disabledFeature) await setFeatureEnabled(store, disabledFeature, false);
  });
  await pressButton('Tidepool');
}

test("an environment's row shows its latest deployment", async () => {
  await openProject();

  expect(await findButton(/^Production, .* · App, 1\.1 \(2\)/)).toBeOnTheScreen();
});

test('an environment shows the latest deployment of each deliverable', async () => {
  await openProject();

  await pressButton('Production');

  expect(await findTexts(/Since/)).toEqual([expect.stringMatching(/^App · /), expect.stringMatching(/^Server · /)]);
});

test('deploying an older build is listed as a rollback', async () => {
  await openProject();
  await pressButton('Production');

  await pressButton('Log deployment');
  await pickOption('Build', '1.0 (1)');
  await saveForm();

  expect(await findButton(/^1\.0 \(1\), Rollback/)).toBeOnTheScreen();
});

test('"Deploy again" starts with the build of its row', async () => {
  await openProject();
  await pressButton('Production');

  await runRowAction('1.0 (1)', 'Deploy again');

  expect(await findButton('Build, 1.0 (1)')).toBeOnTheScreen();
});

test('"Deploy again" can send the build to another environment', async () => {
  await openProject();
  await pressButton('Add environment');
  await enterText('Name', 'Staging');
  await saveForm();
  await pressButton('Production');

  await runRowAction('1.0 (1)', 'Deploy again');
  await pickOption('Environment', 'Staging');
  await saveForm();

  await pressButton('1.0 (1)');
  expect(await findButton('Environment, Staging')).toBeOnTheScreen();
});

test('logging a build deployed as last time takes three taps', async () => {
  await openProject();
  await pressButton('1.1');

  await pressButton('Log build');
  await pressButton('Same as last time');
  await saveForm();

  expect(await findButton('3, Production · App')).toBeOnTheScreen();
});

describe('a fixed issue', () => {
  async function openFixedIssue(versionLabel: string, disabledFeature?: Feature) {
    await openProject(disabledFeature);
    await pressButton(versionLabel);
    await pressButton('Crash on launch');
    await findButton('Add journal entry');
  }

  test.each([
    ['1.0', 'Has the fix'],
    ['1.1', 'In part'],
  ])('of version %s shows Production as "%s"', async (versionLabel, expectedStatus) => {
    await openFixedIssue(versionLabel);

    expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
  });

  test('shows no environments while they are off', async () => {
    await openFixedIssue('1.0', 'environments');

    expect(screen.queryByText('Where the fix is')).toBeNull();
  });
});

test.each([
  ['versions', /History|deploy|1\.1/i],
  ['deliverables', /App|Server/],
] as const)('an environment shows no %s while they are off', async (feature, textPattern) => {
  await openProject(feature);

  await pressButton('Production');
  await screen.findByRole('heading', { name: 'Production' });

  expect(screen.queryByText(textPattern)).toBeNull();
});
