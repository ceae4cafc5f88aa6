/* The page is transparent, so the app's theme color shows around the PDF's pages. */
:root {
  color-scheme: normal;
}

#container {
  position: absolute;
  inset: 0;
  padding-top: 10px;
  overflow: auto;
}

.pdfViewer .page {
  box-shadow: 0 1px 6px rgb(0 0 0 / 25%);
}
