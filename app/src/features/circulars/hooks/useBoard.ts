import { useMutation, useQuery } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { addressOf, circularsApi, type CircularMessage } from '@kairan/contract';
import { useFailureToast } from '../../../components';
import { useToast } from '../../../components/ui';
import { getRetryInterval } from '../../../core/circulars/circularCache';
import { queryKeys } from '../../../core/query/keys';
import { useAccount } from '../../../core/session';
import { getDeviceTimeZone } from '../../../i18n/timeZone';
import { fetchBoard, sendReminder } from '../../../services/circulars';
import { isPermanentRefusal } from '../../../shared/refusals';
import { useFileDownload } from '../../files';
import { useHasElapsed } from './useHasElapsed';

export function useBoard(roomId: string, messageId: string) {
  const { http } = useAccount();
  const { data, dataUpdatedAt, error, refetch } = useQuery({
    queryKey: queryKeys.board(roomId, messageId),
    queryFn: () => fetchBoard(http, messageId),
    refetchInterval: getRetryInterval,
    gcTime: 0,
  });
  const isAccessLost = isPermanentRefusal(error);
  const isReminderAllowed = useHasElapsed(
    data?.reminderDelayMs ? dataUpdatedAt + data.reminderDelayMs : 0,
  );
  return { data: isAccessLost ? undefined : data, error, refetch, isReminderAllowed };
}

export function useReminder({ id, roomId }: CircularMessage) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { http, queryClient } = useAccount();
  return useMutation({
    mutationFn: () => sendReminder(http, id),
    onSuccess: ({ remindedCount }) =>
      showToast({ text: t('circulars.reminder.sent', { count: remindedCount }) }),
    onError: useFailureToast(),
    onSettled: () => queryClient.invalidateQueries({ queryKey: queryKeys.board(roomId, id) }),
  });
}

export function useBoardExport() {
  const { t } = useTranslation();
  const { downloadFile, isDownloading } = useFileDownload();

  function exportBoard({ id, createdAt }: CircularMessage) {
    const timeZone = getDeviceTimeZone();
    downloadFile({
      path: addressOf(circularsApi.exportBoard, { params: { id }, query: { timeZone } }),
      fileName: t('circulars.board.fileName', { timestamp: format(createdAt, 'yyyyMMdd-HHmm') }),
    });
  }

  return { exportBoard, isExporting: isDownloading };
}
