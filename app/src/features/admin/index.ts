import type { ComponentType } from 'react';
import { createLazyPage } from '../../components';
import { createLazyModule } from '../../shared/lazyModule';
import type { Screens } from '../../shared/routes';
import type * as adminPages from './adminPages';
import { withAdminGuard } from './components/withAdminGuard';

const adminModule = createLazyModule(() => import('./adminPages'));

function defineScreen<Props extends object>(
  path: string,
  selectPage: (pages: typeof adminPages) => ComponentType<Props>,
) {
  return { path, component: withAdminGuard(createLazyPage(adminModule, selectPage)) };
}

export const adminScreens: Screens = {
  Admin: defineScreen('admin', (pages) => pages.AdminHomeScreen),
  AdminUsers: defineScreen('admin/users', (pages) => pages.UserListScreen),
  AdminUser: defineScreen('admin/users/:userId', (pages) => pages.UserScreen),
  AdminInvite: defineScreen('admin/invite', (pages) => pages.InviteScreen),
  AdminRoster: defineScreen('admin/roster', (pages) => pages.RosterScreen),
  AdminPolicies: defineScreen('admin/policies', (pages) => pages.PoliciesScreen),
  AdminAudit: defineScreen('admin/audit', (pages) => pages.AuditLogScreen),
};
