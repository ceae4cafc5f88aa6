import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { lengthOf, Refusal, WIKI_LIMITS, type Wiki, type WikiUpdate } from '@kairan/contract';
import { useDiscardGuard } from '../../../components';
import { useToast } from '../../../components/ui';
import { useAccount } from '../../../core/session';
import type { Http } from '../../../services/http';
import { saveWiki } from '../../../services/wiki';
import { getConflictingWiki, useCacheWikiResponse, useWiki } from './useWiki';
import { useWikiDraft } from './useWikiDraft';

/** A retry after a lost response conflicts with its own first attempt, which counts as success. */
async function saveWikiIdempotently(http: Http, roomId: string, update: WikiUpdate): Promise<Wiki> {
  try {
    return await saveWiki(http, roomId, update);
  } catch (error) {
    const current = getConflictingWiki(error);
    if (current?.body === update.body) return current;
    throw error;
  }
}

export function useWikiEditor(roomId: string) {
  const { t } = useTranslation();
  const { http } = useAccount();
  const navigation = useNavigation();
  const showToast = useToast();
  const query = useWiki(roomId);
  const { draft, isDirty, setDraft, deleteStoredDraft } = useWikiDraft(roomId, query.data);
  const { disableGuard } = useDiscardGuard(isDirty, deleteStoredDraft);

  function handleSaved(savedWiki: Wiki) {
    showToast({ text: t('common.saved') });
    if (!draft || !navigation.isFocused()) return;
    setDraft(draft.body, savedWiki);
    // Text typed while the request was in flight keeps the editor open.
    if (draft.body !== savedWiki.body) return;
    disableGuard();
    navigation.goBack();
  }

  const mutation = useMutation({
    mutationFn: (update: WikiUpdate) => saveWikiIdempotently(http, roomId, update),
    onSuccess: handleSaved,
    onSettled: useCacheWikiResponse(),
  });
  const conflictingWiki = getConflictingWiki(mutation.error);
  const isTooLong = lengthOf(draft?.body ?? '') > WIKI_LIMITS.bodyLength;

  return {
    query: { ...query, data: draft },
    error: isTooLong ? new Refusal('wiki_too_long') : mutation.error,
    conflictingWiki,
    isDirty,
    canSave: draft !== undefined && !isTooLong,
    isSaving: mutation.isPending,
    setDraft,
    dismissConflict: mutation.reset,

    /** While `conflictingWiki` is set, this overwrites that version. */
    saveDraft() {
      if (!draft) return;
      const { version } = conflictingWiki ?? draft.base;
      mutation.mutate({ body: draft.body, version });
    },

    replaceDraft(wiki: Wiki) {
      setDraft(wiki.body, wiki);
      mutation.reset();
    },
  };
}
