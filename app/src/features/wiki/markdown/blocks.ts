/** A wiki body as a flat list of blocks, which a virtualized list can render. */

import type { MarkedToken, Token, Tokens } from 'marked';
import { normalizeLineMarkers } from '@kairan/contract';
import { addLineTags, CHECKBOX_MARKER_LENGTH, readLineTag, removeLineTags } from './lineTags';
import { parseSpans, type Span } from './spans';
import { createLexer } from './tokenizer';

interface Nesting {
  listDepth: number;
  isQuoted: boolean;
}

export type Block = Nesting &
  (
    | { type: 'heading'; level: number; spans: Span[] }
    | { type: 'paragraph'; spans: Span[] }
    | { type: 'listItem'; ordinal: number | undefined; spans: Span[] }
    | {
        type: 'checkbox';
        ordinal: number | undefined;
        lineIndex: number;
        checked: boolean;
        spans: Span[];
      }
    | { type: 'table'; rows: Span[][][]; alignments: Tokens.Table['align'] }
    | { type: 'code'; text: string }
    | { type: 'rule' }
  );

export type BlockOfType<Type extends Block['type']> = Extract<Block, { type: Type }>;

/** Cells are not virtualized. A table that takes a body above this total is shown as source. */
const MAX_TABLE_CELLS = 2000;

const parseTaggedText = (text: string) => parseSpans(removeLineTags(text).trimEnd());

/** Separates the text beside a list marker from the blocks nested under it. */
function splitListItem(item: Tokens.ListItem): { label: string; childTokens: Token[] } {
  const tokens = (item.tokens as MarkedToken[]).filter(({ type }) => type !== 'checkbox');
  const [firstToken, ...childTokens] = tokens;
  if (firstToken?.type !== 'text' && firstToken?.type !== 'paragraph') {
    return { label: '', childTokens: tokens };
  }
  // In a loose list, marked leaves the checkbox marker in the paragraph's text.
  const markerLength = item.task && firstToken.type === 'paragraph' ? CHECKBOX_MARKER_LENGTH : 0;
  return { label: firstToken.text.slice(markerLength), childTokens };
}

export function parseBlocks(body: string): Block[] {
  let tableCellCount = 0;

  function convertTable(table: Tokens.Table, nesting: Nesting): Block {
    const sourceRows = [table.header, ...table.rows];
    tableCellCount += sourceRows.length * table.header.length;
    if (tableCellCount > MAX_TABLE_CELLS)
      return { ...nesting, type: 'code', text: removeLineTags(table.raw) };
    const rows = sourceRows.map((cells) => cells.map(({ text }) => parseTaggedText(text)));
    return { ...nesting, type: 'table', rows, alignments: table.align };
  }

  function convertListItem(
    item: Tokens.ListItem,
    ordinal: number | undefined,
    nesting: Nesting,
  ): Block[] {
    const { label, childTokens } = splitListItem(item);
    const content = { ...nesting, ordinal, spans: parseTaggedText(label) };
    const lineIndex = item.task ? readLineTag(item.text) : undefined;
    const itemBlock: Block =
      lineIndex === undefined
        ? { ...content, type: 'listItem' }
        : { ...content, type: 'checkbox', lineIndex, checked: item.checked === true };
    const childNesting = { ...nesting, listDepth: nesting.listDepth + 1 };
    return [itemBlock, ...convertTokens(childTokens, childNesting)];
  }

  function convertTokens(tokens: Token[], nesting: Nesting): Block[] {
    return (tokens as MarkedToken[]).flatMap((token): Block | Block[] => {
      switch (token.type) {
        case 'heading':
          return {
            ...nesting,
            type: 'heading',
            level: token.depth,
            spans: parseTaggedText(token.text),
          };
        case 'paragraph':
        case 'text':
          return { ...nesting, type: 'paragraph', spans: parseTaggedText(token.text) };
        case 'list':
          return token.items.flatMap((item, index) =>
            convertListItem(item, token.ordered ? Number(token.start) + index : undefined, nesting),
          );
        case 'blockquote':
          return convertTokens(token.tokens, { ...nesting, isQuoted: true });
        case 'table':
          return convertTable(token, nesting);
        case 'code':
          return { ...nesting, type: 'code', text: removeLineTags(token.text) };
        case 'hr':
          return { ...nesting, type: 'rule' };
        default:
          return [];
      }
    });
  }

  const source = body
    .split(/\r\n?|\n/)
    .map(normalizeLineMarkers)
    .join('\n');
  return convertTokens(createLexer().blockTokens(addLineTags(source)), {
    listDepth: 0,
    isQuoted: false,
  });
}
