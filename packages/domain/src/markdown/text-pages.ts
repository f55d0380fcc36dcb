import type { MarkdownSpan } from './markdown-nodes.ts';

const PAGE_LENGTH = 4000;
const PAGE_LINE_COUNT = 60;

/** Returns the first `pageCount` pages of `text`. It cuts at a line break unless one line fills half a page. */
export function getLeadingPages(text: string, pageCount: number): string {
  const maxLength = pageCount * PAGE_LENGTH;
  const prefix = text
    .slice(0, maxLength)
    .split('\n', pageCount * PAGE_LINE_COUNT)
    .join('\n');
  if (prefix.length === text.length || prefix.length < maxLength) return prefix;

  const lineBreakIndex = prefix.lastIndexOf('\n');
  if (lineBreakIndex > maxLength - PAGE_LENGTH / 2) return prefix.slice(0, lineBreakIndex);
  return prefix.replace(/[\uD800-\uDBFF]$/, '');
}

function sliceSpans(spans: MarkdownSpan[], startIndex: number, endIndex: number): MarkdownSpan[] {
  const slicedSpans: MarkdownSpan[] = [];
  let spanOffset = 0;
  for (const span of spans) {
    const text = span.text.slice(Math.max(0, startIndex - spanOffset), Math.max(0, endIndex - spanOffset));
    if (text !== '') slicedSpans.push({ ...span, text });
    spanOffset += span.text.length;
  }
  return slicedSpans;
}

/** Splits `spans` into pages, without the line break between two pages. */
export function splitIntoPages(spans: MarkdownSpan[]): MarkdownSpan[][] {
  const text = spans.map((span) => span.text).join('');
  const pages: MarkdownSpan[][] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    const endIndex = startIndex + getLeadingPages(text.slice(startIndex), 1).length;
    pages.push(sliceSpans(spans, startIndex, endIndex));
    startIndex = text[endIndex] === '\n' ? endIndex + 1 : endIndex;
  }
  return pages;
}
