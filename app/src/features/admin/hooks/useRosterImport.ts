import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { rosterApi, type RosterItem, type RosterResult } from '@kairan/contract';
import { useFileDownload, useFileUpload, type LocalFile } from '../../files';
import { useRefetchAdminQueries } from './useAdminQueries';

export type RosterAction = RosterItem['action'];

export interface Roster extends Pick<RosterResult, 'ignoredColumns' | 'importedAt'> {
  file: LocalFile;
  itemsByAction: Record<RosterAction, RosterItem[]>;
}

function toRoster(file: LocalFile, { items, ignoredColumns, importedAt }: RosterResult): Roster {
  const itemsByAction: Roster['itemsByAction'] = {
    problem: [],
    invite: [],
    update: [],
    unchanged: [],
  };
  for (const item of items) itemsByAction[item.action].push(item);
  return { file, itemsByAction, ignoredColumns, importedAt };
}

export function useRosterImport() {
  const { t } = useTranslation();
  const { pickFile, uploadFile } = useFileUpload();
  const { downloadFile } = useFileDownload();
  const refetchAdminQueries = useRefetchAdminQueries();
  const [roster, setRoster] = useState<Roster>();

  const upload = useMutation({
    async mutationFn({ file, apply }: { file: LocalFile; apply: boolean }) {
      const query = { apply: String(apply) };
      const result = await uploadFile(rosterApi.importRoster, { query }, file);
      setRoster(toRoster(file, result));
      if (apply) void refetchAdminQueries();
    },
    gcTime: 0,
  });

  async function previewFile() {
    const file = await pickFile();
    if (!file) return;
    setRoster(undefined);
    upload.mutate({ file, apply: false });
  }

  function applyRoster() {
    if (roster) upload.mutate({ file: roster.file, apply: true });
  }

  function downloadTemplate() {
    downloadFile({
      path: rosterApi.getTemplate.path,
      fileName: t('admin.roster.templateFileName'),
    });
  }

  return {
    roster,
    previewFile,
    applyRoster,
    downloadTemplate,
    isUploading: upload.isPending,
    error: upload.error,
  };
}
