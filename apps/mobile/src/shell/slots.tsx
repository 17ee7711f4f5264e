import type { ReactNode } from 'react';
import { OwnAlertBanner } from '../features/safety/own-alert-banner';
import { SafetyOverlay } from '../features/safety/safety-overlay';
import { SosButton } from '../features/safety/sos-button';
import { AutoCloseOffer } from '../features/shifts/auto-close-offer';
import { OfflineBanner } from '../widgets/offline-banner';
import { NotificationListener } from '../features/notifications/notification-listener';

/** At the right of every screen's title. */
export function TopBar(): ReactNode {
  return <SosButton />;
}

/** Under every screen's title. */
export function Banners(): ReactNode {
  return (
    <>
      <OwnAlertBanner />
      <OfflineBanner />
    </>
  );
}

/** Mounted once for as long as someone is signed in: what takes over the screen, and listeners. */
export function Overlays(): ReactNode {
  return (
    <>
      <AutoCloseOffer />
      <NotificationListener />
      <SafetyOverlay />
    </>
  );
}
