/** Reading the synchronised cache from screens. Nothing here makes a request. */

import { skipToken, useQuery } from '@tanstack/react-query';
import type { Message, Room } from '@kairan/contract';
import { queryKeys } from '../query/keys';
import type { Timeline } from './timeline';

/** A value worked out from the room list. Undefined until the list has loaded once. */
export function useFromRooms<Value>(select: (rooms: Room[]) => Value): Value | undefined {
  return useQuery({ queryKey: queryKeys.rooms, queryFn: skipToken, select }).data;
}

export const useRoomList = () => useFromRooms((rooms) => rooms);

/** Undefined while the list is loading, and null if the user is not in the room. */
export const useJoinedRoom = (roomId: string) =>
  useFromRooms((rooms) => rooms.find(({ id }) => id === roomId) ?? null);

/** Re-renders only when this message changes, unlike `useHeldTimeline`. */
export function useCachedMessage(
  roomId: string,
  messageId: string | undefined,
): Message | undefined {
  const select = ({ messages }: Timeline) =>
    messageId ? messages.findLast(({ id }) => id === messageId) : undefined;
  return useQuery({ queryKey: queryKeys.timeline(roomId), queryFn: skipToken, select }).data;
}

export function useHeldTimeline(roomId: string): Timeline | undefined {
  return useQuery<Timeline>({ queryKey: queryKeys.timeline(roomId), queryFn: skipToken }).data;
}
