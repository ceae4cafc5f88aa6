/** The options that an `@` before the cursor offers, and their keyboard handling. */

import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { foldForSearch, type Person, type Room, type TextWithMentions } from '@kairan/contract';
import { useAccount } from '../../../core/session';
import { getAdjacentOption } from '../../../shared/listbox';
import { useMembers } from '../../rooms';
import { findMentionQuery, type TextRange } from '../editing';

const MAX_OPTION_COUNT = 30;
/** Avoids a fetch for each `@`. A change of membership still invalidates the list. */
const MEMBERS_STALE_TIME_MS = 5 * 60 * 1000;
/** Matched in every language, and before IME conversion. */
const ALL_KEYWORDS = ['all', 'everyone', '全員', 'ぜんいん'];

export interface MentionOption {
  elementId: string;
  name: string;
  /** Absent for the option that mentions all members. */
  user?: Person;
}

interface Options {
  room: Room;
  content: TextWithMentions;
  cursorIndex: number;
  onInsert: (range: TextRange, insertion: TextWithMentions) => void;
}

export type MentionSuggestionState = ReturnType<typeof useMentionSuggestions>;

export function useMentionSuggestions({ room, content, cursorIndex, onInsert }: Options) {
  const { t } = useTranslation();
  const { myId } = useAccount();
  const listboxId = useId();
  const [activeElementId, setActiveElementId] = useState<string>();
  const [isDismissed, setIsDismissed] = useState(false);

  const query = findMentionQuery(content, cursorIndex);
  if (!query && isDismissed) setIsDismissed(false);
  if (!query && activeElementId) setActiveElementId(undefined);
  const isActive = query !== undefined && !isDismissed;
  const searchText = query?.searchText ?? '';
  const members = useMembers(room.id, searchText, {
    enabled: isActive,
    staleTime: MEMBERS_STALE_TIME_MS,
  });

  function listOptions(): MentionOption[] {
    const memberOptions = (members.data ?? [])
      .filter(({ user }) => user.status === 'active' && user.id !== myId)
      .slice(0, MAX_OPTION_COUNT)
      .map(({ user }) => ({ elementId: `${listboxId}-${user.id}`, name: user.displayName, user }));
    const foldedText = foldForSearch(searchText);
    const offersAll =
      room.kind === 'group' && ALL_KEYWORDS.some((keyword) => keyword.startsWith(foldedText));
    const allOption = { elementId: `${listboxId}-all`, name: t('mentions.all') };
    return offersAll ? [allOption, ...memberOptions] : memberOptions;
  }

  const options = isActive ? listOptions() : [];
  const activeOption = options.find(({ elementId }) => elementId === activeElementId) ?? options[0];
  const isAwaitingMembers = isActive && !members.data;
  const isLoading = isAwaitingMembers && !members.error;

  function selectOption({ name, user }: MentionOption) {
    if (!query) return;
    const label = `@${name}`;
    const mention = { userId: user?.id ?? null, start: 0, end: label.length };
    onInsert(query, { text: `${label} `, mentions: [mention] });
  }

  /** Returns whether `key` was consumed. */
  function handleKey(key: string): boolean {
    if (key === 'Escape' && (activeOption || isAwaitingMembers)) {
      setIsDismissed(true);
      return true;
    }
    // An Enter that was meant to select an option must not send the unfinished message.
    if (!activeOption) return key === 'Enter' && isLoading;

    const adjacentOption = getAdjacentOption(options, activeOption, key);
    if (adjacentOption) setActiveElementId(adjacentOption.elementId);
    else if (key === 'Enter' || key === 'Tab') selectOption(activeOption);
    else return false;
    return true;
  }

  return {
    listboxId,
    options,
    activeOption,
    isLoading,
    hasLoadFailed: isAwaitingMembers && !isLoading,
    selectOption,
    handleKey,
    /** Links the text input to the list for screen readers. */
    inputProps: activeOption && {
      'aria-controls': listboxId,
      'aria-activedescendant': activeOption.elementId,
    },
  };
}
