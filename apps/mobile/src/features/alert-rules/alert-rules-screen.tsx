import { isSafetyKind } from '@ronde/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns, ListRow, QueryView, Screen, Section, Stack, Status } from '../../ui';
import { EmergencyNumber } from './emergency-number';
import { useAlertRules, useReadiness } from './queries';
import { Drill, Responders } from './readiness';
import { RuleList } from './rule-list';
import { useDrillAction } from './use-drill-action';

export function AlertRulesScreen(): ReactNode {
  const { t } = useTranslation();
  const readiness = useReadiness();
  const drill = useDrillAction(readiness.data);
  return (
    <Screen back="/organisation" title={t('alertRules.title')} mainAction={drill}>
      <Columns min={480} gap="xxl">
        <Stack gap="xl">
          <QueryView query={useAlertRules()}>
            {(rules) => (
              <>
                <Section title={t('alerts.view.safety')} hint={t('alertRules.safety.hint')}>
                  <ListRow
                    icon="siren"
                    title={t('alerts.kind.sos')}
                    subtitle={t('alertRules.sos')}
                    trailing={<Status tone="good" icon="lock" label={t('alertRules.alwaysOn')} />}
                  />
                  <RuleList rules={rules.filter(({ type }) => isSafetyKind(type))} />
                  <EmergencyNumber />
                </Section>
                <Section title={t('alerts.view.lateness')} hint={t('alertRules.lateness.hint')}>
                  <RuleList rules={rules.filter(({ type }) => !isSafetyKind(type))} />
                </Section>
              </>
            )}
          </QueryView>
        </Stack>
        <Stack gap="xl">
          <QueryView compact query={readiness}>
            {({ responders, lastDrill }) => (
              <>
                <Responders responders={responders} />
                <Drill lastDrill={lastDrill} />
              </>
            )}
          </QueryView>
        </Stack>
      </Columns>
    </Screen>
  );
}
