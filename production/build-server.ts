import { rm } from 'node:fs/promises';
import { build } from 'esbuild';

const outdir = 'dist/server';

await rm(outdir, { recursive: true, force: true });
await build({
  entryPoints: { serve: 'production/src/serve.ts', admin: 'production/src/admin.ts' },
  outdir,
  bundle: true,
  splitting: true,
  sourcemap: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  plugins: [
    {
      // Only the workspaces are TypeScript. Libraries load from node_modules as they were published.
      name: 'leave-libraries-out',
      setup: (bundler) =>
        bundler.onResolve({ filter: /^[^.]/ }, ({ path, kind }) =>
          kind === 'entry-point' || path.startsWith('@ronde/') ? null : { external: true },
        ),
    },
  ],
});
