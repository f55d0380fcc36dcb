import type { MarkedToken, Token, Tokens } from 'marked';

import { locateCheckboxes } from './checklists.ts';
import { convertSpans } from './convert-spans.ts';
import { MarkdownLexer } from './markdown-lexer.ts';
import type { MarkdownBlock, MarkdownCheckbox } from './markdown-nodes.ts';
import { splitStackTrace } from './stack-traces.ts';

const MAX_NESTING_DEPTH = 6;
const MAX_TABLE_CELL_COUNT = 400;
const CELL_SEPARATOR_PATTERN = /(?<!\\)\|/;
// The lexer recurses once for each quote or list marker on a line, and would overflow the call stack.
const EXCESSIVE_NESTING_PATTERN = /^(?:[ \t]*(?:>|(?:[-+*]|\d{1,9}[.)])[ \t])){24}[^\n]*[^-*\s]/m;

type Checkboxes = Map<Tokens.ListItem, MarkdownCheckbox>;

function createLiteralBlock(text: string): MarkdownBlock {
  return { type: 'paragraph', spans: [{ text: text.trimEnd() }] };
}

function convertParagraph({ raw, tokens = [] }: Tokens.Paragraph | Tokens.Text): MarkdownBlock[] {
  const parts = splitStackTrace(raw);
  if (!parts) return [{ type: 'paragraph', spans: convertSpans(tokens) }];

  const codeBlock: MarkdownBlock = { type: 'code', text: parts.stackTrace };
  const spans = convertSpans(new MarkdownLexer().inlineTokens(parts.introduction));
  return spans.length > 0 ? [{ type: 'paragraph', spans }, codeBlock] : [codeBlock];
}

/** Several words after the opening fence are the first pasted line rather than the name of a language. */
function convertCode({ lang, text }: Tokens.Code): MarkdownBlock {
  return { type: 'code', text: lang?.includes(' ') ? `${lang}\n${text}` : text };
}

function countCells(tableLine: string): number {
  return tableLine
    .trim()
    .replace(/^\||\|$/g, '')
    .split(CELL_SEPARATOR_PATTERN).length;
}

function convertTable({ header, rows, raw }: Tokens.Table): MarkdownBlock {
  const isTooLarge = header.length * (rows.length + 1) > MAX_TABLE_CELL_COUNT;
  // marked drops the cells beyond the header's last column.
  const hasExtraCells = raw.split('\n').some((line) => countCells(line) > header.length);
  if (isTooLarge || hasExtraCells) return { type: 'code', text: raw.trimEnd() };
  return { type: 'table', rows: [header, ...rows].map((cells) => cells.map((cell) => convertSpans(cell.tokens))) };
}

function convertBlock(token: MarkedToken, checkboxes: Checkboxes, depth: number): MarkdownBlock | MarkdownBlock[] {
  if (token.type === 'space' || token.type === 'checkbox') return [];
  if (depth > MAX_NESTING_DEPTH) return createLiteralBlock(token.raw);

  switch (token.type) {
    case 'paragraph':
    case 'text':
      return convertParagraph(token);
    case 'heading':
      return { type: 'heading', level: token.depth, spans: convertSpans(token.tokens) };
    case 'code':
      return convertCode(token);
    case 'blockquote':
      return { type: 'quote', blocks: convertBlocks(token.tokens, checkboxes, depth + 1) };
    case 'list':
      return {
        type: 'list',
        startNumber: token.ordered ? Number(token.start) : null,
        items: token.items.map((item) => ({
          checkbox: checkboxes.get(item) ?? null,
          blocks: convertBlocks(item.tokens, checkboxes, depth + 1),
        })),
      };
    case 'table':
      return convertTable(token);
    case 'hr':
      return { type: 'rule' };
    default:
      return createLiteralBlock(token.raw);
  }
}

function convertBlocks(tokens: Token[], checkboxes: Checkboxes, depth: number): MarkdownBlock[] {
  return (tokens as MarkedToken[]).flatMap((token) => convertBlock(token, checkboxes, depth));
}

/** Parses GitHub Flavored Markdown, keeping line breaks. HTML stays text, and an image becomes a link. */
export function parseMarkdown(source: string): MarkdownBlock[] {
  if (EXCESSIVE_NESTING_PATTERN.test(source)) return [createLiteralBlock(source)];
  const tokens = new MarkdownLexer().lex(source);
  return convertBlocks(tokens, locateCheckboxes(source, tokens), 0);
}

function collectCodeTexts(blocks: MarkdownBlock[]): string[] {
  return blocks.flatMap((block) => {
    if (block.type === 'code') return block.text;
    if (block.type === 'quote') return collectCodeTexts(block.blocks);
    return block.type === 'list' ? collectCodeTexts(block.items.flatMap((item) => item.blocks)) : [];
  });
}

/** Returns the whole of a code block in `visibleBlocks`, which come from a prefix of `source` that may cut it short. */
export function getCompleteCode(source: string, visibleBlocks: MarkdownBlock[], visibleCode: string): string {
  const visibleTexts = collectCodeTexts(visibleBlocks);
  if (visibleTexts.at(-1) !== visibleCode) return visibleCode;
  return collectCodeTexts(parseMarkdown(source))[visibleTexts.length - 1] ?? visibleCode;
}
