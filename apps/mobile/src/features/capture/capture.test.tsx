import { act, screen, waitFor } from '@testing-library/react-native';
import { type IncomingShare, type RecordStore, setFeatureEnabled } from '@tracker/client';
import { createPickedFile, insertIssue, insertRecord } from '@tracker/client/test';
import { BehaviorSubject } from 'rxjs';

import {
  createTestDevice,
  launchApp,
  relaunchApp,
  renderApp,
  type TestDevice,
  writeOnDevice,
} from '../../../test/render-app.tsx';
import {
  chooseMenuItem,
  enterText,
  findButton,
  findTexts,
  openIssue,
  openTab,
  pressButton,
  saveForm,
} from '../../../test/user-actions.ts';

async function insertFixture(store: RecordStore) {
  await insertRecord(store, 'projects', { name: 'Logsift', createdAt: '2020-01-01T00:00:00.000Z' });
  const { id: projectId } = await insertRecord(store, 'projects', { name: 'Tidepool' });
  await insertRecord(store, 'reporters', { name: 'Tester', email: 'tester@example.com' });
  return insertIssue(store, { projectId, number: 14, title: 'Slow export' });
}

function receiveShare({ services }: TestDevice, share: Partial<IncomingShare>) {
  return act(async () => services.incomingShares$.next({ text: '', files: [], ...share }));
}

function receiveUrl({ services }: TestDevice, url: string) {
  return act(async () => services.incomingUrls$.next(url));
}

test('a new issue takes two taps besides its title', async () => {
  await renderApp(insertFixture);
  await openTab('Issues');

  await pressButton('New issue');
  await enterText('Title', 'Crash');
  await pressButton('Save');

  expect(await findButton('Crash')).toBeOnTheScreen();
});

