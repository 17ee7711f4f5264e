import { assignmentInput, date, patternInput, weekdays, type ScheduleRow } from '@ronde/contract';
import { weekdayOf } from '@ronde/rules';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useRoutes } from '../../features/routes/queries';
import { useCreateAssignment, useCreatePattern } from '../../features/schedule/queries';
import { ChoiceField, DateField, FormSheet, PickerField, useToast, useZodForm } from '../../ui';
import { PersonField } from '../person-field';
import { usePickerStatus } from '../use-picker-status';
import { PatternDatesFields } from './pattern-dates';
import { PlannedTimesFields, type PlannedTimes } from './planned-times';
import { useUnavailable } from './use-unavailable';
import { WeekdaysField } from './weekdays';

// One night carries the weekly fields along unused, so that switching back loses nothing.
const schema = z.discriminatedUnion('weekly', [
  assignmentInput.safeExtend({ weekly: z.literal(false), weekdays, endsOn: date.nullish() }),
  patternInput.safeExtend({ weekly: z.literal(true), date }),
]);

const WORKWEEK = [1, 2, 3, 4, 5];
const WEEKEND = [6, 7];

interface Props {
  date: string;
  route?: ScheduleRow;
  weekly?: boolean;
  onClose: () => void;
}

/** A route usually runs at the same hours as on its other nights. */
function usualTimes(route: ScheduleRow | undefined): PlannedTimes {
  const timed = route?.nights
    .flatMap(({ assignments }) => assignments)
    .find(({ plannedStart }) => plannedStart);
  return { plannedStart: timed?.plannedStart ?? null, plannedEnd: timed?.plannedEnd ?? null };
}

/** Gives someone a route, for one night or every week. */
export function AssignSheet({ date: firstDate, route, weekly = false, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const routes = useRoutes();
  const routesStatus = usePickerStatus(routes);
  const createAssignment = useCreateAssignment();
  const createPattern = useCreatePattern();
  const form = useZodForm({
    schema,
    defaults: {
      ...usualTimes(route),
      weekly,
      routeId: route?.routeId ?? '',
      userId: '',
      date: firstDate,
      weekdays: WEEKEND.includes(weekdayOf(firstDate)) ? WEEKEND : WORKWEEK,
      endsOn: null,
    },
    submit: async (values) => {
      if (values.weekly) await createPattern.mutateAsync({ ...values, startsOn: values.date });
      else await createAssignment.mutateAsync(values);
      onClose();
      toast(t('schedule.wasAssigned'));
    },
  });
  const unavailable = useUnavailable(form.watch('date'));
  const { setValue } = form;
  const onlyRouteId = !route && routes.data?.length === 1 && routes.data[0]?.id;
  useEffect(() => {
    if (onlyRouteId) setValue('routeId', onlyRouteId);
  }, [onlyRouteId, setValue]);

  return (
    <FormSheet
      form={form}
      title={t('schedule.assignTitle')}
      subtitle={route?.routeName}
      submitLabel={t('schedule.assign')}
      onClose={onClose}
    >
      {!route && (
        <PickerField
          form={form}
          name="routeId"
          label={t('common.route')}
          icon="route"
          {...routesStatus}
          options={routes.data?.map(({ id, name }) => ({ value: id, label: name })) ?? []}
        />
      )}
      <PersonField
        form={form}
        name="userId"
        label={t('common.employee')}
        drawbacks={form.watch('weekly') ? undefined : unavailable}
      />
      <ChoiceField
        inline
        form={form}
        name="weekly"
        label={t('schedule.repeat')}
        options={[
          { value: false, label: t('schedule.once') },
          { value: true, label: t('schedule.weekly'), icon: 'repeat' },
        ]}
      />
      {form.watch('weekly') ? (
        <>
          <WeekdaysField
            form={form}
            name="weekdays"
            label={t('schedule.nights')}
            hint={t('schedule.nightHint')}
          />
          <PatternDatesFields form={form} start="date" />
        </>
      ) : (
        <DateField
          form={form}
          name="date"
          label={t('common.date')}
          hint={t('schedule.nightHint')}
        />
      )}
      <PlannedTimesFields form={form} />
    </FormSheet>
  );
}
