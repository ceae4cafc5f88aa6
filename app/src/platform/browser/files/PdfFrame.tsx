import { useEffect, useRef, type CSSProperties } from 'react';
import type { PdfFrameProps } from '../../../services/deviceFiles';

/** `pdfPreview` is defined by app/pdf-viewer/viewer.mjs. */
interface ViewerWindow extends Window {
  pdfPreview?: {
    openDocument(url: string, accessToken: string): Promise<void>;
    setZoom(zoom: number): void;
  };
}

const FRAME_STYLE: CSSProperties = { flex: 1, width: '100%', border: 0 };

const getPreview = (frame: HTMLIFrameElement | null) =>
  (frame?.contentWindow as ViewerWindow | null)?.pdfPreview;

export function PdfFrame({
  title,
  viewerUrl,
  documentUrl,
  accessToken,
  zoom,
  onLoad,
  onError,
}: PdfFrameProps) {
  const frame = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    getPreview(frame.current)?.setZoom(zoom);
  }, [zoom]);

  async function openDocument() {
    const preview = getPreview(frame.current);
    if (!preview) throw new Error(`The page at viewerUrl ${viewerUrl} did not load`);
    await preview.openDocument(documentUrl, accessToken);
  }

  return (
    <iframe
      ref={frame}
      title={title}
      src={viewerUrl}
      onLoad={() => openDocument().then(onLoad, onError)}
      style={FRAME_STYLE}
    />
  );
}
