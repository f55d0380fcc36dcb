import { type AuthSession, authSessionsSchema } from '@tracker/domain';

import { hasHttpStatus, type HttpClient, parseResponseBody, sendDeleteRequest } from '../http/http-client.ts';

/** The account's signed-in devices: this one first, then by last use. */
export async function fetchAuthSessions(httpClient: HttpClient): Promise<AuthSession[]> {
  return parseResponseBody(await httpClient.sendRequest({ method: 'GET', path: '/auth/sessions' }), authSessionsSchema);
}

/** Succeeds too when the session has ended already. */
export async function revokeAuthSession(httpClient: HttpClient, sessionId: string): Promise<void> {
  try {
    await sendDeleteRequest(httpClient, `/auth/sessions/${sessionId}`);
  } catch (error) {
    if (!hasHttpStatus(error, 404)) throw error;
  }
}
