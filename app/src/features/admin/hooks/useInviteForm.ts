import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { email, line, PEOPLE_LIMITS, userAttributes } from '@kairan/contract';
import { useGuardedForm } from '../../../components';
import { useToast } from '../../../components/ui';
import { useAccount } from '../../../core/session';
import { inviteUser } from '../../../services/admin';
import { useRefetchAdminQueries } from './useAdminQueries';

const inviteForm = userAttributes.extend({ email, displayName: line(PEOPLE_LIMITS.nameLength) });

export function useInviteForm() {
  const { t } = useTranslation();
  const { http } = useAccount();
  const navigation = useNavigation();
  const showToast = useToast();
  const refetchAdminQueries = useRefetchAdminQueries();

  return useGuardedForm({
    schema: inviteForm,
    defaultValues: { email: '', displayName: '', department: '', role: 'member' },
    async saveValues(values) {
      const user = await inviteUser(http, {
        ...values,
        displayName: values.displayName || undefined,
      });
      showToast({ text: t('admin.invite.done', { email: values.email }) });
      void refetchAdminQueries();
      return user;
    },
    onSaved: () => navigation.dispatch(StackActions.popTo('AdminUsers')),
  });
}
