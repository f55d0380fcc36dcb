import { randomUUID } from 'node:crypto';

import type { VerifyCodeBody } from '@tracker/domain';
import { jwtDecode } from 'jwt-decode';

import { type AuthApi, HttpError, NetworkError } from '../src/index.ts';

export const VALID_CODE = '123456';

function createRefusal() {
  return new HttpError({ status: 401, headers: new Headers(), text: '{}' });
}

/** Accepts `VALID_CODE` for every address, and issues unsigned tokens. */
export class FakeAuthApi implements AuthApi {
  isReachable = true;
  readonly validAccessTokens = new Set<string>();
  readonly validRefreshTokens = new Set<string>();
  private readonly ownerIdsByEmail = new Map<string, string>();

  async requestCode(email: string) {
    this.assertReachable();
    return { challengeId: email };
  }

  async verifyCode({ challengeId: email, code }: VerifyCodeBody) {
    this.assertReachable();
    if (code !== VALID_CODE) throw createRefusal();
    const ownerId = this.ownerIdsByEmail.get(email) ?? randomUUID();
    this.ownerIdsByEmail.set(email, ownerId);
    return this.issueTokens(ownerId);
  }

  async refresh(refreshToken: string) {
    this.assertReachable();
    if (!this.validRefreshTokens.has(refreshToken)) throw createRefusal();
    return this.issueTokens(this.getOwnerId(refreshToken));
  }

  async signOut(refreshToken: string) {
    this.assertReachable();
    this.validRefreshTokens.delete(refreshToken);
  }

  getOwnerId(token: string) {
    return jwtDecode<{ sub: string }>(token).sub;
  }

  revokeSessions() {
    this.validAccessTokens.clear();
    this.validRefreshTokens.clear();
  }

  private assertReachable() {
    if (!this.isReachable) throw new NetworkError('unreachable');
  }

  private issueTokens(ownerId: string) {
    const payload = Buffer.from(JSON.stringify({ sub: ownerId, jti: randomUUID() })).toString('base64url');
    const tokens = { accessToken: `access.${payload}.`, refreshToken: `refresh.${payload}.` };
    this.validAccessTokens.add(tokens.accessToken);
    this.validRefreshTokens.add(tokens.refreshToken);
    return tokens;
  }
}
