import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildRecord } from '@tracker/domain/test';
import { filter, firstValueFrom } from 'rxjs';
import sql from 'sql-template-tag';

import { createTestClientServices, FakeServer, insertRecord, signIn } from '../../test/index.ts';
import { openSessionManager } from '../index.ts';
import { countUnsyncedRecords } from './sync-queries.ts';

/** Advances mocked time by 10 ms per turn of the event loop. Returns the function that stops it. */
function startSimulatedTime({ mock }) {
  mock.timers.enable({ apis: ['setTimeout', 'setInterval', 'Date'], now: Date.now() });
  mock.method(performance, 'now', () => Date.now());
  let immediate = setImmediate(function advanceTime() {
    mock.timers.tick(10);
    immediate = setImmediate(advanceTime);
  });
  return () => clearImmediate(immediate);
}

/** A synced device on simulated time. `link.fetch` handles its requests, and `requests` lists them. */
async function createDevice(context) {
  const server = new FakeServer();
  const link = { fetch: server.fetch };
  const requests = [];
  function recordRequest(url, init) {
    requests.push({ url, time: Date.now() });
    return link.fetch(url, init);
  }

  const stopSimulatedTime = startSimulatedTime(context);
  const sessionManager = await openSessionManager({ ...createTestClientServices(server), fetch: recordRequest });
  context.after(() => sessionManager.close().finally(stopSimulatedTime));
  const { store, syncEngine } = await signIn(sessionManager);
  await syncEngine.syncNow();
  requests.length = 0;

  async function waitForRequests(requestCount) {
    while (requests.length < requestCount) await new Promise(setImmediate);
  }

  async function syncUntilSuccess() {
    await syncEngine.syncNow();
    await firstValueFrom(syncEngine.observeStatus().pipe(filter(({ failure }) => failure === null)));
  }

  function getRequestGapsInSeconds() {
    return requests.slice(1).map(({ time }, index) => Math.round((time - requests[index].time) / 1000));
  }
  return { server, link, requests, store, syncEngine, waitForRequests, syncUntilSuccess, getRequestGapsInSeconds };
}

function waitUnlessAborted(durationMs, signal) {
  return new Promise((resolve, reject) => {
    setTimeout(resolve, durationMs);
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}

function createSlowFetch(server, bytesPerSecond) {
  return async (url, init) => {
    await waitUnlessAborted((1000 * (init.body?.length ?? 0)) / bytesPerSecond, init.signal);
    const text = await (await server.fetch(url, init)).text();
    await waitUnlessAborted((1000 * text.length) / bytesPerSecond, init.signal);
    return new Response(text);
  };
}

test('the retry delay doubles up to 60 s', async (context) => {
  const device = await createDevice(context);
  device.server.setReachable(false);

  void device.syncEngine.syncNow();
  await device.waitForRequests(9);

  assert.deepEqual(device.getRequestGapsInSeconds(), [1, 2, 4, 8, 16, 32, 60, 60]);
});

test('a successful sync resets the retry delay', async (context) => {
  const device = await createDevice(context);
  device.link.fetch = (url, init) =>
    device.requests.length <= 4 ? Promise.reject(new TypeError()) : device.server.fetch(url, init);
  await device.syncUntilSuccess();
  device.requests.length = 0;

  void device.syncEngine.syncNow();
  await device.waitForRequests(2);

  assert.deepEqual(device.getRequestGapsInSeconds(), [1]);
});

test('no request is sent before Retry-After has passed, whatever triggers a sync', async (context) => {
  const device = await createDevice(context);
  device.link.fetch = async () => new Response('{}', { status: 429, headers: { 'Retry-After': '45' } });

  void device.syncEngine.syncNow().then(() => insertRecord(device.store, 'projects'));
  await device.waitForRequests(2);

  assert.deepEqual(device.getRequestGapsInSeconds(), [45]);
});

function getPullLimits({ requests }) {
  return requests.map(({ url }) => Number(new URL(url).searchParams.get('limit'))).filter(Boolean);
}

function stallFirstRequests({ link, requests, server }, requestCount) {
  link.fetch = (url, init) =>
    requests.length <= requestCount ? waitUnlessAborted(60_000, init.signal) : server.fetch(url, init);
}

test('each timeout halves the batch size', async (context) => {
  const device = await createDevice(context);
  stallFirstRequests(device, 3);

  await device.syncUntilSuccess();

  assert.deepEqual(getPullLimits(device).slice(0, 4), [200, 100, 50, 25]);
});

test('the batch size recovers while full batches arrive quickly', async (context) => {
  const device = await createDevice(context);
  device.server.getChangeLog(device.store.ownerId).push(...Array.from({ length: 400 }, () => buildRecord('projects')));
  stallFirstRequests(device, 3);

  await device.syncUntilSuccess();

  assert.deepEqual(getPullLimits(device).slice(3, 8), [25, 50, 100, 200, 200]);
});

const LONGEST_TEXT = 'x'.repeat(100_000);

test('the longest texts are pushed on a link of 5 kB/s', async (context) => {
  const device = await createDevice(context);
  device.link.fetch = createSlowFetch(device.server, 5000);
  for (let index = 0; index < 5; index++) await insertRecord(device.store, 'projects', { description: LONGEST_TEXT });

  await device.syncUntilSuccess();

  assert.deepEqual(await countUnsyncedRecords(device.store), { pendingCount: 0, rejectedCount: 0 });
});

test('the longest texts are pulled on a link of 5 kB/s', async (context) => {
  const device = await createDevice(context);
  device.link.fetch = createSlowFetch(device.server, 5000);
  const projects = Array.from({ length: 5 }, () => buildRecord('projects', { description: LONGEST_TEXT }));
  device.server.getChangeLog(device.store.ownerId).push(...projects);

  await device.syncUntilSuccess();

  assert.equal(await device.store.countRecords('projects'), 5);
});

test('a pending record behind the push checkpoint is pushed', async (context) => {
  const device = await createDevice(context);
  await device.store.executeSql(sql`UPDATE records SET document = json_set(document, '$.syncState', 'pending')`);

  await device.syncUntilSuccess();

  assert.equal((await countUnsyncedRecords(device.store)).pendingCount, 0);
});
