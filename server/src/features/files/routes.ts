import { attachment, filesApi, iconsApi, Refusal, upload } from '@kairan/contract';
import { getReadableAttachment } from '../../access/attachments';
import type { Mount } from '../../http/router';
import { cancelUpload, deleteAttachment, removeIcon, setIcon } from './actions';
import { fileCleanupJob } from './cleanup';
import { openDownload } from './download';
import { getIconImage } from './iconRecords';
import { listOwnFiles, listRoomFiles } from './listings';
import { findUploadRow } from './queries';
import { receiveUpload } from './uploading';
import { discardRemainingBody, parseUploadRequest, readIconFile } from './uploadRequest';

export const mountFiles: Mount = async (route, context) => {
  const { db } = context;

  // Parsing a row with the contract's schema drops its internal columns.
  route(filesApi.upload, async ({ caller, request }) => {
    try {
      return upload.parse(await receiveUpload(context, caller, await parseUploadRequest(request)));
    } finally {
      discardRemainingBody(request);
    }
  });
  route(filesApi.getUpload, async ({ caller, params }) => {
    const row = await findUploadRow(db, caller.id, params.clientId);
    if (!row) throw new Refusal('attachment_not_found');
    return upload.parse(row);
  });
  route(filesApi.getMetadata, async ({ caller, params }) =>
    attachment.parse(await getReadableAttachment(db, caller, params.id)),
  );
  route(filesApi.cancelUpload, ({ caller, params }) =>
    cancelUpload(context, caller, params.clientId),
  );
  route(filesApi.download, (call) => openDownload(context, call, 'content'));
  route(filesApi.getThumbnail, (call) => openDownload(context, call, 'thumbnail'));
  route(filesApi.remove, ({ caller, params }) => deleteAttachment(context, caller, params.id));
  route(filesApi.listRoomFiles, ({ caller, params, query }) =>
    listRoomFiles(db, caller, params.id, query.cursor),
  );
  route(filesApi.listOwnFiles, ({ caller, query }) => listOwnFiles(db, caller, query.cursor));

  route(iconsApi.set, async ({ caller, request }) =>
    setIcon(context, caller, await readIconFile(request)),
  );
  route(iconsApi.remove, ({ caller }) => removeIcon(context, caller));
  route(iconsApi.get, async ({ params, query, reply }) => {
    const image = await getIconImage(db, params.id, query.size);
    void reply.type('image/jpeg').header('cache-control', 'private, max-age=31536000, immutable');
    return image;
  });

  await context.jobs.work(fileCleanupJob, context);
};
