import {
  IMPORT_FIELDS,
  importOptions,
  NEEDED_FIELDS,
  SHARED_FIELDS,
  type ImportField,
  type ImportKind,
  type ImportLayout,
  type ImportOptions,
} from '@ronde/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import {
  ChoiceField,
  Columns,
  FormScreen,
  NumberField,
  PickerField,
  Section,
  Stack,
  TextField,
  useZodForm,
  type Form,
} from '../../ui';
import type { Draft } from './draft';

const STARTING_STATUSES = ['planned', 'active'] as const;

interface Props {
  header: { title: string; subtitle: string; back: () => void };
  draft: Draft;
  layout: ImportLayout;
  onSubmit: (options: ImportOptions) => Promise<void>;
  /** The choice of sheet or encoding. */
  children: ReactNode;
}

/** Also asks for what the server would: a column for each needed field, or one value for all rows. */
function completeOptions(kind: ImportKind): typeof importOptions {
  return importOptions.check(({ value: options, issues }) => {
    for (const field of NEEDED_FIELDS[kind]) {
      const shared = SHARED_FIELDS.find((name) => name === field);
      if (options.columns?.[field] || (shared && options[shared] != null)) continue;
      issues.push({
        code: 'invalid_type',
        expected: 'string',
        input: undefined,
        path: shared ? [shared] : ['columns', field],
      });
    }
  });
}

export function ColumnsForm({
  header,
  draft: { kind, options },
  layout,
  onSubmit,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const fields: readonly ImportField[] = IMPORT_FIELDS[kind];
  const recognised = Object.fromEntries(
    fields.map((field) => [field, layout.columns[field] ?? null]),
  );
  const form = useZodForm({
    schema: completeOptions(kind),
    defaults: { building: layout.building, ...options, columns: options.columns ?? recognised },
    submit: onSubmit,
  });

  return (
    <FormScreen {...header} form={form} submitLabel={t('imports.preview')}>
      {children}
      {kind === 'rooms' && (
        <ChoiceField
          form={form}
          name="rolloutStatus"
          label={t('imports.newRooms')}
          options={STARTING_STATUSES.map((value) => ({
            value,
            label: t(`vocabulary.rollout.${value}`),
            detail: t(`imports.starting.${value}`),
          }))}
        />
      )}
      {kind === 'staff' && form.watch('columns.phone') && (
        <TextField
          form={form}
          name="countryCode"
          kind="phone"
          optional
          label={t('imports.countryCode')}
          hint={t('imports.countryCodeHint')}
        />
      )}
      <Section title={t('imports.columns')} hint={t('imports.columnsHint')} gap="lg">
        <Columns min={280} gap="lg">
          {fields.map((field) => (
            <ColumnField
              key={field}
              form={form}
              field={field}
              headers={layout.headers}
              needed={NEEDED_FIELDS[kind].some((name) => name === field)}
            />
          ))}
          {fields.length % 2 === 1 && <Stack />}
        </Columns>
      </Section>
    </FormScreen>
  );
}

interface ColumnProps {
  form: Form<z.input<typeof importOptions>>;
  field: ImportField;
  headers: ImportLayout['headers'];
  needed: boolean;
}

function ColumnField({ form, field, headers, needed }: ColumnProps): ReactNode {
  const { t } = useTranslation();
  const chosen = form.watch(`columns.${field}`);
  const shared = needed && !chosen ? SHARED_FIELDS.find((name) => name === field) : undefined;
  const options = headers.map(({ title, samples }) => ({
    value: title,
    label: title,
    detail: samples.join(' · '),
  }));
  return (
    <Stack>
      <PickerField
        form={form}
        name={`columns.${field}`}
        label={t(`imports.field.${field}`)}
        hint={options.find(({ value }) => value === chosen)?.detail}
        optional={!needed}
        noneLabel={t('imports.notInFile')}
        options={options}
      />
      {shared === 'expectedMinutes' && (
        <NumberField form={form} name={shared} label={t(`imports.shared.${shared}`)} />
      )}
      {shared && shared !== 'expectedMinutes' && (
        <TextField
          form={form}
          name={shared}
          label={t(`imports.shared.${shared}`)}
          hint={shared === 'building' ? t('imports.buildingHint') : undefined}
        />
      )}
    </Stack>
  );
}
