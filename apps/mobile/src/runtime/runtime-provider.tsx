import type { Client } from '@ronde/client';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { createI18n } from '../i18n';
import type { Services } from '../ports/services';
import { ThemeProvider } from '../ui';
import { ClientContext, ServicesContext } from './contexts';
import { openPreferences, PreferencesContext, useLanguage, useThemeChoice } from './preferences';
import { createQueryCache } from './query-cache';

interface Props {
  services: Services;
  client: Promise<Client>;
  children: ReactNode;
}

export function RuntimeProvider({ services, client: opening, children }: Props): ReactNode {
  const [client, setClient] = useState<Client>();
  const [preferences] = useState(() => openPreferences(services.storage));
  const [signedOutCache] = useState(() => createQueryCache());

  useEffect(() => void opening.then(setClient), [opening]);

  if (!client) return null;
  return (
    <ServicesContext value={services}>
      <ClientContext value={client}>
        <PreferencesContext value={preferences}>
          <QueryClientProvider client={signedOutCache}>
            <Presentation>{children}</Presentation>
          </QueryClientProvider>
        </PreferencesContext>
      </ClientContext>
    </ServicesContext>
  );
}

function Presentation({ children }: { children: ReactNode }): ReactNode {
  const [language] = useLanguage();
  const [theme] = useThemeChoice();
  const [i18n] = useState(() => createI18n(language));
  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider choice={theme}>{children}</ThemeProvider>
      </I18nextProvider>
    </SafeAreaProvider>
  );
}
