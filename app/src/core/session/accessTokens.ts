import { Refusal } from '@kairan/contract';
import type { AccessTokens } from '../../services/http';

/** Holds one user's access token in memory, and never has two refreshes under way. */
export function createAccessTokens(
  first: string | undefined,
  refresh: () => Promise<string>,
): AccessTokens & { revoke(): void } {
  let held = first;
  let refreshing: Promise<string> | undefined;
  let isRevoked = false;

  async function current(): Promise<string> {
    if (isRevoked) throw new Refusal('signed_out');
    if (held) return held;
    refreshing ??= refresh()
      .then((token) => (held = token))
      .finally(() => (refreshing = undefined));
    return refreshing;
  }

  return {
    current,
    replace(refused) {
      if (held === refused) held = undefined;
      return current();
    },
    revoke() {
      isRevoked = true;
    },
  };
}