describe('a share', () => {
  test('prefills the editor with its first line as the title', async () => {
    await receiveShare(await renderApp(insertFixture), { text: 'Crash\nAfter a reinstall' });

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Crash');
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('After a reinstall');
  });

  test('offers to open the issue once it is saved', async () => {
    await receiveShare(await renderApp(insertFixture), { text: 'Crash' });
    await saveForm();

    await pressButton('Open issue');

    expect(await screen.findByRole('heading', { name: 'Crash' })).toBeOnTheScreen();
  });

  test('selects the reporter whose address is in its From line', async () => {
    await receiveShare(await renderApp(insertFixture), { text: 'Crash\nFrom: QA <TESTER@example.com>' });

    expect(await findButton('Reporter, Tester')).toBeOnTheScreen();
  });

  test('offers an unknown sender as a new reporter', async () => {
    await receiveShare(await renderApp(insertFixture), { text: 'Crash\nFrom: Customer <customer@example.com>' });

    await pressButton('Add Customer as the reporter');

    expect(await findButton('Reporter, Customer')).toBeOnTheScreen();
  });

  test('attaches its files on Save', async () => {
    const device = await renderApp(insertFixture);
    await receiveShare(device, { text: 'Crash', files: [createPickedFile(device.services.fileStore)] });

    await saveForm();

    await openIssue('Crash');
    expect(await findButton('crash.log')).toBeOnTheScreen();
  });

  test('leaves no file when it is discarded', async () => {
    const device = await renderApp(insertFixture);
    await receiveShare(device, { files: [createPickedFile(device.services.fileStore)] });
    await screen.findByText('crash.log');

    await pressButton('Cancel');
    await pressButton('Discard');

    await waitFor(() => expect(device.services.fileStore.getUris()).toEqual([]));
  });

  test('warns about its files while attachments are off', async () => {
    const device = await renderApp(async (store) => {
      await insertFixture(store);
      await setFeatureEnabled(store, 'attachments', false);
    });

    await receiveShare(device, { files: [createPickedFile(device.services.fileStore)] });

    expect(await screen.findByText("Attachments are off, so 1 shared file won't be saved.")).toBeOnTheScreen();
  });

  test('that could not be read says so', async () => {
    await receiveShare(await renderApp(insertFixture), {});

    expect(await screen.findByText("Couldn't read what was shared")).toBeOnTheScreen();
  });

  test('that may have lost a file says so', async () => {
    await receiveShare(await renderApp(insertFixture), { text: 'See the attached log', mayBePartial: true });

    expect(await screen.findByText(/^Only the text arrived/)).toBeOnTheScreen();
  });

  test('that may have lost a message says so', async () => {
    const device = await renderApp(insertFixture);

    await receiveShare(device, { files: [createPickedFile(device.services.fileStore)], mayBePartial: true });

    expect(await screen.findByText(/^Only the files arrived/)).toBeOnTheScreen();
  });

  test('closes an open sheet', async () => {
    const device = await renderApp(insertFixture);
    await openTab('Issues');
    await pressButton('Project filter');
    await screen.findByText('All projects');

    await receiveShare(device, { text: 'Crash' });

    await screen.findByDisplayValue('Crash');
    expect(screen.queryAllByText('All projects', { includeHiddenElements: true }).length).toBe(0);
  });

  test('waits until the first project exists', async () => {
    await receiveShare(await renderApp(), { text: 'Crash' });

    await pressButton('Create a project');
    await enterText('Name', 'Tidepool');
    await pressButton('Save');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Crash');
  });

  test('that arrives while signed out opens after a later sign-in', async () => {
    const device = await launchApp();
    await findButton('Sign in');
    await receiveShare(device, { text: 'Crash' });
    await screen.unmount();

    await writeOnDevice(device, insertFixture);
    await launchApp(device);

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Crash');
  });

  test('opens again with its edits after a restart', async () => {
    const device = await renderApp(insertFixture);
    await receiveShare(device, { text: 'Crash' });
    await enterText('Description', 'Typed text');
    await act(async () => device.services.isForeground$.next(false));

    await relaunchApp(device);

    expect(await screen.findByDisplayValue('Typed text')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Crash');
  });
});

describe('shares that arrive while an editor is open', () => {
  beforeEach(async () => {
    const device = await renderApp(insertFixture);
    await openTab('Issues');
    await pressButton('New issue');
    await enterText('Title', 'Typed');
    await receiveShare(device, { text: 'First share' });
    await receiveShare(device, { text: 'Second share' });
  });

  test('leave the typed text', () => {
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Typed');
  });

  test('open in order after that editor closes', async () => {
    await pressButton('Save');
    await screen.findByDisplayValue('First share');
    await pressButton('Save');

    expect(await screen.findByDisplayValue('Second share')).toBeOnTheScreen();
  });
});

describe('a link', () => {
  test('from "Copy link" opens its issue', async () => {
    const device = await renderApp(insertFixture);
    await openIssue('Slow export');
    await chooseMenuItem('Issue actions', 'Copy link');
    await relaunchApp(device);

    await receiveUrl(device, await device.services.clipboard.getText());

    expect(await screen.findByRole('heading', { name: 'Slow export' })).toBeOnTheScreen();
  });

  test('that launches the app opens its issue', async () => {
    const device = createTestDevice();
    await writeOnDevice(device, insertFixture);
    device.services.incomingUrls$ = new BehaviorSubject('solotracker://issue?project=tidepool&number=14');

    await launchApp(device);

    expect(await screen.findByRole('heading', { name: 'Slow export' })).toBeOnTheScreen();
  });

  test('to an unknown issue says so', async () => {
    await receiveUrl(await renderApp(insertFixture), 'solotracker://issue?project=Tidepool&number=99');

    expect(await screen.findByText("Couldn't find that issue")).toBeOnTheScreen();
  });

  test('prefills a new issue in the project that it names', async () => {
    await receiveUrl(await renderApp(insertFixture), 'solotracker://new?project=Logsift&title=Crash');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Crash');
    expect(await findButton('Project, Logsift')).toBeOnTheScreen();
  });

  test('creates no issue by itself', async () => {
    const device = await renderApp(insertFixture);

    await receiveUrl(device, 'solotracker://new?title=Crash');

    await screen.findByDisplayValue('Crash');
    await pressButton('Cancel');
    await pressButton('Discard');
    await openTab('Issues');
    expect(await findTexts(/^(Crash|Slow export)$/)).toEqual(['Slow export']);
  });
});
