import { Overpass_400Regular } from '@expo-google-fonts/overpass/400Regular';
import { Overpass_600SemiBold } from '@expo-google-fonts/overpass/600SemiBold';
import { Overpass_800ExtraBold } from '@expo-google-fonts/overpass/800ExtraBold';
import { useFonts } from 'expo-font';
import { useEffect, useMemo, type ReactNode } from 'react';
import { Platform, StatusBar, useColorScheme, View } from 'react-native';
import { ToastOutlet } from './overlay/notice-outlet';
import { NoticesProvider } from './overlay/notices';
import { ThemeContext } from './theme';
import { palettes } from './tokens';

export type ThemeChoice = 'system' | 'light' | 'dark';

interface Props {
  choice?: ThemeChoice;
  children: ReactNode;
}

/** Loads the typeface, picks the palette, and hosts toasts. */
export function ThemeProvider({ choice = 'system', children }: Props): ReactNode {
  const system = useColorScheme();
  const dark = (choice === 'system' ? system : choice) === 'dark';
  const theme = useMemo(() => ({ dark, colors: dark ? palettes.dark : palettes.light }), [dark]);
  const [fontsLoaded, fontError] = useFonts({
    Overpass_400Regular,
    Overpass_600SemiBold,
    Overpass_800ExtraBold,
  });

  useEffect(() => {
    // The browser draws scroll bars and autofill itself.
    if (Platform.OS === 'web') document.documentElement.style.colorScheme = dark ? 'dark' : 'light';
  }, [dark]);

  // A browser swaps a typeface in when it arrives; a phone would keep the fallback's measurements.
  const ready = Platform.OS === 'web' || fontsLoaded || fontError !== null;

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <NoticesProvider>
        <View style={{ flex: 1, backgroundColor: theme.colors.ground }}>
          {ready && children}
          <ToastOutlet />
        </View>
      </NoticesProvider>
    </ThemeContext>
  );
}
