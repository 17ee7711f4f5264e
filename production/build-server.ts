import { rm } from 'node:fs/promises';
import { build, type Plugin } from 'esbuild';

/** The workspaces, and two libraries whose hundreds of files would take half of a thread's start. */
const BUNDLED = /^(@ronde\/|kysely$|es-toolkit$)/;

/** The other libraries load from node_modules as they were published. */
const leaveLibrariesOut: Plugin = {
  name: 'leave-libraries-out',
  setup(bundler) {
    bundler.onResolve({ filter: /^@ronde\/server$/ }, () => ({
      path: '../../apps/server/dist/index.js',
      external: true,
    }));
    bundler.onResolve({ filter: /^[^.]/ }, ({ path }) =>
      BUNDLED.test(path) ? null : { external: true },
    );
  },
};

/** A bundle stays inside its workspace, where Node finds that workspace's versions of its libraries. */
async function bundle(workspace: string, entries: string[]): Promise<void> {
  const outdir = `${workspace}/dist`;
  await rm(outdir, { recursive: true, force: true });
  await build({
    entryPoints: entries.map((entry) => `./${workspace}/src/${entry}.ts`),
    outdir,
    bundle: true,
    splitting: true,
    sourcemap: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    plugins: [leaveLibrariesOut],
  });
}

await bundle('apps/server', ['index', 'worker']);
await bundle('production', ['serve', 'admin']);
