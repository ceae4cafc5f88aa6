/** Answers that the server has not acknowledged, stored by message id. The latest replaces the rest. */

import {
  isRefusal,
  MAX_ANSWER_AGE_MS,
  type ConfirmationRequest,
  type RefusalBody,
} from '@kairan/contract';
import { createTurns } from '../../shared/async';
import { clampNumber } from '../../shared/clampNumber';
import { serializeRefusal } from '../../shared/refusals';
import type { StoredMap } from '../storage/storedMap';
import type { Repairs } from '../sync/repairs';

export interface QueuedAnswer {
  choice: number | null;
  chosenAt: number;
  /** Set after a permanent refusal. The answer is then kept only to display the reason. */
  refusal?: RefusalBody;
}

interface AnswerQueueOptions {
  answers: StoredMap<QueuedAnswer>;
  repairs: Repairs;
  isOnline(): boolean;
  /** Resolves once the server has stored the answer and the cache has it. */
  transmit(messageId: string, request: ConfirmationRequest): Promise<void>;
}

export function createAnswerQueue({ answers, repairs, isOnline, transmit }: AnswerQueueOptions) {
  const runSerially = createTurns();

  /** Resolves with the refusal to display, if any. Rejects if `answer` must stay queued. */
  async function transmitAnswer(messageId: string, { choice, chosenAt }: QueuedAnswer) {
    const ageMs = clampNumber(Date.now() - chosenAt, 0, MAX_ANSWER_AGE_MS);
    try {
      await transmit(messageId, { choice, ageMs });
      return undefined;
    } catch (error) {
      if (isRefusal(error, 'message_deleted', 'message_not_found')) return undefined;
      if (!isRefusal(error) || error.isPassing || error.code === 'signed_out') throw error;
      return serializeRefusal(error);
    }
  }

  async function sendAnswer(messageId: string) {
    const answer = answers.get(messageId);
    if (!answer || answer.refusal || !isOnline()) return;
    const refusal = await transmitAnswer(messageId, answer);
    const isReplaced = answers.get(messageId) !== answer;
    if (!isReplaced) await answers.set(messageId, refusal && { ...answer, refusal });
  }

  function sendWithRetries(messageId: string) {
    void repairs.now(`answer ${messageId}`, () =>
      runSerially(messageId, () => sendAnswer(messageId)),
    );
  }

  return {
    store: answers.store,

    /** Rejects if the device could not store the answer. It is sent regardless. */
    addAnswer(messageId: string, choice: number | null): Promise<void> {
      const saving = answers.set(messageId, { choice, chosenAt: Date.now() });
      sendWithRetries(messageId);
      return saving;
    },

    /** Called on each new connection. */
    sendAnswers() {
      for (const messageId of Object.keys(answers.store.getState())) sendWithRetries(messageId);
    },

    countUnsentAnswers: () =>
      Object.values(answers.store.getState()).filter(({ refusal }) => !refusal).length,
  };
}
