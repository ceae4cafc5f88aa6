import type { QueryClient } from '@tanstack/react-query';
import type { Message } from '@kairan/contract';
import type { Http } from '../../services/http';
import type { People } from '../query/people';
import type { Repairs } from './repairs';

export interface SyncParts {
  myId: string;
  http: Http;
  queryClient: QueryClient;
  people: People;
  repairs: Repairs;
  /** Hears of each message that the server is seen to hold, by whatever way it came. */
  onStored(message: Message): void;
}
