import { rm } from 'node:fs/promises';
import { build, type Plugin } from 'esbuild';

/** Only the workspaces are TypeScript. Libraries load from node_modules as they were published. */
const leaveLibrariesOut: Plugin = {
  name: 'leave-libraries-out',
  setup(bundler) {
    bundler.onResolve({ filter: /^@ronde\/server$/ }, () => ({
      path: '../../apps/server/dist/index.js',
      external: true,
    }));
    bundler.onResolve({ filter: /^[^.]/ }, ({ path }) =>
      path.startsWith('@ronde/') ? null : { external: true },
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
