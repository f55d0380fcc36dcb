import { fireEvent, screen } from '@testing-library/react-native';
import { type RecordStore, setFeatureEnabled } from '@tracker/client';
import { insertRecord, insertVersion } from '@tracker/client/test';

import { renderApp } from '../../../test/render-app.tsx';
import {
  enterText,
  findButton,
  openTab,
  openVersion,
  pickDate,
  pickOption,
  pressButton,
  saveForm,
  setSwitch,
  toggleCheckbox,
  writeRemotely,
} from '../../../test/user-actions.ts';

/** Build 88 includes "iOS app" and is deployed to Staging. */
async function insertBuild(store: RecordStore) {
  const { projectId, id: versionId } = await insertVersion(store, { label: '1.0' });
  const deliverable = await insertRecord(store, 'deliverables', { projectId, name: 'iOS app' });
  await insertRecord(store, 'deliverables', { projectId, name: 'widget' });
  const staging = await insertRecord(store, 'environments', { projectId, name: 'Staging' });
  const testFlight = await insertRecord(store, 'environments', { projectId, name: 'TestFlight' });
  const build = await insertRecord(store, 'builds', {
    versionId,
    number: '88',
    builtAt: '2020-01-01T12:00:00.000Z',
    deliverableIds: [deliverable.id],
  });
  const deployment = await insertRecord(store, 'deployments', {
    buildId: build.id,
    environmentId: staging.id,
    deployedAt: build.builtAt,
    note: 'First try',
  });
  return { versionId, buildId: build.id, deploymentId: deployment.id, testFlightId: testFlight.id };
}

async function openBuildEditor(buttonName: string) {
  const device = await renderApp(insertBuild);
  await openVersion('Tidepool', '1.0');
  await pressButton(buttonName);
  await screen.findByLabelText('Build number');
  return device;
}

test('a new build has the next number', async () => {
  await openBuildEditor('Log build');

  expect(screen.getByLabelText('Build number')).toHaveDisplayValue('89');
});

test('a duplicate number is rejected', async () => {
  await openBuildEditor('Add build');

  await enterText('Build number', '88');
  await pressButton('Save');

  expect(await screen.findByText('Build number already used')).toBeOnTheScreen();
});

test('a duplicate number is reported beside its field when a deployment is also removed', async () => {
  const device = await openBuildEditor('88');
  await writeRemotely(device, (store) =>
    insertRecord(store, 'builds', { versionId: device.fixture.versionId, number: '89' }),
  );
  await pressButton('Remove deployment 1');
  await enterText('Build number', '89');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Build number already used');
});

test('a build includes several deliverables', async () => {
  await openBuildEditor('Log build');

  await toggleCheckbox('iOS app');
  await toggleCheckbox('widget');
  await saveForm();

  expect(await findButton('89, iOS app, widget')).toBeOnTheScreen();
});

test('each added deployment starts with an unused environment', async () => {
  await openBuildEditor('Log build');

  await pressButton('Add deployment');
  await pressButton('Add deployment');
  await saveForm();

  expect(await findButton('89, Staging, TestFlight')).toBeOnTheScreen();
});

test('the edited fields of a deployment are saved', async () => {
  await openBuildEditor('88');

  await pickOption('Environment', 'TestFlight');
  await pickDate('Deployed on', '2021-03-02');
  await enterText('Note', 'Phased');
  await saveForm();
  await pressButton('88, TestFlight · iOS app');

  expect(await findButton(/^Deployed on, .*2021/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Phased');
});

test('removing a deployment keeps the values of the next one', async () => {
  await openBuildEditor('88');
  await pressButton('Add deployment');
  await fireEvent.changeText(screen.getAllByLabelText('Note')[1]!, 'Second try');

  await pressButton('Remove deployment 1');
  await saveForm();
  await pressButton('88, TestFlight · iOS app');

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Second try');
});

test('Undo brings back a removed deployment', async () => {
  await openBuildEditor('88');
  await pressButton('Remove deployment 1');
  await saveForm();
  await findButton('88, iOS app');

  await pressButton('Undo');

  expect(await findButton('88, Staging · iOS app')).toBeOnTheScreen();
});

test('a deployment that replaces a removed one starts without its note', async () => {
  await openBuildEditor('88');

  await pressButton('Remove deployment 1');
  await pressButton('Add deployment');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});

test('Cancel asks before discarding an added deployment', async () => {
  await openBuildEditor('88');

  await pressButton('Add deployment');
  await pressButton('Cancel');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('saving keeps a deployment that another device added meanwhile', async () => {
  const device = await openBuildEditor('88');
  const { buildId, testFlightId: environmentId } = device.fixture;
  await writeRemotely(device, (store) => insertRecord(store, 'deployments', { buildId, environmentId }));

  await enterText('Note', 'Phased');
  await saveForm();

  expect(await findButton('88, Staging, TestFlight · iOS app')).toBeOnTheScreen();
});

test("Build Edit shows a conflict in a deployment's note", async () => {
  await renderApp(async (store) => {
    const { deploymentId: recordId } = await insertBuild(store);
    await insertRecord(store, 'text_conflicts', { recordType: 'deployments', recordId, field: 'note', text: 'Phased' });
  });
  await openVersion('Tidepool', '1.0');
  await pressButton('88');

  await pressButton('Edited on two devices');

  expect(await screen.findByText('Phased')).toBeOnTheScreen();
});

test('saving keeps the values of hidden features', async () => {
  await renderApp(async (store) => {
    await insertBuild(store);
    await setFeatureEnabled(store, 'deliverables', false);
    await setFeatureEnabled(store, 'environments', false);
  });
  await openVersion('Tidepool', '1.0');

  await pressButton('88');
  await enterText('Build number', '90');
  await saveForm();
  await openTab('Settings');
  await setSwitch('Deliverables', true);
  await setSwitch('Environments', true);
  await openTab('Projects');

  expect(await findButton('90, Staging · iOS app')).toBeOnTheScreen();
});

test.each([
  ['deliverables', /iOS app|deliverable/i],
  ['environments', /Staging|deploy/i],
] as const)('Build Edit has no %s while they are off', async (feature, textPattern) => {
  await renderApp(async (store) => {
    await insertBuild(store);
    await setFeatureEnabled(store, feature, false);
  });
  await openVersion('Tidepool', '1.0');

  await pressButton('88');
  await screen.findByLabelText('Build number');

  expect(screen.queryByText(textPattern)).toBeNull();
});

test('the first environment can be added from Build Edit', async () => {
  await renderApp((store) => insertVersion(store, { label: '1.0' }));
  await openVersion('Tidepool', '1.0');
  await pressButton('Log build');

  await pressButton('Add an environment');
  await enterText('Name', 'Production');
  await pressButton('Save');
  await pressButton('Add deployment');

  expect(await findButton('Environment, Production')).toBeOnTheScreen();
});

test('a deleted build leaves the list', async () => {
  await openBuildEditor('88');

  await pressButton('Delete build');
  await pressButton('Delete');

  expect(await screen.findByText('No builds logged yet.')).toBeOnTheScreen();
});
