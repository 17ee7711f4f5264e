import { localeOf, type Language } from '@ronde/rules';
import type { NotificationText } from '../notifications/service';

function dayName(date: string, language: Language): string {
  const options = { weekday: 'long', month: 'long', day: 'numeric', timeZone: 'UTC' } as const;
  return new Date(date).toLocaleDateString(localeOf(language), options);
}

/** It names neither the absent person nor the reason. */
export const substituteText: Record<Language, (route: string, date: string) => NotificationText> = {
  en: (route, date) => ({
    title: 'You are covering a route',
    body: `${route} · ${dayName(date, 'en')}`,
  }),
  fr: (route, date) => ({
    title: 'Vous faites un remplacement',
    body: `${route} · ${dayName(date, 'fr')}`,
  }),
};
