import Encoding from 'encoding-japanese';
import Papa from 'papaparse';
import { Refusal, ROSTER_LIMITS } from '@kairan/contract';
import { findHeaderIndex, HEADER_SEARCH_ROW_COUNT } from './header';

const DELIMITERS = [',', '\t', ';', '|'];

const BLANK_ROW_CHARACTERS = new Set([...DELIMITERS, ' ', '\r', '\n']);

// Parsing blocks the event loop, so blank rows and unused columns are bounded too.
const MAX_LINE_COUNT = 100_000;
const MAX_LINE_LENGTH = 20_000;

/** Excel saves every formatted row, which can add a million blank ones below the data. */
function dropTrailingBlankRows(text: string): string {
  let endIndex = text.length;
  for (let index = text.length - 1; BLANK_ROW_CHARACTERS.has(text.charAt(index)); index--) {
    if (text[index] === '\r' || text[index] === '\n') endIndex = index;
  }
  return text.slice(0, endIndex);
}

function decodeText(bytes: Buffer): string {
  const text = Encoding.convert(bytes, { from: 'AUTO', to: 'UNICODE', type: 'string' });
  const lines = dropTrailingBlankRows(text).split(/\r\n?|\n/, MAX_LINE_COUNT + 1);
  if (lines.length > MAX_LINE_COUNT || lines.some((line) => line.length > MAX_LINE_LENGTH)) {
    throw new Refusal('roster_too_large', ROSTER_LIMITS);
  }
  return lines.join('\n');
}

/** Returns the rows of a delimited text file, or no rows if it has no roster header. */
export function readCsvRows(bytes: Buffer): string[][] {
  const text = decodeText(bytes);

  // Papa's own guess compares field counts between rows, which title rows distort.
  const delimiter = DELIMITERS.find((candidate) => {
    const options = { delimiter: candidate, preview: HEADER_SEARCH_ROW_COUNT };
    return findHeaderIndex(Papa.parse<string[]>(text, options).data) >= 0;
  });
  if (delimiter === undefined) return [];

  const { data: rows, errors } = Papa.parse<string[]>(text, { delimiter });
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) throw new Refusal('roster_invalid_quotes', { row: (quoteError.row ?? 0) + 1 });
  return rows;
}
