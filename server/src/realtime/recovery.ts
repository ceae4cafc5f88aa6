/** Repairs this server's clients after events or access changes may have been lost. */

import { sql } from 'kysely';
import { Counter } from 'prom-client';
import type { Server } from 'socket.io';
import type { ServerEventName } from '@kairan/contract';
import type { Base } from '../context';
import type { Subscriptions } from './subscriptions';

/** Coalesces the requests that one fault causes, since every client refetches its room list. */
const RECOVERY_DELAY_MS = 1000;

/** Returns a function that schedules a recovery, which is retried until the database responds. */
export function createRecoveryScheduler(base: Base, io: Server, subscriptions: Subscriptions) {
  const recoveries = new Counter({
    name: 'kairan_recoveries_total',
    help: 'Times that all clients were sent sync:needed',
    registers: [base.metrics],
  });
  let timer: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function recoverClients() {
    await sql`select 1`.execute(base.db);
    await subscriptions.reviewAll();
    io.local.emit('sync:needed' satisfies ServerEventName, {});
    recoveries.inc();
  }

  function scheduleRecovery() {
    if (isStopped) return;
    timer ??= setTimeout(() => {
      timer = undefined;
      recoverClients().catch(scheduleRecovery);
    }, RECOVERY_DELAY_MS);
  }

  base.onStop(() => {
    isStopped = true;
    clearTimeout(timer);
  });
  return scheduleRecovery;
}
