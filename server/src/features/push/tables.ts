import type { Generated } from 'kysely';
import type { DeviceToken, Language } from '@kairan/contract';

export interface PushTables {
  deviceTokens: DeviceToken & {
    /** Identifies the user. Deleting the session cascades to the token. */
    sessionId: string;
    language: Language;
    updatedAt: Generated<string>;
  };
}
