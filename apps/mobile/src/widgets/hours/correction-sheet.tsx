import type { ShiftHours } from '@ronde/contract';
import { addDays, faultOf, MINUTE, paidTimeOf, type ShiftCorrection } from '@ronde/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeHours } from '../../features/timesheets/queries';
import { useFormat, useToday } from '../../i18n';
import { useMe } from '../../runtime';
import {
  Band,
  Banner,
  DateField,
  FormSheet,
  Row,
  Status,
  Text,
  TextField,
  useToast,
  useZodForm,
} from '../../ui';
import { PersonField } from '../person-field';
import { BLANK, draftOf, draftSchema, isComplete, readDraft, toHoursInput } from './draft';
import { Doubts } from './hours-facts';
import { BreakFields, SpanFields } from './time-fields';
import { useHoursWords } from './use-hours-words';

interface OutcomeProps {
  /** Undefined until every time is typed. */
  correction: ShiftCorrection | undefined;
  shift: ShiftHours | undefined;
  paidBreakMinutes: readonly number[];
}

/** What the typed hours would pay, beside what the phone knows of the shift's end. */
function Outcome({ correction, shift, paidBreakMinutes }: OutcomeProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const fault = correction && faultOf(correction, Infinity);
  const sound = fault ? undefined : correction;
  const paidMs = sound ? paidTimeOf({ ...sound, state: 'ended' }, { paidBreakMinutes }) : null;
  const lastScanAt = shift?.lastScanAt;
  const cutsScans = sound && lastScanAt && Date.parse(lastScanAt) > sound.endAt;
  return (
    <Band gap="xs" aria-live="polite">
      <Row justify="space-between">
        <Text variant="strong">{t('hours.paidTime')}</Text>
        <Text variant="heading" tabular>
          {format.duration(paidMs === null ? null : paidMs / MINUTE)}
        </Text>
      </Row>
      {fault && <Status tone="wait" label={t(`problems.${fault}`)} />}
      {lastScanAt && (
        <Status
          icon="nfc"
          tone={cutsScans ? 'wait' : 'neutral'}
          label={t(cutsScans ? 'hours.cutsScans' : 'hours.lastScanAt', {
            time: format.dateTime(lastScanAt),
          })}
        />
      )}
    </Band>
  );
}

interface Props {
  /** Without one, a shift is added: for `userId`, or for whoever is picked. */
  shift?: ShiftHours;
  userId?: string;
  onClose: () => void;
}

export function CorrectionSheet({ shift, userId, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useHoursWords();
  const toast = useToast();
  const { zone, payRules } = useMe().organisation;
  const { paidBreakMinutes } = shift ?? payRules;
  const { change } = useChangeHours();
  // It moves on only when the supervisor says that they have seen the newer hours.
  const [version, setVersion] = useState(shift?.version ?? '');
  const blank = { userId, date: addDays(useToday(), -1), start: BLANK, end: BLANK, breaks: [] };

  const form = useZodForm({
    schema: draftSchema,
    defaults: { ...(shift ? draftOf(zone, shift) : blank), reason: '' },
    async submit(draft) {
      const input = toHoursInput(readDraft(zone, draft, shift), draft.reason);
      await change((api) =>
        shift
          ? api.correctShift({ params: { id: shift.shiftId }, body: { ...input, version } })
          : api.addShift({ body: { ...input, userId: draft.userId } }),
      );
      toast(t(shift ? 'hours.correctionSaved' : 'hours.added'));
      onClose();
    },
  });
  const reading = readDraft(zone, form.watch(), shift);

  function strikeOut(): void {
    form.setValue('end', form.getValues('start'), { shouldDirty: true, shouldValidate: true });
    form.setValue('breaks', []);
  }

  return (
    <FormSheet
      form={form}
      title={t(shift ? 'hours.correctTitle' : 'hours.add')}
      subtitle={shift && `${shift.name} · ${format.day(shift.workDate)}`}
      otherAction={shift && { label: t('hours.notWorked'), icon: 'ban', onPress: strikeOut }}
      onClose={onClose}
    >
      {shift && shift.version !== version && !form.submitting && (
        <Banner
          tone="wait"
          title={t('hours.changed')}
          message={t('hours.changedTo', { hours: words.summary(shift) })}
          action={{ label: t('hours.keepMine'), onPress: () => setVersion(shift.version) }}
        />
      )}
      {shift?.state === 'active' && (
        <Banner tone="wait" title={t('hours.stillRunning')} message={t('hours.stillRunningHint')} />
      )}
      {shift ? (
        <Doubts shift={shift} />
      ) : (
        <>
          <PersonField form={form} name="userId" label={t('common.employee')} filter={() => true} />
          <DateField form={form} name="date" label={t('hours.startDate')} />
        </>
      )}
      <SpanFields form={form} instants={reading} />
      <Outcome
        correction={isComplete(reading) ? reading : undefined}
        shift={shift}
        paidBreakMinutes={paidBreakMinutes}
      />
      <TextField
        form={form}
        name="reason"
        label={t('common.reason')}
        hint={t('hours.reasonHint')}
      />
      <BreakFields form={form} instants={reading.breaks} paidBreakMinutes={paidBreakMinutes} />
    </FormSheet>
  );
}
