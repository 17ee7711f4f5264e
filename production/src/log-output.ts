import type { DestinationStream } from 'pino';

const MAX_UNREAD_BYTES = 4 * 1024 * 1024;

/** Standard output. A full disk or a reader that has stopped costs lines, and never the server. */
export function openLogOutput(): DestinationStream {
  process.stdout.on('error', () => undefined);
  return {
    write(line) {
      if (process.stdout.writableLength < MAX_UNREAD_BYTES) process.stdout.write(line);
    },
  };
}
