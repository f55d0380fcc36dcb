import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addTextAttachment, type PickedFile, type RecordStore } from '@tracker/client';
import { createPickedFile, insertIssue, insertRecord } from '@tracker/client/test';

import { createTestDevice, renderApp, type TestDevice } from '../../../test/render-app.tsx';
import {
  chooseMenuItem,
  enterText,
  findButton,
  openIssue,
  openTab,
  pressButton,
  runRowAction,
  setSwitch,
} from '../../../test/user-actions.ts';

let device: TestDevice;
let services: TestDevice['services'];

beforeEach(() => {
  device = createTestDevice();
  services = device.services;
});

async function openIssueWith(insertAttachments?: (store: RecordStore, issueId: string) => Promise<unknown>) {
  await renderApp(async (store) => {
    const { id } = await insertIssue(store, { title: 'Crash on launch' });
    await insertAttachments?.(store, id);
    return id;
  }, device);
  await openIssue('Crash on launch');
}

function addLocalLog(store: RecordStore, issueId: string) {
  return addTextAttachment(store, services.fileStore, issueId, { fileName: 'crash.log', text: 'TypeError' });
}

async function insertRemoteLogs(store: RecordStore, issueId: string, fileCount = 1) {
  for (let number = 1; number <= fileCount; number++)
    await insertRecord(store, 'attachments', { issueId, fileName: `${number}.log`, sizeBytes: 14_000 });
}

async function pickFiles(...filesOverrides: Parameters<typeof createPickedFile>[1][]) {
  services.pickFiles.mockResolvedValue(
    filesOverrides.map((overrides) => createPickedFile(services.fileStore, overrides)),
  );
  await chooseMenuItem('Add attachment', 'Files');
}

describe('adding files', () => {
  test('several files are added at once', async () => {
    await openIssueWith();

    await pickFiles({ fileName: 'crash.log', sizeBytes: 1 }, { fileName: 'report.pdf', sizeBytes: 999_999 });

    expect(await findButton('crash.log, 1 byte')).toBeOnTheScreen();
    expect(await findButton('report.pdf, 1 MB')).toBeOnTheScreen();
  });

  test.each([
    ['photo.heic', 'image-thumbnail'],
    ['demo.mov', 'video-thumbnail'],
  ])('%s shows a thumbnail of the stored file', async (fileName, testId) => {
    await openIssueWith();

    await pickFiles({ fileName });

    expect(await screen.findByTestId(testId)).toHaveProp('source', { uri: services.fileStore.getUris()[0] });
  });

  test('an image that cannot be decoded loses its thumbnail', async () => {
    await openIssueWith();
    await pickFiles({ fileName: 'photo.png' });

    await fireEvent(await screen.findByTestId('image-thumbnail'), 'error');

    expect(screen.queryByTestId('image-thumbnail')).toBeNull();
  });

  test('a full disk shows "Not enough space"', async () => {
    await openIssueWith();
    services.fileStore.capacityByteCount = 150;

    await pickFiles({ sizeBytes: 100 });

    expect(await screen.findByText('Not enough space')).toBeOnTheScreen();
  });

  test('an issue with 20 files opens no picker', async () => {
    await openIssueWith((store, issueId) => insertRemoteLogs(store, issueId, 20));

    await pickFiles({});

    expect(await screen.findByText('Too many files')).toBeOnTheScreen();
    expect(services.pickFiles).not.toHaveBeenCalled();
  });

  test('each refused file is named under its cause', async () => {
    await openIssueWith((store, issueId) => insertRemoteLogs(store, issueId, 19));

    await pickFiles(
      { fileName: 'a.mov', sizeBytes: 100_000_001 },
      { fileName: 'b' },
      { fileName: 'c' },
      { fileName: 'd' },
    );

    expect(await screen.findByText(/^File too large.*: a\.mov\s+Too many files.*: c, d$/s)).toBeOnTheScreen();
  });

  test('files that arrive after Cancel are discarded', async () => {
    const picker = Promise.withResolvers<PickedFile[]>();
    services.pickMedia.mockReturnValue(picker.promise);
    await openIssueWith();
    await chooseMenuItem('Add attachment', 'Photos/Videos');

    await pressButton('Cancel adding files');
    await act(async () => picker.resolve([createPickedFile(services.fileStore)]));

    await waitFor(() => expect(services.fileStore.contentsByUri.size).toBe(0));
  });
});

describe('pasting text', () => {
  beforeEach(async () => {
    await services.clipboard.setText('TypeError');
    await openIssueWith();
    await chooseMenuItem('Add attachment', 'Paste text');
  });

  test("the clipboard's text is saved as a file", async () => {
    await enterText('File name', 'trace.log');
    await pressButton('Save');

    expect(await findButton('trace.log, 9 bytes')).toBeOnTheScreen();
  });

  test('an empty text is refused', async () => {
    await enterText('Text', '');
    await pressButton('Save');

    expect(await screen.findByText('Required')).toBeOnTheScreen();
  });

  test('a failed save keeps the text', async () => {
    services.fileStore.capacityByteCount = 0;

    await pressButton('Save');
    await pressButton('OK');

    expect(await screen.findByLabelText('Text')).toHaveDisplayValue('TypeError');
  });
});

describe('opening', () => {
  test('a tap opens the stored file in the system viewer', async () => {
    await openIssueWith(addLocalLog);

    await pressButton('crash.log');

    expect(services.viewFile).toHaveBeenCalledWith(services.fileStore.getUris()[0], 'text/plain');
  });

  test('a file without a viewer says so', async () => {
    services.viewFile.mockResolvedValue(false);
    await openIssueWith(addLocalLog);

    await pressButton('crash.log');

    expect(await screen.findByText('No app on this device can show this kind of file.')).toBeOnTheScreen();
  });

  test('an absent file is "Stored on another device"', async () => {
    await openIssueWith(insertRemoteLogs);

    await pressButton('1.log, 14 KB · Stored on another device');

    expect(await screen.findByText(/^Files stay on the device where they were added/)).toBeOnTheScreen();
  });

  test('"See all" lists the files beyond the first five', async () => {
    await openIssueWith((store, issueId) => insertRemoteLogs(store, issueId, 6));

    await pressButton('See all attachments');

    expect(await findButton('1.log')).toBeOnTheScreen();
  });

  test('switching attachments off closes their list', async () => {
    await openIssueWith((store, issueId) => insertRemoteLogs(store, issueId, 6));
    await pressButton('See all attachments');

    await openTab('Settings');
    await setSwitch('Attachments', false);
    await openTab('Issues');

    expect(await screen.findByRole('heading', { name: 'Crash on launch' })).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  beforeEach(async () => {
    await openIssueWith(addLocalLog);
    await runRowAction('crash.log', 'Delete');
    await pressButton('Delete');
    await screen.findByText('Add logs, screenshots or videos.');
  });

  test('"Undo" brings the attachment back with its file', async () => {
    await pressButton('Undo');

    expect(await findButton(/^crash\.log, 9 bytes$/)).toBeOnTheScreen();
  });

  test('"Delete permanently" removes the file', async () => {
    await openTab('Settings');
    await pressButton('Recently deleted');

    await pressButton('Delete crash.log permanently');
    await pressButton('Delete permanently');

    await waitFor(() => expect(services.fileStore.getUris()).toEqual([]));
  });
});
