import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { policies, type Policies } from '@kairan/contract';
import { useConfirm, useToast } from '../../../components/ui';
import { queryKeys } from '../../../core/query/keys';
import { useAccount, useMe } from '../../../core/session';
import { fetchSummary, updatePolicies } from '../../../services/admin';
import { useEditForm } from './useEditForm';

// NFKC converts the full-width digits that a Japanese input method produces.
const policiesForm = policies.extend({
  maxFileSizeMB: z.string().normalize('NFKC').transform(Number).pipe(policies.shape.maxFileSizeMB),
});

function toFormValues({ allowCrossContact, allowedFileTypes, maxFileSizeMB }: Policies) {
  return { allowCrossContact, allowedFileTypes, maxFileSizeMB: String(maxFileSizeMB) };
}

export function usePoliciesForm() {
  const { t } = useTranslation();
  const { http } = useAccount();
  const { municipality } = useMe();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const showToast = useToast();

  async function confirmContactOff() {
    const { externalRoomCount: count } = await fetchSummary(http);
    return confirm({
      title: t('admin.policies.contactOff.question'),
      text: count
        ? t('admin.policies.contactOff.consequence', { count })
        : t('admin.policies.contactOff.noRooms'),
      confirmLabel: t('admin.policies.contactOff.action'),
      danger: true,
    });
  }

  return useEditForm(policiesForm, toFormValues(municipality), async (changes) => {
    if (changes.allowCrossContact === false && !(await confirmContactOff())) return undefined;
    const savedPolicies = await updatePolicies(http, changes);
    await queryClient.invalidateQueries({ queryKey: queryKeys.me });
    showToast({ text: t('common.saved') });
    return toFormValues(savedPolicies);
  });
}
