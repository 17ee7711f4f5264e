import { routeInput, routeStop, type Route } from '@ronde/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  FormProblem,
  Row,
  Screen,
  space,
  Stack,
  TextField,
  useIsWide,
  useLeaveGuard,
  useToast,
  useZodForm,
} from '../../ui';
import { WeekdaysField } from '../../widgets/planning/weekdays';
import { AddStops } from './add-stops';
import { hasBadMinutes, toDraft, toStops, withRooms, type DraftStop } from './draft';
import { useCreateRoute, useTypicalMinutes, useUpdateRoute } from './queries';
import { SilenceWarnings, TypicalTimesOffer } from './route-advice';
import { StopList } from './stop-list';
import { useRouteActions } from './use-route-actions';

interface Props {
  start: Pick<Route, 'name' | 'weekdays' | 'stops'>;
  /** The route that Save changes. Without one, Save makes a new route. */
  saved?: Route;
}

const { minValue: min, maxValue: max } = routeStop.shape.expectedMinutes;

export function RouteEditor({ start, saved }: Props): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const toast = useToast();
  const actionsFor = useRouteActions();
  const create = useCreateRoute();
  const update = useUpdateRoute();
  const list = useRef<FlashListRef<DraftStop>>(null);
  const [stops, setStops] = useState(() => toDraft(start.stops));
  const typical = useTypicalMinutes(stops.map(({ roomId }) => roomId));

  const form = useZodForm({
    schema: routeInput,
    defaults: { name: start.name, weekdays: start.weekdays, stops: toStops(stops) },
    submit: async (values): Promise<void> => {
      await (saved ? update.mutateAsync({ ...values, id: saved.id }) : create.mutateAsync(values));
      toast(t('routes.wasSaved'));
      leave('/routes');
    },
  });
  const leave = useLeaveGuard(form.dirty);

  const { setValue } = form;
  useEffect(() => setValue('stops', toStops(stops), { shouldDirty: true }), [stops, setValue]);

  // The stop at fault may be hundreds of rows out of sight.
  const faulty = stops.findIndex(hasBadMinutes);
  const problem =
    form.problem && faulty >= 0
      ? t('routes.badMinutes', { position: faulty + 1, min, max })
      : form.problem;
  function save(): void {
    if (faulty >= 0) void list.current?.scrollToIndex({ index: faulty, viewPosition: 0.5 });
    form.submit();
  }

  const details = (
    <Stack gap="lg" style={styles.details}>
      <TextField form={form} name="name" label={t('common.name')} />
      <WeekdaysField
        form={form}
        name="weekdays"
        label={t('routes.nights')}
        hint={t('routes.nightsHint')}
      />
      <AddStops stops={stops} onAdd={(rooms) => setStops(withRooms(stops, rooms))} />
      <SilenceWarnings stops={stops} />
      <TypicalTimesOffer stops={stops} typical={typical} onChange={setStops} />
    </Stack>
  );

  return (
    <Screen
      fill
      title={saved?.name ?? t('routes.new')}
      subtitle={saved?.archived ? t('routes.isArchived') : undefined}
      back="/routes"
      actions={saved && actionsFor(saved)}
      mainAction={{ label: t('common.save'), loading: form.submitting, onPress: save }}
      footer={problem !== undefined && <FormProblem form={{ ...form, problem }} />}
    >
      <Row grow gap="xxl" align="stretch">
        {isWide && (
          <ScrollView keyboardShouldPersistTaps="handled" style={styles.side}>
            {details}
          </ScrollView>
        )}
        <StopList
          ref={list}
          stops={stops}
          typical={typical}
          onEdit={setStops}
          header={!isWide && details}
        />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  side: { width: '34%', maxWidth: 400, flexGrow: 0 },
  details: { paddingBottom: space.lg, paddingHorizontal: 1 },
});
