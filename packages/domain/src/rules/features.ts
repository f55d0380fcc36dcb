import type { Settings } from '../records/index.ts';

export const FEATURES = [
  'versions',
  'environments',
  'dependencies',
  'deliverables',
  'attachments',
  'labels',
  'journal',
] as const;

export type Feature = (typeof FEATURES)[number];

/** A feature is on until the user switches it off. */
export function isFeatureEnabled({ features }: Pick<Settings, 'features'>, feature: Feature): boolean {
  return features[feature] ?? true;
}
