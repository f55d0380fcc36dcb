import {
  type AnyRecord,
  deriveCascades,
  getTargetIds,
  mergeRecords,
  type RecordSource,
  REQUIRED_SCHEMA_VERSION,
} from '@tracker/domain';

import type { Fetch } from '../src/index.ts';
import { FakeAuthApi } from './fake-auth-api.ts';

export { VALID_CODE } from './fake-auth-api.ts';

function getLatestRecords(changeLog: AnyRecord[]) {
  return new Map(changeLog.map((record) => [record.id, record]));
}

function createRecordSource(records: AnyRecord[]): RecordSource {
  return {
    findDeletedRecords: async (type, ids) =>
      records.filter((record) => record.type === type && record.deleted && ids.includes(record.id)),
    findReferencingRecords: async (relation, ids) =>
      records.filter(
        (record) => record.type === relation.type && getTargetIds(record, relation).some((id) => ids.includes(id)),
      ),
  };
}

/**
 * An in-memory server for client and screen tests. It merges records and derives cascades, but resolves no constraints;
 * tests of the sync rules use the real server.
 */
export class FakeServer {
  readonly authApi = new FakeAuthApi();
  schemaVersion = REQUIRED_SCHEMA_VERSION;
  readonly requestUrls: string[] = [];
  /** By record id. A push that holds one of these records gets a 422. */
  readonly rejectionReasons = new Map<string, string>();
  /** By owner, every stored state in write order. The checkpoint is a position in this list. */
  private readonly changeLogs = new Map<string, AnyRecord[]>();

  readonly fetch: Fetch = async (url, { method, headers, body }) => {
    this.requestUrls.push(url);
    if (!this.authApi.isReachable) throw new TypeError('Network request failed');

    const { pathname, searchParams } = new URL(url);
    if (pathname === '/health') return new Response(JSON.stringify({ schemaVersion: this.schemaVersion }));

    const accessToken = new Headers(headers).get('Authorization')?.replace('Bearer ', '') ?? '';
    if (!this.authApi.validAccessTokens.has(accessToken)) return new Response('{}', { status: 401 });

    const ownerId = this.authApi.getOwnerId(accessToken);
    if (this.authApi.deletedOwnerIds.has(ownerId)) return new Response('{"message":"gone"}', { status: 410 });
    if (method === 'DELETE') return this.applyDelete(ownerId, pathname);
    if (pathname === '/auth/sessions') return new Response(JSON.stringify(this.authApi.listSessions(accessToken)));

    const changeLog = this.getChangeLog(ownerId);
    if (pathname === '/push') return this.applyPush(changeLog, String(body));
    return new Response(JSON.stringify(this.getPage(changeLog, searchParams)));
  };

  setReachable(isReachable: boolean) {
    this.authApi.isReachable = isReachable;
  }

  getChangeLog(ownerId: string) {
    const changeLog = this.changeLogs.get(ownerId) ?? [];
    this.changeLogs.set(ownerId, changeLog);
    return changeLog;
  }

  private applyDelete(ownerId: string, pathname: string) {
    if (pathname === '/account') this.authApi.deleteAccount(ownerId);
    else this.authApi.revokeSession(pathname.replace('/auth/sessions/', ''));
    return new Response(null, { status: 204 });
  }

  private async applyPush(changeLog: AnyRecord[], body: string) {
    const rows: { newDocumentState: AnyRecord }[] = JSON.parse(body);
    const rejected = rows
      .map(({ newDocumentState: { id } }) => ({ id, reason: this.rejectionReasons.get(id) }))
      .filter(({ reason }) => reason !== undefined);
    if (rejected.length > 0) return new Response(JSON.stringify({ rejected }), { status: 422 });

    const storedRecords = getLatestRecords(changeLog);
    const directChanges = rows.map(({ newDocumentState: incoming }) => {
      const previous = storedRecords.get(incoming.id);
      return { previous, record: previous ? mergeRecords(previous, incoming) : incoming };
    });
    const changes = await deriveCascades(createRecordSource([...storedRecords.values()]), directChanges);
    changeLog.push(...changes.map(({ record }) => record));

    const results = getLatestRecords(changeLog);
    return new Response(JSON.stringify(directChanges.map(({ record }) => results.get(record.id))));
  }

  private getPage(changeLog: AnyRecord[], query: URLSearchParams) {
    const latestEntries = new Map(changeLog.map((record, index) => [record.id, { record, position: index + 1 }]));
    const entries = [...latestEntries.values()]
      .filter(({ position }) => position > Number(query.get('since')))
      .sort((left, right) => left.position - right.position)
      .slice(0, Number(query.get('limit')));
    const lastEntry = entries.at(-1);
    return {
      documents: entries.map(({ record }) => record),
      checkpoint: lastEntry ? { updatedAt: String(lastEntry.position), id: lastEntry.record.id } : null,
    };
  }
}
