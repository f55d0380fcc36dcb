import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createTestClientServices, FakeServer, insertRecord, signIn, startWithoutAccount } from '../../test/index.ts';
import { createTestSessionManager } from '../../test/test-store.ts';
import { deleteRecord, openSessionManager, restoreRecords } from '../index.ts';

const DAY_MS = 86_400_000;

/** The expiry runs unawaited, and the memory driver needs only microtasks for it. */
function waitForExpiry() {
  return new Promise(setImmediate);
}

async function insertDeletedRecord(store, type = 'projects') {
  const { id } = await insertRecord(store, type);
  await deleteRecord(store, type, id);
  await waitForExpiry();
  return id;
}

async function isPurged(store, id) {
  return (await store.findAnyRecordsByIds([id]))[0].purgedAt !== null;
}

async function createSignedInDevice() {
  const server = new FakeServer();
  let serverTime = Date.now();
  const services = {
    ...createTestClientServices(server),
    async fetch(url, init) {
      const response = await server.fetch(url, init);
      response.headers.set('Date', new Date(serverTime).toUTCString());
      return response;
    },
  };
  const { store, syncEngine } = await signIn(await createTestSessionManager(services));

  async function syncAfterDays(dayCount) {
    serverTime += dayCount * DAY_MS;
    await syncEngine.syncNow();
    await waitForExpiry();
  }
  return { store, clock: services.clock, syncAfterDays };
}

for (const { type, dayCount, expected } of [
  { type: 'projects', dayCount: 29.9, expected: false },
  { type: 'projects', dayCount: 30, expected: true },
  { type: 'text_conflicts', dayCount: 30, expected: true },
  { type: 'issue_kinds', dayCount: 30, expected: false },
]) {
  test(`a deleted record of ${type} is ${expected ? 'purged' : 'kept'} after ${dayCount} days`, async () => {
    const { store, syncAfterDays } = await createSignedInDevice();
    const id = await insertDeletedRecord(store, type);
    await syncAfterDays(0);

    await syncAfterDays(dayCount);

    assert.equal(await isPurged(store, id), expected);
  });
}

test('a device clock that is years off expires nothing', async () => {
  const { store, clock, syncAfterDays } = await createSignedInDevice();
  clock.offsetMs = -1000 * DAY_MS;
  const id = await insertDeletedRecord(store);
  await syncAfterDays(0);

  clock.offsetMs = 1000 * DAY_MS;
  await syncAfterDays(1);

  assert.equal(await isPurged(store, id), false);
});

test('deleting a restored record again starts a new period', async () => {
  const { store, syncAfterDays } = await createSignedInDevice();
  const id = await insertDeletedRecord(store);
  await syncAfterDays(0);
  await restoreRecords(store, [id]);
  await deleteRecord(store, 'projects', id);

  await syncAfterDays(40);

  assert.equal(await isPurged(store, id), false);
});

/** Replaces the monotonic clock. Returns a function that advances it and then moves the app to the background. */
function mockUptime({ mock }, services) {
  let uptimeMs = 0;
  mock.method(performance, 'now', () => uptimeMs);
  return async (dayCount) => {
    uptimeMs += dayCount * DAY_MS;
    services.isForeground$.next(false);
    await waitForExpiry();
  };
}

for (const { dayCount, expected } of [
  { dayCount: 29.9, expected: false },
  { dayCount: 30, expected: true },
]) {
  test(`without an account, a deletion is ${expected ? 'purged' : 'kept'} after ${dayCount} days of uptime`, async (context) => {
    const services = createTestClientServices();
    const advanceUptime = mockUptime(context, services);
    const store = await startWithoutAccount(await createTestSessionManager(services));
    await advanceUptime(5);
    const id = await insertDeletedRecord(store);

    await advanceUptime(dayCount);

    assert.equal(await isPurged(store, id), expected);
  });
}

test('without an account, the uptime before a restart counts', async (context) => {
  const services = createTestClientServices();
  const advanceUptime = mockUptime(context, services);
  const previousManager = await openSessionManager(services);
  const id = await insertDeletedRecord(await startWithoutAccount(previousManager));
  await advanceUptime(20);
  await previousManager.close();
  const { store } = (await createTestSessionManager(services)).state$.value.session;

  await advanceUptime(10);

  assert.equal(await isPurged(store, id), true);
});

test('without an account, repeated forward jumps of the device clock expire nothing', async () => {
  const services = createTestClientServices();
  const store = await startWithoutAccount(await createTestSessionManager(services));
  const id = await insertDeletedRecord(store);

  for (let jumpIndex = 0; jumpIndex < 40; jumpIndex++) {
    services.clock.offsetMs += DAY_MS;
    services.isForeground$.next(true);
    await waitForExpiry();
  }

  assert.equal(await isPurged(store, id), false);
});
