import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const onRealServer = {
  include: ['test/{api,faults}/**/*.test.ts'],
  testTimeout: 60_000,
  hookTimeout: 60_000,
  // Each test builds its own server and database, so files can share loaded modules.
  isolate: false,
};

const postgres = {
  test: {
    ...onRealServer,
    name: 'postgres',
    env: { TEST_DIALECT: 'postgres' },
    globalSetup: 'test/support/postgres-template.ts',
  },
};
if (!process.env.TEST_DATABASE_URL) {
  console.warn('TEST_DATABASE_URL is not set: nothing is tested on PostgreSQL.');
}

export default defineConfig({
  test: {
    // One more than the cores, since these tests also wait for disks and sockets.
    maxWorkers: Math.min(4, availableParallelism() + 1),
    globalSetup: 'test/support/build-server.ts',
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{packages,apps/server,production}/**/*.test.ts'],
          testTimeout: 30_000,
          isolate: false,
        },
      },
      { test: { name: 'devices', include: ['test/devices/*.test.ts'], testTimeout: 30_000 } },
      {
        test: {
          ...onRealServer,
          name: 'sqlite',
          // With the client's own logic, to which the server's kind of database makes no difference.
          include: [...onRealServer.include, 'test/phone/*.test.ts'],
          env: { TEST_DIALECT: 'sqlite' },
        },
      },
      ...(process.env.TEST_DATABASE_URL ? [postgres] : []),
    ],
  },
});
