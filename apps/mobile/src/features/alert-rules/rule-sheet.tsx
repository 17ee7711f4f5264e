import { alertRuleInput, THRESHOLD_LIMITS, type AlertRule } from '@ronde/contract';
import { isSafetyKind, ROLES } from '@ronde/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormSheet,
  MultiChoiceField,
  NumberField,
  SwitchField,
  useToast,
  useZodForm,
} from '../../ui';
import { useSetRule } from './queries';

export function RuleSheet({ rule, onClose }: { rule: AlertRule; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { type, threshold, notifyRoles, enabled } = rule;
  const { min, max } = THRESHOLD_LIMITS[type];
  const group = isSafetyKind(type) ? 'safety' : 'lateness';
  const save = useSetRule(type);
  const form = useZodForm({
    schema: alertRuleInput.extend({ threshold: alertRuleInput.shape.threshold.min(min).max(max) }),
    defaults: { threshold, notifyRoles, enabled },
    async submit(values) {
      await save.mutateAsync(values);
      toast(t('common.saved'));
      onClose();
    },
  });
  const roles = ROLES.map((value) => ({
    value,
    label: t(`alertRules.role.${value}`),
    detail: value === 'employee' ? t(`alertRules.${group}.employees`) : undefined,
  }));
  return (
    <FormSheet form={form} title={t(`alerts.kind.${type}`)} onClose={onClose}>
      <SwitchField form={form} name="enabled" label={t('alertRules.enabled')} />
      <NumberField
        form={form}
        name="threshold"
        unit={t('format.minuteUnit')}
        label={t(`alertRules.rule.${type}.threshold`)}
        hint={t(`alertRules.rule.${type}.hint`, { min, max })}
      />
      <MultiChoiceField
        form={form}
        name="notifyRoles"
        options={roles}
        label={t('alertRules.roles')}
        hint={t(`alertRules.${group}.rolesHint`)}
      />
    </FormSheet>
  );
}
