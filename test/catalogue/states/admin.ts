import { chooseFiles } from '../../support/fileSteps';
import type { ScreenState } from '../screenState';

/** A roster with one update, one invitation and one invalid row. */
function createRoster(existingEmail: string) {
  const lines = [
    'メールアドレス,氏名,部署',
    `${existingEmail},佐藤 健,危機管理課`,
    `new.${existingEmail},森 葵,福祉課`,
    'kato,加藤 陸,水道課',
  ];
  return { name: '職員名簿.csv', buffer: Buffer.from(lines.join('\n')) };
}

export const ADMIN_STATES: ScreenState[] = [
  {
    name: 'admin home',
    route: 'Admin',
    show: ({ t, openPath }) => openPath('admin', t('admin.audit.description')),
  },
  {
    name: 'user list',
    route: 'AdminUsers',
    show: ({ openPath }, { users }) => openPath('admin/users', users.invited.displayName),
  },
  {
    name: 'active user',
    route: 'AdminUser',
    show: ({ t, openPath }, { users }) =>
      openPath(`admin/users/${users.longNamed.id}`, t('admin.user.suspend.description')),
  },
  {
    name: 'invited user',
    route: 'AdminUser',
    show: ({ t, openPath }, { users }) =>
      openPath(`admin/users/${users.invited.id}`, t('admin.user.resend.action')),
  },
  {
    name: 'invitation form',
    route: 'AdminInvite',
    show: ({ t, openPath }) => openPath('admin/invite', t('admin.invite.hint')),
  },
  {
    name: 'policies',
    route: 'AdminPolicies',
    show: ({ t, openPath }) => openPath('admin/policies', t('admin.policies.contactNote')),
  },
  {
    name: 'audit log',
    route: 'AdminAudit',
    show: ({ openPath }, { users }) => openPath('admin/audit', users.invited.displayName),
  },
  {
    name: 'roster instructions',
    route: 'AdminRoster',
    show: ({ t, openPath }) => openPath('admin/roster', t('admin.roster.introduction')),
  },
  {
    name: 'roster preview',
    route: 'AdminRoster',
    async show({ t, openPath, getButton, waitForText }, { users }) {
      await openPath('admin/roster', t('admin.roster.introduction'));
      await chooseFiles(getButton('admin.roster.choose'), [createRoster(users.colleague.email)]);
      await waitForText(t('admin.roster.preview'));
    },
  },
];
