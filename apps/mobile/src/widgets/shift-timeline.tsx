import type { ShiftTrace } from '@ronde/contract';
import { ACTIVITIES, groupBy } from '@ronde/rules';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShiftTrace } from '../features/reports/queries';
import { useFormat } from '../i18n';
import { useModule } from '../runtime';
import { Band, Columns, QueryView, Sheet, Stack, Text, type Action } from '../ui';
import { hoursOf, ShiftFlags } from './timeline/flags';
import { ShiftLog } from './timeline/shift-log';
import { TimelineChart, TimelineLegend } from './timeline/timeline-chart';

/** A lane for each floor, in the order they were reached, and a last one for the time outside rooms. */
function FloorLanes({ segments }: Pick<ShiftTrace, 'segments'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const lanes = useMemo(() => {
    const roomsFirst = [...segments].sort((a, b) => Number(!a.room) - Number(!b.room));
    const floors = groupBy(roomsFirst, ({ room }) =>
      room ? `${room.buildingName} · ${format.floor(room.floor)}` : t('reports.outsideRooms'),
    );
    return [...floors].map(([title, own]) => ({ key: title, title, segments: own }));
  }, [segments, format, t]);
  return (
    <Stack gap="sm">
      <TimelineChart label={t('reports.timeline')} lanes={lanes} />
      <TimelineLegend segments={segments} />
    </Stack>
  );
}

/** One shift as its facts tell it: flags, time by activity, movements, and every scan. */
export function ShiftTimeline({ shiftId }: { shiftId: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const hasCharts = useModule('charts');
  return (
    <QueryView compact query={useShiftTrace(shiftId)}>
      {(shift) => {
        const { byActivity, segments } = shift;
        return (
          <Stack gap="lg">
            <ShiftFlags shift={shift} />
            {byActivity && (
              <Band>
                <Columns min={130} gap="md">
                  {ACTIVITIES.map((activity) => (
                    <Stack key={activity} gap="none">
                      <Text variant="label" color="muted">
                        {t(`reports.activity.${activity}`)}
                      </Text>
                      <Text variant="heading" tabular>
                        {format.duration(byActivity[activity])}
                      </Text>
                    </Stack>
                  ))}
                </Columns>
              </Band>
            )}
            {hasCharts && segments.length > 0 && <FloorLanes segments={segments} />}
            <ShiftLog shift={shift} />
          </Stack>
        );
      }}
    </QueryView>
  );
}

interface SheetProps {
  shiftId: string;
  action?: Action;
  onClose: () => void;
}

export function ShiftSheet({ shiftId, action, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: shift } = useShiftTrace(shiftId);
  return (
    <Sheet
      wide
      title={shift?.userName ?? t('reports.shift')}
      subtitle={shift && `${format.day(shift.workDate)} · ${hoursOf(shift, format)}`}
      otherAction={action}
      onClose={onClose}
    >
      <ShiftTimeline shiftId={shiftId} />
    </Sheet>
  );
}
