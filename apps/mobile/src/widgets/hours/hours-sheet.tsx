import type { ShiftHours } from '@ronde/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeHours, useShiftHours } from '../../features/timesheets/queries';
import { useFormat } from '../../i18n';
import { useHasRole, useMe } from '../../runtime';
import { QueryView, Sheet, useAttempt, ViewSwitch, type Action } from '../../ui';
import { ShiftTimeline } from '../shift-timeline';
import { CorrectionSheet } from './correction-sheet';
import { Doubts, HoursFacts } from './hours-facts';
import { NoteSheet } from './note-sheet';
import { ShiftHistory } from './shift-history';

type Step = 'correct' | 'disputeShift' | 'answerDispute';

/** What this person can do about the shift. */
function useActions(
  shift: ShiftHours | undefined,
  take: (step: Step) => void,
  onApproved: () => void,
): [main?: Action, other?: Action] {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const supervises = useHasRole('supervisor');
  const { change, changing } = useChangeHours();
  if (!shift) return [];

  const disputed = shift.doubts.includes('dispute');
  const dispute: Action = {
    label: t('hours.disputeShift.title'),
    icon: 'hand',
    onPress: () => take('disputeShift'),
  };
  if (!supervises) return disputed ? [] : [undefined, dispute];

  const correct: Action = {
    label: t('hours.correct'),
    icon: 'pencil',
    onPress: () => take('correct'),
  };
  if (disputed)
    return [
      correct,
      { label: t('hours.answerDispute.title'), onPress: () => take('answerDispute') },
    ];
  if (shift.state !== 'ended' || shift.status === 'approved') return [correct];

  const call = { params: { id: shift.shiftId }, body: { version: shift.version } };
  async function approve(): Promise<void> {
    const approval = change((api) => api.approveShift(call));
    if (await attempt(approval, t('timesheets.approved', { count: 1 }))) onApproved();
  }
  return [
    { label: t('hours.approve'), icon: 'check', loading: changing, onPress: approve },
    correct,
  ];
}

interface Props {
  shiftId: string;
  /** Opens straight on the correction form. */
  correcting?: boolean;
  onClose: () => void;
}

/** One shift's hours and their history, for its cleaner or a supervisor. */
export function HoursSheet({ shiftId, correcting, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { user } = useMe();
  const query = useShiftHours(shiftId);
  const shift = query.data;
  const [showsScans, setShowsScans] = useState(false);
  const [step, setStep] = useState<Step | undefined>(correcting ? 'correct' : undefined);
  const [mainAction, otherAction] = useActions(shift, setStep, onClose);
  const back = (): void => setStep(undefined);

  return (
    <Sheet
      wide={showsScans}
      title={shift && shift.userId !== user.id ? shift.name : t('reports.shift')}
      subtitle={shift && format.longDate(shift.workDate)}
      mainAction={mainAction}
      otherAction={otherAction}
      onClose={onClose}
    >
      <ViewSwitch
        value={showsScans}
        onChange={setShowsScans}
        options={[
          { value: false, label: t('hours.hoursTab') },
          { value: true, label: t('hours.scansTab') },
        ]}
      />
      {showsScans ? (
        <ShiftTimeline shiftId={shiftId} />
      ) : (
        <QueryView compact query={query}>
          {(hours) => (
            <>
              <Doubts shift={hours} />
              <HoursFacts shift={hours} />
              <ShiftHistory history={hours.history} />
            </>
          )}
        </QueryView>
      )}
      {shift && step === 'correct' && <CorrectionSheet shift={shift} onClose={back} />}
      {shift && step && step !== 'correct' && (
        <NoteSheet shift={shift} call={step} onClose={back} />
      )}
    </Sheet>
  );
}
