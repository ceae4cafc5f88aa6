import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { lengthOf, Refusal, WIKI_LIMITS, type Wiki, type WikiUpdate } from '@kairan/contract';
import { useAccount } from '../../../core/session';
import type { Http } from '../../../services/http';
import { saveWiki } from '../../../services/wiki';
import { getConflictingWiki, useCacheWikiResponse, useWiki } from './useWiki';

interface Draft {
  body: string;
  /** The version that `body` was derived from. */
  base: Wiki;
}

/** A retry after a lost response conflicts with its own first attempt, which counts as success. */
async function saveIdempotently(http: Http, roomId: string, update: WikiUpdate): Promise<Wiki> {
  try {
    return await saveWiki(http, roomId, update);
  } catch (error) {
    const current = getConflictingWiki(error);
    if (current?.body === update.body) return current;
    throw error;
  }
}

export function useWikiEditor(roomId: string) {
  const { http } = useAccount();
  const query = useWiki(roomId);
  const [editedDraft, setEditedDraft] = useState<Draft>();
  const mutation = useMutation({
    mutationFn: (update: WikiUpdate) => saveIdempotently(http, roomId, update),
    onSettled: useCacheWikiResponse(),
  });

  // The editor follows the server until the first keystroke, and never afterwards.
  const draft = editedDraft ?? (query.data && { body: query.data.body, base: query.data });
  const conflictingWiki = getConflictingWiki(mutation.error);
  const isTooLong = lengthOf(draft?.body ?? '') > WIKI_LIMITS.bodyLength;
  const saveError = conflictingWiki ? null : mutation.error;
  const isDirty = draft?.body !== draft?.base.body;

  function rebaseDraft(base: Wiki) {
    setEditedDraft((latestDraft) => latestDraft && { body: latestDraft.body, base });
  }

  return {
    query: { ...query, data: draft?.body },
    error: isTooLong ? new Refusal('wiki_too_long') : saveError,
    conflictingWiki,
    isDirty,
    canSave: draft !== undefined && !isTooLong,
    isSaving: mutation.isPending,
    /** False if more text was typed while the request was in flight. */
    isSaved: mutation.isSuccess && !isDirty,

    setBody(body: string) {
      if (draft) setEditedDraft({ body, base: draft.base });
    },

    /** While `conflictingWiki` is set, this overwrites that version. */
    saveDraft() {
      if (!draft) return;
      const { version } = conflictingWiki ?? draft.base;
      mutation.mutate({ body: draft.body, version }, { onSuccess: rebaseDraft });
    },

    replaceDraft(wiki: Wiki) {
      setEditedDraft({ body: wiki.body, base: wiki });
      mutation.reset();
    },

    dismissConflict: mutation.reset,
  };
}
