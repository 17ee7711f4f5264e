import type { Coverage } from '@ronde/contract';
import { percentOf } from '@ronde/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { Columns, ProgressBar, Row, Stack, Text, useIsDesk } from '../../ui';

interface ShareProps {
  of: Coverage;
  part: 'tagged' | 'active';
  /** In a table, whose column already names it. */
  bare?: boolean;
}

export function Share({ of: coverage, part, bare }: ShareProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const label = t(`places.${part}`);
  return (
    <Stack gap="xs" style={{ width: '100%' }}>
      <Row wrap justify="space-between" style={{ rowGap: 0 }}>
        <Text variant="label" tabular>
          {bare ? '' : `${label} `}
          {format.percent(percentOf(coverage[part], coverage.rooms))}
        </Text>
        <Text variant="caption" color="muted" tabular>
          {format.fraction(coverage[part], coverage.rooms)}
        </Text>
      </Row>
      <ProgressBar label={label} value={coverage[part]} total={coverage.rooms} />
    </Stack>
  );
}

/** How much of a building or a floor is tagged, and how much is active. */
export function Shares({ of: coverage }: { of: Coverage }): ReactNode {
  return (
    <Columns min={180} gap={useIsDesk() ? 'lg' : 'sm'}>
      <Share of={coverage} part="tagged" />
      <Share of={coverage} part="active" />
    </Columns>
  );
}
