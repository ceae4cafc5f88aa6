import { adminApi, auditApi, rosterApi } from '@kairan/contract';
import { ADMINS, listMunicipalityValues, type AccessRow, type Outcomes } from '../rules';

const OWN_ADMINS: Outcomes = {
  ...ADMINS,
  foreignAdmin: 'user_not_found',
  partnerAdmin: 'user_not_found',
};
const LISTED_FOR_OWN_ADMINS: Outcomes = {
  ...ADMINS,
  foreignAdmin: 'filtered',
  partnerAdmin: 'filtered',
};

export const ROWS: AccessRow[] = [
  [adminApi.getSummary, ADMINS],
  [adminApi.listUsers, LISTED_FOR_OWN_ADMINS, { listProtectedValues: listMunicipalityValues }],
  [adminApi.getUser, OWN_ADMINS],
  [adminApi.invite, ADMINS],
  [adminApi.resendInvitation, OWN_ADMINS],
  [adminApi.updateUser, OWN_ADMINS],
  [adminApi.removeUser, OWN_ADMINS],
  [adminApi.signOutUser, OWN_ADMINS],
  [adminApi.getPolicies, ADMINS],
  [adminApi.updatePolicies, ADMINS],
  [auditApi.listEntries, LISTED_FOR_OWN_ADMINS, { listProtectedValues: listMunicipalityValues }],
  [auditApi.exportEntries, LISTED_FOR_OWN_ADMINS, { listProtectedValues: listMunicipalityValues }],
  [rosterApi.getTemplate, ADMINS],
  [rosterApi.getMailProgress, ADMINS],
  [rosterApi.importRoster, ADMINS],
];
