import { randomUUID } from 'node:crypto';

import type { VerifyCodeBody } from '@tracker/domain';
import { jwtDecode } from 'jwt-decode';

import { type AuthApi, HttpError, NetworkError } from '../src/index.ts';

export const VALID_CODE = '123456';

function createRefusal(status = 401) {
  return new HttpError({ status, headers: new Headers(), text: '{"message":"refused"}' });
}

function getClaims(token: string) {
  return jwtDecode<{ sub: string; sid: string }>(token);
}

/** Accepts `VALID_CODE` for every address, and issues unsigned tokens. */
export class FakeAuthApi implements AuthApi {
  isReachable = true;
  readonly validAccessTokens = new Set<string>();
  readonly validRefreshTokens = new Set<string>();
  readonly deletedOwnerIds = new Set<string>();
  private readonly sessionsById = new Map<string, { ownerId: string; deviceName: string | null }>();
  private readonly ownerIdsByEmail = new Map<string, string>();

  async requestCode(email: string) {
    this.assertReachable();
    return { challengeId: email };
  }

  async verifyCode({ challengeId: email, code, deviceName }: VerifyCodeBody) {
    this.assertReachable();
    if (code !== VALID_CODE) throw createRefusal();
    const ownerId = this.ownerIdsByEmail.get(email) ?? randomUUID();
    this.ownerIdsByEmail.set(email, ownerId);
    const sessionId = randomUUID();
    this.sessionsById.set(sessionId, { ownerId, deviceName: deviceName ?? null });
    return this.issueTokens({ sub: ownerId, sid: sessionId });
  }

  async refresh(refreshToken: string) {
    this.assertReachable();
    if (this.deletedOwnerIds.has(this.getOwnerId(refreshToken))) throw createRefusal(410);
    if (!this.validRefreshTokens.has(refreshToken)) throw createRefusal();
    return this.issueTokens(getClaims(refreshToken));
  }

  async signOut(refreshToken: string) {
    this.assertReachable();
    this.revokeSession(getClaims(refreshToken).sid);
  }

  getOwnerId(token: string) {
    return getClaims(token).sub;
  }

  listSessions(token: string) {
    const { sub, sid } = getClaims(token);
    return [...this.sessionsById]
      .filter(([, { ownerId }]) => ownerId === sub)
      .map(([id, { deviceName }]) => ({ id, deviceName, lastUsedAt: new Date().toISOString(), isCurrent: id === sid }));
  }

  revokeSession(sessionId: string) {
    this.sessionsById.delete(sessionId);
    for (const tokens of [this.validAccessTokens, this.validRefreshTokens])
      for (const token of tokens) if (getClaims(token).sid === sessionId) tokens.delete(token);
  }

  /** The address gets a new account at its next sign-in. */
  deleteAccount(ownerId: string) {
    this.deletedOwnerIds.add(ownerId);
    for (const [email, id] of this.ownerIdsByEmail) if (id === ownerId) this.ownerIdsByEmail.delete(email);
  }

  revokeSessions() {
    this.validAccessTokens.clear();
    this.validRefreshTokens.clear();
  }

  private assertReachable() {
    if (!this.isReachable) throw new NetworkError('unreachable');
  }

  private issueTokens({ sub, sid }: { sub: string; sid: string }) {
    const payload = Buffer.from(JSON.stringify({ sub, sid, jti: randomUUID() })).toString('base64url');
    const tokens = { accessToken: `access.${payload}.`, refreshToken: `refresh.${payload}.` };
    this.validAccessTokens.add(tokens.accessToken);
    this.validRefreshTokens.add(tokens.refreshToken);
    return tokens;
  }
}
