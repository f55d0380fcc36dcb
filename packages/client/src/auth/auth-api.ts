import {
  type Challenge,
  challengeSchema,
  errorResponseSchema,
  type Tokens,
  tokensSchema,
  type VerifyCodeBody,
} from '@tracker/domain';

import { hasHttpStatus, type HttpClient, type HttpResponse, parseResponseBody } from '../http/http-client.ts';

/** A refused code or refresh token rejects with an `HttpError` of status 401. */
export interface AuthApi {
  requestCode(email: string): Promise<Challenge>;
  verifyCode(attempt: VerifyCodeBody): Promise<Tokens>;
  refresh(refreshToken: string): Promise<Tokens>;
  signOut(refreshToken: string): Promise<void>;
}

export function createHttpAuthApi(httpClient: HttpClient): AuthApi {
  async function postJson(path: string, body: object): Promise<HttpResponse> {
    try {
      return await httpClient.sendRequest({ method: 'POST', path, body });
    } catch (error) {
      // Throws a `NetworkError` for the 401 of a captive portal, which must not count as a refusal.
      if (hasHttpStatus(error, 401)) parseResponseBody(error.response, errorResponseSchema);
      throw error;
    }
  }

  return {
    requestCode: async (email) => parseResponseBody(await postJson('/auth/request-code', { email }), challengeSchema),
    verifyCode: async (attempt) => parseResponseBody(await postJson('/auth/verify-code', attempt), tokensSchema),
    refresh: async (refreshToken) => parseResponseBody(await postJson('/auth/refresh', { refreshToken }), tokensSchema),
    async signOut(refreshToken) {
      await postJson('/auth/sign-out', { refreshToken });
    },
  };
}
