import { type IssueKind, type Settings, SETTINGS_ID } from '@tracker/domain';
import type { Observable } from 'rxjs';
import sql from 'sql-template-tag';

import type { RecordReader } from '../store/record-reader.ts';
import type { RecordStore } from '../store/record-store.ts';

export function getSettings(reader: RecordReader): Promise<Settings> {
  return reader.getRecord('settings', SETTINGS_ID);
}

export function observeSettings(store: RecordStore): Observable<Settings> {
  return store.observeQuery(['settings'], () => getSettings(store));
}

export function getIssueKinds(reader: RecordReader): Promise<IssueKind[]> {
  return reader.findRecords('issue_kinds', sql`ORDER BY sort_order, id`);
}

export function observeIssueKinds(store: RecordStore): Observable<IssueKind[]> {
  return store.observeQuery(['issue_kinds'], () => getIssueKinds(store));
}
