import { afterEach } from 'node:test';

import type { ClientServices } from '@tracker/client';
import { createEmail, type TestServer } from '@tracker/server/test';

import { TestDevice } from './test-device.ts';

const openDevices: TestDevice[] = [];

afterEach(async () => {
  for (const device of openDevices.splice(0)) await device.sessionManager.close();
});

/** Starts a real client of the real server. It closes after the current test. */
export async function startDevice(server: TestServer, overrides: Partial<ClientServices> = {}) {
  const device = new TestDevice(server, overrides);
  await device.start();
  openDevices.push(device);
  return device;
}

export async function signInDevice(server: TestServer, email: string, overrides: Partial<ClientServices> = {}) {
  const device = await startDevice(server, overrides);
  await device.signIn(email);
  return device;
}

export async function syncDevices(...devices: TestDevice[]) {
  for (const device of devices) {
    device.network.isOnline = true;
    await device.syncEngine.syncNow();
  }
}

/** Also ends each device's live replication, so that nothing is sent until its next sync. */
export async function disconnectDevices(...devices: TestDevice[]) {
  for (const device of devices) {
    device.network.isOnline = false;
    await device.syncEngine.syncNow();
  }
}

export async function signInTwoDevices(server: TestServer, email = createEmail()) {
  return [await signInDevice(server, email), await signInDevice(server, email)] as const;
}

/** Hands the device's next request for `path` to `handleRequest`, which may call `sendRequest` to forward it. */
export function interceptOnce(
  { network }: TestDevice,
  path: string,
  handleRequest: (sendRequest: () => Promise<Response>) => Promise<Response>,
) {
  network.fetch = (url, init) => {
    if (new URL(url).pathname !== path) return fetch(url, init);
    network.fetch = fetch;
    return handleRequest(() => fetch(url, init));
  };
}

/** The server handles the device's next request for `path`, and the response never arrives. */
export function dropNextResponse(device: TestDevice, path: string) {
  interceptOnce(device, path, async (sendRequest) => {
    await sendRequest();
    throw new TypeError('Network request failed');
  });
}
