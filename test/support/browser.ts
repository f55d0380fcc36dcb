import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import sirv from 'sirv';
import which from 'which';

export const PHONE_CONTEXT_OPTIONS = { viewport: { width: 390, height: 844 }, locale: 'en-GB' };

export function getLaunchOptions() {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true }) ?? 'chromium',
    args: ['--disable-background-networking', '--disable-component-update', '--disable-sync', '--no-first-run'],
  };
}

/** Serves the output of `npm run build -w @tracker/preview` on a loopback port. */
export async function servePreview() {
  const server = createServer(sirv(join(import.meta.dirname, '../../apps/preview/dist'), { single: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
