/** All that runs for one signed-in user: cache, connection, outbox, uploads and drafts. */

import type { Me, Message } from '@kairan/contract';
import { cancelUpload, uploadChunk } from '../../services/attachments';
import { confirmCircular } from '../../services/circulars';
import type { Device } from '../../services/device';
import type { AccessTokens, Http } from '../../services/http';
import { sendMessage } from '../../services/socket';
import { createAnswerQueue, type QueuedAnswer } from '../circulars/answerQueue';
import { requote, type Draft } from '../outbox/drafts';
import { createOutbox, type OutboxEntry } from '../outbox/outbox';
import { createDownloads } from '../query/downloads';
import { queryKeys } from '../query/keys';
import { openOfflineCopy } from '../query/offlineCopy';
import { createPeople } from '../query/people';
import { createQueryClient } from '../query/queryClient';
import { openStoredMap } from '../storage/storedMap';
import type { WikiDraft } from '../storage/wikiDrafts';
import { createLink } from '../sync/link';
import { createRepairs } from '../sync/repairs';
import { createSync } from '../sync/sync';
import type { QueuedUpload } from '../uploads/queuedUpload';
import { createUploadQueue } from '../uploads/uploadQueue';

export type Account = Awaited<ReturnType<typeof openAccount>>;

/** What closing an account erases from the device. */
export type Erasure = 'nothing' | 'cache' | 'everything';

export async function openAccount(device: Device, me: Me, http: Http, tokens: AccessTokens) {
  const myId = me.id;
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKeys.me, me);
  const [offlineCopy, entries, drafts, wikiDrafts, uploadRecords, answers] = await Promise.all([
    openOfflineCopy(device.storage, `cache/${myId}`, queryClient),
    openStoredMap<OutboxEntry>(device.storage, `outbox/${myId}/`),
    openStoredMap<Draft>(device.storage, `draft/${myId}/`),
    openStoredMap<WikiDraft>(device.storage, `wiki-draft/${myId}/`),
    openStoredMap<QueuedUpload>(device.storage, `upload/${myId}/`),
    openStoredMap<QueuedAnswer>(device.storage, `answer/${myId}/`),
  ]);

  const link = createLink(http.serverUrl, tokens, device.presence);
  const people = createPeople(http, queryClient);
  const repairs = createRepairs(link.isOnline);
  const sync = createSync({ myId, http, queryClient, people, repairs, onStored });
  const downloads = createDownloads(http, device.files, queryClient);
  const uploads = createUploadQueue({
    records: uploadRecords,
    files: device.files,
    getMe: () => queryClient.getQueryData<Me>(queryKeys.me) ?? me,
    isOnline: link.isOnline,
    sendChunk: (chunk, signal) => uploadChunk(http, chunk, signal),
    cancelOnServer: (clientId) => cancelUpload(http, clientId),
    onSettled: (): void => outbox.processEntries(),
  });
  const outbox = createOutbox({
    entries,
    uploads,
    isOnline: link.isOnline,
    transmit: async (outgoing) => sync.receive(await sendMessage(link.socket, outgoing)),
  });
  const answerQueue = createAnswerQueue({
    answers,
    repairs,
    isOnline: link.isOnline,
    transmit: async (messageId, request) =>
      sync.circulars.receiveAnswer(await confirmCircular(http, messageId, request)),
  });

  function onStored(message: Message): void {
    if (message.senderId === myId) outbox.remove(message.clientId);
    downloads.eraseDeletedThumbnails(message);
    requote(drafts, (draft) => draft.quotedMessageId, message);
    requote(entries, (entry) => entry.outgoing.quotedMessageId, message);
  }

  if (!queryClient.getQueryData(queryKeys.person(myId))) people.remember([me]);
  link.socket.onAny(sync.handleEvent);
  link.socket.on('disconnect', uploads.pause);
  link.open(() => {
    uploads.resume();
    outbox.resume();
    answerQueue.sendAnswers();
    return sync.catchUp();
  });

  async function close(erasure: Erasure) {
    link.close();
    repairs.stop();
    const unsent = { erase: erasure === 'everything' };
    await Promise.all([
      offlineCopy.close({ erase: erasure !== 'nothing' }),
      entries.close(unsent),
      answers.close(unsent),
      drafts.close(unsent),
      wikiDrafts.close(unsent),
      uploads.close(unsent),
    ]);
    queryClient.clear();
    if (erasure !== 'nothing') device.files.clearTemporaryFiles();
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
    answerQueue,
    uploads,
    downloads,
    drafts,
    wikiDrafts,
    close,
  };
}
