import { AUDIT_PAGE_SIZE, auditApi } from '@kairan/contract';
import type { Mount } from '../../http/router';
import { exportAuditLog } from './csvExport';
import { listAuditEntries } from './queries';

export const mountAudit: Mount = (route, { db }) => {
  route(auditApi.listEntries, ({ caller: { municipalityId }, query, language }) =>
    listAuditEntries(db, { ...query, municipalityId, language, pageSize: AUDIT_PAGE_SIZE }),
  );
  route(auditApi.exportEntries, ({ caller, query, language, reply }) =>
    exportAuditLog(db, caller, { ...query, language }, reply),
  );
};
