import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { useModule } from '../../runtime';
import { Band, ListRow, Sheet, Stack, Text, useAttempt, useConfirm } from '../../ui';
import { AssignSheet } from '../../widgets/planning/assign-sheet';
import { NightStatus } from '../../widgets/planning/night-status';
import { plannedTimesText } from '../../widgets/planning/planned-times';
import { ReplacementSheet } from '../../widgets/planning/replacement-sheet';
import type { HeldNight } from '../../widgets/planning/route-night';
import { StopsSheet } from '../../widgets/stops-sheet';
import { ChangeNightSheet } from './change-night-sheet';
import { PatternSheet } from './pattern-sheet';
import { useDeleteAssignment, usePatterns } from './queries';

/** One person's night on a route, and what can still be done about it. */
export function NightSheet({
  night,
  onClose,
}: {
  night: HeldNight;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const canReplace = useModule('replacements');
  const deletion = useDeleteAssignment();
  const [step, setStep] = useState<'stops' | 'replace' | 'change' | 'pattern' | 'add'>();
  const { route, date, entry } = night;
  const { id, state } = entry;
  const pattern = usePatterns().data?.find((other) => other.id === entry.patternId);
  const notBegun = state === 'upcoming' || state === 'awaited';

  if (step === 'stops') {
    const scope = { routeId: route.routeId, from: date, to: date };
    return <StopsSheet title={route.routeName} scope={scope} onClose={onClose} />;
  }
  if (step === 'replace') return <ReplacementSheet night={night} onClose={onClose} />;
  if (step === 'add') return <AssignSheet route={route} date={date} onClose={onClose} />;
  if (step === 'pattern' && pattern) return <PatternSheet pattern={pattern} onClose={onClose} />;
  if (step === 'change' && id)
    return <ChangeNightSheet id={id} night={night} canReassign={notBegun} onClose={onClose} />;

  async function remove(assignmentId: string): Promise<void> {
    const which = `${route.routeName} · ${format.day(date)}`;
    const confirmed = await confirm({
      title: t('schedule.removeNightTitle', { name: entry.userName }),
      message: notBegun ? which : `${which}\n\n${t('schedule.removeCountedNight')}`,
      confirmLabel: t('common.remove'),
      danger: true,
    });
    if (
      confirmed &&
      (await attempt(deletion.mutateAsync(assignmentId), t('schedule.nightRemoved')))
    )
      onClose();
  }

  return (
    <Sheet
      title={route.routeName}
      subtitle={format.longDate(date)}
      onClose={onClose}
      otherAction={
        id && entry.visited === 0
          ? {
              label: t('schedule.removeNight'),
              icon: 'trash',
              danger: true,
              loading: deletion.isPending,
              onPress: () => remove(id),
            }
          : undefined
      }
    >
      <Band gap="xs">
        <Text variant="heading">{entry.userName}</Text>
        <Text>{plannedTimesText(entry) ?? t('schedule.anyTime')}</Text>
        <NightStatus entry={entry} />
      </Band>
      {!id && <Text color="muted">{t('schedule.farAhead')}</Text>}
      <Stack gap="none">
        {!notBegun && (
          <ListRow
            icon="list-checks"
            title={t('schedule.seeStops')}
            onPress={() => setStep('stops')}
          />
        )}
        {canReplace && (
          <ListRow
            icon="arrow-left-right"
            title={t('replacements.record')}
            onPress={() => setStep('replace')}
          />
        )}
        {id && state !== 'over' && (
          <ListRow
            icon="pencil"
            title={t('schedule.changeNight')}
            onPress={() => setStep('change')}
          />
        )}
        {pattern && (
          <ListRow
            icon="repeat"
            title={t('schedule.changePattern')}
            onPress={() => setStep('pattern')}
          />
        )}
        <ListRow icon="user-plus" title={t('schedule.addPerson')} onPress={() => setStep('add')} />
      </Stack>
    </Sheet>
  );
}
