import '@expo/metro-runtime';
import { createClient } from '@ronde/client';
import { registerRootComponent } from 'expo';
import { Fragment, type ComponentType, type ReactNode } from 'react';
import { attendDevices } from './features/safety/attend-devices';
import type { Services } from './ports/services';
import { Router } from './router';
import { currentLanguage, followForeground, RuntimeProvider } from './runtime';

/**
 * Runs the app on these services. The client starts here and not in a component, because a phone
 * may wake the app with no screen. `Frame` goes around the screens, inside the providers.
 */
export function start(
  services: Services,
  Frame: ComponentType<{ children: ReactNode }> = Fragment,
): void {
  const client = createClient(services);
  void client.then((opened) => {
    followForeground(opened);
    attendDevices(opened, services, () => currentLanguage(opened, services));
  });
  registerRootComponent(() => (
    <RuntimeProvider services={services} client={client}>
      <Frame>
        <Router />
      </Frame>
    </RuntimeProvider>
  ));
}
