import type * as z from 'zod';

export const REQUEST_TIMEOUT_MS = 10_000;
const MAX_RETRY_AFTER_MS = 3_600_000;

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

export interface HttpRequest {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  headers?: Record<string, string>;
  body?: unknown;
  /** Covers the whole exchange, the response body included. */
  timeoutMs?: number;
}

export interface HttpResponse {
  status: number;
  headers: Headers;
  text: string;
}

export interface HttpClient {
  /** Resolves with a 2xx response. Rejects with `HttpError` for any other status, or with `NetworkError`. */
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
}

/** No usable response arrived. `invalid_response` is what a captive portal produces. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
  readonly reason: 'unreachable' | 'timeout' | 'invalid_response';

  constructor(reason: NetworkError['reason'], cause?: unknown) {
    super(`request failed: ${reason}`, { cause });
    this.reason = reason;
  }
}

export class HttpError extends Error {
  override readonly name = 'HttpError';
  readonly response: HttpResponse;

  constructor(response: HttpResponse) {
    super(`server responded with status ${response.status}`);
    this.response = response;
  }
}

export function hasHttpStatus(error: unknown, ...statuses: number[]): error is HttpError {
  return error instanceof HttpError && statuses.includes(error.response.status);
}

export function parseResponseBody<Body>(response: HttpResponse, schema: z.ZodType<Body>): Body {
  try {
    return schema.parse(JSON.parse(response.text));
  } catch (error) {
    throw new NetworkError('invalid_response', error);
  }
}

/** Returns null when the body does not match `schema`, as with the error page of a proxy. */
export function findResponseBody<Body>(response: HttpResponse, schema: z.ZodType<Body>): Body | null {
  try {
    return parseResponseBody(response, schema);
  } catch {
    return null;
  }
}

/** Returns 0 unless `error` is a response with a `Retry-After` in seconds. */
export function getRetryAfterMs(error: unknown): number {
  const seconds = error instanceof HttpError ? Number(error.response.headers.get('Retry-After')) : 0;
  return seconds > 0 ? Math.min(seconds * 1000, MAX_RETRY_AFTER_MS) : 0;
}

export function createHttpClient(fetch: Fetch, serverUrl: string): HttpClient {
  async function fetchResponse({ method, path, headers, body, timeoutMs }: HttpRequest): Promise<HttpResponse> {
    const controller = new AbortController();
    const { signal } = controller;
    const timer = setTimeout(() => controller.abort(), timeoutMs ?? REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(`${serverUrl}${path}`, {
        method,
        signal,
        // A 307 would send the body, with its refresh token or records, to whichever server it names.
        redirect: 'error',
        headers: body === undefined ? headers : { ...headers, 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
      });
      return { status: response.status, headers: response.headers, text: await response.text() };
    } catch (error) {
      throw new NetworkError(signal.aborted ? 'timeout' : 'unreachable', error);
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async sendRequest(request) {
      const response = await fetchResponse(request);
      if (response.status < 200 || response.status > 299) throw new HttpError(response);
      return response;
    },
  };
}

/** Accepts only a 204, because a captive portal answers any request with a 200. */
export async function sendDeleteRequest(httpClient: HttpClient, path: string): Promise<void> {
  const { status } = await httpClient.sendRequest({ method: 'DELETE', path });
  if (status !== 204) throw new NetworkError('invalid_response');
}
