import { MINUTE } from '@ronde/rules';

/** Making, sending or reading a large file takes far longer than other calls. */
export const FILE_TIMEOUT = 3 * MINUTE;

export interface DownloadedFile {
  name: string;
  type: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export async function readDownload(response: Response): Promise<DownloadedFile> {
  const header = (name: string): string => response.headers.get(name) ?? '';
  return {
    name: header('content-disposition').replace(/.*filename="(.+)"/, '$1'),
    type: header('content-type').replace(/;.*/, ''),
    bytes: new Uint8Array(await response.arrayBuffer()),
  };
}

export function toMultipart(body: unknown): FormData {
  const { options = {}, file } = body as { options?: unknown; file: Blob };
  const form = new FormData();
  form.append('options', JSON.stringify(options));
  form.append('file', file);
  return form;
}
