import { afterEach } from 'node:test';

import { type ClientServices, openSessionManager } from '../src/index.ts';
import { openTestStore } from './test-services.ts';

const openResources: { close(): Promise<void> }[] = [];

afterEach(async () => {
  for (const resource of openResources.splice(0)) await resource.close();
});

/** Opens a store that closes after the current `node:test` test. */
export async function createTestStore(services?: ClientServices, deviceId?: string) {
  const store = await openTestStore(services, deviceId);
  openResources.push(store);
  return store;
}

/** Opens a session manager that closes after the current `node:test` test. */
export async function createTestSessionManager(services: ClientServices) {
  const sessionManager = await openSessionManager(services);
  openResources.push(sessionManager);
  return sessionManager;
}
