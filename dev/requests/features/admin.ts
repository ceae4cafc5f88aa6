import { adminApi, auditApi, FILE_GROUPS, rosterApi } from '@kairan/contract';
import {
  callEndpoint,
  defineRequest,
  generateEmail,
  insertColleague,
  type Scenario,
} from '../scenario';

const ATTRIBUTES = { displayName: '佐藤 健', department: '防災安全課', role: 'member' } as const;

async function buildUserParams(scenario: Scenario) {
  return { params: { id: await insertColleague(scenario) } };
}

/** Makes an audited change first, so that the log is not empty. */
async function buildAuditQuery(scenario: Scenario) {
  await callEndpoint(scenario, adminApi.signOutUser, await buildUserParams(scenario));
  return { query: {} };
}

const buildInvitation = () => ({ body: { email: generateEmail(), ...ATTRIBUTES } });

export const ADMIN_REQUESTS = [
  defineRequest(adminApi.getSummary),
  defineRequest(adminApi.listUsers),
  defineRequest(adminApi.getUser, ({ user }) => ({ params: { id: user.id } })),
  defineRequest(adminApi.invite, buildInvitation),
  defineRequest(adminApi.resendInvitation, async (scenario) => {
    const { id } = await callEndpoint(scenario, adminApi.invite, buildInvitation());
    return { params: { id } };
  }),
  defineRequest(adminApi.updateUser, async (scenario) => ({
    ...(await buildUserParams(scenario)),
    body: { ...ATTRIBUTES, status: 'suspended' as const },
  })),
  defineRequest(adminApi.removeUser, buildUserParams),
  defineRequest(adminApi.signOutUser, buildUserParams),
  defineRequest(adminApi.getPolicies),
  defineRequest(adminApi.updatePolicies, () => ({
    body: { allowedFileTypes: [...FILE_GROUPS], maxFileSizeMB: 60 },
  })),
  defineRequest(auditApi.listEntries, buildAuditQuery),
  defineRequest(auditApi.exportEntries, buildAuditQuery),
  defineRequest(rosterApi.getTemplate),
  defineRequest(rosterApi.getMailProgress, () => ({
    query: { importedAt: new Date().toISOString() },
  })),
  defineRequest(rosterApi.importRoster, () => ({
    query: { apply: 'true' },
    form: {
      file: new File([`メールアドレス,氏名\r\n${generateEmail()},髙橋 葵\r\n`], 'roster.csv'),
    },
  })),
];
