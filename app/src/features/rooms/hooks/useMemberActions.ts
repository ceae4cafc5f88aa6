import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Person, Room } from '@kairan/contract';
import { useFailureToast } from '../../../components';
import { useConfirm, useToast } from '../../../components/ui';
import { useAccount } from '../../../core/session';
import { removeMember, updateRoom } from '../../../services/rooms';
import { useRefreshRoom } from './useRefreshRoom';

/** The owner's actions on `member`. Each asks for confirmation. */
export function useMemberActions(room: Room, member: Person) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const showFailure = useFailureToast();
  const { http } = useAccount();
  const refreshRoom = useRefreshRoom(room.id);
  const name = member.displayName;

  const removal = useMutation({
    mutationFn: () => removeMember(http, room.id, member.id).then(refreshRoom),
    onSuccess: () => showToast({ text: t('rooms.remove.done', { name }) }),
    onError: showFailure,
  });
  const transfer = useMutation({
    mutationFn: () => updateRoom(http, room.id, { ownerId: member.id }).then(refreshRoom),
    onSuccess: () => showToast({ text: t('rooms.transfer.done', { name }) }),
    onError: showFailure,
  });

  return {
    async removeFromRoom() {
      const isConfirmed = await confirm({
        title: t('rooms.remove.question', { name }),
        text: t(room.visibility === 'open' ? 'rooms.remove.openRoom' : 'rooms.remove.closedRoom'),
        confirmLabel: t('rooms.remove.confirm'),
        danger: true,
      });
      if (isConfirmed) removal.mutate();
    },

    async transferOwnership() {
      const isConfirmed = await confirm({
        title: t('rooms.transfer.question', { name }),
        text: t('rooms.transfer.consequence'),
        confirmLabel: t('rooms.transfer.confirm'),
      });
      if (isConfirmed) transfer.mutate();
    },
  };
}
