import type { MarkedToken, Token, Tokens } from 'marked';

import { MarkdownLexer } from './markdown-lexer.ts';
import type { MarkdownCheckbox } from './markdown-nodes.ts';

const CANDIDATE_PATTERN = /\[[ xX]\][ \t]+(?=\S)/g;
const ANNOTATION_PATTERN = /^offset=(\d+) /;

function findTaskItems(tokens: Token[]): Tokens.ListItem[] {
  return (tokens as MarkedToken[]).flatMap((token) => {
    if (token.type === 'blockquote') return findTaskItems(token.tokens);
    if (token.type !== 'list') return [];
    return token.items.flatMap((item) => [...(item.task ? [item] : []), ...findTaskItems(item.tokens)]);
  });
}

/**
 * Locates the checkbox of each task item in `tokens`, the tokens of `source`. marked reports no positions, so every
 * candidate is annotated with its offset, and a second lexer pass shows which of them start a task item.
 */
export function locateCheckboxes(source: string, tokens: Token[]): Map<Tokens.ListItem, MarkdownCheckbox> {
  const checkboxes = new Map<Tokens.ListItem, MarkdownCheckbox>();
  const items = findTaskItems(tokens);
  if (items.length === 0) return checkboxes;

  const annotatedSource = source.replace(CANDIDATE_PATTERN, (match, index: number) => `${match}offset=${index + 1} `);
  const annotatedItems = findTaskItems(new MarkdownLexer().blockTokens(annotatedSource.replace(/\r\n?/g, '\n')));
  for (const [index, item] of items.entries()) {
    const offset = ANNOTATION_PATTERN.exec(annotatedItems[index]?.text ?? '')?.[1];
    if (offset) checkboxes.set(item, { offset: Number(offset), isChecked: item.checked === true });
  }
  return checkboxes;
}

/** `checkbox` must come from parsing `source` or a prefix of it. */
export function toggleCheckbox(source: string, { offset, isChecked }: MarkdownCheckbox): string {
  return source.slice(0, offset) + (isChecked ? ' ' : 'x') + source.slice(offset + 1);
}
