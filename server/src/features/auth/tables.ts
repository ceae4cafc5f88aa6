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
  mailedCodes: { codeHash: string; userId: string; expiresAt: string };
  passwordResetRequests: { userId: string; requestedAt: Generated<string> };
  ssoProviders: {
    municipalityId: string;
    issuer: string;
    clientId: string;
    encryptedClientSecret: string;
    /** The claim whose value is accepted as the user's address without `email_verified`. */
    trustedEmailClaim: string | null;
  };
  /** `subject` is scoped to the provider row. Changing its issuer or client id deletes these rows. */
  ssoIdentities: { userId: string; municipalityId: string; subject: string };
  ssoCodes: { codeHash: string; userId: string; challenge: string; expiresAt: string };
}
