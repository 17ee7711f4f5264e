import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNight } from '../features/shifts/queries';
import { useFormat } from '../i18n';
import { Figure, ProgressBar, Row, space, Status, useIsShort } from '../ui';

/** Today's "12 / 25", over all of the signed-in person's routes. */
export function RouteProgress({ onPress }: { onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { routes, progress, activeShift } = useNight((night) => night);
  const { visited, planned } = progress;
  const finished = planned > 0 && visited === planned;
  const assignments = routes.map(({ assignment }) => assignment);
  const notes = [
    finished && <Status key="finished" tone="good" label={t('myRoute.finished')} />,
    ...assignments.flatMap(({ id, plannedStartAt, plannedEndAt, coveringFor }) => [
      !activeShift && plannedStartAt !== null && (
        <Status
          key={id}
          icon="clock"
          label={`${format.time(plannedStartAt)} – ${format.time(plannedEndAt)}`}
        />
      ),
      coveringFor !== null && (
        <Status
          key={`${id} cover`}
          icon="arrow-left-right"
          label={t('myRoute.coveringFor', { name: coveringFor })}
        />
      ),
    ]),
  ].filter(Boolean);
  return (
    <Figure
      compact={useIsShort()}
      label={assignments.map(({ routeName }) => routeName).join(' + ')}
      value={format.fraction(visited, planned)}
      fraction={t('myRoute.stopsVisited')}
      onPress={onPress}
    >
      <ProgressBar
        label={t('myRoute.progress')}
        value={visited}
        total={planned}
        tone={finished ? 'good' : 'accent'}
      />
      {notes.length > 0 && (
        <Row wrap gap="lg" style={{ marginTop: space.sm, rowGap: space.xs }}>
          {notes}
        </Row>
      )}
    </Figure>
  );
}
