import type { ReactNode } from 'react';
import { ChatConnection } from '../features/chat/chat-connection';
import { NotificationListener } from '../features/notifications/notification-listener';
import { AlertListener } from '../features/alerts/alert-listener';
import { HearingBanners } from '../features/alerts/hearing-banners';
import { OwnAlertBanner } from '../features/safety/own-alert-banner';
import { SafetyOverlay } from '../features/safety/safety-overlay';
import { SosButton } from '../features/safety/sos-button';
import { AutoCloseOffer } from '../features/shifts/auto-close-offer';
import { TicketListener } from '../features/tickets/ticket-listener';
import { OfflineBanner } from '../widgets/offline-banner';

/** At the right of every screen's title. */
export function TopBar(): ReactNode {
  return <SosButton />;
}

/** Under every screen's title. */
export function Banners(): ReactNode {
  return (
    <>
      <OwnAlertBanner />
      <HearingBanners />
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
      <TicketListener />
      <ChatConnection />
      <AlertListener />
      <SafetyOverlay />
    </>
  );
}
