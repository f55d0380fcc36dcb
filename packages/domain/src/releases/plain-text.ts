import { Lexer, type MarkedToken, type Token, type Tokens } from 'marked';

function formatInlineTokens(tokens: Token[]): string {
  return tokens.map(formatToken).join('');
}

function formatBlockTokens(tokens: Token[], separator: string): string {
  return tokens
    .map((token) => {
      const text = formatToken(token).trimEnd();
      return text && text + (token.type === 'heading' ? '\n' : separator);
    })
    .join('')
    .trimEnd();
}

function getListMarker({ ordered, start }: Tokens.List, { task, checked }: Tokens.ListItem, index: number): string {
  if (task) return checked ? '[x]' : '[ ]';
  return ordered ? `${Number(start) + index}.` : '•';
}

function formatList(list: Tokens.List): string {
  return list.items
    .map((item, index) => {
      const text = formatBlockTokens(item.tokens, '\n').replaceAll('\n', '\n  ');
      return `${getListMarker(list, item, index)} ${text}`;
    })
    .join('\n');
}

function formatToken(genericToken: Token): string {
  // `Token` also covers the tokens of extensions, and none is registered.
  const token = genericToken as MarkedToken;
  switch (token.type) {
    case 'heading':
    case 'paragraph':
    case 'strong':
    case 'em':
    case 'del':
      return formatInlineTokens(token.tokens);
    case 'text':
      return token.tokens ? formatInlineTokens(token.tokens) : token.text;
    case 'escape':
    case 'code':
    case 'codespan':
    case 'html':
    case 'image':
      return token.text;
    case 'link': {
      const text = formatInlineTokens(token.tokens);
      return token.raw.startsWith('[') ? `${text} (${token.href})` : text;
    }
    case 'blockquote':
      return formatBlockTokens(token.tokens, '\n\n');
    case 'list':
      return formatList(token);
    case 'table':
      return [token.header, ...token.rows]
        .map((cells) => cells.map((cell) => formatInlineTokens(cell.tokens)).join(' | '))
        .join('\n');
    case 'def':
      return token.raw;
    case 'br':
      return '\n';
    default:
      return '';
  }
}

/** Removes Markdown's markup and escapes, as a store listing requires. A link is followed by its address. */
export function convertMarkdownToPlainText(markdown: string): string {
  return formatBlockTokens(Lexer.lex(markdown), '\n\n');
}
