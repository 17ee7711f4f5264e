import type { PlacedRoom } from '@ronde/client';
import { reportItem } from '@ronde/contract';
import { PROBLEM_TITLES, type RoomProblem } from '@ronde/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../runtime';
import { ChoiceField, FormSheet, TextField, Tile, useZodForm, type IconName } from '../../ui';
import { usePlaces, useRecord } from '../shifts/queries';
import { useReportProblem } from '../tickets/queries';
import { RoomPicker } from './room-picker';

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

/** For the room on the card; with none, it asks which. */
export function ReportProblemButton({ room }: { room?: PlacedRoom }): ReactNode {
  const { t } = useTranslation();
  const places = usePlaces();
  // The reader stays armed under the sheet, and another scan must not move the report.
  const [reported, setReported] = useState<PlacedRoom | 'unchosen'>();
  const close = (): void => setReported(undefined);
  return (
    <>
      <Tile
        icon="wrench"
        label={t('tickets.reportProblem')}
        onPress={() => setReported(room ?? 'unchosen')}
      />
      {reported === 'unchosen' && (
        <RoomPicker
          reason="problem"
          onPick={(id) => setReported(places.room(id))}
          onClose={close}
        />
      )}
      {typeof reported === 'object' && <ReportSheet room={reported} onClose={close} />}
    </>
  );
}
