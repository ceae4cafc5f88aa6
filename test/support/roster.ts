import writeXlsxFile from 'write-excel-file/node';

type Rows = (string | number | null)[][];

export function createXlsx(rowsBySheetName: Record<string, Rows>): Promise<Buffer> {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({ sheet, data }));
  return writeXlsxFile(sheets).toBuffer();
}
