import type { ShiftHours } from '@ronde/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { useHasRole } from '../../runtime';
import { Banner, Facts, Figure } from '../../ui';
import { HoursStatus } from './hours-status';
import { minutesOf } from './use-hours-words';

export function Doubts({ shift }: { shift: ShiftHours }): ReactNode {
  const { t } = useTranslation();
  const supervises = useHasRole('supervisor');
  const note = shift.history.filter(({ kind }) => kind === 'disputed').pop()?.note;
  return shift.doubts.map((kind) => (
    <Banner
      key={kind}
      tone="wait"
      icon="flag"
      title={t(`review.kind.${kind}`)}
      message={
        supervises ? t(`review.why.${kind}`, { replace: { note } }) : t('hours.beingChecked')
      }
    />
  ));
}

export function HoursFacts({ shift }: { shift: ShiftHours }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { endPressedAt, lastScanAt, overtimeMinutes } = shift;
  const endAt = shift.state === 'ended' ? shift.endAt : null;
  return (
    <>
      <Figure label={t('hours.paidTime')} value={format.duration(shift.paidMinutes)}>
        {shift.doubts.length === 0 && <HoursStatus shift={shift} />}
      </Figure>
      <Facts
        items={[
          { label: t('hours.start'), value: format.dateTime(shift.startAt) },
          ...shift.breaks.map((taken, index) => ({
            label: t('hours.break', { number: index + 1 }),
            value: `${format.time(taken.startAt)} – ${format.time(taken.endAt)} · ${t(
              taken.paid ? 'hours.paidFor' : 'hours.deducted',
              { duration: format.duration(minutesOf(taken)) },
            )}`,
          })),
          { label: t('hours.end'), value: format.dateTime(endAt) },
          {
            label: t('hours.lastScan'),
            value: !endAt && lastScanAt && format.dateTime(lastScanAt),
          },
          {
            label: t('hours.endPressed'),
            value: endPressedAt !== endAt && endPressedAt && format.dateTime(endPressedAt),
          },
          {
            label: t('hours.overtime'),
            value: overtimeMinutes ? format.duration(overtimeMinutes) : null,
          },
        ]}
      />
    </>
  );
}
