import { countUnsyncedRecords, createHttpAuthApi, openSessionManager, type RecordStore } from '@tracker/client';
import { createTestClientServices, getSession } from '@tracker/client/test';

/** Signs in with the real client, writes the records and syncs them. Refuses an account that has projects. */
export async function seedAccount(
  server: { url: string; codesByEmail: Map<string, string> },
  email: string,
  insertRecords: (store: RecordStore) => Promise<void>,
): Promise<void> {
  const sessionManager = await openSessionManager({
    ...createTestClientServices(),
    fetch,
    createAuthApi: createHttpAuthApi,
    serverUrl: server.url,
    deviceName: 'Seed script',
  });
  try {
    const { challengeId } = await sessionManager.requestCode(email);
    await sessionManager.verifyCode(challengeId, server.codesByEmail.get(email.toLowerCase()) ?? '');
    const { store, syncEngine } = getSession(sessionManager);
    await syncEngine.syncNow();
    if ((await store.countRecords('projects')) > 0) throw new Error(`the account ${email} already has projects`);

    await insertRecords(store);
    await syncEngine.syncNow();
    const { pendingCount, rejectedCount } = await countUnsyncedRecords(store);
    if (pendingCount + rejectedCount > 0) throw new Error(`${pendingCount + rejectedCount} records did not sync`);
  } finally {
    await sessionManager.close();
  }
}
