import type { Generated } from 'kysely';
import type { WikiHistoryEntry } from '@kairan/contract';

export interface WikiTables {
  /** Append-only. A room's highest `version` is its current wiki. */
  wikiVersions: {
    roomId: string;
    version: number;
    body: string;
    changeType: WikiHistoryEntry['changeType'];
    checkboxLabel: string | null;
    restoredVersion: number | null;
    updatedBy: string;
    updatedAt: Generated<string>;
  };
}
