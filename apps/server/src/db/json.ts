import { sql, type RawBuilder } from 'kysely';

/** Wrap what is written to a `json` column: neither driver encodes arrays as JSON by itself. */
export function json<T extends object>(value: T): RawBuilder<T> {
  return sql<T>`${JSON.stringify(value)}`;
}
