import type { ReportTime } from '@ronde/contract';
import { ACTIVITIES, sumBy } from '@ronde/rules';
import type { TFunction } from 'i18next';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, type Format } from '../../i18n';
import { useModule } from '../../runtime';
import {
  Button,
  ListRow,
  RowChart,
  Section,
  Segmented,
  space,
  Stack,
  useFirstRows,
  type ChartFrame,
} from '../../ui';
import { BAR_HEIGHT, barsOption } from './bars-option';
import type { Open } from './drill';
import type { ShiftScope } from './queries';

const SPLITS = ['building', 'floor', 'activity'] as const;
type Split = (typeof SPLITS)[number];

interface Bar {
  title: string;
  minutes: number;
  within: Partial<ShiftScope>;
}

function barsOf(time: ReportTime, split: Split, format: Format, t: TFunction): Bar[] {
  switch (split) {
    case 'building':
      return time.byBuilding.map(({ buildingId, buildingName, minutes }) => ({
        title: buildingName,
        minutes,
        within: { buildingId },
      }));
    case 'floor':
      return time.byFloor.map(({ buildingId, buildingName, floor, minutes }) => ({
        title: `${format.floor(floor)} · ${buildingName}`,
        minutes,
        within: { buildingId, floor },
      }));
    case 'activity':
      return ACTIVITIES.map((activity) => ({
        title: t(`reports.activity.${activity}`),
        minutes: time.byActivity[activity],
        within: { activity },
      }))
        .filter(({ minutes }) => minutes > 0)
        .sort((a, b) => b.minutes - a.minutes);
  }
}

export function TimeSplit({ time, open }: { time: ReportTime; open: Open }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const hasCharts = useModule('charts');
  const [chosen, choose] = useState<Split>();
  // A single bar compares nothing, so the first split with several is the one shown at first.
  const split =
    chosen ?? SPLITS.find((one) => barsOf(time, one, format, t).length > 1) ?? 'activity';
  const all = useMemo(() => barsOf(time, split, format, t), [time, split, format, t]);
  const [bars, showMore] = useFirstRows(all, 6);
  const optionFor = useCallback(
    (frame: ChartFrame) =>
      barsOption(
        bars.map(({ minutes }) => minutes),
        frame,
      ),
    [bars],
  );

  const rows = bars.map(({ title, minutes, within }) => {
    const value = format.duration(minutes);
    const onPress = (): void => open({ to: 'shifts', title: `${title} · ${value}`, within });
    return { key: Object.values(within).join(), title, value, onPress };
  });

  return (
    <Section
      title={t('reports.time')}
      aside={format.duration(sumBy(all, ({ minutes }) => minutes))}
      gap="md"
    >
      <Segmented
        label={t('reports.splitBy')}
        options={SPLITS.map((value) => ({ value, label: t(`reports.split.${value}`) }))}
        value={split}
        onChange={choose}
      />
      {hasCharts ? (
        <RowChart
          label={t('reports.time')}
          rows={rows}
          markHeight={space.xs + BAR_HEIGHT + space.sm}
          optionFor={optionFor}
        />
      ) : (
        <Stack gap="none">
          {rows.map(({ key, value, ...row }) => (
            <ListRow key={key} {...row} trailing={value} />
          ))}
        </Stack>
      )}
      {showMore && <Button variant="quiet" {...showMore} />}
    </Section>
  );
}
