import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { buildRecord } from '@tracker/domain/test';

import { createTemporaryDatabase, startServerProcess, startTestServer } from '../test/index.ts';
import { connectDatabase } from './database/database.ts';
import { migrateDatabase } from './database/migrate.ts';

const server = await startTestServer();
after(() => server.close());

const WAIT_OPTIONS = { timeout: 30_000 };

/** Starts a push that has written a project and then waits, until `resumePush`, to write a journal entry. */
async function startBlockedPush(context, serverProcess, session) {
  const client = await server.database.pool.connect();
  await client.query('BEGIN; LOCK TABLE journal_entries IN SHARE MODE');
  const status = serverProcess
    .pushRecords(session.headers, [buildRecord('projects'), buildRecord('journal_entries')])
    .then(
      (response) => response.status,
      () => null,
    );
  const backendId = await context.waitFor(async () => {
    const { rows } = await client.query(
      'SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
    );
    return rows[0].pid;
  }, WAIT_OPTIONS);
  return { status, backendId, resumePush: () => client.release(true) };
}

test('migrations can start concurrently on an empty database', async (context) => {
  const { url, dropDatabase } = await createTemporaryDatabase();
  const databases = await Promise.all(Array.from({ length: 4 }, () => connectDatabase(url)));
  context.after(async () => {
    for (const { pool } of databases) await pool.end();
    await dropDatabase();
  });

  await assert.doesNotReject(Promise.all(databases.map(migrateDatabase)));
});

test('two processes give concurrently pushed issues distinct numbers', async (context) => {
  const processes = await Promise.all([0, 1].map(() => startServerProcess(context, server.databaseUrl)));
  const session = await server.signIn();

  await Promise.all(
    Array.from({ length: 10 }, (_, index) =>
      processes[index % 2].pushRecords(session.headers, [buildRecord('issues')]),
    ),
  );

  const issues = await session.pullDocuments('issues');
  assert.deepEqual(
    issues.map((issue) => issue.number),
    [1, 2, 3, 4, 5, 6, 7, 8, 9, 10],
  );
});

test('SIGTERM lets a running push finish before a clean exit', WAIT_OPTIONS, async (context) => {
  const serverProcess = await startServerProcess(context, server.databaseUrl);
  const { status, resumePush } = await startBlockedPush(context, serverProcess, await server.signIn());

  serverProcess.child.kill('SIGTERM');
  await context.waitFor(() => assert.rejects(fetch(`${serverProcess.url}/health`)), WAIT_OPTIONS);
  resumePush();

  assert.equal(await status, 200);
  assert.deepEqual(await serverProcess.exit, [0, null]);
});

test('SIGKILL during a push leaves exactly the acknowledged records', async (context) => {
  const serverProcess = await startServerProcess(context, server.databaseUrl);
  const session = await server.signIn();
  const acknowledgedRecord = buildRecord('reporters', { ownerId: session.ownerId });
  await serverProcess.pushRecords(session.headers, [acknowledgedRecord]);
  const { resumePush } = await startBlockedPush(context, serverProcess, session);

  serverProcess.child.kill('SIGKILL');
  await serverProcess.exit;
  resumePush();

  // Waits for the owner lock, so the killed transaction has ended.
  await session.pushRecords([]);
  assert.deepEqual(await session.pullDocuments(), [acknowledgedRecord]);
});

test('a process serves pushes again after its database connection drops during one', async (context) => {
  const serverProcess = await startServerProcess(context, server.databaseUrl);
  const session = await server.signIn();
  const { status, backendId, resumePush } = await startBlockedPush(context, serverProcess, session);

  await server.database.pool.query('SELECT pg_terminate_backend($1)', [backendId]);
  assert.equal(await status, 500);
  resumePush();

  assert.equal((await serverProcess.pushRecords(session.headers, [buildRecord('projects')])).status, 200);
});

test('a process serves pushes again after its idle database connections drop', async (context) => {
  const databaseUrl = new URL(server.databaseUrl);
  databaseUrl.searchParams.set('application_name', 'idle_server');
  const serverProcess = await startServerProcess(context, databaseUrl.href);

  await server.database.pool.query(`
    SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'idle_server'`);

  const { headers } = await server.signIn();
  assert.equal((await serverProcess.pushRecords(headers, [buildRecord('projects')])).status, 200);
});
