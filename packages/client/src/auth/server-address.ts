import { errorResponseSchema, healthSchema, REQUIRED_SCHEMA_VERSION } from '@tracker/domain';

import type { ClientServices } from '../client-services.ts';
import { createHttpClient, type Fetch, findResponseBody, HttpError, type HttpResponse } from '../http/http-client.ts';

export type ServerAddressProblem =
  | 'invalid_url'
  | 'https_required'
  | 'unreachable'
  | 'unexpected_response'
  | 'database_unavailable'
  | 'server_unavailable'
  | 'server_outdated';

export class ServerAddressError extends Error {
  override readonly name = 'ServerAddressError';
  readonly code: ServerAddressProblem;

  constructor(code: ServerAddressProblem) {
    super(`the server address is unusable: ${code}`);
    this.code = code;
  }
}

function parseUrl(address: string): URL {
  try {
    return new URL(address.includes('://') ? address : `https://${address}`);
  } catch {
    throw new ServerAddressError('invalid_url');
  }
}

/** Gives every spelling of an address one URL, because the URL is part of a database's name. */
export function normalizeServerUrl(address: string): string {
  // Not every URL parser refuses a space in a host name.
  if (/\s/.test(address.trim())) throw new ServerAddressError('invalid_url');
  const { protocol, host, pathname, username, password, search, hash } = parseUrl(address.trim());
  if (!/^https?:$/.test(protocol) || username || password || search || hash)
    throw new ServerAddressError('invalid_url');
  return `${protocol}//${host.toLowerCase()}${pathname.replace(/\/+$/, '')}`;
}

async function requestHealth(fetch: Fetch, serverUrl: string): Promise<HttpResponse> {
  try {
    return await createHttpClient(fetch, serverUrl).sendRequest({ method: 'GET', path: '/health' });
  } catch (error) {
    if (error instanceof HttpError) return error.response;
    throw new ServerAddressError('unreachable');
  }
}

/** Rejects with a `ServerAddressError` unless a server that this app can sync with answers at `serverUrl`. */
export async function verifyServer(
  { fetch, isHttpAllowed }: Pick<ClientServices, 'fetch' | 'isHttpAllowed'>,
  serverUrl: string,
): Promise<void> {
  if (!isHttpAllowed && !serverUrl.startsWith('https:')) throw new ServerAddressError('https_required');

  const response = await requestHealth(fetch, serverUrl);
  if (response.status === 503 && findResponseBody(response, errorResponseSchema))
    throw new ServerAddressError('database_unavailable');
  if (response.status >= 500) throw new ServerAddressError('server_unavailable');

  const health = findResponseBody(response, healthSchema);
  if (!health) throw new ServerAddressError('unexpected_response');
  if (health.schemaVersion < REQUIRED_SCHEMA_VERSION) throw new ServerAddressError('server_outdated');
}
