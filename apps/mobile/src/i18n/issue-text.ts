import type { TFunction } from 'i18next';
import type { z } from 'zod';
import { problemText } from './error-text';

/** Says what is wrong with one field. The issue must come from a parse with `reportInput`. */
export function issueText(t: TFunction, issue: z.core.$ZodIssue): string {
  if (issue.code === 'custom')
    return problemText(t, String(issue.params?.problem)) ?? issue.message;
  if (issue.input == null || issue.input === '') return t('validation.required');

  switch (issue.code) {
    case 'too_small': {
      const limit = Number(issue.minimum);
      if (issue.origin === 'string') return t('validation.tooShort', { limit });
      if (issue.origin === 'array') return t('validation.tooFew', { limit });
      return t(issue.inclusive ? 'validation.tooLow' : 'validation.notAbove', { limit });
    }
    case 'too_big': {
      const limit = Number(issue.maximum);
      if (issue.origin === 'string') return t('validation.tooLong', { limit });
      return t(issue.origin === 'array' ? 'validation.tooMany' : 'validation.tooHigh', { limit });
    }
    case 'invalid_type':
      if (issue.expected === 'int') return t('validation.wholeNumber');
      return t(issue.expected === 'number' ? 'validation.number' : 'validation.invalid');
    case 'invalid_format': {
      const known = (['email', 'time', 'url'] as const).find((format) => format === issue.format);
      return t(`validation.${known ?? 'invalid'}`);
    }
    default:
      return t('validation.invalid');
  }
}
