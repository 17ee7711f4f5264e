import type { RoomLabel, ShiftTrace } from '@ronde/contract';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { DoorPlate, EmptyState, ListRow, Section, Status } from '../../ui';
import { describeRoom } from '../room-sign';
import { Flags, hoursOf } from './flags';
import { MISS_ICONS, ScanLine, VisitLine } from './traces';

/** A shift in words: its visits, breaks and rooms not cleaned, in the order they happened. */
export function ShiftLog({ shift }: { shift: ShiftTrace }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const signOf = (room: RoomLabel): { leading: ReactNode; title: string } => ({
    leading: <DoorPlate number={room.roomNumber} />,
    title: describeRoom(room, format).label,
  });

  const entries = [
    ...shift.visits.map((visit) => ({
      at: visit.startAt,
      row: (
        <ListRow
          {...signOf(visit.room)}
          trailing={shift.byActivity && format.duration(visit.minutes)}
        >
          <VisitLine visit={visit} />
        </ListRow>
      ),
    })),
    ...shift.breaks.map((taken) => ({
      at: taken.startAt,
      row: (
        <ListRow
          icon="coffee"
          title={t('reports.activity.break')}
          trailing={hoursOf(taken, format)}
        >
          {taken.overlong && <Flags flags={['overlong_break']} />}
        </ListRow>
      ),
    })),
    ...shift.skips.map(({ room, reason, at }) => ({
      at,
      row: (
        <ListRow {...signOf(room)} trailing={format.time(at)}>
          <Status tone="wait" icon={MISS_ICONS[reason]} label={t(`myRoute.skipped.${reason}`)} />
        </ListRow>
      ),
    })),
    ...shift.scansOutside.map((scan) => ({
      at: scan.correctedAt,
      row: (
        <ListRow {...signOf(scan.room)}>
          <ScanLine scans={[scan]} />
          <Flags flags={['scans_outside']} />
        </ListRow>
      ),
    })),
  ].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));

  return (
    <Section title={t('reports.roomsAndScans')}>
      {entries.map(({ row }, index) => (
        <Fragment key={index}>{row}</Fragment>
      ))}
      {entries.length === 0 && <EmptyState compact icon="scan-line" title={t('reports.noScans')} />}
    </Section>
  );
}
