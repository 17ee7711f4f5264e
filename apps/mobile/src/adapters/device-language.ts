import { LANGUAGES, type Language } from '@ronde/rules';
import { findBestLanguageTag } from 'react-native-localize';

export function deviceLanguage(): Language {
  return findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en';
}
