import { localeOf, type Language } from '@ronde/rules';
import type { NotificationText } from '../notifications/service';
import type { NamedReplacement } from './queries';

const titles: Record<Language, { made: string; undone: string }> = {
  en: { made: 'You are covering a route', undone: 'You are no longer covering a route' },
  fr: { made: 'Vous faites un remplacement', undone: 'Votre remplacement est annulé' },
};

/** It names neither the absent person nor the reason. */
export function substituteText(
  { routeName, date, undoneAt }: NamedReplacement,
  language: Language,
): NotificationText {
  const options = { weekday: 'long', month: 'long', day: 'numeric', timeZone: 'UTC' } as const;
  return {
    title: titles[language][undoneAt === null ? 'made' : 'undone'],
    body: `${routeName} · ${new Date(date).toLocaleDateString(localeOf(language), options)}`,
  };
}
