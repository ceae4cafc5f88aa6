/** Inline Markdown as a flat list of styled spans. */

import type { MarkedToken, Token } from 'marked';
import { isOpenable, splitLinks } from '../../../shared/links';
import { createLexer } from './tokenizer';

export type SpanStyle = 'strong' | 'em' | 'del' | 'codespan';

export interface Span {
  text: string;
  styles: SpanStyle[];
  url?: string;
}

/** Inline lexing is superlinear in the delimiter count. A line above this limit is not formatted. */
const MAX_DELIMITERS_PER_LINE = 200;
const DELIMITER = /[*_~`[<\\]/g;

function convertText(text: string, styles: SpanStyle[]): Span[] {
  return splitLinks(text).map((part) => ({ ...part, styles }));
}

function convertTokens(tokens: Token[], styles: SpanStyle[]): Span[] {
  return (tokens as MarkedToken[]).flatMap((token): Span[] => {
    switch (token.type) {
      case 'strong':
      case 'em':
      case 'del':
        return convertTokens(token.tokens, [...styles, token.type]);
      case 'codespan':
        return [{ text: token.text, styles: [...styles, token.type] }];
      case 'escape':
        return [{ text: token.text, styles }];
      // An image becomes a link, so that rendering never requests a remote resource.
      case 'image':
      case 'link': {
        const url = token.href;
        if (!isOpenable(url)) return [{ text: token.raw, styles }];
        if (token.text === '') return [{ text: url, styles, url }];
        return convertTokens(token.tokens, styles).map((span) => ({ ...span, url }));
      }
      default:
        return convertText(token.raw, styles);
    }
  });
}

function parseLine(line: string): Span[] {
  const delimiterCount = line.match(DELIMITER)?.length ?? 0;
  if (delimiterCount === 0 || delimiterCount > MAX_DELIMITERS_PER_LINE)
    return convertText(line, []);
  return convertTokens(createLexer().inlineTokens(line), []);
}

/** Parses each line of `source` separately and preserves the line breaks. */
export function parseSpans(source: string): Span[] {
  return source
    .split('\n')
    .flatMap((line, index) =>
      index === 0 ? parseLine(line) : [{ text: '\n', styles: [] }, ...parseLine(line)],
    );
}

export function getPlainText(spans: Span[]): string {
  return spans.map(({ text }) => text).join('');
}
