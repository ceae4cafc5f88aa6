import type { Adapter, AdapterPayload } from 'oidc-provider';

/**
 * In-memory storage for one of oidc-provider's models. The built-in equivalent prints a warning
 * on every start. Entries need no TTL, because the provider checks each payload's `exp`.
 */
export function createMemoryAdapter(): Adapter {
  const payloads = new Map<string, AdapterPayload>();
  return {
    upsert: async (id, payload) => void payloads.set(id, payload),
    find: async (id) => payloads.get(id),
    findByUid: async (uid) => [...payloads.values()].find((payload) => payload.uid === uid),
    findByUserCode: async () => undefined,
    destroy: async (id) => void payloads.delete(id),
    async consume(id) {
      payloads.set(id, { ...payloads.get(id), consumed: Math.floor(Date.now() / 1000) });
    },
    async revokeByGrantId(grantId) {
      for (const [id, payload] of payloads) if (payload.grantId === grantId) payloads.delete(id);
    },
  };
}
