import { type AnyRecord, FEATURE_BY_RECORD_TYPE, type Settings } from '../records/index.ts';
import { isFeatureEnabled } from '../rules/features.ts';

/** In the order of equally good results. The types with few records come first, so that issues do not displace them. */
export const SEARCHABLE_TYPES = [
  'projects',
  'dependencies',
  'versions',
  'reporters',
  'issues',
  'journal_entries',
] as const;

export type SearchableType = (typeof SEARCHABLE_TYPES)[number];

export interface SearchableText {
  title: string;
  body: string;
}

export function getEnabledSearchTypes(settings: Pick<Settings, 'features'>): SearchableType[] {
  return SEARCHABLE_TYPES.filter((type) => {
    const feature = FEATURE_BY_RECORD_TYPE[type];
    return !feature || isFeatureEnabled(settings, feature);
  });
}

function joinTexts(texts: (string | null)[]): string {
  return texts.filter(Boolean).join('\n');
}

/** Returns null for a type that search does not list. `noteBodies` are the notes of an issue. */
export function getSearchableText(record: AnyRecord, noteBodies: string[] = []): SearchableText | null {
  switch (record.type) {
    case 'issues':
      return { title: `#${record.number} ${record.title}`, body: joinTexts([record.description, ...noteBodies]) };
    case 'journal_entries':
      return { title: record.title, body: record.body };
    case 'projects':
      return { title: record.name, body: record.description };
    case 'versions':
      return { title: record.label, body: record.notes };
    case 'dependencies':
      return { title: record.name, body: joinTexts([record.notes, record.versionSpec, record.sourceUrl]) };
    case 'reporters':
      return { title: record.name, body: joinTexts([record.email, record.notes]) };
    default:
      return null;
  }
}
