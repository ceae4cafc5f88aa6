import { useState } from 'react';
import type { Wiki } from '@kairan/contract';
import { useAccount } from '../../../core/session';
import type { WikiDraft } from '../../../core/storage/wikiDrafts';

/** The editor's text. It follows `currentWiki` until the first edit, and is stored while dirty. */
export function useWikiDraft(roomId: string, currentWiki: Wiki | undefined) {
  const { wikiDrafts } = useAccount();
  // Read once, so that an editor in another browser tab cannot replace the text in this one.
  const [editedDraft, setEditedDraft] = useState(() => wikiDrafts.get(roomId));
  const draft = editedDraft ?? (currentWiki && { body: currentWiki.body, base: currentWiki });

  return {
    draft,
    isDirty: draft?.body !== draft?.base.body,
    setDraft(body: string, base: WikiDraft['base']) {
      const nextDraft = { body, base: { body: base.body, version: base.version } };
      setEditedDraft(nextDraft);
      void wikiDrafts.set(roomId, body === base.body ? undefined : nextDraft);
    },
    deleteStoredDraft: () => void wikiDrafts.set(roomId, undefined),
  };
}
