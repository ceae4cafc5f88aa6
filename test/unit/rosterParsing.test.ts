import Encoding from 'encoding-japanese';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { ROSTER_LIMITS } from '@kairan/contract';
import { parseRoster } from '../../server/src/features/roster/parse';
import { validateRecords } from '../../server/src/features/roster/validate';
import { createXlsx } from '../support/roster';

const HEADER = 'メールアドレス,氏名,部署,権限';
const DATA_ROW = 'taro@city.example,髙橋 太郎,税務課①,管理者';
const CSV = `${HEADER}\r\n${DATA_ROW}\r\n`;
const SHEET_ROWS = [HEADER.split(','), DATA_ROW.split(',')];
const EXPECTED_VALUES = {
  email: 'taro@city.example',
  displayName: '髙橋 太郎',
  department: '税務課①',
  role: 'admin',
};

async function readRows(content: string | Buffer) {
  return validateRecords((await parseRoster(Buffer.from(content))).records);
}

function encodeCp932(text: string): Buffer {
  return Buffer.from(Encoding.convert(text, { from: 'UNICODE', to: 'SJIS', type: 'array' }));
}

describe('equivalent files', () => {
  const [beforeName, afterName] = CSV.split('髙');
  const windowsCodeOfTaka = Buffer.from([0xfb, 0xfc]);

  test.for<[string, string | Buffer]>([
    ['UTF-8', CSV],
    ['a million formatted blank rows below the data', CSV + ',,,\r\n'.repeat(1_048_574)],
    ['UTF-8 with a byte-order mark', `\ufeff${CSV}`],
    [
      'a byte-order mark before a quoted heading',
      `\ufeff"メールアドレス",氏名,部署,権限\n${DATA_ROW}`,
    ],
    [
      'CP932 with 髙',
      Buffer.concat([encodeCp932(beforeName), windowsCodeOfTaka, encodeCp932(afterName)]),
    ],
    ['UTF-16 with tabs', Buffer.from(`\ufeff${CSV.replaceAll(',', '\t')}`, 'utf16le')],
    ['semicolons under a title with a comma', `Staff, 2027\n\n${CSV.replaceAll(',', ';')}`],
    ['mixed line endings', `職員名簿\r\n${HEADER}\n${DATA_ROW}\r`],
    ['blank rows', `\n,,,\n${HEADER}\n\n${DATA_ROW}\n,,,\n`],
    ['a no-break space', CSV.replace(' ', '\u00a0')],
    ['a repeated header', `${CSV}${HEADER}`],
    ['an email label in the title block', `Email,hr@city.example\n${CSV}`],
    [
      'English headings in another order and case',
      'ROLE,Department,E-mail,name\nAdmin,税務課①,taro@city.example,髙橋 太郎',
    ],
    ['annotated and half-width headings', `ﾒｰﾙｱﾄﾞﾚｽ（必須）,氏\u3000名,所属,権限\n${DATA_ROW}`],
    [
      'a padded, full-width address',
      `${HEADER}\n ＴＡＲＯ＠city.example\u200b ,髙橋 太郎,税務課①,管理者`,
    ],
  ])('reads %s', async ([, content]) => {
    expect(await readRows(content)).toMatchObject([{ values: EXPECTED_VALUES }]);
  });

  test('reads the XLSX sheet that has the header, with its row numbers', async () => {
    const workbook = await createXlsx({
      表紙: [['令和9年度']],
      名簿: [['職員名簿'], [null], ...SHEET_ROWS],
    });
    expect(await readRows(workbook)).toMatchObject([
      { record: { row: 4 }, values: EXPECTED_VALUES },
    ]);
  });
});

test('reports unrecognised headings', async () => {
  const { ignoredColumns } = await parseRoster(
    Buffer.from('職員番号,Email,氏名（カナ）\n1,a@city.example,ア'),
  );
  expect(ignoredColumns).toEqual(['職員番号', '氏名（カナ）']);
});

