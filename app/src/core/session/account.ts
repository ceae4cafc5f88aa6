/** All that runs for one signed-in user: cache, connection, outbox and drafts. */

import type { Me, Message } from '@kairan/contract';
import type { Device } from '../../services/device';
import type { AccessTokens, Http } from '../../services/http';
import { sendMessage } from '../../services/socket';
import { requote, type Draft } from '../outbox/drafts';
import { createOutbox, type OutboxEntry } from '../outbox/outbox';
import { queryKeys } from '../query/keys';
import { openOfflineCopy } from '../query/offlineCopy';
import { createPeople } from '../query/people';
import { createQueryClient } from '../query/queryClient';
import { openStoredMap } from '../storage/storedMap';
import { createLink } from '../sync/link';
import { createRepairs } from '../sync/repairs';
import { createSync } from '../sync/sync';

export type Account = Awaited<ReturnType<typeof openAccount>>;

/** What closing an account erases from the device. */
export type Erasure = 'nothing' | 'cache' | 'everything';

export async function openAccount(device: Device, me: Me, http: Http, tokens: AccessTokens) {
  const myId = me.id;
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKeys.me, me);
  const [offlineCopy, entries, drafts] = await Promise.all([
    openOfflineCopy(device.storage, `cache/${myId}`, queryClient),
    openStoredMap<OutboxEntry>(device.storage, `outbox/${myId}/`),
    openStoredMap<Draft>(device.storage, `draft/${myId}/`),
  ]);

  const link = createLink(http.serverUrl, tokens, device.presence);
  const people = createPeople(http, queryClient);
  const repairs = createRepairs(link.isOnline);
  const sync = createSync({ myId, http, queryClient, people, repairs, onStored });
  const outbox = createOutbox({
    entries,
    isOnline: link.isOnline,
    transmit: async (outgoing) => sync.receive(await sendMessage(link.socket, outgoing)),
  });

  function onStored(message: Message): void {
    if (message.senderId === myId) outbox.remove(message.clientId);
    requote(drafts, (draft) => draft.quotedMessageId, message);
    requote(entries, (entry) => entry.outgoing.quotedMessageId, message);
  }

  if (!queryClient.getQueryData(queryKeys.person(myId))) people.remember([me]);
  link.socket.onAny(sync.handleEvent);
  link.open(() => {
    outbox.resume();
    return sync.catchUp();
  });

  async function close(erasure: Erasure) {
    link.close();
    repairs.stop();
    const unsent = { erase: erasure === 'everything' };
    await Promise.all([
      offlineCopy.close({ erase: erasure !== 'nothing' }),
      entries.close(unsent),
      drafts.close(unsent),
    ]);
    queryClient.clear();
  }

  return {
    myId,
    signedInAs: me,
    http,
    tokens,
    queryClient,
    people,
    link,
    sync,
    outbox,
    drafts,
    close,
  };
}
