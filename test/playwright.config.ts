import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions } from './support/chromium';

export default defineConfig({
  // The longest test goes first, so that no worker is left alone with it at the end.
  projects: ['bundles', 'acceptance'].map((name) => ({ name, testDir: name })),
  globalSetup: './support/build-server.ts',
  fullyParallel: true,
  workers: Math.min(3, availableParallelism()),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
