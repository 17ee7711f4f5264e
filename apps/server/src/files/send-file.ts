import type { TableFormat } from '@ronde/contract';
import { slugOf } from '@ronde/rules';
import type { FastifyReply } from 'fastify';
import { asBuffer } from './as-buffer';

interface Download {
  /** Any words; the extension is added. */
  name: string;
  format: TableFormat | 'pdf';
  bytes: Uint8Array;
}

const CONTENT_TYPES: Record<Download['format'], string> = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  pdf: 'application/pdf',
};

/** What a handler returns to answer with a file, under a name that is safe in a header and on any disk. */
export function sendFile(reply: FastifyReply, { name, format, bytes }: Download): Buffer {
  reply
    .type(CONTENT_TYPES[format])
    .header('content-disposition', `attachment; filename="${slugOf(name) ?? 'ronde'}.${format}"`);
  return asBuffer(bytes);
}
