import { memoize } from 'es-toolkit';
import { z } from 'zod';

/** The same schema, several times quicker. Compiling needs `eval`, so the contract can't do it. */
export const compiled = memoize(<Schema extends z.ZodType>(schema: Schema) => z.compile(schema));

/** Checks an answer, and drops any field that its schema doesn't name. */
export function toJson(schema: z.ZodType, answer: unknown): string {
  return JSON.stringify(compiled(schema).parse(answer));
}
