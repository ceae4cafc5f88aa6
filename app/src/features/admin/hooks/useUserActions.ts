import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { ManagedUser } from '@kairan/contract';
import { useFailureToast } from '../../../components';
import { useConfirm, useToast } from '../../../components/ui';
import { useAccount } from '../../../core/session';
import { removeUser, resendInvitation, signOutUser, updateUser } from '../../../services/admin';
import { useRefetchAdminQueries } from './useAdminQueries';

type DestructiveAction = 'signOut' | 'suspend' | 'remove';
type UserAction = DestructiveAction | 'resend' | 'restore';

export function useUserActions({ id, displayName: name }: ManagedUser) {
  const { t } = useTranslation();
  const { http } = useAccount();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const refetchAdminQueries = useRefetchAdminQueries();

  const requests: Record<UserAction, () => Promise<unknown>> = {
    resend: () => resendInvitation(http, id),
    signOut: () => signOutUser(http, id),
    suspend: () => updateUser(http, id, { status: 'suspended' }),
    restore: () => updateUser(http, id, { status: 'active' }),
    remove: () => removeUser(http, id),
  };

  const { mutate: runAction, isPending } = useMutation({
    mutationFn: (action: UserAction) => requests[action](),
    onSuccess(_response, action) {
      showToast({ text: t(`admin.user.${action}.done`, { name }) });
      if (action === 'remove') navigation.goBack();
      return refetchAdminQueries();
    },
    onError: useFailureToast(),
  });

  async function confirmAction(action: DestructiveAction) {
    const isConfirmed = await confirm({
      title: t(`admin.user.${action}.question`, { name }),
      text: t(`admin.user.${action}.consequence`),
      confirmLabel: t(`admin.user.${action}.action`),
      danger: true,
    });
    if (isConfirmed) runAction(action);
  }

  return { runAction, confirmAction, isPending };
}
