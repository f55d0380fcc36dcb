import type { MarkedToken, Token } from 'marked';

import type { MarkdownSpan } from './markdown-nodes.ts';

type SpanStyle = Omit<MarkdownSpan, 'text'>;

const ALLOWED_URL_PATTERN = /^(?:https?:\/\/|mailto:)/i;
const ISSUE_REFERENCE_PATTERN = /((?<![\w&/#])#[1-9]\d{0,8}(?!\w))/;
// Before any other character a backslash is kept, as in `C:\Users\user\.config`.
const ESCAPABLE_CHARACTERS = '*_~`#[]<>|';

const EMPHASIS_STYLES = { strong: { isBold: true }, em: { isItalic: true }, del: { isStrikethrough: true } };

function splitIssueReferences(text: string, style: SpanStyle): MarkdownSpan[] {
  // `split` puts the captured references at the odd indexes.
  return text
    .split(ISSUE_REFERENCE_PATTERN)
    .map((part, index) => ({ ...style, text: part, ...(index % 2 === 1 && { issueNumber: Number(part.slice(1)) }) }))
    .filter((span) => span.text !== '');
}

/** True for `__init__`, `a*b*c` and `~/a~`, which Markdown would read as emphasis. */
function isCodeNotation(emphasisSource: string, precedingSource: string): boolean {
  return /^(?:__|~[^~])/.test(emphasisSource) || /[\w/.]/.test(precedingSource.slice(-1));
}

function convertToken(token: MarkedToken, precedingSource: string, style: SpanStyle): MarkdownSpan[] {
  const literalSpans = [{ ...style, text: token.raw }];
  switch (token.type) {
    case 'text':
      return style.url ? literalSpans : splitIssueReferences(token.raw, style);
    case 'strong':
    case 'em':
    case 'del':
      if (isCodeNotation(token.raw, precedingSource)) return literalSpans;
      return convertSpans(token.tokens, { ...style, ...EMPHASIS_STYLES[token.type] });
    case 'codespan':
      return [{ ...style, text: token.text, isCode: true }];
    case 'link':
      if (!ALLOWED_URL_PATTERN.test(token.href)) return literalSpans;
      return convertSpans(token.tokens, { ...style, url: token.href });
    case 'image':
      // A link, because loading the image would tell its host that the text was opened.
      if (!ALLOWED_URL_PATTERN.test(token.href)) return literalSpans;
      return [{ url: token.href, ...style, text: token.text || token.href }];
    case 'escape':
      return ESCAPABLE_CHARACTERS.includes(token.text) ? [{ ...style, text: token.text }] : literalSpans;
    case 'br':
      return [{ text: '\n' }];
    case 'checkbox':
      return [];
    default:
      return literalSpans;
  }
}

/** Flattens marked's inline tokens. */
export function convertSpans(tokens: Token[], style: SpanStyle = {}): MarkdownSpan[] {
  return (tokens as MarkedToken[]).flatMap((token, index) => convertToken(token, tokens[index - 1]?.raw ?? '', style));
}
