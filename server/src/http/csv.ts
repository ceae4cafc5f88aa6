/** CSV downloads that Excel opens correctly: UTF-8 with a BOM, CRLF, and no formula cells. */

import { Readable } from 'node:stream';
import { create as createContentDisposition } from 'content-disposition';
import { stringify, type Options } from 'csv-stringify/sync';
import type { FastifyReply } from 'fastify';

export type CsvRow = (string | number | null)[];

interface CsvDownload {
  fileName: string;
  header: string[];
  /** An async generator is consumed only as fast as the client reads the response. */
  rows: Iterable<CsvRow> | AsyncIterable<CsvRow>;
}

/** Each chunk of the stream costs a socket write. */
const ROWS_PER_CHUNK = 500;

const CSV_OPTIONS: Options = {
  record_delimiter: 'windows',
  escape_formulas: true,
  // With CRLF as the record delimiter, a bare CR or LF in a cell must be quoted too.
  quoted_match: /[\r\n]/,
};

async function* generateChunks({ header, rows }: CsvDownload) {
  yield stringify([header], { ...CSV_OPTIONS, bom: true });
  const pendingRows: CsvRow[] = [];
  for await (const row of rows) {
    pendingRows.push(row);
    if (pendingRows.length === ROWS_PER_CHUNK) yield stringify(pendingRows.splice(0), CSV_OPTIONS);
  }
  yield stringify(pendingRows, CSV_OPTIONS);
}

/** Sets the download headers on `reply` and returns the body for the route handler to return. */
export function streamCsv(reply: FastifyReply, download: CsvDownload): Readable {
  void reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', createContentDisposition(download.fileName));
  return Readable.from(generateChunks(download), { objectMode: false });
}

/** Returns a formatter of ISO timestamps as `2027-01-31 09:05:00`, which Excel parses as a date. */
export function createCsvTimeFormatter(timeZone: string): (timestamp: string) => string {
  // The Swedish locale's short format is ISO 8601 with a space as the separator.
  const format = new Intl.DateTimeFormat('sv-SE', {
    dateStyle: 'short',
    timeStyle: 'medium',
    timeZone,
  });
  return (timestamp) => format.format(new Date(timestamp));
}
