import {
  type ClientServices,
  createHttpAuthApi,
  type Fetch,
  openSessionManager,
  type SessionManager,
} from '@tracker/client';
import { createTestClientServices, getSession } from '@tracker/client/test';
import type { AnyRecord } from '@tracker/domain';
import type { TestServer } from '@tracker/server/test';
import { firstValueFrom } from 'rxjs';

import { FaultySqliteDriver } from './faulty-sqlite-driver.ts';

/** A real client of the real server, whose network and storage a test can break. */
export class TestDevice {
  /** A test replaces `fetch` to observe, delay or drop requests. */
  readonly network: { isOnline: boolean; fetch: Fetch } = { isOnline: true, fetch };
  readonly sqlite: FaultySqliteDriver;
  readonly services;
  sessionManager!: SessionManager;

  private readonly server: TestServer;

  constructor(server: TestServer, overrides: Partial<ClientServices> = {}, getFraction = Math.random) {
    const services = {
      ...createTestClientServices(),
      fetch: (url: string, init: RequestInit) => this.sendRequest(url, init),
      createAuthApi: createHttpAuthApi,
      serverUrl: server.url,
      ...overrides,
    };
    this.server = server;
    this.sqlite = new FaultySqliteDriver(services.sqlite, getFraction);
    this.services = { ...services, sqlite: this.sqlite };
  }

  get store() {
    return getSession(this.sessionManager).store;
  }

  get syncEngine() {
    return getSession(this.sessionManager).syncEngine;
  }

  async start() {
    this.sqlite.isKilled = false;
    this.sessionManager = await openSessionManager(this.services);
  }

  async signIn(email: string) {
    await this.server.resetRateLimits();
    const { challengeId } = await this.sessionManager.requestCode(email);
    await this.sessionManager.verifyCode(challengeId, this.server.codesByEmail.get(email) ?? '');
  }

  /** Stops the client before its next SQL statement or request, as SIGKILL would. */
  async kill() {
    this.sqlite.isKilled = true;
    await this.sessionManager.close();
  }

  async restart() {
    await this.kill();
    await this.start();
  }

  getStatus() {
    return firstValueFrom(this.syncEngine.observeStatus());
  }

  /** Includes deleted records. Sorted by id. */
  async getAllRecords(): Promise<AnyRecord[]> {
    const records: AnyRecord[] = [];
    const storage = this.store.collection.storageInstance;
    let page = await storage.getChangedDocumentsSince!(1000);
    while (page.documents.length > 0) {
      records.push(...page.documents.map((document) => document.record));
      page = await storage.getChangedDocumentsSince!(1000, page.checkpoint);
    }
    return sortById(records);
  }

  private async sendRequest(url: string, init: RequestInit) {
    if (!this.network.isOnline || this.sqlite.isKilled) throw new TypeError('Network request failed');
    return this.network.fetch(url, init);
  }
}

function sortById(records: AnyRecord[]) {
  return records.toSorted((left, right) => (left.id < right.id ? -1 : 1));
}

/** Pulls every record of the account through a new session. Sorted by id. */
export async function pullAllRecords(server: TestServer, email: string) {
  await server.resetRateLimits();
  const session = await server.signIn(email);
  const records: AnyRecord[] = [];
  let page = (await session.pullRecords()).json();
  while (page.checkpoint) {
    records.push(...page.documents);
    page = (await session.pullRecords({ since: page.checkpoint.updatedAt })).json();
  }
  return sortById(records);
}
