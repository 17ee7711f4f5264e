import type { ScheduleRow } from '@ronde/contract';
import { addDays, datesBetween, startOfWeek } from '@ronde/rules';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../i18n';
import { useMe } from '../../runtime';
import { EmptyState, QueryView, Screen, useIsWide, ViewSwitch } from '../../ui';
import { AssignSheet } from '../../widgets/planning/assign-sheet';
import type { HeldNight } from '../../widgets/planning/route-night';
import { DayList } from './day-list';
import { NightSheet } from './night-sheet';
import { PatternTable } from './pattern-table';
import { useSchedule } from './queries';
import { WeekBar } from './week-bar';
import { WeekGrid } from './week-grid';

export function ScheduleScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const Week = useIsWide() ? WeekGrid : DayList;
  const [showPatterns, setShowPatterns] = useState(false);
  const [date, setDate] = useState(today);
  const [assigning, setAssigning] = useState<{ date: string; route?: ScheduleRow }>();
  const [opened, setOpened] = useState<HeldNight>();
  const from = startOfWeek(date, useMe().organisation.payRules.firstWeekday);
  const week = { from, to: addDays(from, 6) };
  const schedule = useSchedule(week);

  return (
    <Screen
      fill
      title={t('schedule.title')}
      mainAction={
        schedule.data?.length === 0
          ? { label: t('routes.new'), icon: 'plus', onPress: () => router.push('/routes/new') }
          : {
              label: t('schedule.assignTitle'),
              icon: 'plus',
              onPress: () => setAssigning({ date }),
            }
      }
    >
      <ViewSwitch
        value={showPatterns}
        onChange={setShowPatterns}
        options={[
          { value: false, label: t('schedule.week') },
          { value: true, label: t('schedule.patterns') },
        ]}
      >
        {!showPatterns && (
          <WeekBar week={week} routes={schedule.data ?? []} date={date} onDate={setDate} />
        )}
      </ViewSwitch>
      {showPatterns ? (
        <PatternTable />
      ) : (
        <QueryView query={schedule}>
          {(routes) =>
            routes.length === 0 ? (
              <EmptyState
                icon="calendar-days"
                title={t('schedule.emptyTitle')}
                message={t('schedule.emptyMessage')}
              />
            ) : (
              <Week
                routes={routes}
                dates={datesBetween(week.from, week.to)}
                date={date}
                onDate={setDate}
                onAssign={setAssigning}
                onOpen={setOpened}
              />
            )
          }
        </QueryView>
      )}
      {assigning && (
        <AssignSheet {...assigning} weekly={showPatterns} onClose={() => setAssigning(undefined)} />
      )}
      {opened && <NightSheet night={opened} onClose={() => setOpened(undefined)} />}
    </Screen>
  );
}
