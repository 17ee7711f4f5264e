import type { TableFormat } from '@ronde/contract';
import { searchKey } from '@ronde/rules';
import type { FastifyReply } from 'fastify';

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
  const words = searchKey(name).match(/[a-z\d]+/g) ?? ['ronde'];
  reply
    .type(CONTENT_TYPES[format])
    .header('content-disposition', `attachment; filename="${words.join('-')}.${format}"`);
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
