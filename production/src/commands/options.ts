import { parseArgs } from 'node:util';
import type { z } from 'zod';

/** Reads `--name value` for each of the schema's fields. An error names the option. */
export function readOptions<Schema extends z.ZodObject>(
  schema: Schema,
  args: string[],
): z.output<Schema> {
  const options = Object.fromEntries(
    Object.keys(schema.shape).map((name) => [name, { type: 'string' as const }]),
  );
  const { data, error } = schema.safeParse(parseArgs({ args, options }).values, {
    error: ({ input }) => (input === undefined ? 'Required' : undefined),
  });
  if (!error) return data;
  throw new Error(
    error.issues.map(({ path, message }) => `--${path.join()}: ${message}`).join('\n'),
  );
}
