import { useTranslation } from 'react-i18next';
import { MESSAGE_LIMITS } from '@kairan/contract';
import { useToast } from '../../../components/ui';
import { useAccount, useDevice } from '../../../core/session';
import type { LocalFile } from '../../../services/deviceFiles';
import { newId } from '../../../shared/newId';
import { isSendable, selectDraftUploads } from './useUploads';

/** Returns a function that adds files to a room's composer, up to the limit per message. */
export function useAttachFiles(roomId: string) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { uploads, outbox } = useAccount();
  const device = useDevice();

  return (files: LocalFile[]) => {
    const limit = MESSAGE_LIMITS.attachments;
    const draftUploads = selectDraftUploads(
      uploads.store.getState(),
      outbox.store.getState(),
      roomId,
    );
    const availableCount = Math.max(0, limit - draftUploads.filter(isSendable).length);
    for (const file of files.slice(0, availableCount)) void uploads.add(newId(), roomId, file);

    const excessFiles = files.slice(availableCount);
    for (const file of excessFiles) device.files.releaseTemporaryFile(file);
    if (excessFiles.length > 0)
      showToast({
        variant: 'danger',
        text: t('files.attach.tooMany', { limit, count: excessFiles.length }),
      });
  };
}
