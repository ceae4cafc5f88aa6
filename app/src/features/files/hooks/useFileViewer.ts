import { useQuery } from '@tanstack/react-query';
import type { Attachment } from '@kairan/contract';
import { queryKeys } from '../../../core/query/keys';
import { useAccount } from '../../../core/session';
import { fetchAttachment, getDownloadPath } from '../../../services/attachments';
import { isPermanentRefusal } from '../../../shared/refusals';
import { useFileDownload } from './useFileDownload';

const PDF_VIEWER_PATH = '/app/pdf-viewer/index.html';

export function useFileViewer(attachmentId: string) {
  const { http } = useAccount();
  const { downloadFile, isDownloading } = useFileDownload();
  const { data, error, refetch } = useQuery({
    // Queries under `excerpts` are refetched when a message or one of its files is deleted.
    queryKey: [...queryKeys.excerpts, 'attachment', attachmentId],
    queryFn: () => fetchAttachment(http, attachmentId),
    gcTime: 0,
  });
  const isUnavailable = isPermanentRefusal(error);

  return {
    attachmentQuery: { data: isUnavailable ? undefined : data, error, refetch },
    exportAttachment: ({ id, fileName }: Attachment) =>
      downloadFile({ path: getDownloadPath(id), fileName }),
    isExporting: isDownloading,
  };
}

/** The metadata request that precedes a preview has already replaced an expired access token. */
export function usePdfSource(attachmentId: string) {
  const { http, tokens } = useAccount();
  return useQuery({
    queryKey: ['pdf-source', attachmentId],
    queryFn: async () => ({
      viewerUrl: new URL(http.serverUrl + PDF_VIEWER_PATH).href,
      documentUrl: http.serverUrl + getDownloadPath(attachmentId),
      accessToken: await tokens.current(),
    }),
    gcTime: 0,
  });
}
