import { z } from 'zod';
import { defineProblems } from './problem';

export const MAX_UPLOAD_MB = 20;

export const fileProblems = defineProblems({
  bad_form: { status: 400, message: 'Send a multipart form: “options” as JSON, then one “file”.' },
  file_too_large: { status: 413, message: 'This file is over {{max}} MB. Split it in several.' },
});

export const tableFormat = z.enum(['csv', 'xlsx']);
export type TableFormat = z.output<typeof tableFormat>;

const binary = { type: 'string', format: 'binary' };

/** The `file` in the body of a multipart call. */
export const uploadedFile = z
  .custom<Blob>((value) => value instanceof Blob, 'Attach a file.')
  .meta(binary);

/** The response of a call that only ever answers with a file. Fetch it with `api.download`. */
export const fileAnswer = z.unknown().meta(binary);
