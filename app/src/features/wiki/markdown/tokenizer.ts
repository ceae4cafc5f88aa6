/** The wiki's Markdown dialect. A method that returns undefined leaves its syntax as plain text. */

import { Lexer, Tokenizer, type Tokens } from 'marked';

const MAX_NESTING_DEPTH = 6;
const MAX_TABLE_COLUMNS = 20;
const STRONG = /^\*\*([^\s*](?:.*?\S)??)\*\*(?!\*)/;

class WikiTokenizer extends Tokenizer {
  private nestingDepth = 0;

  /** marked recurses once per level, so unbounded nesting would overflow the call stack. */
  private limitNesting<Result>(tokenize: () => Result): Result | undefined {
    if (this.nestingDepth >= MAX_NESTING_DEPTH) return undefined;
    this.nestingDepth += 1;
    const token = tokenize();
    this.nestingDepth -= 1;
    return token;
  }

  override list(source: string) {
    return this.limitNesting(() => super.list(source));
  }

  override blockquote(source: string) {
    return this.limitNesting(() => super.blockquote(source));
  }

  /** marked pads every row to the header's width, so the column count bounds its allocations. */
  override table(source: string) {
    const [headerLine = ''] = source.split('\n', 1);
    const columnCount = headerLine.trim().slice(1, -1).split('|').length;
    return columnCount > MAX_TABLE_COLUMNS ? undefined : super.table(source);
  }

  override emStrong(
    source: string,
    maskedSource: string,
    previousCharacter = '',
  ): Tokens.Em | Tokens.Strong | undefined {
    // CommonMark's flanking rules assume spaces between words and reject `は**「重要」**です`.
    const [raw, text] = STRONG.exec(source) ?? [];
    if (raw && text) return { type: 'strong', raw, text, tokens: this.lexer.inlineTokens(text) };
    // An underscore inside a URL or a file name is not a delimiter.
    if (source.startsWith('_') && previousCharacter.trim() !== '') return undefined;
    return super.emStrong(source, maskedSource, previousCharacter);
  }

  /** A single tilde denotes a range, as in `9:00~12:00`. */
  override del(source: string, maskedSource: string, previousCharacter?: string) {
    return source.startsWith('~~') ? super.del(source, maskedSource, previousCharacter) : undefined;
  }

  /** Preserves both leading backslashes of a UNC path. */
  override escape(source: string) {
    return source.startsWith('\\\\') ? undefined : super.escape(source);
  }

  // Raw HTML, block and inline.
  override html = skipSyntax;
  override tag = skipSyntax;
  // Bare URLs, which `splitLinks` detects instead.
  override url = skipSyntax;
  // Link definitions, indented code and setext headings, which plain text triggers by accident.
  override def = skipSyntax;
  override code = skipSyntax;
  override lheading = skipSyntax;
}

function skipSyntax(): undefined {
  return undefined;
}

export function createLexer(): Lexer {
  return new Lexer({ gfm: true, tokenizer: new WikiTokenizer() });
}
