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

/** After a successful submit the form is cleared for the next invitation. */
export function useInviteForm() {
  const { t } = useTranslation();
  const { http } = useAccount();
  const toast = useToast();
  const refetchAdminQueries = useRefetchAdminQueries();

  const form = useSubmittedForm(
    inviteForm,
    { email: '', displayName: '', department: '', role: 'member' },
    async (values): Promise<void> => {
      await inviteUser(http, { ...values, displayName: values.displayName || undefined });
      form.reset();
      toast({ text: t('admin.invite.done', { email: values.email }) });
      void refetchAdminQueries();
    },
  );
  useDiscardGuard(useFormState({ control: form.control }).isDirty);
  return form;
}
