/** What features work with. The operator's commands have a `Base`; a running server has more. */

import type { Logger } from 'pino';
import type { Registry } from 'prom-client';
import type { DatabaseEvents, Db } from './db/database';
import type { PushGateway } from './features/push/gateway';
import type { Jobs } from './jobs/jobs';
import type { Mailer } from './mail/mailer';
import type { Realtime } from './realtime/realtime';
import type { Settings } from './settings';

export interface Base {
  settings: Settings;
  log: Logger;
  metrics: Registry;
  db: Db;
  databaseEvents: DatabaseEvents;
  jobs: Jobs;
  mailer: Mailer;
  /** Registers a clean-up. They run in reverse order, so a part stops before what it uses. */
  onStop(cleanUp: () => unknown): void;
  stop(): Promise<void>;
}

export interface Context extends Base {
  realtime: Realtime;
  pushGateway?: PushGateway;
}
