import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { deskWidth, palettes, wideWidth, type Colors } from './tokens';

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
