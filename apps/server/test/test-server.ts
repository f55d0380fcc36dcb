import { randomUUID } from 'node:crypto';

import type { AnyRecord, RecordType, Tokens } from '@tracker/domain';
import { decodeJwt } from 'jose';

import { createDatabaseIfMissing, getDatabaseUrl, runMaintenanceQuery } from '../dev/local-database.ts';
import { buildApp } from '../src/app.ts';
import type { Mailer } from '../src/auth/mailer.ts';
import type { AppConfig } from '../src/config.ts';
import { connectDatabase } from '../src/database/database.ts';
import { migrateDatabase } from '../src/database/migrate.ts';

export const TEST_CONFIG: AppConfig = {
  tokenSigningKey: 'test-token-signing-key-of-32-characters',
  emailHashKey: 'test-email-hash-key-of-32-characters',
  trustProxy: false,
  corsOrigins: [],
  allowedEmails: [],
};

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export async function createTemporaryDatabase() {
  const name = `tracker_test_${randomUUID().replaceAll('-', '')}`;
  await createDatabaseIfMissing(name);
  return { url: getDatabaseUrl(name), dropDatabase: () => runMaintenanceQuery(`DROP DATABASE ${name} WITH (FORCE)`) };
}

interface TestServerOptions {
  config?: Partial<AppConfig>;
  mailer?: Mailer;
  port?: number;
  /** Runs in the empty database, before the migrations. */
  initialSql?: string;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the real app on a loopback port, with its own temporary database and an adjustable clock. */
export async function startTestServer(options: TestServerOptions = {}) {
  const { url: databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const database = await connectDatabase(databaseUrl);
  if (options.initialSql) await database.pool.query(options.initialSql);
  await migrateDatabase(database);

  const codesByEmail = new Map<string, string>();
  const mailer: Mailer = options.mailer ?? {
    sendSignInCode: async (email, code) => void codesByEmail.set(email, code),
  };
  const clock = { offsetMs: 0, getTime: (): number => Date.now() + clock.offsetMs };
  const logLines: string[] = [];
  const logger = { level: 'trace', stream: { write: (line: string) => void logLines.push(line) } };
  const app = await buildApp({ database, mailer, clock, config: { ...TEST_CONFIG, ...options.config } }, logger);
  const url = await app.listen({ host: '127.0.0.1', port: options.port ?? 0 });

  function postJson(path: string, payload: object) {
    return app.inject({ method: 'POST', url: path, payload });
  }

  async function requestCode(email: string) {
    const { challengeId } = (await postJson('/auth/request-code', { email })).json();
    return { challengeId, code: codesByEmail.get(email.trim().toLowerCase()) };
  }

  /** Signs in through the API and returns requests that carry the session's access token. */
  async function signIn(email = createEmail()) {
    const tokens = (await postJson('/auth/verify-code', await requestCode(email))).json<Tokens>();
    const headers: Record<string, string> = { authorization: `Bearer ${tokens.accessToken}` };
    return {
      ...tokens,
      headers,
      ownerId: decodeJwt(tokens.accessToken).sub,
      pullRecords: (query: Record<string, string> = {}) => app.inject({ url: '/pull', query, headers }),
      /** The first 1,000 records of `collection`, or of every type. */
      async pullDocuments(collection?: RecordType): Promise<AnyRecord[]> {
        const query = { limit: '1000', ...(collection && { collection }) };
        return (await app.inject({ url: '/pull', query, headers })).json().documents;
      },
      pushRecords(records: object[]) {
        const payload = records.map((record) => ({ newDocumentState: record }));
        return app.inject({ method: 'POST', url: '/push', headers, payload });
      },
    };
  }

  async function resetRateLimits() {
    await database.pool.query('DELETE FROM rate_limits');
  }

  async function closeServer() {
    await app.close();
    await database.pool.end();
    await dropDatabase();
  }

  return {
    app,
    url,
    database,
    databaseUrl,
    clock,
    codesByEmail,
    logLines,
    postJson,
    requestCode,
    signIn,
    resetRateLimits,
    close: closeServer,
  };
}
