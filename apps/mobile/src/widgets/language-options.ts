import { LANGUAGES, type Language } from '@ronde/rules';
import type { TFunction } from 'i18next';
import type { Option } from '../ui';

export function languageOptions(t: TFunction): Option<Language>[] {
  return LANGUAGES.map((value) => ({ value, label: t(`vocabulary.language.${value}`) }));
}
