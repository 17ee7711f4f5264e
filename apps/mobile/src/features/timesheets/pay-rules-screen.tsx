import { payRules, type PayRuleDates } from '@ronde/contract';
import { BREAK_MINUTES, WEEKDAYS } from '@ronde/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { useMe } from '../../runtime';
import {
  Banner,
  ChoiceField,
  FormScreen,
  ListRow,
  MultiChoiceField,
  NumberField,
  QueryView,
  Section,
  useLeaveGuard,
  useToast,
  useZodForm,
} from '../../ui';
import { useChangeHours, usePayRuleDates } from './queries';

function PastRules({ past }: Pick<PayRuleDates, 'past'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (past.length === 0) return null;
  return (
    <Section title={t('timesheets.rules.past')}>
      {[...past].reverse().map(({ until, rules }) => (
        <ListRow
          key={until}
          icon="lock"
          title={t('timesheets.rules.until', { date: format.date(until) })}
          subtitle={t('timesheets.rules.summary', {
            hours: format.number(rules.overtimeAfterHours),
            weekday: format.weekday(rules.firstWeekday, 'long'),
            breaks:
              rules.paidBreakMinutes.map(format.duration).join(', ') ||
              t('timesheets.rules.noBreaks'),
          })}
        />
      ))}
    </Section>
  );
}

export function PayRulesScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const dates = usePayRuleDates();
  const { change } = useChangeHours();
  const form = useZodForm({
    schema: payRules,
    defaults: useMe().organisation.payRules,
    async submit(values) {
      await change((api) => api.updateOrganisation({ body: { payRules: values } }));
      form.reset(values);
      toast(t('common.saved'));
    },
  });
  useLeaveGuard(form.dirty);

  return (
    <FormScreen form={form} title={t('navigation.pay-rules')} back="/organisation">
      <NumberField
        decimal
        form={form}
        name="overtimeAfterHours"
        unit={t('timesheets.rules.hoursAWeek')}
        label={t('timesheets.rules.overtimeAfter')}
      />
      <ChoiceField
        inline="even"
        form={form}
        name="firstWeekday"
        label={t('timesheets.rules.firstWeekday')}
        hint={t('timesheets.rules.firstWeekdayHint')}
        options={WEEKDAYS.map((value) => ({ value, label: format.weekday(value) }))}
      />
      <MultiChoiceField
        inline
        form={form}
        name="paidBreakMinutes"
        label={t('timesheets.rules.paidBreaks')}
        hint={t('timesheets.rules.paidBreaksHint')}
        options={BREAK_MINUTES.map((value) => ({ value, label: format.duration(value) }))}
      />
      <QueryView compact query={dates}>
        {({ changesApplyFrom: from }) =>
          from ? (
            <Banner
              icon="lock"
              title={t('timesheets.rules.appliesFrom', { date: format.longDate(from) })}
              message={t('timesheets.rules.appliesFromHint')}
            />
          ) : (
            <Banner
              title={t('timesheets.rules.appliesToAll')}
              message={t('timesheets.rules.appliesToAllHint')}
            />
          )
        }
      </QueryView>
      <PastRules past={dates.data?.past ?? []} />
    </FormScreen>
  );
}
