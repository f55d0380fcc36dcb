import { type IssueReference, normalizeSearchText } from '@tracker/domain';
import { type Observable, take } from 'rxjs';
import sql from 'sql-template-tag';

import type { PickedFile } from '../attachments/file-store.ts';
import { findIssueId } from '../issues/issue-detail-queries.ts';
import type { RecordStore } from '../store/record-store.ts';
import type { Capture } from './capture-queue.ts';
import { findSender, type Sender, splitSharedText } from './shared-text.ts';

/** What a share or a link puts into the form of a new issue. */
export interface IssuePrefill {
  captureId: string;
  title: string;
  description: string;
  projectId: string | null;
  reporterId: string | null;
  /** The sender of the shared text, when no reporter matches. */
  unknownSender: Sender | null;
  files: PickedFile[];
}

async function findProjectIdByName(store: RecordStore, name: string): Promise<string | null> {
  const projects = await store.executeSql<{ id: string; name: string }>(
    sql`SELECT id, name FROM projects ORDER BY name = ${name} DESC, archived, id`,
  );
  return projects.find((project) => normalizeSearchText(project.name) === normalizeSearchText(name))?.id ?? null;
}

/** Matches by address, and by name where either side has no address. */
async function findReporterId(store: RecordStore, { name, email }: Sender): Promise<string | null> {
  const hasSameAddress = sql`email = ${email} COLLATE NOCASE`;
  const [reporter] = await store.executeSql<{ id: string }>(sql`
    SELECT id FROM reporters
    WHERE ${hasSameAddress} OR (name = ${name} COLLATE NOCASE AND (${email} IS NULL OR coalesce(email, '') = ''))
    ORDER BY ${hasSameAddress} DESC, id LIMIT 1`);
  return reporter?.id ?? null;
}

async function getIssuePrefill(store: RecordStore, capture: Capture | null): Promise<IssuePrefill | null> {
  if (!capture || capture.action === 'open') return null;
  const defaults = { captureId: capture.id, projectId: null, reporterId: null, unknownSender: null, files: [] };

  if (capture.action === 'new') {
    const { title, description, projectName } = capture;
    const projectId = projectName ? await findProjectIdByName(store, projectName) : null;
    return { ...defaults, title: title.replace(/\s+/g, ' '), description, projectId };
  }
  const { text, files } = capture;
  const sender = findSender(text);
  const reporterId = sender && (await findReporterId(store, sender));
  return { ...defaults, ...splitSharedText(text), files, reporterId, unknownSender: reporterId ? null : sender };
}

/** Emits once, and writes nothing. Null when `capture` asks for no new issue. */
export function observeIssuePrefill(store: RecordStore, capture: Capture | null): Observable<IssuePrefill | null> {
  return store.observeQuery([], () => getIssuePrefill(store, capture)).pipe(take(1));
}

export async function findReferencedIssueId(store: RecordStore, reference: IssueReference): Promise<string | null> {
  if ('issueId' in reference) return (await store.findRecord('issues', reference.issueId))?.id ?? null;
  const projectId = await findProjectIdByName(store, reference.projectName);
  return projectId && findIssueId(store, projectId, reference.number);
}