describe('row problems', () => {
  test.for([
    ['missing_email', ',Yui Abe,,'],
    ['invalid_email', 'yui at city.example,Yui Abe,,'],
    ['invalid_name', `yui@city.example,${'あ'.repeat(51)},,`],
    ['invalid_department', `yui@city.example,Yui Abe,${'課'.repeat(101)},`],
    ['unknown_role', 'yui@city.example,Yui Abe,,課長'],
    ['replacement_character', 'yui@city.example,??田 結衣,,'],
    ['control_character', 'yui@city.example,Yui\u0008Abe,,'],
    ['extra_cells', 'yui@city.example,Abe, Yui,Tax,member'],
  ])('reports %s with its row number', async ([code, line]) => {
    expect(await readRows(`${CSV}${line}`)).toMatchObject([
      { values: EXPECTED_VALUES },
      { record: { row: 3 }, problem: { code } },
    ]);
  });

  test('keeps the first of two identical rows', async () => {
    const rows = await readRows(`${CSV}${DATA_ROW}`);
    expect(rows.map(({ problem }) => problem?.code)).toEqual([undefined, 'duplicate_email']);
  });

  test('rejects both rows when one address has conflicting values', async () => {
    const rows = await readRows(`${CSV}TARO@city.example,髙橋 太郎,総務課,管理者`);
    expect(rows.map(({ problem }) => problem?.values)).toEqual([{ otherRow: 3 }, { otherRow: 2 }]);
  });
});

describe('refused files', () => {
  test.for<[string, string | Buffer, object]>([
    ['an empty file', '', { code: 'roster_header_missing' }],
    ['no email heading', '氏名,部署\n髙橋 太郎,税務課', { code: 'roster_header_missing' }],
    ['only a header', HEADER, { code: 'roster_empty' }],
    [
      'two department columns',
      'Email,部署,所属\na@city.example,総務部,税務課',
      { code: 'roster_duplicate_column' },
    ],
    [
      'an unclosed quote',
      `${CSV}a@city.example,"Abe\nb@city.example,Ito`,
      { code: 'roster_invalid_quotes', details: { row: 3 } },
    ],
    [
      'an .xls file',
      Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex'),
      { code: 'roster_unreadable' },
    ],
    [
      'too many rows',
      `Email\n${'a@city.example\n'.repeat(ROSTER_LIMITS.rowCount + 1)}`,
      { code: 'roster_too_large' },
    ],
    [
      'over 100,000 lines',
      `${HEADER}${'\n'.repeat(100_000)}${DATA_ROW}`,
      { code: 'roster_too_large' },
    ],
    [
      'a line of over 20,000 characters',
      `${HEADER}${','.repeat(20_000)}\n${DATA_ROW}`,
      { code: 'roster_too_large' },
    ],
  ])('refuses %s', async ([, content, expectedRefusal]) => {
    await expect(readRows(content)).rejects.toMatchObject(expectedRefusal);
  });

  test('refuses a workbook with two roster sheets', async () => {
    const workbook = await createXlsx({ R8: SHEET_ROWS, R9: SHEET_ROWS });
    await expect(readRows(workbook)).rejects.toMatchObject({
      code: 'roster_multiple_sheets',
      details: { sheetNames: 'R8, R9' },
    });
  });

  test('refuses a workbook with a stray value in the last cell of a sheet', async () => {
    const entries = unzipSync(await createXlsx({ 名簿: SHEET_ROWS }));
    const sheetPath = 'xl/worksheets/sheet1.xml';
    const lastRow = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
    entries[sheetPath] = strToU8(
      strFromU8(entries[sheetPath]).replace('</sheetData>', `${lastRow}</sheetData>`),
    );
    await expect(readRows(Buffer.from(zipSync(entries)))).rejects.toMatchObject({
      code: 'roster_too_large',
    });
  });

  test('refuses a truncated workbook', async () => {
    const workbook = await createXlsx({ 名簿: SHEET_ROWS });
    await expect(readRows(workbook.subarray(0, 1000))).rejects.toMatchObject({
      code: 'roster_unreadable',
    });
  });
});
