import { UnreachableError } from '@ronde/client';
import type { Language } from '@ronde/rules';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi, useLanguage, useThemeChoice } from '../../runtime';
import { Section, Segmented, type ThemeChoice } from '../../ui';
import { languageOptions } from '../../widgets/language-options';

const THEMES: ThemeChoice[] = ['system', 'light', 'dark'];

export function DisplaySection(): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const [language, chooseLanguage] = useLanguage();
  const [theme, chooseTheme] = useThemeChoice();
  // The screens change at once. Mail and notifications follow when the server can be told.
  const tellServer = useMutation({
    mutationFn: (language: Language) => api.updateMe({ body: { language } }),
    scope: { id: 'language' },
    networkMode: 'online',
    retry: (_failures, error) => error instanceof UnreachableError,
  });

  return (
    <>
      <Section title={t('settings.language')} gap="md">
        <Segmented
          large
          label={t('settings.language')}
          options={languageOptions(t)}
          value={language}
          onChange={(chosen) => {
            chooseLanguage(chosen);
            tellServer.mutate(chosen);
          }}
        />
      </Section>
      <Section title={t('settings.theme')} gap="md">
        <Segmented
          large
          label={t('settings.theme')}
          options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={theme}
          onChange={chooseTheme}
        />
      </Section>
    </>
  );
}
