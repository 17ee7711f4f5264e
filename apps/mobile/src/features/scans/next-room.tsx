import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { Row, Status, Text } from '../../ui';
import { NextStop } from '../../widgets/next-stop';
import { useNight } from '../shifts/queries';

/** So that a whole route can be walked without leaving Scan. */
export function NextRoom(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { nextStop, progress } = useNight((night) => night);
  if (progress.planned === 0) return null;
  const count = (
    <Text variant="strong" color="muted" tabular>
      {format.fraction(progress.visited, progress.planned)}
    </Text>
  );
  if (nextStop) return <NextStop stop={nextStop} aside={count} />;
  return (
    <Row justify="space-between">
      <Status tone="good" label={t('myRoute.finished')} />
      {count}
    </Row>
  );
}
