import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Refusal, type Room } from '@kairan/contract';
import { Loaded, Page } from '../../../components';
import { useAccount } from '../../../core/session';
import { useJoinedRoom } from '../../../core/sync/hooks';

interface Props {
  roomId: string;
  /** The page title while the room is loading or unavailable. */
  title: string;
  children: (room: Room) => ReactNode;
}

/** Renders `children` while the user is a member of the room, and a loading or error page otherwise. */
export function JoinedRoom({ roomId, title, children }: Props) {
  const room = useJoinedRoom(roomId);
  return room ? children(room) : <UnavailableRoom title={title} />;
}

function UnavailableRoom({ title }: Pick<Props, 'title'>) {
  const { link } = useAccount();
  const { status, isCatchingUp } = useStore(link.state);
  // The cached room list may be stale until synchronization has finished.
  const isLoading = status === 'connecting' || isCatchingUp;
  const error = !isLoading && new Refusal(status === 'online' ? 'room_not_found' : 'unreachable');
  return (
    <Page title={title}>
      <Loaded query={{ data: undefined, error, refetch: link.reconnect }}>{() => null}</Loaded>
    </Page>
  );
}
