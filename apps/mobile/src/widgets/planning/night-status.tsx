import type { ScheduleEntry } from '@ronde/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { Status } from '../../ui';
import { outcomeOf } from './route-night';

const LOOKS = {
  upcoming: { tone: 'neutral', icon: 'clock' },
  awaited: { tone: 'wait', icon: 'hourglass' },
  in_progress: { tone: 'accent', icon: 'footprints' },
  left: { tone: 'wait', icon: 'log-out' },
  over: { tone: 'neutral', icon: 'circle-dashed' },
  done: { tone: 'good', icon: 'circle-check' },
} as const;

/** How a night is going, or how much of a past one was scanned. */
export function NightStatus({ entry }: { entry: ScheduleEntry }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const outcome = outcomeOf(entry);
  const label =
    outcome === 'over' || outcome === 'done'
      ? format.fraction(entry.visited, entry.planned)
      : t(`schedule.state.${outcome}`);
  return <Status {...LOOKS[outcome]} label={label} />;
}
