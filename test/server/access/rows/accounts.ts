import { authApi, operationsApi, pushApi, sessionsApi, ssoApi } from '@kairan/contract';
import { createSession } from '../../../../dev/requests/scenario';
import { ANYONE, expectForOtherUsers, SIGNED_IN, type AccessRow } from '../rules';

export const ROWS: AccessRow[] = [
  [operationsApi.health, ANYONE],
  [authApi.login, { ...ANYONE, suspended: 'suspended' }],
  [authApi.refresh, { ...ANYONE, suspended: 'session_revoked' }],
  [authApi.logout, ANYONE],
  [authApi.setPassword, ANYONE],
  [authApi.requestPasswordReset, ANYONE],
  [authApi.changePassword, SIGNED_IN],
  [ssoApi.check, ANYONE],
  [ssoApi.start, ANYONE],
  [ssoApi.callback, ANYONE],
  [ssoApi.finish, { ...ANYONE, suspended: 'suspended' }],
  [
    sessionsApi.list,
    expectForOtherUsers('filtered'),
    {
      listProtectedValues: async ({ scenario, owner }) => [
        (await createSession(scenario, owner.id)).sessionId,
      ],
    },
  ],
  [sessionsApi.revoke, expectForOtherUsers('device_not_found')],
  [sessionsApi.revokeOthers, SIGNED_IN],
  [pushApi.registerDevice, SIGNED_IN],
];
