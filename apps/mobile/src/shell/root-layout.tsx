import { DarkTheme, DefaultTheme, Stack, ThemeProvider, usePathname } from 'expo-router';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useTheme } from '../ui';
import { destinationOf } from './entries';

function useDocumentHead(): void {
  const { t, i18n } = useTranslation();
  const name = destinationOf(usePathname());
  const title = [name && t(`navigation.${name}`), t('common.appName')].filter(Boolean).join(' · ');
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    document.title = title;
    document.documentElement.lang = i18n.language;
  }, [title, i18n.language]);
}

export function RootLayout(): ReactNode {
  useDocumentHead();
  const { dark, colors } = useTheme();
  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.ground } };
  }, [dark, colors]);
  return (
    <ThemeProvider value={theme}>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
    </ThemeProvider>
  );
}
