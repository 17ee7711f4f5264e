import type { Api } from '@ronde/client';
import type { BulkApproval, BulkOutcome, DateRange, PersonTotals } from '@ronde/contract';
import { mayApprove, sumBy } from '@ronde/rules';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { useMe } from '../../runtime';
import { useAttempt, useConfirm, useToast, type Action } from '../../ui';
import { useChangeHours } from './queries';

/** Keeps each request of a large company's pay run well within the time limit. */
const PEOPLE_PER_REQUEST = 50;

async function approveInParts(api: Api, { people, ...range }: BulkApproval): Promise<BulkOutcome> {
  const parts: BulkOutcome[] = [];
  for (let first = 0; first < people.length; first += PEOPLE_PER_REQUEST) {
    const body = { ...range, people: people.slice(first, first + PEOPLE_PER_REQUEST) };
    parts.push(await api.approveTimesheets({ body }));
  }
  return {
    approved: sumBy(parts, (part) => part.approved),
    changed: parts.flatMap((part) => part.changed),
  };
}

/** Approves these people's shifts as the screen shows them. Undefined when none is ready. */
export function useApproveAll(range: DateRange, listed: PersonTotals[]): Action | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const toast = useToast();
  const { change, changing } = useChangeHours();
  const { user } = useMe();
  const shown = listed.filter(({ userId }) => mayApprove(user, userId));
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
        const { approved, changed } = await approveInParts(api, { ...range, people });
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
