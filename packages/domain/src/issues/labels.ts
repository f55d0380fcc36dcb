import { normalizeSearchText } from '../rules/search-text.ts';

// Chinese and Japanese keyboards type the second and third.
const SEPARATOR_PATTERN = /[,，、]/;

export function isSameLabel(left: string, right: string): boolean {
  return left.toLowerCase() === right.toLowerCase();
}

/** Keeps the first spelling of labels that differ only in case. */
export function removeDuplicateLabels(labels: string[]): string[] {
  const labelsByLowerCase = new Map<string, string>();
  for (const label of labels) {
    if (!labelsByLowerCase.has(label.toLowerCase())) labelsByLowerCase.set(label.toLowerCase(), label);
  }
  return [...labelsByLowerCase.values()];
}

/** Splits comma-separated text into labels. */
export function parseLabels(text: string): string[] {
  const labels = text.split(SEPARATOR_PATTERN).map((label) => label.trim());
  return removeDuplicateLabels(labels.filter((label) => label !== ''));
}

export function formatLabels(labels: string[]): string {
  return labels.join(', ');
}

export interface LabelSuggestion {
  label: string;
  /** The comma-separated text once the suggestion is accepted. */
  completedText: string;
}

/** Suggests the `knownLabels` that `text` lacks. They complete its last label, unless that is already a known one. */
export function suggestLabels(text: string, knownLabels: string[]): LabelSuggestion[] {
  const lastLabel = text.split(SEPARATOR_PATTERN).at(-1)?.trim() ?? '';
  const partialLabel = knownLabels.includes(lastLabel) ? '' : lastLabel;
  const completeLabels = parseLabels(text).filter((label) => label !== partialLabel);
  return knownLabels
    .filter((label) => !completeLabels.some((other) => isSameLabel(label, other)))
    .filter((label) => normalizeSearchText(label).includes(normalizeSearchText(partialLabel)))
    .map((label) => ({ label, completedText: formatLabels([...completeLabels, label, '']) }));
}
