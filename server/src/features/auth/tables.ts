import type { Generated } from 'kysely';

export interface AuthTables {
  sessions: {
    id: Generated<string>;
    userId: string;
    /** Counts refreshes. Each token names the generation that it belongs to. */
    generation: Generated<number>;
    /** When the device first showed that it had received this generation. */
    generationUsedAt: string | null;
    userAgent: string;
    createdAt: Generated<string>;
    refreshedAt: Generated<string>;
  };
  mailedCodes: { codeHash: Buffer; userId: string; expiresAt: string };
}
