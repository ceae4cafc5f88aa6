import { useMutation, useMutationState } from '@tanstack/react-query';
import {
  applyReactionChange,
  type Message,
  type ReactionChange,
  type ReactionState,
} from '@kairan/contract';
import { useFailureToast } from '../../../components';
import { queryKeys } from '../../../core/query/keys';
import { usePagedList } from '../../../core/query/usePagedList';
import { useAccount } from '../../../core/session';
import { fetchReactors, setReaction } from '../../../services/reactions';

const getMutationKey = (messageId: string) => ['reaction', messageId];

export function useSetReaction(messageId: string): (change: ReactionChange) => void {
  const { http, sync } = useAccount();
  return useMutation({
    mutationKey: getMutationKey(messageId),
    // Mutations of one scope run in order, so the last of several quick taps wins.
    scope: { id: getMutationKey(messageId).join() },
    mutationFn: (change: ReactionChange) => setReaction(http, messageId, change),
    onSuccess: (update) => sync.handleEvent('reactions:updated', update),
    onError: useFailureToast(),
    gcTime: 0,
  }).mutate;
}

/** The reactions of `message`, with the user's pending changes applied optimistically. */
export function useReactionState({ id, reactions, ownReactions }: Message): ReactionState {
  const pendingChanges = useMutationState({
    filters: { mutationKey: getMutationKey(id), status: 'pending' },
    select: ({ state }) => state.variables as ReactionChange,
  });
  const storedState = { counts: reactions?.counts ?? [], ownEmoji: ownReactions?.emoji ?? [] };
  return pendingChanges.reduce(applyReactionChange, storedState);
}

/** Without `emoji`, lists everyone who reacted. */
export function useReactors(roomId: string, messageId: string, emoji: string | undefined) {
  const { http } = useAccount();
  return usePagedList([...queryKeys.reactors(roomId, messageId), emoji], (cursor) =>
    fetchReactors(http, messageId, emoji, cursor),
  );
}
