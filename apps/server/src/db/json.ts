/** What is written to a `json` column: neither driver encodes arrays as JSON by itself. */
export class Json {
  constructor(readonly text: string) {}

  /** pg asks a parameter for this. */
  toPostgres(): string {
    return this.text;
  }
}

/** Typed as the value that the column reads back as, so that Kysely checks it against the table. */
export function json<T extends object>(value: T): T {
  return new Json(JSON.stringify(value)) as T;
}
