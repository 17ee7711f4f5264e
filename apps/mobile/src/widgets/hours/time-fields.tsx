import { MAX_BREAKS } from '@ronde/contract';
import { BREAK_MINUTES, isShownTwice } from '@ronde/rules';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { useMe } from '../../runtime';
import {
  Button,
  ChoiceField,
  Row,
  Section,
  Stack,
  SwitchField,
  TimeField,
  type Form,
} from '../../ui';
import { BLANK, type Draft, type Instants } from './draft';

interface SpanProps {
  form: Form<Draft>;
  /** Which break these are the times of. Without it they are the shift's. */
  index?: number;
  instants: Instants | undefined;
}

/** A start and an end, each over the day that it falls on. */
export function SpanFields({ form, index, instants }: SpanProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { zone } = useMe().organisation;
  return (
    <Row gap="md" align="flex-start">
      {(['start', 'end'] as const).map((side) => {
        const at = instants?.[`${side}At`];
        const name = index === undefined ? side : (`breaks.${index}.${side}` as const);
        return (
          <Stack key={side} grow gap="xs">
            <TimeField
              form={form}
              name={`${name}.time`}
              label={t(index === undefined ? `hours.${side}` : `hours.breakSide.${side}`)}
              hint={at === undefined || index !== undefined ? undefined : format.day(at)}
            />
            {at !== undefined && isShownTwice(zone, at) && (
              <SwitchField
                checkbox
                form={form}
                name={`${name}.repeated`}
                label={t('hours.repeated', { time: format.time(at) })}
              />
            )}
          </Stack>
        );
      })}
    </Row>
  );
}

interface BreakProps {
  form: Form<Draft>;
  instants: Instants[];
  paidBreakMinutes: readonly number[];
}

export function BreakFields({ form, instants, paidBreakMinutes }: BreakProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'breaks' });
  const kinds = BREAK_MINUTES.map((value) => ({
    value,
    label: t(paidBreakMinutes.includes(value) ? 'hours.paidFor' : 'hours.deducted', {
      duration: format.duration(value),
    }),
  }));
  return (
    <>
      {fields.map((field, index) => (
        <Section
          key={field.id}
          gap="md"
          title={t('hours.break', { number: index + 1 })}
          action={{ label: t('common.remove'), onPress: () => remove(index) }}
        >
          <SpanFields form={form} index={index} instants={instants[index]} />
          <ChoiceField
            inline
            hideLabel
            form={form}
            name={`breaks.${index}.minutes`}
            label={t('hours.breakKind')}
            options={kinds}
          />
        </Section>
      ))}
      <Row>
        <Button
          icon="coffee"
          label={t('hours.addBreak')}
          disabled={fields.length >= MAX_BREAKS}
          onPress={() => append({ start: BLANK, end: BLANK, minutes: 30 })}
        />
      </Row>
    </>
  );
}
