import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useFailureToast } from '../../../components';
import { queryKeys } from '../../../core/query/keys';
import { useAccount } from '../../../core/session';
import { joinRoom } from '../../../services/rooms';
import { searchRooms } from '../../../services/search';
import { useSearchResults } from './useSearchResults';

// Under `peopleLists`, so that a change of the contact policy invalidates the results.
const JOINABLE_ROOMS_KEY = [...queryKeys.peopleLists, 'joinable-rooms'];

export function useRoomSearch(query: string) {
  const { http } = useAccount();
  return useSearchResults([...JOINABLE_ROOMS_KEY, query], (cursor) =>
    searchRooms(http, { q: query, cursor }),
  );
}

/** Joins the room and opens it above the results. */
export function useJoinMutation(roomId: string) {
  const { http, sync, queryClient } = useAccount();
  const navigation = useNavigation();
  return useMutation({
    async mutationFn() {
      await joinRoom(http, roomId);
      if (!sync.rooms.get(roomId)) await sync.rooms.refresh(roomId);
    },
    onSuccess: () => navigation.dispatch(StackActions.push('Room', { roomId })),
    onError: useFailureToast(),
    onSettled: () => queryClient.invalidateQueries({ queryKey: JOINABLE_ROOMS_KEY }),
  });
}
