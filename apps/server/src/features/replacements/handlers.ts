import { replacementEndpoints } from '@ronde/contract';
import { implement } from '../../http/handlers';
import { checkReplacement, createReplacement, listReplacements, undoReplacement } from './service';

export const replacementHandlers = implement(replacementEndpoints, {
  listReplacements: ({ db }, { caller, query }) => listReplacements(db, caller, query),
  checkReplacement: ({ db, clock }, { caller, query }) =>
    checkReplacement(db, caller.organisation, query, clock.now()),
  createReplacement: (ctx, { caller, body }) =>
    ctx.write((tx) => createReplacement(tx, caller, body)),
  undoReplacement: (ctx, { caller, params }) =>
    ctx.write((tx) => undoReplacement(tx, caller, params.id)),
});
