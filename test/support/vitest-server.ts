import { afterAll, onTestFinished } from 'vitest';
import { startServer } from './server';

/** One server for a file's tests, each of which makes its own company. */
export async function serverForFile(options) {
  const server = await startServer(options);
  afterAll(() => server.stop());
  return server;
}

/** For a test that restarts the server or needs other settings. */
export async function serverForTest(options) {
  const server = await startServer(options);
  onTestFinished(() => server.stop());
  return server;
}
