import type { AnyRecord } from '@tracker/domain';

import { getFirstLine } from '../../ui/format.ts';
import { RECORD_NAMES } from './record-names.ts';

const MAX_EXCERPT_LENGTH = 80;

function getExcerpt(text: string): string {
  const characters = [...getFirstLine(text)];
  const ellipsis = characters.length > MAX_EXCERPT_LENGTH ? '…' : '';
  return characters.slice(0, MAX_EXCERPT_LENGTH).join('') + ellipsis;
}

function getOwnTitle(record: AnyRecord): string {
  switch (record.type) {
    case 'issues':
      return `#${record.number} ${record.title}`;
    case 'versions':
      return record.label;
    case 'builds':
      return `Build ${record.number}`;
    case 'attachments':
      return record.fileName;
    case 'email_logs':
      return getExcerpt(record.subject);
    case 'issue_notes':
      return getExcerpt(record.body);
    case 'journal_entries':
      return record.title || getExcerpt(record.body);
    default:
      return 'name' in record ? record.name : '';
  }
}

/** For example "Journal entry". */
export function getRecordTypeLabel({ type }: Pick<AnyRecord, 'type'>): string {
  const { singular } = RECORD_NAMES[type];
  return singular.charAt(0).toUpperCase() + singular.slice(1);
}

/** What the user knows a record of any type by. Never empty. */
export function getRecordTitle(record: AnyRecord): string {
  return getOwnTitle(record) || getRecordTypeLabel(record);
}
