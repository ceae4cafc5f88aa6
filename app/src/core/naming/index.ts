/** What people, rooms and messages are called on screen. */

import { useQuery } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { Message, Person, Room } from '@kairan/contract';
import { useAccount } from '../session';

/** Undefined while it loads. Lookups that are made together share one request. */
export function usePerson(userId: string | null | undefined): Person | undefined {
  const { people } = useAccount();
  return useQuery({ ...people.query(userId ?? ''), enabled: Boolean(userId) }).data ?? undefined;
}

export function nameOf(
  t: TFunction,
  person: Pick<Person, 'displayName' | 'status'> | undefined,
): string {
  return person?.status === 'removed' ? t('common.formerUser') : (person?.displayName ?? '');
}

export function usePersonName(userId: string | null | undefined): string {
  return nameOf(useTranslation().t, usePerson(userId));
}

/** The person's municipality if it is not the user's own. */
export function useOutsideMunicipality(person: Person | undefined): string | undefined {
  const { signedInAs } = useAccount();
  return person?.municipalityId === signedInAs.municipalityId
    ? undefined
    : person?.municipalityName;
}

export function useRoomTitle(room: Pick<Room, 'name' | 'partnerId'> | null | undefined): string {
  const partnerName = usePersonName(room?.partnerId);
  return room?.name ?? partnerName;
}

/** A message on one line, for previews. */
export function summaryOf(
  t: TFunction,
  {
    deleted,
    text,
    attachments = [],
  }: Pick<Message, 'deleted' | 'text'> & Partial<Pick<Message, 'attachments'>>,
): string {
  if (deleted) return t('common.messageDeleted');
  const fileName = attachments.find(({ status }) => status !== 'deleted')?.fileName;
  return text.replace(/\s+/g, ' ').trim() || (fileName ?? t('common.fileDeleted'));
}
