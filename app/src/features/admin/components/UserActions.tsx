import { useTranslation } from 'react-i18next';
import type { ManagedUser } from '@kairan/contract';
import {
  BanIcon,
  LogOutIcon,
  MailIcon,
  MenuRow,
  Section,
  UserCheckIcon,
  UserXIcon,
} from '../../../components/ui';
import { useDates } from '../../../i18n/useDates';
import { useUserActions } from '../hooks/useUserActions';

interface Props {
  user: ManagedUser;
}

export function UserActions({ user }: Props) {
  const { t } = useTranslation();
  const dates = useDates();
  const { runAction, confirmAction, isPending } = useUserActions(user);
  return (
    <Section title={t('admin.user.account')}>
      {user.status === 'invited' && (
        <MenuRow
          variant="action"
          icon={MailIcon}
          label={t('admin.user.resend.action')}
          description={t('admin.user.resend.description')}
          disabled={isPending}
          onPress={() => runAction('resend')}
        />
      )}
      {user.lastActiveAt !== null && (
        <MenuRow
          variant="action"
          icon={LogOutIcon}
          label={t('admin.user.signOut.action')}
          description={t('admin.user.signOut.description', {
            count: user.deviceCount,
            time: dates.exact(user.lastActiveAt),
          })}
          disabled={isPending}
          onPress={() => confirmAction('signOut')}
        />
      )}
      {user.status === 'suspended' ? (
        <MenuRow
          variant="action"
          icon={UserCheckIcon}
          label={t('admin.user.restore.action')}
          description={t('admin.user.restore.description')}
          disabled={isPending}
          onPress={() => runAction('restore')}
        />
      ) : (
        <MenuRow
          variant="danger"
          icon={BanIcon}
          label={t('admin.user.suspend.action')}
          description={t('admin.user.suspend.description')}
          disabled={isPending}
          onPress={() => confirmAction('suspend')}
        />
      )}
      <MenuRow
        variant="danger"
        icon={UserXIcon}
        label={t('admin.user.remove.action')}
        description={t('admin.user.remove.description')}
        disabled={isPending}
        onPress={() => confirmAction('remove')}
      />
    </Section>
  );
}
