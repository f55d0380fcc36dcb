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
