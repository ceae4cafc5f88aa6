import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { passwordChange } from '@kairan/contract';
import { useToast } from '../../../components/ui';
import { useAccount } from '../../../core/session';
import { changePassword } from '../../../services/auth';
import { useSubmittedForm } from '../../../shared/useSubmittedForm';

export function useChangePasswordForm() {
  const { t } = useTranslation();
  const { http } = useAccount();
  const navigation = useNavigation();
  const showToast = useToast();
  return useSubmittedForm(
    passwordChange,
    { currentPassword: '', newPassword: '' },
    async (values) => {
      await changePassword(http, values);
      showToast({ variant: 'success', text: t('auth.changePassword.done') });
      navigation.goBack();
    },
  );
}
