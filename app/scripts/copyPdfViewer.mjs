/** Usage: copyPdfViewer.mjs <directory served at /app/>. Copies the PDF preview page and pdf.js. */

import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

// The legacy build supports the older WebViews and browsers of managed devices.
const PDFJS_PATHS = [
  'LICENSE',
  'legacy/build/pdf.min.mjs',
  'legacy/build/pdf.worker.min.mjs',
  'legacy/web/images',
  'legacy/web/pdf_viewer.css',
  'legacy/web/pdf_viewer.mjs',
  'cmaps',
  'iccs',
  'standard_fonts',
  'wasm',
];

const pdfjsDirectory = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));
const outputDirectory = join(process.argv[2], 'pdf-viewer');

cpSync(new URL('../pdf-viewer', import.meta.url), outputDirectory, { recursive: true });
for (const path of PDFJS_PATHS) {
  cpSync(join(pdfjsDirectory, path), join(outputDirectory, 'pdfjs', path), { recursive: true });
}
