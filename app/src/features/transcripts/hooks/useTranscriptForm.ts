import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { addressOf, transcriptRange, transcriptsApi, type Room } from '@kairan/contract';
import { getDeviceTimeZone } from '../../../i18n/timeZone';
import { useFileDownload } from '../../files';
import { getPeriods, type PeriodName } from '../periods';

const DEFAULT_PERIOD: PeriodName = 'thisMonth';
/** A room name may contain path separators and other characters that a file name may not. */
const NON_ALPHANUMERIC = /[^\p{L}\p{M}\p{N}]+/gu;

export function useTranscriptForm(room: Room) {
  const { t } = useTranslation();
  const { downloadFile, isDownloading } = useFileDownload();
  const [periods] = useState(() => getPeriods(room.createdAt, new Date()));
  const [periodName, setPeriodName] = useState<PeriodName>(DEFAULT_PERIOD);
  const timeZone = getDeviceTimeZone();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(transcriptRange),
    defaultValues: { ...periods[DEFAULT_PERIOD], timeZone },
  });
  const { from, to } = useWatch({ control });
  const matchesPeriod = from === periods[periodName].from && to === periods[periodName].to;

  function selectPeriod(name: PeriodName) {
    setPeriodName(name);
    reset({ ...periods[name], timeZone });
  }

  const roomName = room.name?.replace(NON_ALPHANUMERIC, '-');
  const submitForm = handleSubmit((query) =>
    downloadFile({
      path: addressOf(transcriptsApi.exportTranscript, { params: { id: room.id }, query }),
      fileName: t('transcripts.fileName', { roomName, from: query.from, to: query.to }),
    }),
  );

  return {
    control,
    /** Undefined once the user has edited a date. */
    selectedPeriod: matchesPeriod ? periodName : undefined,
    selectPeriod,
    exportTranscript: () => void submitForm(),
    isExporting: isDownloading,
  };
}
