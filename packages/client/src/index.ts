export * from './api/create-api';
export * from './api/errors';
export * from './api/transport';
