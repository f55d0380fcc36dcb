import type { Version } from '../records/index.ts';

type LabelledVersion = Pick<Version, 'label' | 'status'>;

interface ParsedLabel {
  numbers: number[];
  isPrerelease: boolean;
  suffix: string;
}

interface SortKey {
  label: string;
  parsed: ParsedLabel | null;
}

const collator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

// Labels are free text such as "v1.9", "2027.01" and "1.2.3.10", which a semver parser refuses or truncates.
function parseLabel(label: string): ParsedLabel | null {
  const [, digits, suffix = ''] = /(\d+(?:\.\d+)*)(.*)/.exec(label) ?? [];
  if (digits === undefined) return null;
  const isPrerelease = /^(-|[ .]?(alpha|beta|rc|pre|dev|[ab]\d))/i.test(suffix);
  return { numbers: digits.split('.').map(Number), isPrerelease, suffix };
}

function compareParsedLabels(left: ParsedLabel, right: ParsedLabel): number {
  for (let index = 0; index < Math.max(left.numbers.length, right.numbers.length); index++) {
    const difference = (left.numbers[index] ?? 0) - (right.numbers[index] ?? 0);
    if (difference !== 0) return difference;
  }
  return Number(right.isPrerelease) - Number(left.isPrerelease) || collator.compare(left.suffix, right.suffix);
}

function createSortKey(label: string): SortKey {
  return { label, parsed: parseLabel(label) };
}

function compareSortKeys(left: SortKey, right: SortKey): number {
  if (left.parsed && right.parsed)
    return compareParsedLabels(left.parsed, right.parsed) || collator.compare(left.label, right.label);
  if (left.parsed) return -1;
  if (right.parsed) return 1;
  return collator.compare(left.label, right.label);
}

/** Ascending version order. A prerelease precedes its release, and labels without a number follow alphabetically. */
export function compareVersionLabels(left: string, right: string): number {
  return compareSortKeys(createSortKey(left), createSortKey(right));
}

export function sortVersions<Sorted extends Pick<Version, 'label'>>(versions: readonly Sorted[]): Sorted[] {
  return versions
    .map((version) => ({ version, key: createSortKey(version.label) }))
    .sort((left, right) => compareSortKeys(left.key, right.key))
    .map(({ version }) => version);
}

/** Version labels and build numbers are duplicates when their keys are equal. */
export function getUniquenessKey(label: string): string {
  return label.trim().toLowerCase();
}

export function isUnreleased({ status }: Pick<Version, 'status'>): boolean {
  return status === 'planned' || status === 'in_progress';
}

/** The highest released version, else the lowest in progress, else the lowest planned. */
export function findCurrentVersion<Found extends LabelledVersion>(versions: readonly Found[]): Found | null {
  const sortedVersions = sortVersions(versions);
  return (
    sortedVersions.findLast((version) => version.status === 'released') ??
    sortedVersions.find((version) => version.status === 'in_progress') ??
    sortedVersions.find((version) => version.status === 'planned') ??
    null
  );
}

/** The lowest planned or in-progress version. */
export function findUpcomingVersion<Found extends LabelledVersion>(versions: readonly Found[]): Found | null {
  return sortVersions(versions.filter(isUnreleased))[0] ?? null;
}

/** The lowest planned or in-progress version above `label`. */
export function findNextVersion<Found extends LabelledVersion>(
  versions: readonly Found[],
  label: string,
): Found | null {
  return findUpcomingVersion(versions.filter((version) => compareVersionLabels(version.label, label) > 0));
}
