import { sql, type Expression, type SqlBool } from 'kysely';

/** For `= any(…)`: one parameter however many ids there are, and valid when there are none. */
export const anyOf = (ids: readonly string[]) => sql<string>`any(${ids}::uuid[])`;

/** A time by the database's clock, which all servers share. Negative seconds lie in the past. */
export const secondsFromNow = (seconds: number | Expression<number>) =>
  sql<string>`now() + make_interval(secs => ${seconds})`;

/** Plain substring tests, in which `%`, `_` and `\` mean nothing special. */
export function containsAll(column: string, words: string[]) {
  const tests = words.map((word) => sql`strpos(${sql.ref(column)}, ${word}) > 0`);
  return sql<SqlBool>`(${sql.join([sql`true`, ...tests], sql` and `)})`;
}
