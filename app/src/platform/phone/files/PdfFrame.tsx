/** Runs the pdf.js page in a WebView. `pdfPreview` is defined by app/pdf-viewer/viewer.mjs. */

import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { PdfFrameProps } from '../../../services/deviceFiles';

function createOpenScript(documentUrl: string, accessToken: string): string {
  return `
    Promise.resolve()
      .then(() => pdfPreview.openDocument(${JSON.stringify(documentUrl)}, ${JSON.stringify(accessToken)}))
      .then(() => 'loaded', () => 'failed')
      .then((status) => ReactNativeWebView.postMessage(status));
    true;`;
}

export function PdfFrame({
  title,
  viewerUrl,
  documentUrl,
  accessToken,
  zoom,
  onLoad,
  onError,
}: PdfFrameProps) {
  const webView = useRef<WebView<object>>(null);

  useEffect(() => {
    webView.current?.injectJavaScript(`window.pdfPreview?.setZoom(${zoom}); true;`);
  }, [zoom]);

  return (
    <WebView<object>
      ref={webView}
      aria-label={title}
      source={{ uri: viewerUrl }}
      // The script contains `accessToken`, so the WebView must never load another URL.
      injectedJavaScript={createOpenScript(documentUrl, accessToken)}
      onShouldStartLoadWithRequest={({ url }) => url === viewerUrl}
      onMessage={({ nativeEvent }) => (nativeEvent.data === 'loaded' ? onLoad() : onError())}
      onError={onError}
      onHttpError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
