import { findOrganisations, rebuildFigures } from '@ronde/server';
import { withContext } from '../services';
import type { Environment } from '../settings';

export function rebuildAllFigures(env: Environment): Promise<void> {
  return withContext(env, async (ctx) => {
    for (const { id, name } of await findOrganisations(ctx.db)) {
      await rebuildFigures(ctx, id);
      console.log(`Rebuilt the figures of ${name}.`);
    }
  });
}
