/** The feature's lazy module. */

export { AdminHomeScreen } from './screens/AdminHomeScreen';
export { AuditLogScreen } from './screens/AuditLogScreen';
export { InviteScreen } from './screens/InviteScreen';
export { PoliciesScreen } from './screens/PoliciesScreen';
export { RosterScreen } from './screens/RosterScreen';
export { UserListScreen } from './screens/UserListScreen';
export { UserScreen } from './screens/UserScreen';
