import { toNestErrors } from '@hookform/resolvers';
import { ApiError } from '@ronde/client';
import { useEffect, useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { issueText, useErrorText } from '../../i18n';

export interface Form<Values extends FieldValues> extends UseFormReturn<Values> {
  submit: () => void;
  submitting: boolean;
  dirty: boolean;
  /** What went wrong, when it belongs beside no field on the screen. */
  problem: string | undefined;
  /** The names of the fields on the screen, which keep it up to date themselves. */
  shown: Set<string>;
}

interface Options<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  defaults: DefaultValues<NoInfer<Values>>;
  /** Gets the parsed values. Whatever it throws is shown, and what was typed stays. */
  submit: (values: Output) => unknown;
  /** Words of the form's own for some failures. */
  describeError?: (error: unknown) => string | undefined;
}

/** A field left blank counts as left out, where the schema takes that and not a blank. */
function withoutBlanks(schema: z.ZodType, values: FieldValues): FieldValues {
  if (!(schema instanceof z.ZodObject)) return values;
  const shape: z.core.$ZodShape = schema.shape;
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => {
      const field = shape[name];
      return !field || (value !== '' && value !== null) || z.safeParse(field, value).success;
    }),
  );
}

/** A form checked by one of the contract's schemas, so that it holds the server's own limits. */
export function useZodForm<Values extends FieldValues, Output>({
  schema,
  defaults,
  submit,
  describeError,
}: Options<Values, Output>): Form<Values> {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const [shown] = useState(() => new Set<string>());
  const [problem, setProblem] = useState<string>();
  const sending = useRef(false);

  function check(values: Values): Record<string, FieldError> {
    const { error } = schema.safeParse(withoutBlanks(schema, values), { reportInput: true });
    const errors: Record<string, FieldError> = {};
    for (const issue of error?.issues ?? []) {
      // Not "root" for the whole form: react-hook-form submits in spite of an error of that name.
      errors[issue.path.join('.') || 'wholeForm'] ??= {
        type: issue.code,
        message: issueText(t, issue),
      };
    }
    return errors;
  }

  const form = useForm<Values>({
    defaultValues: defaults,
    resolver: (values, _context, options) => {
      const errors = check(values);
      return Object.keys(errors).length === 0
        ? { values, errors: {} }
        : { values: {}, errors: toNestErrors(errors, options) };
    },
  });

  const { subscribe } = form;
  // A problem speaks of the values that were sent, so it goes when they change.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name }) => name && setProblem(undefined),
      }),
    [subscribe],
  );

  async function send(values: Values): Promise<void> {
    try {
      await submit(schema.parse(withoutBlanks(schema, values)));
      form.reset(form.getValues(), { keepValues: true });
    } catch (error) {
      const message = describeError?.(error) ?? errorText(error);
      const field = error instanceof ApiError ? error.field : undefined;
      if (field && shown.has(field))
        form.setError(field as Path<Values>, { message }, { shouldFocus: true });
      else setProblem(message);
    }
  }

  function showUnplacedError(): void {
    const errors = Object.entries(check(form.getValues()));
    if (!errors.some(([name]) => shown.has(name))) setProblem(errors[0]?.[1].message);
  }

  return {
    ...form,
    shown,
    problem,
    submitting: form.formState.isSubmitting,
    dirty: form.formState.isDirty,
    submit: () => {
      if (sending.current) return;
      sending.current = true;
      setProblem(undefined);
      void form
        .handleSubmit(send, showUnplacedError)()
        .finally(() => (sending.current = false));
    },
  };
}
