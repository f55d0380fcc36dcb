import { normalizeSearchText } from '../rules/search-text.ts';

const EXCERPT_LENGTH = 140;
const LEADING_CONTEXT_LENGTH = 24;

// What normalization can merge into the preceding character: marks, half-width voicing marks and Hangul jamo.
const COMBINING_CHARACTER = '[\\p{M}\\u1160-\\u11FF\\u314F-\\u3163\\uFF9E\\uFF9F]';
// Normalizing the matches of either pattern one by one gives the same lengths as normalizing the whole text.
const CLUSTER_PATTERN = new RegExp(`.${COMBINING_CHARACTER}*`, 'gsu');
const CHUNK_PATTERN = new RegExp(`.{1,200}${COMBINING_CHARACTER}*`, 'gsu');

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Returns the leading `parts`, joined, whose normalized form has at most `maxLength` characters. */
function takeParts(parts: string[], maxLength: number): string {
  let normalizedLength = 0;
  const endIndex = parts.findIndex((part) => {
    normalizedLength += normalizeSearchText(part).length;
    return normalizedLength > maxLength;
  });
  return (endIndex === -1 ? parts : parts.slice(0, endIndex)).join('');
}

function splitClusters(text: string): string[] {
  return text.match(CLUSTER_PATTERN) ?? [];
}

/** Maps an index in the normalized form of `text` to `text`. It skips whole chunks first, for speed in a long text. */
function findSourceIndex(text: string, normalizedIndex: number): number {
  const skippedText = takeParts(text.match(CHUNK_PATTERN) ?? [], normalizedIndex);
  const [chunk = ''] = text.slice(skippedText.length).match(CHUNK_PATTERN) ?? [];
  const indexInChunk = normalizedIndex - normalizeSearchText(skippedText).length;
  return skippedText.length + takeParts(splitClusters(chunk), indexInChunk).length;
}

/** Splits a short `text` at the occurrences of `terms`, which come from `getSearchTerms`. */
export function highlightMatches(text: string, terms: string[]): TextSegment[] {
  const clusters = splitClusters(text);
  const normalizedClusters = clusters.map(normalizeSearchText);
  const normalizedText = normalizedClusters.join('');
  const clusterIndexes = normalizedClusters.flatMap((cluster, index) => Array<number>(cluster.length).fill(index));

  const matchedIndexes = new Set<number>();
  for (const term of terms) {
    for (let start = normalizedText.indexOf(term); start !== -1; start = normalizedText.indexOf(term, start + 1))
      for (const index of clusterIndexes.slice(start, start + term.length)) matchedIndexes.add(index);
  }

  const segments: TextSegment[] = [];
  for (const [index, cluster] of clusters.entries()) {
    const isMatch = matchedIndexes.has(index);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += cluster;
    else segments.push({ text: cluster, isMatch });
  }
  return segments;
}

/** Returns the part of `text` around the first occurrence of one of `terms`, on one line, or null without any. */
export function findExcerpt(text: string, terms: string[]): string | null {
  const normalizedText = normalizeSearchText(text);
  const matchIndexes = terms.map((term) => normalizedText.indexOf(term)).filter((index) => index !== -1);
  if (matchIndexes.length === 0) return null;

  const matchIndex = findSourceIndex(text, Math.min(...matchIndexes));
  const contextIndex = Math.max(0, matchIndex - LEADING_CONTEXT_LENGTH);
  const partialWordLength = contextIndex === 0 ? 0 : text.slice(contextIndex, matchIndex).search(/\s/) + 1;
  const startIndex = contextIndex + partialWordLength;
  const endIndex = startIndex + EXCERPT_LENGTH;
  // With the `u` flag the range matches only the half of a surrogate pair that the cut separated.
  const excerpt = text
    .slice(startIndex, endIndex)
    .replace(/[\uD800-\uDFFF]/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
  return `${startIndex > 0 ? '…' : ''}${excerpt}${endIndex < text.length ? '…' : ''}`;
}
