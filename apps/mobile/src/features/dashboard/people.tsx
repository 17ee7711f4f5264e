import type { Dashboard, StaffMember } from '@ronde/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useModule } from '../../runtime';
import { ReplacementSheet } from '../../widgets/planning/replacement-sheet';
import type { HeldNight } from '../../widgets/planning/route-night';
import { useTonight } from '../../widgets/planning/use-tonight';
import { ShiftSheet } from '../../widgets/shift-timeline';
import { ExpectedList, StaffList } from './staff-list';

/** Who is at work and who is still to come. A sick call from any of them is recorded from here. */
export function People({ staff, expected }: Pick<Dashboard, 'staff' | 'expected'>): ReactNode {
  const { t } = useTranslation();
  const { held, replacements } = useTonight();
  const replaceable = useModule('replacements') ? held : [];
  const [opened, setOpened] = useState<StaffMember>();
  const [replacing, setReplacing] = useState<HeldNight>();
  const openedNight = replaceable.find(
    ({ entry }) => entry.userId === opened?.userId && entry.state === 'in_progress',
  );

  function replace(night: HeldNight): void {
    setOpened(undefined);
    setReplacing(night);
  }

  return (
    <>
      <StaffList staff={staff} onOpen={setOpened} />
      <ExpectedList
        expected={expected}
        replaceable={replaceable}
        replacements={replacements}
        onReplace={replace}
      />
      {opened && (
        <ShiftSheet
          shiftId={opened.shiftId}
          action={
            openedNight && {
              label: t('replacements.record'),
              icon: 'arrow-left-right',
              onPress: () => replace(openedNight),
            }
          }
          onClose={() => setOpened(undefined)}
        />
      )}
      {replacing && <ReplacementSheet night={replacing} onClose={() => setReplacing(undefined)} />}
    </>
  );
}
