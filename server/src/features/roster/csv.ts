import Encoding from 'encoding-japanese';
import Papa from 'papaparse';
import { Refusal } from '@kairan/contract';
import { findHeaderIndex, HEADER_SEARCH_ROW_COUNT } from './header';

const DELIMITERS = [',', '\t', ';', '|'];

/** Returns the rows of a delimited text file, or no rows if it has no roster header. */
export function readCsvRows(bytes: Buffer): string[][] {
  const text = Encoding.convert(bytes, { from: 'AUTO', to: 'UNICODE', type: 'string' }).replace(
    /\r\n?/g,
    '\n',
  );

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
