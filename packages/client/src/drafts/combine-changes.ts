import type { FieldValues } from '@tracker/domain';

/** By name of a form's text field, what goes between two texts. */
const TEXT_SEPARATORS: Record<string, string> = {
  title: ' / ',
  labelsText: ', ',
  description: '\n\n',
  body: '\n\n',
  note: '\n\n',
  text: '\n\n',
};

/** Matches whole segments only, so that the label "ui" is not found in "build". */
function includesSegment(text: string, segment: string, separator: string): boolean {
  return `${separator}${text}${separator}`.includes(`${separator}${segment}${separator}`);
}

/**
 * Combines the changes of two drafts. A text field gets both texts, and any other field keeps the value in `preferred`.
 * Idempotent: a text that `preferred` already contains is not added again.
 */
export function combineChanges(preferred: FieldValues, other: FieldValues): FieldValues {
  const changes = { ...other, ...preferred };
  for (const [field, separator] of Object.entries(TEXT_SEPARATORS)) {
    const [preferredText, otherText] = [preferred[field], other[field]];
    if (typeof preferredText !== 'string' || typeof otherText !== 'string') continue;
    if (!includesSegment(preferredText, otherText, separator))
      changes[field] = [preferredText, otherText].filter(Boolean).join(separator);
  }
  return changes;
}
