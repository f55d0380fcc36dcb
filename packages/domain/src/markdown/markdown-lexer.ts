import { Lexer, type Token, Tokenizer } from 'marked';

// Matching inline delimiters takes time that is quadratic in their count.
const MAX_DELIMITER_COUNT = 300;
const DELIMITER_PATTERN = /[*_~`[<#@\\]/g;

/** Leaves HTML as text, and also a log line such as `[error]: timeout`, which would vanish as a link definition. */
class LiteralTokenizer extends Tokenizer {
  override html(): undefined {}
  override tag(): undefined {}
  override def(): undefined {}
}

/** Lexes one text. A paragraph with more than `MAX_DELIMITER_COUNT` delimiters becomes one `literal` token. */
export class MarkdownLexer extends Lexer {
  constructor() {
    super({ gfm: true, tokenizer: new LiteralTokenizer() });
  }

  override inlineTokens(source: string, tokens: Token[] = []): Token[] {
    const delimiterCount = source.match(DELIMITER_PATTERN)?.length ?? 0;
    if (delimiterCount <= MAX_DELIMITER_COUNT) return super.inlineTokens(source, tokens);
    tokens.push({ type: 'literal', raw: source });
    return tokens;
  }
}
