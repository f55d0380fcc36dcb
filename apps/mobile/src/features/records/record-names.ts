import type { RecordCounts } from '@tracker/client';
import type { RecordType } from '@tracker/domain';

import { formatCount } from '../../ui/format.ts';

export const RECORD_NAMES: Record<RecordType, { singular: string; plural: string }> = {
  settings: { singular: 'settings', plural: 'settings' },
  issue_kinds: { singular: 'issue kind', plural: 'issue kinds' },
  reporters: { singular: 'reporter', plural: 'reporters' },
  projects: { singular: 'project', plural: 'projects' },
  deliverables: { singular: 'deliverable', plural: 'deliverables' },
  dependencies: { singular: 'dependency', plural: 'dependencies' },
  environments: { singular: 'environment', plural: 'environments' },
  versions: { singular: 'version', plural: 'versions' },
  builds: { singular: 'build', plural: 'builds' },
  deployments: { singular: 'deployment', plural: 'deployments' },
  issues: { singular: 'issue', plural: 'issues' },
  issue_notes: { singular: 'note', plural: 'notes' },
  stage_changes: { singular: 'stage change', plural: 'stage changes' },
  attachments: { singular: 'attachment', plural: 'attachments' },
  email_logs: { singular: 'logged e-mail', plural: 'logged e-mails' },
  journal_entries: { singular: 'journal entry', plural: 'journal entries' },
  text_conflicts: { singular: 'conflicting text', plural: 'conflicting texts' },
};

/** Returns, for example, "2 versions, 14 issues". */
export function formatRecordCounts(counts: RecordCounts): string {
  return Object.entries(counts)
    .map(([type, count]) => {
      const { singular, plural } = RECORD_NAMES[type as RecordType];
      return formatCount(count, singular, plural);
    })
    .join(', ');
}
