import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Room } from '@kairan/contract';
import { useFailureToast } from '../../../components';
import { useConfirm } from '../../../components/ui';
import { useAccount } from '../../../core/session';
import { removeMember } from '../../../services/rooms';

function getConsequenceKey(room: Room, myId: string) {
  if (room.memberCount === 1) return 'rooms.leave.asLastMember';
  if (room.ownerId === myId) return 'rooms.leave.asOwner';
  return room.visibility === 'open' && !room.readOnly
    ? 'rooms.leave.openRoom'
    : 'rooms.leave.closedRoom';
}

/** Returns a function that asks for confirmation, leaves `room` and returns to the room list. */
export function useLeaveRoom(room: Room) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const { http, myId, sync } = useAccount();
  const { mutate } = useMutation({
    async mutationFn() {
      await removeMember(http, room.id, myId);
      navigation.dispatch(StackActions.popTo('RoomList'));
      await sync.rooms.refresh(room.id);
    },
    onError: useFailureToast(),
  });

  return async () => {
    const isConfirmed = await confirm({
      title: t('rooms.leave.question', { name: room.name }),
      text: t(getConsequenceKey(room, myId)),
      confirmLabel: t('rooms.leave.confirm'),
      danger: true,
    });
    if (isConfirmed) mutate();
  };
}
