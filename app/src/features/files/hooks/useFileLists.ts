import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Attachment } from '@kairan/contract';
import { useFailureToast } from '../../../components';
import { useConfirm, useToast } from '../../../components/ui';
import { queryKeys } from '../../../core/query/keys';
import { usePagedList } from '../../../core/query/usePagedList';
import { useAccount } from '../../../core/session';
import { deleteAttachment, fetchOwnFiles, fetchRoomFiles } from '../../../services/attachments';

const OWN_FILES_KEY = [...queryKeys.excerpts, 'own-files'];

export function useOwnFiles() {
  const { http } = useAccount();
  return usePagedList(OWN_FILES_KEY, (cursor) => fetchOwnFiles(http, cursor));
}

export function useRoomFiles(roomId: string) {
  const { http } = useAccount();
  return usePagedList([...queryKeys.files(roomId), 'pages'], (cursor) =>
    fetchRoomFiles(http, roomId, cursor),
  );
}

/** The newest files of a room, with the count and total size of all of them. */
export function useRoomFileSummary(roomId: string) {
  const { http } = useAccount();
  return useQuery({
    queryKey: [...queryKeys.files(roomId), 'summary'],
    queryFn: () => fetchRoomFiles(http, roomId),
  });
}

/** Returns a function that asks for confirmation, then deletes one of the user's own files. */
export function useDeleteFile() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { http, queryClient, uploads, outbox } = useAccount();

  const deletion = useMutation({
    mutationFn: (attachmentId: string) => deleteAttachment(http, attachmentId),
    onSuccess(_, attachmentId) {
      // The queue would otherwise upload an unsent file again.
      const upload = Object.values(uploads.store.getState()).find(
        (candidate) => candidate.attachmentId === attachmentId,
      );
      if (upload) outbox.removeUpload(upload.clientId);
      showToast({ text: t('common.fileDeleted') });
    },
    onError: useFailureToast(),
    onSettled: () => queryClient.invalidateQueries({ queryKey: OWN_FILES_KEY }),
  });

  return async ({ id, fileName }: Attachment) => {
    const isConfirmed = await confirm({
      title: t('files.delete.question'),
      text: t('files.delete.consequence', { fileName }),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (isConfirmed) deletion.mutate(id);
  };
}
