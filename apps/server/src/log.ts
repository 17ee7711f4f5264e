import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

const LINK_SECRET = /\b(token|code)=[\w-]+/g;

/** A JSON parser quotes the text that it choked on, as do PostgreSQL's data exceptions (class 22). */
function quotesData(error: NodeJS.ErrnoException): boolean {
  return error.name === 'SyntaxError' || /^22\w{3}$/.test(error.code ?? '');
}

/** Picks what is safe. Other fields hold the failing row, a request's body or a connection's password. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { message, stack = '', code } = error as NodeJS.ErrnoException;
  return {
    type: error.constructor.name,
    code,
    message: quotesData(error) ? message.replace(/["'«»].*/s, '…') : message,
    stack: stack.replace(message, '').match(/(?<=^ +at ).*/gm),
  };
}

/** One JSON object a line. Log an error as `err`, and never a body, a header or a URL. */
export function createLog(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: describeError },
      // Some of Fastify's own warnings quote the URL.
      hooks: { streamWrite: (line) => line.replace(LINK_SECRET, '$1=…') },
    },
    destination,
  );
}
