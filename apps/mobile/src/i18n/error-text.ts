import { ActionError, ApiError, UnreachableError } from '@ronde/client';
import { problems, type ProblemCode, type ProblemDetails } from '@ronde/contract';
import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

function isProblemCode(code: string): code is ProblemCode {
  return Object.hasOwn(problems, code);
}

/** Undefined for a code that only a newer server knows. */
export function problemText(
  t: TFunction,
  code: string,
  details: ProblemDetails = {},
): string | undefined {
  return isProblemCode(code) ? t(`problems.${code}`, { replace: details }) : undefined;
}

/** Puts whatever was thrown into words for the user. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    (error) => {
      if (error instanceof ActionError) return t(`errors.${error.reason}`);
      if (error instanceof ApiError)
        return problemText(t, error.code, error.details) ?? error.message;
      return t(error instanceof UnreachableError ? 'errors.unreachable' : 'errors.unexpected');
    },
    [t],
  );
}
