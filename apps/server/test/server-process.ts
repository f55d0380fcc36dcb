import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { TEST_CONFIG } from './test-server.ts';

export function createServerEnvironment(databaseUrl: string) {
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: 'smtp://127.0.0.1:2525',
    MAIL_FROM: 'sign-in@example.com',
    TOKEN_SIGNING_KEY: TEST_CONFIG.tokenSigningKey,
    EMAIL_HASH_KEY: TEST_CONFIG.emailHashKey,
  };
}

/** Runs the production entry point in a process of its own until `context` ends. It has no SMTP server. */
export async function startServerProcess(context: { after(cleanup: () => void): void }, databaseUrl: string) {
  const child = spawn(process.execPath, [join(import.meta.dirname, '../src/main.ts')], {
    env: { ...createServerEnvironment(databaseUrl), PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  context.after(() => child.kill('SIGKILL'));
  const exit = once(child, 'exit');

  const [output] = await Promise.race([once(child.stdout, 'data'), exit]);
  const [url] = /http:\S+/.exec(String(output)) ?? [];
  if (!url) throw new Error(`the server process exited with code ${output}`);

  function pushRecords(headers: Record<string, string>, records: object[]) {
    return fetch(`${url}/push`, {
      method: 'POST',
      headers: { ...headers, 'content-type': 'application/json' },
      body: JSON.stringify(records.map((record) => ({ newDocumentState: record }))),
    });
  }
  return { child, url, exit, pushRecords };
}
