import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { profile } from '@kairan/contract';
import { useGuardedForm } from '../../../components';
import { useToast } from '../../../components/ui';
import { queryKeys } from '../../../core/query/keys';
import { useAccount, useMe } from '../../../core/session';
import { saveProfile } from '../../../services/people';

export function useProfileForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { http, queryClient, people } = useAccount();
  const { displayName, department } = useMe();

  return useGuardedForm({
    schema: profile,
    defaultValues: { displayName, department },
    async saveValues(values) {
      const me = await saveProfile(http, values);
      queryClient.setQueryData(queryKeys.me, me);
      people.remember([me]);
      return me;
    },
    onSaved() {
      showToast({ text: t('common.saved') });
      navigation.goBack();
    },
  });
}
