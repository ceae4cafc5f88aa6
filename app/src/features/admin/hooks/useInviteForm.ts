import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { email, line, PEOPLE_LIMITS, userAttributes } from '@kairan/contract';
import { useDiscardGuard } from '../../../components';
import { useToast } from '../../../components/ui';
import { useAccount } from '../../../core/session';
import { inviteUser } from '../../../services/admin';
import { useSubmittedForm } from '../../../shared/useSubmittedForm';
import { useRefetchAdminQueries } from './useAdminQueries';

const inviteForm = userAttributes.extend({ email, displayName: line(PEOPLE_LIMITS.nameLength) });

export function useInviteForm() {
  const { t } = useTranslation();
  const { http } = useAccount();
  const navigation = useNavigation();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const toast = useToast();
  const refetchAdminQueries = useRefetchAdminQueries();

  const form = useSubmittedForm(
    inviteForm,
    { email: '', displayName: '', department: '', role: 'member' },
    async (values) => {
      await inviteUser(http, { ...values, displayName: values.displayName || undefined });
      setIsSubmitted(true);
      toast({ text: t('admin.invite.done', { email: values.email }) });
      void refetchAdminQueries();
    },
  );
  const { isDirty } = useFormState({ control: form.control });
  useDiscardGuard(isDirty && !isSubmitted);

  // In an effect, so that the discard guard is already off when the screen is removed.
  useEffect(() => {
    if (isSubmitted) navigation.dispatch(StackActions.popTo('AdminUsers'));
  }, [isSubmitted, navigation]);
  return form;
}
