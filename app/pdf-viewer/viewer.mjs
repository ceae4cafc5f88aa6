/** The PDF preview page. The app embeds it in an iframe or a WebView and calls `pdfPreview`. */

// scripts/copyPdfViewer.mjs creates ./pdfjs. pdf_viewer.mjs requires pdf.min.mjs to load first.
/* eslint-disable import/no-unresolved */
import { AnnotationMode, getDocument, GlobalWorkerOptions } from './pdfjs/legacy/build/pdf.min.mjs';
import { EventBus, PDFLinkService, PDFViewer } from './pdfjs/legacy/web/pdf_viewer.mjs';
/* eslint-enable import/no-unresolved */

const getAssetUrl = (path) => new URL(`pdfjs/${path}`, import.meta.url).href;

GlobalWorkerOptions.workerSrc = getAssetUrl('legacy/build/pdf.worker.min.mjs');

const eventBus = new EventBus();
const linkService = new PDFLinkService({ eventBus });
// A link must not navigate the frame, which receives the access token.
linkService.externalLinkEnabled = false;
const viewer = new PDFViewer({
  container: document.getElementById('container'),
  eventBus,
  linkService,
  annotationMode: AnnotationMode.ENABLE,
  removePageBorders: true,
});
linkService.setViewer(viewer);

let currentZoom = 1;

/** At `zoom` 1, a page fits the frame's width, up to 125% of its printed size. */
function setZoom(zoom) {
  currentZoom = zoom;
  if (!viewer.pagesCount) return;
  viewer.currentScaleValue = 'auto';
  viewer.currentScale *= zoom;
}

async function openDocument(url, accessToken) {
  const pdfDocument = await getDocument({
    url,
    httpHeaders: { authorization: `Bearer ${accessToken}` },
    // `accessToken` could expire before a later range request.
    disableRange: true,
    cMapUrl: getAssetUrl('cmaps/'),
    iccUrl: getAssetUrl('iccs/'),
    standardFontDataUrl: getAssetUrl('standard_fonts/'),
    wasmUrl: getAssetUrl('wasm/'),
  }).promise;
  viewer.setDocument(pdfDocument);
  linkService.setDocument(pdfDocument);
  await viewer.firstPagePromise;
}

eventBus.on('pagesinit', () => setZoom(currentZoom));
window.addEventListener('resize', () => setZoom(currentZoom));
window.pdfPreview = { openDocument, setZoom };
