import { MAX_UPLOAD_MB, MEGABYTE } from '@ronde/contract';
import type { FastifyRequest } from 'fastify';
import { Problem } from '../problem';

const limits = { files: 2, fields: 4, fieldSize: 64 * 1024, fileSize: MAX_UPLOAD_MB * MEGABYTE };

/** Fills the body from a form's parts, so that it is checked like any other. */
export async function readMultipartBody(request: FastifyRequest): Promise<void> {
  const body: { options?: unknown; file?: Blob } = {};
  try {
    // Some clients send the options as a second file.
    for await (const part of request.parts({ limits })) {
      const value: unknown = part.type === 'file' ? await part.toBuffer() : part.value;
      if (part.fieldname === 'file' && Buffer.isBuffer(value)) body.file = new Blob([value]);
      if (part.fieldname !== 'options') continue;
      const isText = typeof value === 'string' || Buffer.isBuffer(value);
      body.options = isText ? JSON.parse(value.toString() || '{}') : value;
    }
  } catch (error) {
    const tooLarge = error instanceof request.server.multipartErrors.RequestFileTooLargeError;
    throw tooLarge
      ? new Problem('file_too_large', { max: MAX_UPLOAD_MB })
      : new Problem('bad_form');
  }
  request.body = body;
}
