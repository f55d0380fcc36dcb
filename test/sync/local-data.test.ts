import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import {
  addTextAttachment,
  getDraft,
  getSettings,
  getStoredFileUris,
  saveDraft,
  setAllowStageSkip,
  setFeatureEnabled,
  updateIssueKind,
} from '@tracker/client';
import { insertIssue, startWithoutAccount } from '@tracker/client/test';
import { SEED_KIND_IDS } from '@tracker/domain';
import { createEmail, startTestServer } from '@tracker/server/test';
import { filter, firstValueFrom } from 'rxjs';

import { signInDevice, startDevice, syncDevices } from '../support/devices.ts';
import { ignoreInjectedRejections } from '../support/faulty-sqlite-driver.ts';

const server = await startTestServer();
after(() => server.close());
ignoreInjectedRejections();

/** Returns a device that has an issue, a file and a draft without an account, and has then signed in. */
async function signInWithLocalData(email, writeRecords = async () => {}) {
  const device = await startDevice(server);
  const store = await startWithoutAccount(device.sessionManager);
  const issue = await insertIssue(store, { title: 'Local' });
  await addTextAttachment(store, device.services.fileStore, issue.id, { fileName: 'a.log', text: 'a' });
  await saveDraft(store, { kind: 'issue' }, { title: 'Draft' });
  await writeRecords(store);
  await device.sessionManager.signOut({ eraseData: false });
  await device.signIn(email);
  return device;
}

async function getTitles(store) {
  return (await store.findRecords('issues')).map((issue) => issue.title).sort();
}

test("the local records join the account's on every device", async () => {
  const email = createEmail();
  const otherDevice = await signInDevice(server, email);
  await insertIssue(otherDevice.store, { title: 'Account' });
  const device = await signInWithLocalData(email);

  await device.sessionManager.acceptMigration();
  await syncDevices(otherDevice, device, otherDevice);

  for (const { store } of [device, otherDevice]) assert.deepEqual(await getTitles(store), ['Account', 'Local']);
});

/** The local edits are the later ones. Returns the migrated device's store after a sync. */
async function migrateAfterEdits({ editAccount, editLocally }) {
  const email = createEmail();
  const otherDevice = await signInDevice(server, email);
  await editAccount(otherDevice.store);
  const device = await signInWithLocalData(email, editLocally);
  await device.sessionManager.acceptMigration();
  await syncDevices(otherDevice, device);
  return device.store;
}

test("the account's name of a default kind wins", async () => {
  const store = await migrateAfterEdits({
    editAccount: (accountStore) => updateIssueKind(accountStore, SEED_KIND_IDS.bug, { name: 'Account' }),
    editLocally: (localStore) => updateIssueKind(localStore, SEED_KIND_IDS.bug, { name: 'Local' }),
  });

  assert.equal((await store.getRecord('issue_kinds', SEED_KIND_IDS.bug)).name, 'Account');
});

test("the account's value of a setting wins", async () => {
  const store = await migrateAfterEdits({
    editAccount: (accountStore) => setFeatureEnabled(accountStore, 'journal', true),
    editLocally: (localStore) => setFeatureEnabled(localStore, 'journal', false),
  });

  assert.equal((await getSettings(store)).features.journal, true);
});

test('a setting that only the local data changed is kept', async () => {
  const store = await migrateAfterEdits({
    editAccount: (accountStore) => setFeatureEnabled(accountStore, 'journal', false),
    editLocally: (localStore) => setAllowStageSkip(localStore, true),
  });

  assert.equal((await getSettings(store)).allowStageSkip, true);
});

test('declining the migration keeps the local data out of the account', async () => {
  const device = await signInWithLocalData(createEmail());

  await device.sessionManager.declineMigration();

  assert.deepEqual(await getTitles(device.store), []);
  await device.sessionManager.signOut({ eraseData: true });
  assert.deepEqual(await getTitles(await startWithoutAccount(device.sessionManager)), ['Local']);
});

test('the migration leaves no local data behind', async () => {
  const device = await signInWithLocalData(createEmail());

  await device.sessionManager.acceptMigration();

  await device.sessionManager.signOut({ eraseData: false });
  assert.deepEqual(await getTitles(await startWithoutAccount(device.sessionManager)), []);
});

// Only a commit changes what a kill leaves behind.
const COMMIT_PATTERN = /^\s*(COMMIT|REPLACE INTO local_values)/;

test('a kill before any commit of the migration loses nothing', async (context) => {
  let commitIndex = 0;
  for (let isKilled = true; isKilled; commitIndex++) {
    const device = await signInWithLocalData(createEmail());
    let commitCount = 0;
    device.sqlite.beforeStatement = (statement) => {
      if (COMMIT_PATTERN.test(statement) && commitCount++ === commitIndex) device.sqlite.isKilled = true;
    };

    await device.sessionManager.acceptMigration().catch(() => {});
    device.sqlite.beforeStatement = () => {};
    isKilled = device.sqlite.isKilled;
    await device.restart();
    // The first commit stores the user's answer.
    if (commitIndex === 0) await device.sessionManager.acceptMigration();
    await firstValueFrom(device.sessionManager.state$.pipe(filter(({ status }) => status !== 'migrating')));

    assert.deepEqual(await getTitles(device.store), ['Local']);
    assert.deepEqual(await getDraft(device.store, { kind: 'issue' }), { title: 'Draft' });
    assert.equal((await getStoredFileUris(device.store, device.services.fileStore)).size, 1);
    await device.sessionManager.signOut({ eraseData: false });
  }
  context.diagnostic(`${commitIndex - 1} commits`);
});
