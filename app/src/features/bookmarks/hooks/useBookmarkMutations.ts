import { useMutation, useMutationState } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Bookmark, NewBookmark } from '@kairan/contract';
import { useFailureToast } from '../../../components';
import { useToast } from '../../../components/ui';
import { queryKeys } from '../../../core/query/keys';
import { useAccount } from '../../../core/session';
import { createBookmark, deleteBookmark } from '../../../services/bookmarks';

const REMOVAL_KEY = ['remove-bookmark'];

export function useBookmarkMutations() {
  const { t } = useTranslation();
  const { http, queryClient } = useAccount();
  const showToast = useToast();
  const onError = useFailureToast();
  // Returning the promise keeps the mutation pending until the list has been refetched.
  const onSettled = () => queryClient.invalidateQueries({ queryKey: queryKeys.bookmarks });

  const { mutate: addBookmark } = useMutation({
    mutationFn: (bookmark: NewBookmark) => createBookmark(http, bookmark),
    onSuccess: () => showToast({ text: t('bookmarks.added') }),
    onError,
    onSettled,
  });

  const { mutate: removeBookmark } = useMutation({
    mutationKey: REMOVAL_KEY,
    mutationFn: (bookmark: Bookmark) => deleteBookmark(http, bookmark.id),
    onSuccess: (_, { messageId, createdAt }) =>
      showToast({
        text: t('bookmarks.removed'),
        action: {
          label: t('bookmarks.undo'),
          onPress: () => addBookmark({ messageId, createdAt }),
        },
      }),
    onError,
    onSettled,
  });

  return { addBookmark, removeBookmark };
}

/** The ids of the bookmarks whose removal request is in flight. */
export function usePendingRemovalIds(): string[] {
  return useMutationState({
    filters: { mutationKey: REMOVAL_KEY, status: 'pending' },
    select: ({ state }) => (state.variables as Bookmark).id,
  });
}
