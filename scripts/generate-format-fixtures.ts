// Writes the fixture of the current stored formats, and leaves those of earlier formats. Needs pg_dump on the PATH.
import { execFileSync } from 'node:child_process';
import { mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import {
  addTextAttachment,
  createBackup,
  deleteRecord,
  type FileStore,
  openSessionManager,
  purgeRecords,
  type RecordStore,
  saveDraft,
  setFeatureEnabled,
  updateIssue,
} from '@tracker/client';
import { getSession, insertIssue, insertRecord } from '@tracker/client/test';
import { startTestServer } from '@tracker/server/test';

import {
  createFixtureServices,
  CURRENT_FIXTURE_NAME,
  FIXTURE_DRAFT,
  FIXTURE_EMAIL,
  FIXTURE_FILE_TEXT,
  FIXTURES_DIRECTORY,
} from '../test/support/format-fixtures.ts';

/** One record of each type, and an edited, a deleted and a purged one. */
async function writeRecords(store: RecordStore, fileStore: FileStore): Promise<void> {
  const { id: reporterId } = await insertRecord(store, 'reporters', { email: 'tester@example.com' });
  const { id: projectId } = await insertRecord(store, 'projects', { description: 'Tide tables, résumé, 同步 😀' });
  const { id: deliverableId } = await insertRecord(store, 'deliverables', { projectId });
  const { id: environmentId } = await insertRecord(store, 'environments', { projectId });
  const { id: versionId } = await insertRecord(store, 'versions', { projectId, targetDate: '2027-03-01' });
  const { id: affectedVersionId } = await insertRecord(store, 'versions', { projectId, label: '0.9' });
  const { id: buildId } = await insertRecord(store, 'builds', { versionId, deliverableIds: [deliverableId] });
  const { id: issueId } = await insertIssue(store, { projectId, versionId, affectedVersionId, reporterId });
  await insertRecord(store, 'dependencies', { projectId, versionSpec: '^57.0.0' });
  await insertRecord(store, 'deployments', { buildId, environmentId });
  await insertRecord(store, 'issue_notes', { issueId });
  await insertRecord(store, 'stage_changes', { issueId });
  await insertRecord(store, 'email_logs', { issueId, reporterId });
  await insertRecord(store, 'journal_entries', { projectId, issueId, body: 'Validate first', category: 'lesson' });
  await insertRecord(store, 'text_conflicts', { recordId: issueId, text: 'Written on another device' });
  await addTextAttachment(store, fileStore, issueId, { fileName: 'crash.log', text: FIXTURE_FILE_TEXT });

  await updateIssue(store, issueId, { description: 'Steps:\n\n1. Open the app', labels: ['startup'] });
  await setFeatureEnabled(store, 'dependencies', false);
  await deleteRecord(store, 'versions', affectedVersionId);
  const { id: purgedId } = await insertIssue(store, { projectId });
  await deleteRecord(store, 'issues', purgedId);
  await purgeRecords(store, [purgedId]);
  await saveDraft(store, FIXTURE_DRAFT.target, FIXTURE_DRAFT.changes);
}

/** Leaves out psql's commands and the session settings, so that any client can run the dump on any PostgreSQL version. */
function dumpDatabaseAsSql(databaseUrl: string): string {
  const dump = execFileSync('pg_dump', ['--column-inserts', '--no-owner', databaseUrl], { encoding: 'utf8' });
  return dump.replace(/^(\\(un)?restrict |SET \w+ = |SELECT pg_catalog\.set_config).*\n/gm, '');
}

const outputDirectory = join(FIXTURES_DIRECTORY, CURRENT_FIXTURE_NAME);
const deviceDirectory = join(outputDirectory, 'device');
rmSync(outputDirectory, { recursive: true, force: true });
mkdirSync(deviceDirectory, { recursive: true });

const server = await startTestServer();
const services = createFixtureServices(server, deviceDirectory);
const sessionManager = await openSessionManager(services);
try {
  const { challengeId } = await sessionManager.requestCode(FIXTURE_EMAIL);
  await sessionManager.verifyCode(challengeId, server.codesByEmail.get(FIXTURE_EMAIL) ?? '');
  const { store, syncEngine } = getSession(sessionManager);
  await writeRecords(store, services.fileStore);
  await syncEngine.syncNow();

  renameSync(fileURLToPath(await createBackup(store, services.fileStore)), join(outputDirectory, 'backup.zip'));
  await services.fileStore.removePath(services.fileStore.cacheDirectoryUri);
  writeFileSync(join(outputDirectory, 'server.sql'), dumpDatabaseAsSql(server.databaseUrl));
  const records = await (await server.signIn(FIXTURE_EMAIL)).pullDocuments();
  writeFileSync(join(outputDirectory, 'records.json'), `${JSON.stringify(records, null, 2)}\n`);
  console.log(`Wrote ${records.length} records to ${outputDirectory}`);
} finally {
  await sessionManager.close();
  await server.close();
}
