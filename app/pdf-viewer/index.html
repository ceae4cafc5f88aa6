<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>PDF</title>
    <link rel="stylesheet" href="pdfjs/legacy/web/pdf_viewer.css" />
    <link rel="stylesheet" href="viewer.css" />
    <script type="module" src="viewer.mjs"></script>
  </head>
  <body>
    <div id="container" tabindex="0"><div class="pdfViewer"></div></div>
  </body>
</html>
