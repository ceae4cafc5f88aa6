/** One attached file with its progress or failure reason, in the composer or a pending message. */

import { useQuery } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { getFileType } from '@kairan/contract';
import { ProgressBar, Touchable, XIcon } from '../../../components/ui';
import { useAccount, useLinkStatus } from '../../../core/session';
import { TOUCH_TARGET, useColors } from '../../../core/theme';
import type { QueuedUpload } from '../../../core/uploads/queuedUpload';
import { describeFile, formatFileSize } from '../fileLabels';
import { FileSummary } from './FileSummary';
import { UploadFailure } from './UploadFailure';

const PREVIEW_MIME_TYPES = ['image/jpeg', 'image/png', 'image/gif', 'image/webp'];

interface Props {
  uploadId: string;
  /** In a `message`, the row's footer shows the failure reason and the retry button. */
  variant: 'composer' | 'message';
}

function describeState(t: TFunction, upload: QueuedUpload, isOffline: boolean): string {
  if (upload.state === 'preparing') return t('files.upload.preparing');
  if (upload.state === 'failed') return t('files.upload.failed');
  if (upload.state !== 'uploading') return describeFile(t, upload);
  return t(isOffline ? 'files.upload.paused' : 'files.upload.progress', {
    sent: formatFileSize(t, upload.receivedBytes),
    total: formatFileSize(t, upload.sizeBytes),
  });
}

function usePreviewUri(upload: QueuedUpload): string | undefined {
  const { uploads } = useAccount();
  const hasLocalCopy = upload.state === 'uploading' || upload.state === 'ready';
  return useQuery({
    queryKey: ['upload-preview', upload.clientId],
    queryFn: () => uploads.openLocalCopy(upload),
    enabled:
      hasLocalCopy && PREVIEW_MIME_TYPES.includes(getFileType(upload.fileName)?.mimeType ?? ''),
    gcTime: 0,
  }).data?.uri;
}

export function UploadChip({ uploadId, variant }: Props) {
  const upload = useStore(useAccount().uploads.store, (records) => records[uploadId]);
  return upload ? <ChipContent upload={upload} isInMessage={variant === 'message'} /> : null;
}

function ChipContent({ upload, isInMessage }: { upload: QueuedUpload; isInMessage: boolean }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { outbox } = useAccount();
  const isOffline = useLinkStatus() === 'offline';
  const previewUri = usePreviewUri(upload);
  const { clientId, fileName, state, receivedBytes, sizeBytes } = upload;
  const refusal = isInMessage ? undefined : upload.refusal;
  const composerColor = refusal ? colors.dangerTint : colors.field;

  return (
    <View
      role="group"
      aria-label={fileName}
      style={[styles.chip, { backgroundColor: isInMessage ? colors.insetOnFill : composerColor }]}
    >
      <FileSummary
        fileName={fileName}
        details={refusal ? undefined : describeState(t, upload, isOffline)}
        thumbnailUri={previewUri}
        background={isInMessage ? 'fill' : 'field'}
      >
        {refusal && <UploadFailure uploadId={clientId} refusal={refusal} />}
        {state === 'uploading' && (
          <ProgressBar
            size="thin"
            variant={isInMessage ? 'onFill' : 'accent'}
            label={t('files.upload.label', { fileName })}
            value={receivedBytes / sizeBytes}
          />
        )}
      </FileSummary>
      <Touchable
        role="button"
        aria-label={t('files.upload.remove', { fileName })}
        onPress={() => outbox.removeUpload(clientId)}
        style={styles.removeButton}
      >
        <XIcon size={18} color={isInMessage ? colors.onFill : colors.inkSecond} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: 200,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 8,
    paddingVertical: 5,
    borderRadius: 10,
  },
  removeButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET / 2,
  },
});
