import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Person, Room } from '@kairan/contract';
import { useDiscardGuard } from '../../../components';
import { useConfirm, useToast } from '../../../components/ui';
import { useAccount } from '../../../core/session';
import { addMembers } from '../../../services/rooms';
import { usePeopleSelection } from '../../people';
import { useMembers } from './useMembers';
import { useRefreshRoom } from './useRefreshRoom';
import { useRoomPermissions } from './useRoomPermissions';

export function useAddMembersForm(room: Room) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { http } = useAccount();
  const refreshRoom = useRefreshRoom(room.id);
  const { canShareHistory } = useRoomPermissions(room);
  const members = useMembers(room.id).data;
  const memberIds = new Set(members?.map(({ userId }) => userId));
  const selection = usePeopleSelection();
  const { disableGuard } = useDiscardGuard(selection.userIds.length > 0);

  function getDisabledReason({ id, municipalityId }: Person): string | undefined {
    if (memberIds.has(id)) return t('people.alreadyMember');
    if (!canShareHistory && municipalityId !== room.hostMunicipalityId)
      return t('rooms.add.unavailable');
    return undefined;
  }

  /** Asks only if the selection includes a municipality that is not yet in the room. */
  async function confirmHistorySharing(): Promise<boolean> {
    const municipalityNames = selection.people
      .filter(({ municipalityId }) => !room.municipalityIds.includes(municipalityId))
      .map(({ municipalityName }) => municipalityName);
    if (!municipalityNames.length) return true;
    return confirm({
      title: t('rooms.add.outsiderQuestion'),
      text: t('rooms.add.outsiderConsequence', {
        municipalities: [...new Set(municipalityNames)].join(t('rooms.add.separator')),
      }),
      confirmLabel: t('rooms.add.outsiderConfirm'),
    });
  }

  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      if (!(await confirmHistorySharing())) return;
      await addMembers(http, room.id, selection.userIds);
      await refreshRoom();
      showToast({ text: t('rooms.add.done', { count: selection.userIds.length }) });
      disableGuard();
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return { selection, getDisabledReason, submit: () => mutate(), isSubmitting: isPending, error };
}
