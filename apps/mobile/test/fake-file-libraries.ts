import * as nodeFs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { Platform } from 'react-native';

export function createNativeError(code: string) {
  return Object.assign(new Error(code), { code });
}

function assertReplaceable(path: string) {
  if (Platform.OS === 'ios' && nodeFs.existsSync(path)) throw createNativeError('EUNSPECIFIED');
}

/** react-native-blob-util on a temporary directory, with the current platform's behaviour. */
export function createFakeBlobUtil() {
  const rootDirectory = nodeFs.mkdtempSync(join(tmpdir(), 'tracker files '));
  return {
    rootDirectory,
    ios: { openDocument: jest.fn() },
    android: { actionViewIntent: jest.fn() },
    fs: {
      dirs: { DocumentDir: join(rootDirectory, 'documents'), CacheDir: join(rootDirectory, 'cache') },
      df: async () => (Platform.OS === 'ios' ? { free: 5_000_000_000 } : { internal_free: '5000000000' }),
      exists: jest.fn(async (path: string) => nodeFs.existsSync(path)),
      stat: async (path: string) => ({ size: nodeFs.statSync(path).size }),
      ls: async (path: string) => [...nodeFs.readdirSync(path)],
      unlink: jest.fn(async (path: string) => nodeFs.rmSync(path, { recursive: true })),
      async mkdir(path: string) {
        if (nodeFs.existsSync(path)) throw createNativeError('EEXIST');
        nodeFs.mkdirSync(path, { recursive: true });
      },
      cp: jest.fn(async (sourcePath: string, destinationPath: string) => {
        assertReplaceable(destinationPath);
        nodeFs.copyFileSync(sourcePath, destinationPath);
      }),
      async mv(sourcePath: string, destinationPath: string) {
        assertReplaceable(destinationPath);
        nodeFs.renameSync(sourcePath, destinationPath);
      },
    },
  };
}

/** expo-file-system's `File` on real files. */
export class FakeFile {
  static readonly openDescriptors = new Set<number>();
  private readonly path: string;

  constructor(uri: string) {
    this.path = fileURLToPath(uri);
  }

  create() {
    nodeFs.writeFileSync(this.path, '', { flag: 'wx' });
  }

  open(mode: 'r' | 'w') {
    const descriptor = nodeFs.openSync(this.path, mode === 'r' ? nodeFs.constants.O_RDONLY : nodeFs.constants.O_WRONLY);
    FakeFile.openDescriptors.add(descriptor);
    return {
      offset: 0,
      async readBytes(length: number) {
        const bytes = new Uint8Array(length);
        const byteCount = nodeFs.readSync(descriptor, bytes, { position: this.offset });
        this.offset += byteCount;
        return bytes.subarray(0, byteCount);
      },
      writeBytes: async (bytes: Uint8Array) => void nodeFs.writeSync(descriptor, bytes),
      close() {
        nodeFs.closeSync(descriptor);
        FakeFile.openDescriptors.delete(descriptor);
      },
    };
  }
}
