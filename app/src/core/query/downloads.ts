/** Images that need the bearer token. Each is a temporary file for as long as its query is cached. */

import { queryOptions, type QueryClient, type QueryKey } from '@tanstack/react-query';
import type { Attachment, Message } from '@kairan/contract';
import { getDownloadPath, getThumbnailPath } from '../../services/attachments';
import type { DeviceFiles, LocalFile } from '../../services/deviceFiles';
import type { Http } from '../../services/http';
import { downloadFile, type RemoteFile } from '../../services/transfers';

const ROOT_KEY = 'download';
const THUMBNAIL_CACHE_MS = 30 * 60 * 1000;

export function createDownloads(http: Http, files: DeviceFiles, queryClient: QueryClient) {
  queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type === 'removed' && query.queryKey[0] === ROOT_KEY && query.state.data)
      files.releaseTemporaryFile(query.state.data as LocalFile);
  });

  const createQuery = (key: QueryKey, remoteFile: RemoteFile, gcTime: number) =>
    queryOptions({
      queryKey: [ROOT_KEY, ...key],
      queryFn: ({ signal }) => downloadFile(http, files, remoteFile, signal),
      // Files are immutable, so a reconnection repeats only the downloads that failed.
      staleTime: ({ state }) => (state.data ? 'static' : 0),
      gcTime,
    });

  const removeQueries = (...key: string[]) =>
    queryClient.removeQueries({ queryKey: [ROOT_KEY, ...key] });

  return {
    getThumbnailQuery: (messageId: string | null, attachmentId: string) =>
      createQuery(
        [messageId, attachmentId],
        { path: getThumbnailPath(attachmentId), fileName: 'thumbnail.jpg' },
        THUMBNAIL_CACHE_MS,
      ),

    /** Browsers and Android cannot decode TIFF, so its preview is the thumbnail. */
    getPreviewQuery: ({ id, fileName, mimeType }: Attachment) =>
      createQuery(
        ['preview', id],
        { path: mimeType === 'image/tiff' ? getThumbnailPath(id) : getDownloadPath(id), fileName },
        0,
      ),

    eraseDeletedThumbnails(message: Message) {
      if (message.deleted) removeQueries(message.id);
      for (const { id, status } of message.attachments) {
        if (status === 'deleted') removeQueries(message.id, id);
      }
    },
  };
}
