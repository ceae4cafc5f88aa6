import type { Screens } from '../../shared/routes';
import { withAdminGuard } from './components/withAdminGuard';
import { AdminHomeScreen } from './screens/AdminHomeScreen';
import { AuditLogScreen } from './screens/AuditLogScreen';
import { InviteScreen } from './screens/InviteScreen';
import { PoliciesScreen } from './screens/PoliciesScreen';
import { RosterScreen } from './screens/RosterScreen';
import { UserListScreen } from './screens/UserListScreen';
import { UserScreen } from './screens/UserScreen';

export const adminScreens: Screens = {
  Admin: { component: withAdminGuard(AdminHomeScreen), path: 'admin' },
  AdminUsers: { component: withAdminGuard(UserListScreen), path: 'admin/users' },
  AdminUser: { component: withAdminGuard(UserScreen), path: 'admin/users/:userId' },
  AdminInvite: { component: withAdminGuard(InviteScreen), path: 'admin/invite' },
  AdminRoster: { component: withAdminGuard(RosterScreen), path: 'admin/roster' },
  AdminPolicies: { component: withAdminGuard(PoliciesScreen), path: 'admin/policies' },
  AdminAudit: { component: withAdminGuard(AuditLogScreen), path: 'admin/audit' },
};
