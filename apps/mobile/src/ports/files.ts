import type { DownloadedFile } from '@ronde/client';

export interface PickedFile {
  name: string;
  content: Blob;
}

export interface Files {
  /** Lets the person choose a spreadsheet. Null when they choose none. */
  pick(): Promise<PickedFile | null>;
  /** A download in a browser; the share sheet on a phone. */
  save(file: DownloadedFile): Promise<void>;
}
