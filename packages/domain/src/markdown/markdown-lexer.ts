import { Lexer, type Token, Tokenizer, type Tokens } from 'marked';

// Lexing time grows with the count of inline delimiters, and within a paragraph with its square.
const MAX_DELIMITERS_PER_PARAGRAPH = 300;
const MAX_DELIMITERS_PER_TEXT = 10_000;
const DELIMITER_PATTERN = /[*_~`[<#@\\]/g;

/** Leaves HTML as text, and also a log line such as `[error]: timeout`, which would vanish as a link definition. */
class LiteralTokenizer extends Tokenizer {
  override html(): undefined {}
  override tag(): undefined {}
  override def(): undefined {}

  /** Several lines above `-----` or `=====` are a pasted log rather than a heading. */
  override lheading(source: string): Tokens.Heading | undefined {
    return this.findUnderlinedText(source)?.includes('\n') ? undefined : super.lheading(source);
  }

  /** Leaves out the underline, above which marked would end the paragraph one line early to look for a table. */
  override paragraph(source: string): Tokens.Paragraph | undefined {
    return super.paragraph(this.findUnderlinedText(source) ?? source);
  }

  private findUnderlinedText(source: string): string | undefined {
    return this.rules.block.lheading.exec(source)?.[1];
  }
}

/** Lexes one text. A paragraph that would exceed a delimiter limit becomes one `literal` token. */
export class MarkdownLexer extends Lexer {
  private remainingDelimiterCount = MAX_DELIMITERS_PER_TEXT;

  constructor() {
    super({ gfm: true, tokenizer: new LiteralTokenizer() });
  }

  override inlineTokens(source: string, tokens: Token[] = []): Token[] {
    const delimiterCount = source.match(DELIMITER_PATTERN)?.length ?? 0;
    if (delimiterCount > Math.min(MAX_DELIMITERS_PER_PARAGRAPH, this.remainingDelimiterCount)) {
      tokens.push({ type: 'literal', raw: source });
      return tokens;
    }
    this.remainingDelimiterCount -= delimiterCount;
    return super.inlineTokens(source, tokens);
  }
}
