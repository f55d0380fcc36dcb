import { rmSync } from 'node:fs';

import { addFileAttachments, FILE_CHUNK_SIZE, getStoredFileUris } from '@tracker/client';
import { insertIssue, openTestStore } from '@tracker/client/test';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { createNativeError, FakeFile } from '../../test/fake-file-libraries.ts';
import { pickFiles, pickMedia } from './file-pickers.ts';
import { fileStore } from './file-store.ts';
import { viewFile } from './file-viewer.ts';

jest.mock('react-native-blob-util', () => jest.requireActual('../../test/fake-file-libraries.ts').createFakeBlobUtil());
jest.mock('expo-file-system', () => ({
  File: jest.requireActual('../../test/fake-file-libraries.ts').FakeFile,
  FileMode: { ReadOnly: 'r', WriteOnly: 'w' },
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const SOURCE_URI = `${fileStore.cacheDirectoryUri}/r%C3%A9sum%C3%A9%20100%25.log`;
const DIRECTORY_URI = `${fileStore.documentDirectoryUri}/attachments/account`;
const STORED_URI = `${DIRECTORY_URI}/a.txt`;
const STORED_PATH = `${BlobUtil.fs.dirs.DocumentDir}/attachments/account/a.txt`;

afterEach(() => {
  jest.clearAllMocks();
  rmSync(jest.requireMock('react-native-blob-util').rootDirectory, { recursive: true, force: true });
});

function writeFile(uri: string, byteCount: number) {
  return fileStore.writeChunks(uri, [new Uint8Array(byteCount)]);
}

describe('fileStore', () => {
  test('the free space is a number', async () => {
    expect(await fileStore.getFreeByteCount()).toBe(5_000_000_000);
  });

  test('a missing file has no size', async () => {
    expect(await fileStore.getFileSize(STORED_URI)).toBeNull();
  });

  test('a missing directory has no files', async () => {
    expect(await fileStore.listFileNames(DIRECTORY_URI)).toEqual([]);
  });

  describe.each(['copyFile', 'moveFile'] as const)('%s', (method) => {
    test('a percent-encoded source arrives in a new directory', async () => {
      await writeFile(SOURCE_URI, 3);

      await fileStore[method](SOURCE_URI, STORED_URI);

      expect(await fileStore.listFileNames(DIRECTORY_URI)).toEqual(['a.txt']);
    });

    test('an existing destination is replaced', async () => {
      await writeFile(SOURCE_URI, 3);
      await writeFile(STORED_URI, 9);

      await fileStore[method](SOURCE_URI, STORED_URI);

      expect(await fileStore.getFileSize(STORED_URI)).toBe(3);
    });
  });

  test('a content:// source is passed on unchanged', async () => {
    jest.mocked(BlobUtil.fs.cp).mockResolvedValueOnce(true);

    await fileStore.copyFile('content://downloads/raw%3A1', STORED_URI);

    expect(BlobUtil.fs.cp).toHaveBeenCalledWith('content://downloads/raw%3A1', STORED_PATH);
  });

  test('a content:// original is never removed', async () => {
    await fileStore.removePath('content://downloads/1');

    expect(BlobUtil.fs.exists).not.toHaveBeenCalled();
    expect(BlobUtil.fs.unlink).not.toHaveBeenCalled();
  });

  test('removing a missing path succeeds', async () => {
    await expect(fileStore.removePath(DIRECTORY_URI)).resolves.toBeUndefined();
  });

  test("the partial file of a failed copy does not stay among an account's files", async () => {
    const store = await openTestStore();
    const issue = await insertIssue(store);
    await writeFile(SOURCE_URI, 3);
    jest.mocked(BlobUtil.fs.cp).mockImplementationOnce(async (_sourcePath, destinationPath) => {
      await writeFile(`file://${encodeURI(destinationPath)}`, 1);
      throw createNativeError('EUNSPECIFIED');
    });

    const failures = await addFileAttachments(store, fileStore, issue.id, [
      { uri: SOURCE_URI, fileName: null, mimeType: null },
    ]);

    const fileUris = await getStoredFileUris(store, fileStore);
    await store.close();
    expect(failures).toMatchObject([{ error: { code: 'insufficient_storage' } }]);
    expect(fileUris.size).toBe(0);
  });

  test('written bytes are read back in bounded chunks', async () => {
    await fileStore.writeChunks(STORED_URI, [new Uint8Array(FILE_CHUNK_SIZE - 1), Uint8Array.of(1, 2, 3)]);

    const chunks = await Array.fromAsync(fileStore.readChunks(STORED_URI));

    expect(chunks.map((chunk) => chunk.length)).toEqual([FILE_CHUNK_SIZE, 2]);
    expect(chunks[1]).toEqual(Uint8Array.of(2, 3));
  });

  test('a read with a range returns only those bytes', async () => {
    await fileStore.writeChunks(STORED_URI, [Uint8Array.of(1, 2, 3, 4)]);

    const chunks = await Array.fromAsync(fileStore.readChunks(STORED_URI, { offset: 1, length: 2 }));

    expect(chunks).toEqual([Uint8Array.of(2, 3)]);
  });

  test('a read that stops early closes the file', async () => {
    await writeFile(STORED_URI, 2 * FILE_CHUNK_SIZE);
    const iterator = fileStore.readChunks(STORED_URI)[Symbol.asyncIterator]();
    await iterator.next();

    await iterator.return?.();

    expect(FakeFile.openDescriptors.size).toBe(0);
  });
});

describe('viewFile', () => {
  const { openViewer, expectedArguments, noViewerCode } =
    Platform.OS === 'ios'
      ? { openViewer: BlobUtil.ios.openDocument, expectedArguments: [STORED_PATH], noViewerCode: 'EINVAL' }
      : {
          openViewer: BlobUtil.android.actionViewIntent,
          expectedArguments: [STORED_PATH, 'text/plain'],
          noViewerCode: 'ENOAPP',
        };

  test("the platform's viewer gets a plain path", async () => {
    expect(await viewFile(STORED_URI, 'text/plain')).toBe(true);
    expect(openViewer).toHaveBeenCalledWith(...expectedArguments);
  });

  test(`${noViewerCode} resolves with false`, async () => {
    jest.mocked(openViewer).mockRejectedValueOnce(createNativeError(noViewerCode));

    expect(await viewFile(STORED_URI, 'text/plain')).toBe(false);
  });

  test('any other error rejects', async () => {
    jest.mocked(openViewer).mockRejectedValueOnce(createNativeError('EUNSPECIFIED'));

    await expect(viewFile(STORED_URI, 'text/plain')).rejects.toThrow('EUNSPECIFIED');
  });
});

describe.each([
  {
    name: 'pickFiles',
    openPicker: () => pickFiles({ multiple: true }),
    launchPicker: getDocumentAsync as jest.Mock,
    nameField: 'name',
    expectedOptions: { multiple: true, copyToCacheDirectory: true },
  },
  {
    name: 'pickMedia',
    openPicker: pickMedia,
    launchPicker: launchImageLibraryAsync as jest.Mock,
    nameField: 'fileName',
    expectedOptions: { allowsMultipleSelection: true, mediaTypes: ['images', 'videos'], quality: 1 },
  },
])('$name', ({ openPicker, launchPicker, nameField, expectedOptions }) => {
  beforeEach(() => void launchPicker.mockResolvedValue({ canceled: true, assets: null }));

  test('the picker is asked for several files, without their contents', async () => {
    await openPicker();

    expect(launchPicker).toHaveBeenCalledWith(expectedOptions);
  });

  test('a cancel gives no files', async () => {
    expect(await openPicker()).toEqual([]);
  });

  test("a HEIC photo's metadata is passed on", async () => {
    launchPicker.mockResolvedValue({ assets: [{ uri: SOURCE_URI, [nameField]: 'a.HEIC', mimeType: 'image/heic' }] });

    expect(await openPicker()).toEqual([{ uri: SOURCE_URI, fileName: 'a.HEIC', mimeType: 'image/heic' }]);
  });

  test('missing metadata becomes null', async () => {
    launchPicker.mockResolvedValue({ assets: [{ uri: SOURCE_URI }] });

    expect(await openPicker()).toEqual([{ uri: SOURCE_URI, fileName: null, mimeType: null }]);
  });
});
