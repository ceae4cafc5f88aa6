/** Generates the sample shelter list and map. */

import sharp from 'sharp';

const SHELTERS = [
  { name: '東体育館', address: '東町2-4-1', capacity: 320, status: '開設中', x: 1230, y: 380 },
  { name: '西公民館', address: '西町1-12-8', capacity: 90, status: '開設中', x: 250, y: 560 },
  { name: 'みどり小学校', address: '本町3-1-5', capacity: 450, status: '準備中', x: 520, y: 250 },
  {
    name: '総合福祉センター',
    address: '南町5-2-2',
    capacity: 120,
    status: '準備中',
    x: 1120,
    y: 800,
  },
  { name: '北中学校', address: '北町4-7-3', capacity: 500, status: '待機', x: 1010, y: 170 },
];

const TABLE = { columnXs: [60, 95, 240, 380, 470], topY: 700, rowHeight: 30 };

/** Full-width characters all have the font's default width, so the PDF needs no width table. */
function convertToFullWidth(text: string): string {
  return text.replace(/[!-~]/g, (character) =>
    String.fromCharCode(character.charCodeAt(0) + 0xfee0),
  );
}

function drawText(text: string, x: number, y: number, fontSize = 12): string {
  const utf16Hex = Buffer.from(convertToFullWidth(text), 'utf16le').swap16().toString('hex');
  return `BT /F1 ${fontSize} Tf ${x} ${y} Td <${utf16Hex}> Tj ET`;
}

function drawTableRow(cells: string[], rowIndex: number): string[] {
  const y = TABLE.topY - rowIndex * TABLE.rowHeight;
  const rule = `50 ${y - 10} m 545 ${y - 10} l S`;
  return [
    ...TABLE.columnXs.map((x, columnIndex) => drawText(cells[columnIndex] ?? '', x, y)),
    rule,
  ];
}

/** `objects` are ASCII and are numbered from 1, the first being the catalog. */
function serializePdf(objects: string[]): Buffer {
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\n`;
  return Buffer.from(`${body}${crossReferences}${trailer}startxref\n${body.length}\n%%EOF\n`);
}

/** The font is not embedded, so a viewer needs the Japanese CMaps to show the text. */
export function createShelterListPdf(): Buffer {
  const rows = [
    ['番号', '施設名', '所在地', '収容人数', '状況'],
    ...SHELTERS.map(({ name, address, capacity, status }, index) => [
      String(index + 1),
      name,
      address,
      `${capacity}名`,
      status,
    ]),
  ];
  const pageContent = [
    '0.6 G',
    drawText('台風14号 避難所一覧', 50, 770, 22),
    drawText('みどり市 防災課', 50, 745),
    ...rows.flatMap(drawTableRow),
    drawText('避難者数は毎正時に災害対策本部へ報告してください。', 50, 500),
  ].join('\n');
  return serializePdf([
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${pageContent.length} >>\nstream\n${pageContent}\nendstream`,
    '<< /Type /Font /Subtype /Type0 /BaseFont /HeiseiKakuGo-W5 /Encoding /UniJIS-UCS2-H /DescendantFonts [6 0 R] >>',
    '<< /Type /Font /Subtype /CIDFontType0 /BaseFont /HeiseiKakuGo-W5 /FontDescriptor 7 0 R /CIDSystemInfo << /Registry (Adobe) /Ordering (Japan1) /Supplement 2 >> >>',
    '<< /Type /FontDescriptor /FontName /HeiseiKakuGo-W5 /Flags 4 /FontBBox [0 -200 1000 900] /ItalicAngle 0 /Ascent 880 /Descent -120 /CapHeight 740 /StemV 110 >>',
  ]);
}

/** The markers are numbered like the rows of the list. */
export function createShelterMapPng(): Promise<Buffer> {
  const markers = SHELTERS.map(
    ({ x, y, status }, index) => `
      <g transform="translate(${x} ${y})">
        <path d="M0 0L-38-58A46 46 0 1 1 38-58Z" fill="${status === '開設中' ? '#15803D' : '#64748B'}" stroke="white" stroke-width="6"/>
        <text y="-66" font-family="sans-serif" font-size="50" font-weight="bold" fill="white" text-anchor="middle">${index + 1}</text>
      </g>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1440" height="960">
    <pattern id="blocks" width="120" height="90" patternUnits="userSpaceOnUse" patternTransform="rotate(-8)">
      <rect width="120" height="90" fill="white"/>
      <rect x="5" y="5" width="110" height="80" rx="6" fill="#ECE8DF"/>
    </pattern>
    <rect width="1440" height="960" fill="url(#blocks)"/>
    <path d="M0 0H360Q330 220 0 300ZM1440 520Q1240 560 1300 760T1440 960Z" fill="#CDE6C0"/>
    <g fill="none">
      <path d="M820-60C900 260 560 420 700 640S760 900 640 1020" stroke="#60A5FA" stroke-opacity="0.2" stroke-width="280"/>
      <path d="M820-60C900 260 560 420 700 640S760 900 640 1020" stroke="#8EC5F0" stroke-width="64"/>
      <path d="M0 620L1440 410M400 0L520 960M1040 0L1180 960" stroke="#F7D27A" stroke-width="22"/>
    </g>
    ${markers.join('')}
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
