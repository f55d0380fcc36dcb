import assert from 'node:assert/strict';

import type { Fetch } from '@tracker/client';
import { RuleViolationError } from '@tracker/domain';
import { createEmail, type TestServer } from '@tracker/server/test';

import { RandomSource } from '../../benchmarks/random-source.ts';
import { pullAllRecords, TestDevice } from '../support/test-device.ts';
import { CommandContext } from './command-context.ts';
import { COMMANDS, createEntity } from './commands.ts';
import { assertInvariants } from './invariants.ts';
import { type EntityType, FIELD_GENERATORS } from './random-fields.ts';
import { WriteHistory } from './write-history.ts';

const STEP_COUNT = 100;
const DROP_PROBABILITY = 0.1;
const HOUR_MS = 3_600_000;
const YEAR_MS = 365 * 24 * HOUR_MS;
const CLOCK_OFFSETS_MS = [0, 5 * HOUR_MS, -9 * HOUR_MS, 4 * YEAR_MS, -20 * YEAR_MS];

interface Simulation {
  server: TestServer;
  devices: TestDevice[];
  random: RandomSource;
  history: WriteHistory;
}

function pickWeighted<Item extends { weight: number }>(random: RandomSource, items: Item[]) {
  return random.pickItem(items.flatMap((item) => Array<Item>(item.weight).fill(item)));
}

function createLossyFetch(random: RandomSource): Fetch {
  return async (url, init) => {
    if (random.getFraction() < DROP_PROBABILITY) throw new TypeError('the request was dropped');
    const response = await fetch(url, init);
    if (random.getFraction() >= DROP_PROBABILITY) return response;
    await response.arrayBuffer();
    throw new TypeError('the response was dropped');
  };
}

async function runCommand(device: TestDevice, { random, history }: Simulation) {
  try {
    await pickWeighted(random, COMMANDS).run(new CommandContext(device.store, random, history));
  } catch (error) {
    if (!(error instanceof RuleViolationError)) throw error;
  }
}

async function restartDevice(device: TestDevice, { history }: Simulation) {
  await device.restart();
  history.observeCommands(device.store);
}

function syncConcurrently(devices: TestDevice[]) {
  for (const device of devices) device.network.isOnline = true;
  return Promise.all(devices.map((device) => device.syncEngine.syncNow()));
}

const STEPS: { weight: number; run(device: TestDevice, simulation: Simulation): unknown }[] = [
  { weight: 70, run: runCommand },
  // Not awaited, so that the following steps run during the sync.
  { weight: 6, run: (device) => void device.syncEngine.syncNow() },
  { weight: 4, run: (_, { devices }) => syncConcurrently(devices) },
  { weight: 10, run: (device) => (device.network.isOnline = !device.network.isOnline) },
  { weight: 4, run: restartDevice },
  { weight: 5, run: (device, { random }) => (device.services.clock.offsetMs = random.pickItem(CLOCK_OFFSETS_MS)) },
  // Expires every access token.
  { weight: 1, run: (_, { server }) => (server.clock.offsetMs += HOUR_MS) },
];

async function createSharedRecords({ devices, random, history }: Simulation) {
  const context = new CommandContext(devices[0].store, random, history);
  for (const type of Object.keys(FIELD_GENERATORS)) await createEntity(context, type as EntityType);
  for (const device of devices) await device.syncEngine.syncNow();
}

async function syncWithoutFaults(devices: TestDevice[]) {
  for (const device of devices) device.network.fetch = fetch;
  // The first round may still meet a dropped response, the second pushes everything, and the third pulls it.
  for (let round = 0; round < 3; round++) await syncConcurrently(devices);
}

/**
 * Runs three devices of a new account through random steps, and throws when a guarantee is broken. `seed` fixes the
 * random choices but not the timing of I/O, so a failing seed may need several runs. Returns the final records.
 */
export async function runSimulation(server: TestServer, seed: number) {
  const email = createEmail();
  const faultRandom = new RandomSource(~seed);
  const devices = Array.from({ length: 3 }, () => new TestDevice(server, {}, () => faultRandom.getFraction()));
  const simulation = { server, devices, random: new RandomSource(seed), history: new WriteHistory() };
  const { random, history } = simulation;

  for (const device of devices) await device.start();
  try {
    for (const device of devices) {
      await device.signIn(email);
      history.observeCommands(device.store);
    }
    await createSharedRecords(simulation);

    for (const device of devices) device.network.fetch = createLossyFetch(faultRandom);
    for (let index = 0; index < STEP_COUNT; index++)
      await pickWeighted(random, STEPS).run(random.pickItem(devices), simulation);
    await syncWithoutFaults(devices);

    const serverRecords = await pullAllRecords(server, email);
    for (const device of devices) {
      assert.partialDeepStrictEqual(await device.getStatus(), { failure: null, pendingCount: 0, rejectedCount: 0 });
      assert.deepEqual(await device.getAllRecords(), serverRecords);
    }
    assertInvariants(serverRecords, history);
    return serverRecords;
  } finally {
    for (const device of devices) await device.kill();
  }
}
