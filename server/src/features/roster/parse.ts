/** Turns an uploaded file into one record of cell text for each non-blank data row. */

import { fileTypeFromBuffer } from 'file-type';
import { Refusal, ROSTER_LIMITS } from '@kairan/contract';
import { readCsvRows } from './csv';
import {
  findColumn,
  findHeaderIndex,
  HEADER_SEARCH_ROW_COUNT,
  parseHeader,
  type RosterColumn,
} from './header';
import { readXlsxRows } from './xlsx';

/** A blank cell and an absent column are both the empty string. */
export interface RosterRecord extends Record<RosterColumn, string> {
  /** The 1-based row number, as a spreadsheet shows it. */
  row: number;
  /** A value lies to the right of the header, which an unquoted delimiter causes. */
  hasExtraCells: boolean;
}

async function readRows(bytes: Buffer): Promise<string[][]> {
  const fileType = await fileTypeFromBuffer(bytes);
  switch (fileType?.ext) {
    case 'xlsx':
    case 'xlsm':
    case 'zip':
      return readXlsxRows(bytes);
    // `cfb` is the container of both .xls files and password-protected workbooks.
    case 'cfb':
    case 'ods':
    case 'docx':
    case 'pdf':
      throw new Refusal('roster_unreadable');
    default:
      return readCsvRows(bytes);
  }
}

/** Trims `cell` and drops the zero-width and no-break spaces of text pasted from a web page. */
function normalizeCell(cell: string): string {
  return cell
    .replace(/[\u200b\u2060\ufeff]/g, '')
    .replaceAll('\u00a0', ' ')
    .trim();
}

export async function parseRoster(bytes: Buffer) {
  const rows = await readRows(bytes);
  const headerIndex = findHeaderIndex(rows);
  const headings = rows[headerIndex]?.map(normalizeCell);
  if (!headings) throw new Refusal('roster_header_missing', { limit: HEADER_SEARCH_ROW_COUNT });
  const { columnIndexes, ignoredColumns } = parseHeader(headings);

  const records: RosterRecord[] = [];
  for (const [rowIndex, rawCells] of rows.entries()) {
    const cells = rawCells.map(normalizeCell);
    const getCell = (column: RosterColumn) => cells[columnIndexes.get(column) ?? -1] ?? '';
    const isBlank = cells.every((cell) => cell === '');
    const isRepeatedHeader = findColumn(getCell('email')) === 'email';
    if (rowIndex <= headerIndex || isBlank || isRepeatedHeader) continue;

    if (records.length === ROSTER_LIMITS.rowCount)
      throw new Refusal('roster_too_large', ROSTER_LIMITS);
    records.push({
      row: rowIndex + 1,
      email: getCell('email'),
      displayName: getCell('displayName'),
      department: getCell('department'),
      role: getCell('role'),
      hasExtraCells: cells.slice(headings.length).some((cell) => cell !== ''),
    });
  }
  if (records.length === 0) throw new Refusal('roster_empty');
  return { records, ignoredColumns };
}
