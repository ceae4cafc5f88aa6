import { useMutation, useMutationState } from '@tanstack/react-query';
import { applyCheckboxChange, type CheckboxChange, type Wiki } from '@kairan/contract';
import { useFailureToast } from '../../../components';
import { useAccount } from '../../../core/session';
import { setWikiCheckbox } from '../../../services/wiki';
import { useCacheWikiResponse } from './useWiki';

type PendingChange = CheckboxChange & { version: number };

/** `body` includes pending changes. They never enter the cache, so a failure needs no rollback. */
export function useWikiCheckboxes(wiki: Wiki) {
  const { http } = useAccount();
  const mutationKey = ['wiki-checkbox', wiki.roomId];
  const { mutate } = useMutation({
    mutationKey,
    // A shared scope serializes the requests, so the last press of a checkbox wins.
    scope: { id: mutationKey.join() },
    mutationFn: ({ version, lineIndex, checked }: PendingChange) =>
      setWikiCheckbox(http, wiki.roomId, { version, lineIndex, checked }),
    onError: useFailureToast(),
    onSettled: useCacheWikiResponse(),
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables as PendingChange,
  });

  return {
    body: pendingChanges.reduce(
      (body, change) => applyCheckboxChange(body, change) ?? body,
      wiki.body,
    ),
    setCheckbox: (lineIndex: number, checked: boolean) =>
      mutate({ version: wiki.version, baseBody: wiki.body, lineIndex, checked }),
  };
}
