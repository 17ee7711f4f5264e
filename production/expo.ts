import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

/** The app with its real devices, or with stand-ins. */
type Project = 'apps/mobile' | 'dev';

const folderOf = (project: Project): string => resolve(import.meta.dirname, '..', project);

/** Starts Expo's command line, which then needs neither a network nor an Expo account. */
export function startExpo(project: Project, args: string[], env?: NodeJS.ProcessEnv): ChildProcess {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(process.execPath, [cli, ...args], {
    cwd: folderOf(project),
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // It would write a tsconfig.json beside the repository's own.
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      ...process.env,
      ...env,
    },
  });
}

export async function runExpo(...command: Parameters<typeof startExpo>): Promise<void> {
  const child = startExpo(...command);
  await once(child, 'exit');
  if (child.exitCode !== 0) throw new Error(`expo ${command[1].join(' ')} failed.`);
}

/** Writes the web app, to be served under /app, and returns its folder. */
export async function exportWeb(project: Project, ...flags: string[]): Promise<string> {
  await runExpo(project, ['export', '--platform', 'web', ...flags], {
    WEB_BASE_PATH: '/app',
    NODE_ENV: 'production',
  });
  return join(folderOf(project), 'dist');
}

/** Compresses once, here, so that the server never has to. */
export async function precompress(folder: string): Promise<void> {
  const names = await readdir(folder, { recursive: true });
  const files = names.filter((name) => /\.(js|css|html|ttf)$/.test(name));
  await Promise.all(
    files.map(async (name) => {
      const path = join(folder, name);
      const content = await readFile(path);
      await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
      await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
    }),
  );
}
