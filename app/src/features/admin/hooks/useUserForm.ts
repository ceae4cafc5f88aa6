import { useTranslation } from 'react-i18next';
import { userAttributes, type ManagedUser } from '@kairan/contract';
import { useConfirm, useToast } from '../../../components/ui';
import { useAccount } from '../../../core/session';
import { updateUser } from '../../../services/admin';
import { useRefetchAdminQueries } from './useAdminQueries';
import { useEditForm } from './useEditForm';

export function useUserForm(user: ManagedUser) {
  const { t } = useTranslation();
  const { http, myId } = useAccount();
  const confirm = useConfirm();
  const showToast = useToast();
  const refetchAdminQueries = useRefetchAdminQueries();

  const confirmSelfDemotion = () =>
    confirm({
      title: t('admin.user.demoteSelf.question'),
      text: t('admin.user.demoteSelf.consequence'),
      confirmLabel: t('admin.user.demoteSelf.action'),
      danger: true,
    });

  return useEditForm(userAttributes, userAttributes.parse(user), async (changes) => {
    const isSelfDemotion = user.id === myId && changes.role === 'member';
    if (isSelfDemotion && !(await confirmSelfDemotion())) return undefined;
    const savedUser = await updateUser(http, user.id, changes);
    await refetchAdminQueries();
    showToast({ text: t('common.saved') });
    return userAttributes.parse(savedUser);
  });
}
