import { useTranslation } from 'react-i18next';
import { addressOf, auditApi, type AuditCategory } from '@kairan/contract';
import { usePagedList } from '../../../core/query/usePagedList';
import { useAccount } from '../../../core/session';
import { getDeviceTimeZone } from '../../../i18n/timeZone';
import { fetchAuditEntries } from '../../../services/admin';
import { useFileDownload } from '../../files';
import { ADMIN_QUERY_KEY } from './useAdminQueries';

export function useAuditLog(category: AuditCategory) {
  const { t, i18n } = useTranslation();
  const { http } = useAccount();
  const { downloadFile, isDownloading } = useFileDownload();
  // The server localises the entries, so the language is part of the key.
  const entries = usePagedList([...ADMIN_QUERY_KEY, 'audit', category, i18n.language], (cursor) =>
    fetchAuditEntries(http, { category, cursor }),
  );

  function exportEntries() {
    const timeZone = getDeviceTimeZone();
    downloadFile({
      path: addressOf(auditApi.exportEntries, { query: { category, timeZone } }),
      fileName: t('admin.audit.fileName'),
    });
  }

  return { entries, exportEntries, isExporting: isDownloading };
}
