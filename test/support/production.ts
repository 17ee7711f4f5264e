// Runs what `npm run build:server` made, as real processes with the real clock.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { createApi } from '@ronde/client';
import { onTestFinished, vi } from 'vitest';
import { actorOf } from './company';
import { createCrew } from './night';
import { serverForTest } from './vitest-server';

const ROOT = resolve(import.meta.dirname, '../..');
const built = (program) => [process.execPath, join(ROOT, `production/dist/${program}.js`)];

export const eventually = (check, timeout = 20_000) => vi.waitFor(check, { timeout, interval: 50 });

export async function folderForTest() {
  const folder = await mkdtemp(join(tmpdir(), 'ronde-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

/** The settings that name this test database. */
export function settingsFor({ address }) {
  return address.postgresUrl
    ? { DATABASE_URL: address.postgresUrl }
    : { DATA_DIR: dirname(address.sqliteFile) };
}

function launch([command, ...args], settings) {
  const { PATH, HOME } = process.env;
  const env = { PATH, HOME, HOST: '127.0.0.1', PORT: '0', ...settings };
  const child = spawn(command, args, { cwd: ROOT, env });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const ended = once(child, 'close').then(([status]) => ({ status, ...output }));
  const signal = (name) => (child.kill(name), ended);
  onTestFinished(() => signal('SIGTERM'));
  return { child, output, ended, signal };
}

/** Resolves to `{status, stdout, stderr}`. */
export const runAdmin = (settings, ...args) => launch([...built('admin'), ...args], settings).ended;

/** For a server that should refuse to start. */
export const failedStart = (settings) => launch(built('serve'), settings).ended;

export async function startProduction(settings, command = built('serve')) {
  const { child, output, ended, signal } = launch(command, settings);
  const url = await new Promise((listening, failed) => {
    child.stdout.on('data', () => {
      const [, address] = /listening at (http:[^"]+)"/.exec(output.stdout) ?? [];
      if (address) listening(address);
    });
    ended.then(({ stderr }) => failed(new Error(stderr)));
  });
  return {
    url,
    pid: child.pid,
    output,
    /** Sends a signal, and waits for the end of the process. */
    signal,
    clock: { now: Date.now },
    api: createApi({ serverUrl: url, fetch }),
    /** The same person and session, talking to this process. */
    as: (person) => actorOf({ url }, { user: person, token: person.token }),
  };
}

/** A database with a signed-in crew in it, and no server running. */
export async function installation() {
  const server = await serverForTest({ now: Date.now() });
  const crew = await createCrew(server);
  await server.runJobs();
  await server.shutDown();
  return { ...crew, database: server.database, settings: settingsFor(server.database) };
}
