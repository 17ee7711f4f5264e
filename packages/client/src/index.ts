export * from './api/create-api';
export * from './api/errors';
export type { DownloadedFile } from './api/files';
export * from './api/transport';
