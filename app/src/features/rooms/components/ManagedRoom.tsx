import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { Room } from '@kairan/contract';
import { Page } from '../../../components';
import { EmptyState, LockIcon } from '../../../components/ui';
import { useRoomPermissions } from '../hooks/useRoomPermissions';
import { JoinedRoom } from './JoinedRoom';

type Props = ComponentProps<typeof JoinedRoom>;

/** Like `JoinedRoom`, for the owner's screens, which any member can reach by URL. */
export function ManagedRoom(props: Props) {
  return <JoinedRoom {...props}>{(room) => <PermissionCheck {...props} room={room} />}</JoinedRoom>;
}

function getRefusalCode(room: Room) {
  if (room.kind === 'direct') return 'direct_chat_fixed';
  return room.readOnly ? 'room_read_only' : 'owner_only';
}

function PermissionCheck({ room, title, children }: Props & { room: Room }) {
  const { t } = useTranslation();
  const { canManage } = useRoomPermissions(room);
  if (canManage) return children(room);
  return (
    <Page title={title}>
      <EmptyState icon={LockIcon} text={t(`refusals.${getRefusalCode(room)}`)} />
    </Page>
  );
}
