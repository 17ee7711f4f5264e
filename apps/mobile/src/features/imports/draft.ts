import type { Api } from '@ronde/client';
import type { ImportKind, ImportOptions, ImportResult } from '@ronde/contract';
import type { PickedFile } from '../../ports/files';

/** An import that is being prepared. */
export interface Draft {
  /** Tells one picked file from the next, even when they have the same name. */
  id: string;
  kind: ImportKind;
  file: PickedFile;
  options: ImportOptions;
}

const CALLS = { rooms: 'importRooms', staff: 'importStaff', routes: 'importRoutes' } as const;

export function sendImport(
  api: Api,
  { kind, file, options }: Draft,
  dryRun: boolean,
): Promise<ImportResult> {
  return api[CALLS[kind]]({ body: { file: file.content, options: { ...options, dryRun } } });
}
