import { afterEach } from 'node:test';

import {
  type ClientServices,
  createHttpAuthApi,
  type Fetch,
  openSessionManager,
  type SessionManager,
} from '@tracker/client';
import { createTestClientServices, getSession } from '@tracker/client/test';
import { createEmail, type TestServer } from '@tracker/server/test';

const openManagers: SessionManager[] = [];

afterEach(async () => {
  for (const sessionManager of openManagers.splice(0)) await sessionManager.close();
});

/** Signs a real client in to the real server. It closes after the current test. */
export async function signInDevice(server: TestServer, email: string, overrides: Partial<ClientServices> = {}) {
  const network = { isOnline: true };
  const fetchWhenOnline: Fetch = (url, init) =>
    network.isOnline ? fetch(url, init) : Promise.reject(new TypeError('Network request failed'));
  const services = {
    ...createTestClientServices(),
    fetch: fetchWhenOnline,
    createAuthApi: createHttpAuthApi,
    serverUrl: server.url,
    ...overrides,
  };
  const sessionManager = await openSessionManager(services);
  openManagers.push(sessionManager);

  await server.resetRateLimits();
  const { challengeId } = await sessionManager.requestCode(email);
  await sessionManager.verifyCode(challengeId, server.codesByEmail.get(email) ?? '');
  const { store, syncEngine } = getSession(sessionManager);
  return { services, network, sessionManager, store, syncEngine };
}

export async function syncDevices(...devices: Awaited<ReturnType<typeof signInDevice>>[]) {
  for (const device of devices) {
    device.network.isOnline = true;
    await device.syncEngine.syncNow();
  }
}

export async function signInTwoDevices(server: TestServer) {
  const email = createEmail();
  return [await signInDevice(server, email), await signInDevice(server, email)] as const;
}
