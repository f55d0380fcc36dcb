import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, describe, test } from 'node:test';
import { pathToFileURL } from 'node:url';

import { getDraft, getStoredFileUris, openSessionManager, restoreBackup, updateIssue } from '@tracker/client';
import { createNodeFileStore, getSession, openTestStore } from '@tracker/client/test';
import { startTestServer } from '@tracker/server/test';

import {
  createFixtureServices,
  CURRENT_FIXTURE_NAME,
  FIXTURE_DRAFT,
  FIXTURE_EMAIL,
  FIXTURE_FILE_TEXT,
  FIXTURES_DIRECTORY,
} from '../support/format-fixtures.ts';

const fixtureNames = readdirSync(FIXTURES_DIRECTORY);
const temporaryDirectory = mkdtempSync(join(tmpdir(), 'tracker-formats-'));
after(() => rmSync(temporaryDirectory, { recursive: true }));

/** A later format may add fields. */
function assertRecords(records, expectedRecords) {
  assert.equal(records.length, expectedRecords.length);
  const recordsById = new Map(records.map((record) => [record.id, record]));
  for (const expected of expectedRecords) assert.partialDeepStrictEqual(recordsById.get(expected.id), expected);
}

async function readStoredFiles(store, { fileStore }) {
  return [...(await getStoredFileUris(store, fileStore)).values()].map((uri) => readFileSync(new URL(uri), 'utf8'));
}

async function startFixtureServer(context, fixtureDirectory) {
  const server = await startTestServer({ initialSql: readFileSync(join(fixtureDirectory, 'server.sql'), 'utf8') });
  context.after(() => server.close());
  return { server, serverSession: await server.signIn(FIXTURE_EMAIL) };
}

async function openFixtureDevice(context, fixtureDirectory) {
  const { server, serverSession } = await startFixtureServer(context, fixtureDirectory);
  const deviceDirectory = mkdtempSync(join(temporaryDirectory, 'device-'));
  cpSync(join(fixtureDirectory, 'device'), deviceDirectory, { recursive: true });
  const services = createFixtureServices(server, deviceDirectory);
  // Brings the session's watermark up to the device's, so that the stored replication state is used and not reset.
  await serverSession.pullDocuments();
  await services.keychain.setSecret(JSON.stringify(serverSession));

  const sessionManager = await openSessionManager(services);
  context.after(() => sessionManager.close());
  return { ...getSession(sessionManager), services, serverSession };
}

test('the current formats have a fixture', () => {
  assert.ok(fixtureNames.includes(CURRENT_FIXTURE_NAME), `run \`npm run fixtures\` to add ${CURRENT_FIXTURE_NAME}`);
});

for (const fixtureName of fixtureNames) {
  const fixtureDirectory = join(FIXTURES_DIRECTORY, fixtureName);
  const expectedRecords = JSON.parse(readFileSync(join(fixtureDirectory, 'records.json'), 'utf8'));
  const expectedIds = expectedRecords.map((record) => record.id);

  describe(fixtureName, () => {
    test("the server's database holds every record", async (context) => {
      const { serverSession } = await startFixtureServer(context, fixtureDirectory);

      assertRecords(await serverSession.pullDocuments(), expectedRecords);
    });

    test("the device's data opens whole", async (context) => {
      const { store, services } = await openFixtureDevice(context, fixtureDirectory);

      assertRecords(await store.findAnyRecordsByIds(expectedIds), expectedRecords);
      assert.deepEqual(await readStoredFiles(store, services), [FIXTURE_FILE_TEXT]);
      assert.deepEqual(await getDraft(store, FIXTURE_DRAFT.target), FIXTURE_DRAFT.changes);
    });

    test('the device still syncs with the server', async (context) => {
      const { store, syncEngine, serverSession } = await openFixtureDevice(context, fixtureDirectory);
      const [issue] = await store.findRecords('issues');

      await updateIssue(store, issue.id, { title: 'After the upgrade' });
      await syncEngine.syncNow();

      assert.partialDeepStrictEqual(await serverSession.pullDocuments('issues'), [{ title: 'After the upgrade' }]);
    });

    test('the backup archive restores whole', async (context) => {
      const fileStore = createNodeFileStore(mkdtempSync(join(temporaryDirectory, 'files-')));
      const store = await openTestStore();
      context.after(() => store.close());

      await restoreBackup(store, fileStore, pathToFileURL(join(fixtureDirectory, 'backup.zip')).href);

      const restoredRecords = expectedRecords.map((record) => ({ ...record, ownerId: store.ownerId }));
      assertRecords(await store.findAnyRecordsByIds(expectedIds), restoredRecords);
      assert.deepEqual(await readStoredFiles(store, { fileStore }), [FIXTURE_FILE_TEXT]);
    });
  });
}
