import { join } from 'node:path';

import { createHttpAuthApi } from '@tracker/client';
import {
  BACKUP_FORMAT_VERSION,
  createFileSqliteDriver,
  createNodeFileStore,
  createTestClientServices,
  MIGRATIONS,
} from '@tracker/client/test';
import { SCHEMA_VERSION, type TestServer } from '@tracker/server/test';

export const FIXTURES_DIRECTORY = join(import.meta.dirname, '../sync/fixtures');
export const CURRENT_FIXTURE_NAME = `device-${MIGRATIONS.length}-server-${SCHEMA_VERSION}-backup-${BACKUP_FORMAT_VERSION}`;

export const FIXTURE_EMAIL = 'fixture@example.com';
export const FIXTURE_FILE_TEXT = 'TypeError: config is undefined';
export const FIXTURE_DRAFT = { target: { kind: 'issue' }, changes: { title: 'Unsaved title' } };

// Fixed, because the name of the device's database depends on it.
const SERVER_URL = 'https://sync.example.com';

/** A device whose databases and files are in `deviceDirectory`, and whose requests go to `server`. */
export function createFixtureServices(server: TestServer, deviceDirectory: string) {
  return {
    ...createTestClientServices(),
    sqlite: createFileSqliteDriver(deviceDirectory),
    fileStore: createNodeFileStore(deviceDirectory),
    serverUrl: SERVER_URL,
    fetch: (url: string, init: RequestInit) => fetch(server.url + url.slice(SERVER_URL.length), init),
    createAuthApi: createHttpAuthApi,
  };
}
