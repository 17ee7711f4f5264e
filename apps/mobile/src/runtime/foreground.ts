import type { Client } from '@ronde/client';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** For the life of the process: on Android that can begin before any screen, and outlast them all. */
export function followForeground(client: Client): void {
  function report(): void {
    const inFront = AppState.currentState !== 'background';
    client.setForeground(inFront);
    focusManager.setFocused(inFront);
  }
  report();
  AppState.addEventListener('change', report);
}
