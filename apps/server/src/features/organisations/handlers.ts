import { organisationEndpoints } from '@ronde/contract';
import { RULE_TYPES } from '@ronde/rules';
import { implement } from '../../http/handlers';
import { reviseOpenNights } from '../assignments/service';
import { keepRulesOfApprovedWeeks } from '../timesheets/service';
import { setAlertRule, toAlertRule, updateOrganisation } from './service';
import { readSetup } from './setup-queries';

export const organisationHandlers = implement(organisationEndpoints, {
  getSetup: ({ db }, { caller }) => readSetup(db, caller.orgId),

  updateOrganisation: (ctx, { caller, body }) =>
    ctx.write(async (tx) => {
      if (body.payRules) await keepRulesOfApprovedWeeks(tx, caller.orgId, body.payRules);
      const updated = await updateOrganisation(tx, caller.orgId, body);
      if (updated.timezone !== caller.organisation.timezone)
        await reviseOpenNights(tx, { orgId: caller.orgId, of: 'timezone' });
      return updated;
    }),

  listTimezones: () => ({ items: Intl.supportedValuesOf('timeZone'), nextCursor: null }),

  listAlertRules: (_ctx, { caller }) => ({
    items: RULE_TYPES.map((type) => toAlertRule(caller.organisation, type)),
    nextCursor: null,
  }),

  setAlertRule: (ctx, { caller, params, body }) =>
    ctx.write(async (tx) => {
      const rule = await setAlertRule(tx, caller.orgId, { ...params, ...body });
      if (rule.type === 'missed_stop')
        await reviseOpenNights(tx, { orgId: caller.orgId, of: 'threshold' });
      return rule;
    }),
});
