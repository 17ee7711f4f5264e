import { sumBy } from '@ronde/rules';
import type { FlashListRef } from '@shopify/flash-list';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFormat } from '../../i18n';
import { EmptyState, FormSheet, List, NumberField, Section, Stack, useZodForm } from '../../ui';
import { moved, type DraftStop, type EditDraft } from './draft';
import { StopRow } from './stop-row';

interface Props {
  stops: readonly DraftStop[];
  typical: ReadonlyMap<string, number>;
  onEdit: EditDraft;
  /** Scrolls away with the stops. Without one, the heading and its total stay in view. */
  header: ReactNode;
  ref: Ref<FlashListRef<DraftStop>>;
}

export function StopList({ stops, typical, onEdit, header, ref }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [moving, setMoving] = useState<number>();
  const total = format.duration(sumBy(stops, ({ expectedMinutes }) => expectedMinutes || 0));
  const heading = <Section title={t('routes.stopCount', { count: stops.length })} aside={total} />;
  return (
    <Stack grow gap="none">
      {!header && heading}
      <List
        ref={ref}
        data={stops}
        keyExtractor={({ key }) => String(key)}
        ListHeaderComponent={
          header ? (
            <>
              {header}
              {heading}
            </>
          ) : undefined
        }
        ListEmptyComponent={
          <EmptyState
            compact={Boolean(header)}
            icon="door-open"
            title={t('routes.noStopsTitle')}
            message={t('routes.noStopsMessage')}
          />
        }
        renderItem={({ item: stop, index }) => (
          <StopRow
            stop={stop}
            index={index}
            isLast={index === stops.length - 1}
            typicalMinutes={typical.get(stop.roomId)}
            onEdit={onEdit}
            onMove={setMoving}
          />
        )}
      />
      {moving !== undefined && (
        <MoveSheet
          position={moving + 1}
          last={stops.length}
          onMove={(position) => onEdit((draft) => moved(draft, moving, position - 1))}
          onClose={() => setMoving(undefined)}
        />
      )}
    </Stack>
  );
}

interface MoveProps {
  position: number;
  last: number;
  onMove: (position: number) => void;
  onClose: () => void;
}

function MoveSheet({ position, last, onMove, onClose }: MoveProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm({
    schema: z.object({ position: z.int().min(1).max(last) }),
    defaults: { position },
    submit: (values) => {
      onMove(values.position);
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('routes.moveTo')}
      submitLabel={t('routes.move')}
      onClose={onClose}
    >
      <NumberField
        form={form}
        name="position"
        label={t('routes.position')}
        hint={t('routes.positionHint', { last })}
      />
    </FormSheet>
  );
}
