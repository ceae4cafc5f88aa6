import { isDeepStrictEqual } from 'node:util';
import type { AuditDetails, AuditValue } from '@kairan/contract';

/** Returns `{ from, to }` for each key of `next` whose value differs, or undefined if none does. */
export function diffValues<Key extends string>(
  previous: Record<NoInfer<Key>, AuditValue>,
  next: Record<Key, AuditValue>,
): AuditDetails | undefined {
  const changes = (Object.keys(next) as Key[])
    .filter((key) => !isDeepStrictEqual(previous[key], next[key]))
    .map((key) => [key, { from: previous[key], to: next[key] }]);
  return changes.length > 0 ? Object.fromEntries(changes) : undefined;
}
