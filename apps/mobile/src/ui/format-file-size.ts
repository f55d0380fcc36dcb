import { formatCount } from './format.ts';

const UNITS = [
  { name: 'GB', byteCount: 1e9 },
  { name: 'MB', byteCount: 1e6 },
  { name: 'KB', byteCount: 1e3 },
];

/** Uses decimal units, as the platforms' file managers do. */
export function formatFileSize(byteCount: number): string {
  // Rounded first, so that 999,999 bytes is 1 MB rather than 1,000 KB.
  const roundedCount = Number(byteCount.toPrecision(3));
  const unit = UNITS.find((candidate) => roundedCount >= candidate.byteCount);
  if (!unit) return formatCount(byteCount, 'byte');
  return `${(roundedCount / unit.byteCount).toLocaleString(undefined, { maximumFractionDigits: 1 })} ${unit.name}`;
}
