import { createContext, type ReactNode } from 'react';

interface Slots {
  /** Sits at the right of every screen's title. */
  topBar?: ReactNode;
  /** Runs under every screen's title. */
  banner?: ReactNode;
  /** A tab bar below the screen already keeps it clear of the home bar. */
  aboveTabs?: boolean;
  /** For a screen that names no way back of its own, where no menu is in sight. */
  back?: string;
}

/** What the frame around the screens puts on each of them. */
export const ScreenSlots = createContext<Slots>({});

/** True within a screen that a browser keeps mounted but does not display. */
export const ScreenHidden = createContext(false);
