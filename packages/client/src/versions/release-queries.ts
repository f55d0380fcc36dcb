import { findNextVersion, suggestNextLabel, type Version } from '@tracker/domain';
import type { Observable } from 'rxjs';
import sql from 'sql-template-tag';

import type { RecordReader } from '../store/record-reader.ts';
import type { RecordStore } from '../store/record-store.ts';
import { getVersions } from './version-queries.ts';

export interface NextVersion {
  /** Null when the version has yet to be created. */
  id: string | null;
  label: string;
}

export interface ReleaseCheck {
  openIssueCount: number;
  nextVersion: NextVersion;
}

/** Returns what the release warning shows. `label` may be an edit that is not saved yet. */
export async function checkRelease(
  reader: RecordReader,
  { id, projectId, label }: Pick<Version, 'id' | 'projectId' | 'label'>,
): Promise<ReleaseCheck> {
  const otherVersions = (await getVersions(reader, projectId)).filter((version) => version.id !== id);
  const usedLabels = otherVersions.map((version) => version.label);
  const nextVersion = findNextVersion(otherVersions, label);
  return {
    openIssueCount: await reader.countRecords('issues', sql`WHERE version_id = ${id} AND stage <> 'closed'`),
    nextVersion: { id: nextVersion?.id ?? null, label: nextVersion?.label ?? suggestNextLabel(label, usedLabels) },
  };
}

export function observeReleaseCheck(store: RecordStore, version: Version): Observable<ReleaseCheck> {
  return store.observeQuery(['versions', 'issues'], () => checkRelease(store, version));
}
