import type { PlacedRoom } from '@ronde/client';
import { reportItem } from '@ronde/contract';
import { PROBLEM_TITLES, type RoomProblem } from '@ronde/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../features/shifts/queries';
import { useReportProblem } from '../features/tickets/queries';
import { useLanguage } from '../runtime';
import { ChoiceField, FormSheet, TextField, Tile, useZodForm, type IconName } from '../ui';

const CHOICES: { value: RoomProblem; icon: IconName }[] = [
  { value: 'leak', icon: 'droplet' },
  { value: 'damage', icon: 'wrench' },
  { value: 'supplies', icon: 'package' },
  { value: 'other', icon: 'ellipsis' },
];

const schema = reportItem.pick({ problem: true, description: true });

function ReportSheet({ room, onClose }: { room: PlacedRoom; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [language] = useLanguage();
  const record = useRecord();
  const report = useReportProblem();
  const form = useZodForm({
    schema,
    defaults: { description: '' },
    async submit({ problem, description }) {
      const saved = t('tickets.reported', { room: room.roomNumber });
      if (await record(() => report?.(room.id, problem, description), saved)) onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('tickets.reportProblem')}
      subtitle={`${t('common.room')} ${room.roomNumber} · ${room.buildingName}`}
      submitLabel={t('tickets.sendReport')}
      onClose={onClose}
    >
      <ChoiceField
        hideLabel
        form={form}
        name="problem"
        label={t('tickets.whatIsWrong')}
        options={CHOICES.map((choice) => ({
          ...choice,
          label: PROBLEM_TITLES[choice.value][language],
        }))}
      />
      <TextField optional form={form} name="description" label={t('tickets.details')} />
    </FormSheet>
  );
}

export function ReportProblemButton({ room }: { room?: PlacedRoom }): ReactNode {
  const { t } = useTranslation();
  // The reader stays armed under the sheet, and another scan must not move the report.
  const [reported, setReported] = useState<PlacedRoom | null>(null);
  return (
    <>
      <Tile
        icon="wrench"
        disabled={!room}
        label={t('tickets.reportProblem')}
        onPress={() => setReported(room ?? null)}
      />
      {reported && <ReportSheet room={reported} onClose={() => setReported(null)} />}
    </>
  );
}
