import { act, screen } from '@testing-library/react-native';
import { type RecordStore, saveDraft, updateIssue } from '@tracker/client';
import { insertIssue } from '@tracker/client/test';

import { relaunchApp, renderApp, type TestDevice } from '../../../test/render-app.tsx';
import { enterText, openIssue, openTab, pressButton, saveForm, writeRemotely } from '../../../test/user-actions.ts';

function insertCrash(store: RecordStore) {
  return insertIssue(store, { title: 'Crash', description: 'Saved text' });
}

async function typeDescription() {
  const device = await renderApp(insertCrash);
  await openIssue('Crash');
  await pressButton('Edit issue');
  await enterText('Description', 'Typed text');
  return device;
}

async function leaveEditor(choice: 'Keep draft' | 'Discard') {
  await pressButton('Cancel');
  await pressButton(choice);
}

async function reopenEditorAfterKill(device: TestDevice) {
  await relaunchApp(device);
  await openIssue('Crash');
  await pressButton('Edit issue');
}

test.each([
  ['a new issue', ['New issue'], 'Title'],
  ['an issue', ['Crash', 'Edit issue'], 'Description'],
  ['a new note', ['Crash', 'Add note'], 'Note'],
])('the text of %s survives Back', async (_editor, buttonNames, fieldLabel) => {
  await renderApp(insertCrash);
  await openTab('Issues');
  for (const buttonName of buttonNames) await pressButton(buttonName);
  await enterText(fieldLabel, 'Typed text');

  await leaveEditor('Keep draft');
  await pressButton(buttonNames.at(-1));

  await screen.findByText('Draft restored');
  expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue('Typed text');
});

test('typed text survives a process that is killed a second later', async () => {
  const device = await typeDescription();
  await act(() => new Promise((resolve) => setTimeout(resolve, 1000)));

  await reopenEditorAfterKill(device);

  expect(await screen.findByDisplayValue('Typed text')).toBeOnTheScreen();
});

test('typed text survives a process that is killed as it enters the background', async () => {
  const device = await typeDescription();
  await act(async () => device.services.isForeground$.next(false));

  await reopenEditorAfterKill(device);

  expect(await screen.findByDisplayValue('Typed text')).toBeOnTheScreen();
});

describe('a draft from an earlier process', () => {
  beforeEach(async () => {
    await renderApp(async (store) => saveDraft(store, await insertCrash(store), { description: 'Typed text' }));
    await openIssue('Crash');
    await pressButton('Edit issue');
    await screen.findByText('Draft restored');
  });

  test('can be saved', async () => {
    await saveForm();

    expect(await screen.findByText('Typed text')).toBeOnTheScreen();
  });

  test('"Discard" returns the form to the saved text', async () => {
    await pressButton('Discard draft');
    await pressButton('Discard');

    expect(await screen.findByLabelText('Description')).toHaveDisplayValue('Saved text');
  });
});

test.each([
  ['Save', saveForm],
  ['Discard', () => leaveEditor('Discard')],
])('%s removes the stored draft', async (_action, closeEditor) => {
  const { services } = await renderApp(insertCrash);
  await openIssue('Crash');
  await pressButton('Add note');
  await enterText('Note', 'Typed text');
  await act(async () => services.isForeground$.next(false));

  await closeEditor();

  await pressButton('Add note');
  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('');
});

describe('saving a draft after a remote edit', () => {
  async function saveDraftAfterRemoteEdit(changes: object) {
    const device = await typeDescription();
    await leaveEditor('Keep draft');
    await writeRemotely(device, (store) => updateIssue(store, device.fixture.id, changes));
    await screen.findByText('Remote text');
    await pressButton('Edit issue');
    await screen.findByText('Draft restored');
    await saveForm();
    await screen.findByText('Typed text');
  }

  test('keeps the remote value of an untouched field', async () => {
    await saveDraftAfterRemoteEdit({ title: 'Remote text' });

    expect(screen.getByRole('heading', { name: 'Remote text' })).toBeOnTheScreen();
  });

  test('keeps the replaced description as a text conflict', async () => {
    await saveDraftAfterRemoteEdit({ description: 'Remote text' });

    await pressButton('Edited on two devices');

    expect(await screen.findByText('Remote text')).toBeOnTheScreen();
  });
});
