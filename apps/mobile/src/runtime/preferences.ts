import type { Client, KeyValueStore } from '@ronde/client';
import type { User } from '@ronde/contract';
import type { Language } from '@ronde/rules';
import { createContext } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { Services } from '../ports/services';
import type { ThemeChoice } from '../ui';
import { useClient, useProvided, useServices } from './contexts';

const KEY = 'preferences';
const SIGNED_OUT = 'nobody';

interface Preferences {
  theme: ThemeChoice;
  /** What each person chose on this device, by user id. */
  languages: Record<string, Language>;
}

export const PreferencesContext = createContext<StoreApi<Preferences> | null>(null);

export function openPreferences(storage: KeyValueStore): StoreApi<Preferences> {
  const saved = JSON.parse(storage.get(KEY) ?? '{}') as Partial<Preferences>;
  const store = createStore<Preferences>(() => ({ theme: 'system', languages: {}, ...saved }));
  store.subscribe((preferences) => {
    try {
      storage.set(KEY, JSON.stringify(preferences));
    } catch {
      // On a full disk the choice still holds until the app closes.
    }
  });
  return store;
}

type Choice<T> = [value: T, choose: (value: T) => void];

export function useThemeChoice(): Choice<ThemeChoice> {
  const store = useProvided(PreferencesContext, 'RuntimeProvider');
  return [useStore(store, ({ theme }) => theme), (theme) => store.setState({ theme })];
}

function languageOf(
  languages: Preferences['languages'],
  user: User | undefined,
  services: Services,
): Language {
  // An account is in English when nobody chose, so only its French outweighs the device.
  const guess =
    user?.language === 'fr' ? 'fr' : (languages[SIGNED_OUT] ?? services.deviceLanguage());
  return languages[user?.id ?? SIGNED_OUT] ?? guess;
}

/** For text that is shown with no screen mounted. */
export function currentLanguage(client: Client, services: Services): Language {
  const { languages } = openPreferences(services.storage).getState();
  return languageOf(languages, client.state.getState().account?.state.getState().user, services);
}

export function useLanguage(): Choice<Language> {
  const store = useProvided(PreferencesContext, 'RuntimeProvider');
  const services = useServices();
  const languages = useStore(store, (preferences) => preferences.languages);
  const user = useStore(useClient().state, ({ account }) => account)?.state.getState().user;
  const who = user?.id ?? SIGNED_OUT;
  return [
    languageOf(languages, user, services),
    (language) => store.setState({ languages: { ...languages, [who]: language } }),
  ];
}
