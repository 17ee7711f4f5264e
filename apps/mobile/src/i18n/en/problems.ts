import { problems as definitions, type ProblemCode } from '@ronde/contract';

/** In English, the app says what the server says. */
export const problems = Object.fromEntries(
  Object.entries(definitions).map(([code, { message }]) => [code, message]),
) as Record<ProblemCode, string>;
