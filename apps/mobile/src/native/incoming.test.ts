import { clearSharedPayloads, getResolvedSharedPayloadsAsync, getSharedPayloads } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { firstValueFrom } from 'rxjs';

import { fileStore } from './file-store.ts';
import { incomingShares$ } from './incoming-shares.ts';
import { incomingUrls$ } from './links.ts';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'copy' }));
jest.mock('expo-sharing', () => ({
  getSharedPayloads: jest.fn(),
  getResolvedSharedPayloadsAsync: jest.fn(),
  clearSharedPayloads: jest.fn(),
}));
jest.mock('./file-store.ts', () => ({
  fileStore: { cacheDirectoryUri: 'file:///cache', moveFile: jest.fn(async () => {}) },
}));

const LIBRARY_COPY_URI = 'file:///shared/my%20log.csv';

/** Stores a share as expo-sharing does, which also launches the app with its own URL. */
function storeShare(...payloads: object[]) {
  (getSharedPayloads as jest.Mock).mockReturnValue(payloads);
  jest.mocked(clearSharedPayloads).mockImplementation(() => void jest.mocked(getSharedPayloads).mockReturnValue([]));
  jest.mocked(Linking.getInitialURL).mockResolvedValue('solotracker://expo-sharing');
}

function storeFileShare() {
  if (Platform.OS === 'ios') return storeShare({ shareType: 'file', value: LIBRARY_COPY_URI, mimeType: 'text/csv' });
  storeShare({ shareType: 'file', value: 'content://documents/7', mimeType: 'text/csv' });
  (getResolvedSharedPayloadsAsync as jest.Mock).mockResolvedValue([
    { contentUri: 'file:/shared/my%20log.csv', originalName: 'my log.csv', contentMimeType: 'text/csv' },
  ]);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
});

test('incomingUrls$ emits the URL that launched the app', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue('solotracker://new');

  expect(await firstValueFrom(incomingUrls$)).toBe('solotracker://new');
});

test('incomingUrls$ emits a URL that arrives later', async () => {
  const nextUrl = firstValueFrom(incomingUrls$);

  jest.mocked(Linking.addEventListener).mock.calls[0]?.[1]({ url: 'solotracker://new' });

  expect(await nextUrl).toBe('solotracker://new');
});

test('a shared web address is read as text, without resolving it', async () => {
  storeShare({ shareType: 'text', value: 'Crash' }, { shareType: 'url', value: 'https://example.com' });

  expect(await firstValueFrom(incomingShares$)).toMatchObject({ text: 'Crash\nhttps://example.com', files: [] });
  expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
});

test('a shared text that is a content:// URI stays text', async () => {
  storeShare({ shareType: 'text', value: 'content://documents/7' });

  expect(await firstValueFrom(incomingShares$)).toMatchObject({ text: 'content://documents/7', files: [] });
});

test('a shared file is described by its cache copy', async () => {
  storeFileShare();

  expect(await firstValueFrom(incomingShares$)).toMatchObject({
    text: '',
    files: [{ uri: 'file:///cache/incoming/copy', fileName: 'my log.csv', mimeType: 'text/csv' }],
  });
});

test("a shared file is moved before the library's copy is cleared", async () => {
  storeFileShare();

  await firstValueFrom(incomingShares$);

  expect(fileStore.moveFile).toHaveBeenCalledWith(LIBRARY_COPY_URI, 'file:///cache/incoming/copy');
  const [moveOrder] = jest.mocked(fileStore.moveFile).mock.invocationCallOrder;
  expect(jest.mocked(clearSharedPayloads).mock.invocationCallOrder[0]).toBeGreaterThan(moveOrder);
});

test('only an Android share may be partial', async () => {
  storeShare({ shareType: 'text', value: 'See the attached log' });

  expect((await firstValueFrom(incomingShares$)).mayBePartial ?? false).toBe(Platform.OS === 'android');
});

test('a share is emitted once', async () => {
  storeShare({ shareType: 'text', value: 'Crash' });
  const onShare = jest.fn();

  const subscription = incomingShares$.subscribe(onShare);
  await new Promise((resolve) => setTimeout(resolve));
  subscription.unsubscribe();

  expect(onShare).toHaveBeenCalledTimes(1);
});

test('a share that the library cannot read is emitted empty', async () => {
  storeShare();
  jest.mocked(getSharedPayloads).mockImplementation(() => {
    throw new Error('SecurityException');
  });

  expect(await firstValueFrom(incomingShares$)).toEqual({ text: '', files: [] });
});
