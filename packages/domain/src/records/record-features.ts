import type { Feature } from '../rules/features.ts';
import type { RecordType } from './record-schemas.ts';

/** The feature whose screens show each type. The other types are always shown. */
export const FEATURE_BY_RECORD_TYPE: Partial<Record<RecordType, Feature>> = {
  deliverables: 'deliverables',
  dependencies: 'dependencies',
  environments: 'environments',
  versions: 'versions',
  builds: 'versions',
  deployments: 'versions',
  attachments: 'attachments',
  journal_entries: 'journal',
};
