import { screen } from '@testing-library/react-native';
import { updateStageSettings } from '@tracker/client';
import { insertIssue } from '@tracker/client/test';

import { renderApp } from '../../../test/render-app.tsx';
import {
  enterText,
  findButton,
  openIssue,
  openTab,
  pressButton,
  saveForm,
  setSwitch,
} from '../../../test/user-actions.ts';

async function editStage(stageName: string) {
  await openTab('Settings');
  await pressButton('Stages');
  await pressButton(stageName);
}

beforeEach(() =>
  renderApp(async (store) => {
    await insertIssue(store, { title: 'Crash', stage: 'reported' });
    await insertIssue(store, { title: 'Slow export', stage: 'analysis' });
    await updateStageSettings(store, 'analysis', { isHidden: true });
    await updateStageSettings(store, 'testing', { name: 'QA', isHidden: true });
  }),
);

test('an issue shows the new name of its stage', async () => {
  await editStage('Reported');
  await enterText('Name', 'Inbox');
  await saveForm();

  await openIssue('Crash');

  expect(await screen.findByRole('radio', { name: 'Inbox' })).toBeChecked();
});

test('an empty name restores the built-in one', async () => {
  await editStage('QA');

  await enterText('Name', '');
  await saveForm();

  expect(await findButton('Testing, Hidden')).toBeOnTheScreen();
});

test.each(['Reported', 'Closed'])('%s cannot be hidden', async (stageName) => {
  await editStage(stageName);

  await screen.findByLabelText('Name');
  expect(screen.queryByLabelText('Hide this stage')).toBeNull();
});

test('the stepper passes over hidden stages while skipping is off', async () => {
  await editStage('Data gathering');
  await setSwitch('Hide this stage', true);
  await saveForm();
  await openIssue('Crash');

  await pressButton('Move to Coding');

  expect(await screen.findByText('Moved to Coding')).toBeOnTheScreen();
});

test.each([
  ['Crash', ['Reported', 'Data gathering', 'Coding', 'Closed']],
  ['Slow export', ['Reported', 'Data gathering', 'Analysis', 'Coding', 'Closed']],
])('the stepper of "%s" shows a hidden stage only if the issue is in it', async (title, expected) => {
  await openIssue(title);

  const steps = await screen.findAllByRole('radio');

  expect(steps.map((step) => step.props.accessibilityLabel)).toEqual(expected);
});

test('the stage filter offers a hidden stage only while it has issues', async () => {
  await openTab('Issues');

  await pressButton('Stage filter');

  expect(await screen.findByRole('radio', { name: 'Analysis' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'QA' })).toBeNull();
});
