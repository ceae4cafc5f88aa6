/** What one open room screen is showing. Rows reach its actions without rendering when it changes. */

import { createContext, use } from 'react';
import { createStore, useStore } from 'zustand';
import type { Room, TextWithMentions } from '@kairan/contract';
import type { Anchor } from '../../../components/ui';

/** Where the timeline was last sent. `seq` names a message of the stretch that it shows. */
export interface Place {
  kind: 'latest' | 'unread' | 'message';
  seq: number;
}

export type Panel =
  { kind: 'receipts' | 'reactions' | 'board'; messageId: string } | { kind: 'wiki' | 'info' };

interface RoomViewState {
  place: Place;
  /** Counts jumps, so that jumping to the same place twice still moves the list. */
  jumps: number;
  /** The messages that were unread when the room opened. The line above them stays until it closes. */
  unreadRange?: [fromSeq: number, toSeq: number];
  panel?: Panel;
  menu?: { messageId: string; anchor?: Anchor };
  editing?: TextWithMentions & { messageId: string };
}

export type RoomView = ReturnType<typeof createRoomView>;

export function createRoomView(room: Room, linkedSeq: number | undefined) {
  const firstUnreadSeq = Math.max(room.lastReadMessageSeq, room.joinedAtSeq) + 1;
  const hasUnread = room.unreadCount > 0 && firstUnreadSeq <= room.lastSeq;

  let place: Place = { kind: 'latest', seq: room.lastSeq };
  if (hasUnread) place = { kind: 'unread', seq: firstUnreadSeq };
  if (linkedSeq) place = { kind: 'message', seq: linkedSeq };

  const store = createStore<RoomViewState>(() => ({
    place,
    jumps: 0,
    unreadRange: hasUnread ? [firstUnreadSeq, room.lastSeq] : undefined,
  }));
  return {
    roomId: room.id,
    store,
    jumpTo: (target: Place) => store.setState(({ jumps }) => ({ place: target, jumps: jumps + 1 })),
    showPanel: (panel?: Panel) => store.setState({ panel }),
    showMenu: (menu?: RoomViewState['menu']) => store.setState({ menu }),
    setEditing: (editing?: RoomViewState['editing']) => store.setState({ editing }),
  };
}

export const RoomViewContext = createContext<RoomView | null>(null);

export function useRoomView(): RoomView {
  const view = use(RoomViewContext);
  if (!view) throw new Error('No room is open here');
  return view;
}

export function useShown<Key extends keyof RoomViewState>(key: Key): RoomViewState[Key] {
  return useStore(useRoomView().store, (state) => state[key]);
}
