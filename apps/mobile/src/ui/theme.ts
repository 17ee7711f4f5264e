import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { deskWidth, largeTextScale, palettes, tallHeight, wideWidth, type Colors } from './tokens';

interface Theme {
  dark: boolean;
  colors: Colors;
}

export const ThemeContext = createContext<Theme>({ dark: false, colors: palettes.light });

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Whether there is room for the sidebar and real tables. */
export function useIsDesk(): boolean {
  return useWindowDimensions().width >= deskWidth;
}

/** Whether, beside the sidebar, there is room for two panes or a week of columns. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= wideWidth;
}

/** Whether this is a phone with few lines to spare, by its size or by its text setting. */
export function useIsShort(): boolean {
  const { width, height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return width < deskWidth && (height - top - bottom) / fontScale < tallHeight;
}

/** Whether this is a phone whose text is set too large for two things to share a line. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < deskWidth && fontScale >= largeTextScale;
}
