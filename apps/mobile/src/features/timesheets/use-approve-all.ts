import type { DateRange, PersonTotals } from '@ronde/contract';
import { sumBy } from '@ronde/rules';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { useAttempt, useConfirm, useToast, type Action } from '../../ui';
import { useChangeHours } from './queries';

/** Approves these people's shifts as the screen shows them. Undefined when none is ready. */
export function useApproveAll(range: DateRange, shown: PersonTotals[]): Action | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const toast = useToast();
  const { change, changing } = useChangeHours();
  const count = sumBy(shown, ({ shifts }) => shifts.ready);
  const held = sumBy(shown, ({ shifts }) => shifts.needs_review);
  const people = shown
    .filter(({ shifts }) => shifts.ready > 0)
    .map(({ userId, version }) => ({ userId, version }));

  async function approve(): Promise<void> {
    const sure = await confirm({
      title: t('timesheets.approveTitle', { count }),
      message: [
        t('timesheets.approveMessage', { period: format.dateRange(range) }),
        ...(held > 0 ? [t('timesheets.approveHeld', { count: held })] : []),
      ].join(' '),
      confirmLabel: t('hours.approve'),
    });
    if (!sure) return;
    await attempt(
      change(async (api) => {
        const { approved, changed } = await api.approveTimesheets({ body: { ...range, people } });
        const names = shown
          .filter(({ userId }) => changed.includes(userId))
          .map(({ name }) => name);
        if (names.length === 0) toast(t('timesheets.approved', { count: approved }));
        else toast(t('timesheets.changedMeanwhile', { names: names.join(', ') }), { danger: true });
      }),
    );
  }

  if (count === 0) return undefined;
  return {
    label: t('timesheets.approve', { count }),
    icon: 'check',
    loading: changing,
    onPress: approve,
  };
}
