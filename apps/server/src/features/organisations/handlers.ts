import { organisationEndpoints } from '@ronde/contract';
import { RULE_TYPES } from '@ronde/rules';
import { implement } from '../../http/handlers';
import { setAlertRule, toAlertRule, updateOrganisation } from './service';
import { readSetup } from './setup-queries';

export const organisationHandlers = implement(organisationEndpoints, {
  getSetup: ({ db }, { caller }) => readSetup(db, caller.orgId),

  updateOrganisation: (ctx, { caller, body }) =>
    ctx.write((tx) => updateOrganisation(tx, caller.orgId, body)),

  listAlertRules: (_ctx, { caller }) => ({
    items: RULE_TYPES.map((type) => toAlertRule(caller.organisation, type)),
    nextCursor: null,
  }),

  setAlertRule: (ctx, { caller, params, body }) =>
    ctx.write((tx) => setAlertRule(tx, caller.orgId, { ...params, ...body })),
});
