import type { Shift } from '@ronde/contract';
import type { ShiftFlag } from '@ronde/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Format } from '../../i18n';
import { Row, space, Status, type IconName } from '../../ui';

const FLAG_ICONS: Record<ShiftFlag, IconName> = {
  estimated: 'hourglass',
  capped: 'timer',
  clock_skew: 'clock',
  overlong_break: 'coffee',
  scans_outside: 'scan-line',
  corrected: 'pencil',
};

/** A line of statuses: any others first, then what asks a person to look. */
export function Flags({
  flags = [],
  children,
}: {
  flags?: readonly ShiftFlag[];
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  if (flags.length === 0 && !children) return null;
  return (
    <Row wrap gap="xs" style={{ columnGap: space.md }}>
      {children}
      {flags.map((flag) => (
        <Status key={flag} tone="wait" icon={FLAG_ICONS[flag]} label={t(`reports.flag.${flag}`)} />
      ))}
    </Row>
  );
}

export function ShiftFlags({ shift: { state, flags } }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  return (
    <Flags flags={flags}>
      {state !== 'ended' && (
        <Status
          tone={state === 'active' ? 'accent' : 'wait'}
          icon={state === 'active' ? 'footprints' : 'circle-alert'}
          label={t(`reports.shiftState.${state}`)}
        />
      )}
    </Flags>
  );
}

/** 22:00 – 06:00, or 22:00 – … while it runs. */
export function hoursOf(span: Pick<Shift, 'startAt' | 'endAt'>, format: Format): string {
  return `${format.time(span.startAt)} – ${span.endAt === null ? '…' : format.time(span.endAt)}`;
}
