import { AUDIT_AREAS } from '@ronde/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../i18n';
import { Chips, Columns, DateRangeField, SearchField, Stack } from '../../ui';
import { PersonField } from '../../widgets/person-field';
import type { AuditFilters } from './queries';

interface Props {
  filters: AuditFilters;
  onChange: (filters: AuditFilters) => void;
}

export function FilterBar({ filters, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const change = (some: Partial<AuditFilters>): void => onChange({ ...filters, ...some });
  const areas = AUDIT_AREAS.map((value) => ({ value, label: t(`audit.areas.${value}`) }));
  return (
    <Stack gap="sm">
      <Columns min={300} gap="sm" weights={[1, 3]}>
        <SearchField
          label={t('audit.search')}
          value={filters.search ?? ''}
          onChange={(search) => change({ search })}
        />
        <Columns min={240} gap="sm">
          <PersonField
            hideLabel
            label={t('audit.who')}
            noneLabel={t('audit.anyone')}
            filter={() => true}
            value={filters.actorId ?? null}
            onChange={(actorId) => change({ actorId: actorId ?? undefined })}
          />
          <DateRangeField
            hideLabel
            label={t('common.period')}
            max={today}
            value={filters}
            onChange={change}
          />
        </Columns>
      </Columns>
      <Chips
        label={t('audit.what')}
        options={[{ value: undefined, label: t('common.all') }, ...areas]}
        value={filters.area}
        onChange={(area) => change({ area })}
      />
    </Stack>
  );
}
