import { MAX_LABEL_LENGTH } from '../records/field-schemas.ts';
import { getUniquenessKey } from './versions.ts';

function incrementLabel(label: string): string {
  const [, prefix = `${label} `, digits = '1', suffix = ''] = /^(.*?)(\d+)(\D*)$/.exec(label) ?? [];
  // BigInt, because a build number can be a timestamp with more digits than a number holds.
  const ending = String(BigInt(digits) + 1n).padStart(digits.length, '0') + suffix;
  return (prefix.slice(0, MAX_LABEL_LENGTH - ending.length) + ending).slice(0, MAX_LABEL_LENGTH);
}

/** Increments the last number of a version label or build number until the result is not in `usedLabels`. */
export function suggestNextLabel(previousLabel: string, usedLabels: readonly string[]): string {
  const usedKeys = new Set(usedLabels.map(getUniquenessKey));
  let label = incrementLabel(previousLabel);
  while (usedKeys.has(getUniquenessKey(label))) label = incrementLabel(label);
  return label;
}
