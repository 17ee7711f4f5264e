import type { DateRange } from '@ronde/contract';
import { addDays } from '@ronde/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useToday } from '../../i18n';
import { IconButton, Row, Status, Text, useIsDesk, useIsWide } from '../../ui';
import { countUncovered, type WeekProps } from './week';

interface Props extends Pick<WeekProps, 'routes' | 'date' | 'onDate'> {
  week: DateRange;
}

export function WeekBar({ week, routes, date, onDate }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const isDesk = useIsDesk();
  const isWide = useIsWide();
  const count = countUncovered(routes);
  return (
    <Row gap="lg">
      {isWide && routes.length > 0 && week.to >= today && (
        <Status
          filled
          tone={count > 0 ? 'wait' : 'good'}
          label={count > 0 ? t('schedule.uncoveredCount', { count }) : t('schedule.allCovered')}
        />
      )}
      <Row gap="none" grow={!isDesk}>
        <Text
          variant="lead"
          weight="heavy"
          aria-live="polite"
          align={isDesk ? 'center' : 'left'}
          style={{ flexGrow: 1, minWidth: isDesk ? 230 : 0 }}
        >
          {format.dateRange(week)}
        </Text>
        <IconButton
          icon="chevron-left"
          label={t('schedule.previousWeek')}
          onPress={() => onDate(addDays(date, -7))}
        />
        <IconButton
          icon="calendar"
          label={t('schedule.thisWeek')}
          disabled={date === today}
          onPress={() => onDate(today)}
        />
        <IconButton
          icon="chevron-right"
          label={t('schedule.nextWeek')}
          onPress={() => onDate(addDays(date, 7))}
        />
      </Row>
    </Row>
  );
}
