import type { AlertRule } from '@ronde/contract';
import { isSafetyKind, ROLES } from '@ronde/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { useModule } from '../../runtime';
import { ListRow, Status } from '../../ui';
import { ALERT_ICONS } from '../../widgets/alerts/alert-words';
import { RuleSheet } from './rule-sheet';

function RuleStatus({ rule }: { rule: AlertRule }): ReactNode {
  const { t } = useTranslation();
  if (!useModule('inactivity') && isSafetyKind(rule.type))
    return <Status tone="wait" icon="shield-off" label={t('alertRules.moduleOff')} />;
  return rule.enabled ? (
    <Status tone="good" label={t('common.on')} />
  ) : (
    <Status icon="bell-off" label={t('common.off')} />
  );
}

export function RuleList({ rules }: { rules: AlertRule[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [editing, setEditing] = useState<AlertRule>();

  function summarise({ type, threshold, notifyRoles }: AlertRule): string {
    const when = t(`alertRules.rule.${type}.summary`, { duration: format.duration(threshold) });
    const who = ROLES.filter((role) => notifyRoles.includes(role)).map((role) =>
      t(`alertRules.role.${role}`),
    );
    return [when, ...who].join(' · ');
  }

  return (
    <>
      {rules.map((rule) => (
        <ListRow
          key={rule.type}
          icon={ALERT_ICONS[rule.type]}
          title={t(`alerts.kind.${rule.type}`)}
          subtitle={summarise(rule)}
          trailing={<RuleStatus rule={rule} />}
          onPress={() => setEditing(rule)}
        />
      ))}
      {editing && <RuleSheet rule={editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
