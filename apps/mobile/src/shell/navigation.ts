import type { Module, Role } from '@ronde/rules';
import { useUnreadCount } from '../features/chat/queries';
import { useOpenAlertCount } from '../features/alerts/queries';
import { useStepsLeft } from '../features/organisation/queries';
import { useReviewCount } from '../features/review/queries';
import { useOpenTicketCount } from '../features/tickets/queries';
import type { IconName, Tone } from '../ui';

export const GROUPS = ['tonight', 'plan', 'results', 'setUp', 'own'] as const;
type Group = (typeof GROUPS)[number];

export interface Destination {
  icon: IconName;
  /** The lowest role that may open it. */
  role: Role;
  module?: Module;
  /** Where the sidebar and More list it. Without one, only another screen leads to it. */
  group?: Group;
  /** Its route is in `(tabs)`. */
  tab?: boolean;
  /** The entry that stays marked while it is open. */
  under?: string;
  useCount?: () => number;
  countTone?: Tone;
  /** It leaves the menus when nothing is left to count. */
  onlyWithCount?: boolean;
}

/**
 * Every screen behind sign-in, by the first part of its path. The sidebar, the tabs, More, the
 * page's title and the guards all read this table. Each name's label is in `i18n/…/navigation.ts`.
 */
// prettier-ignore
export const DESTINATIONS = {
  home: { icon: 'house', role: 'employee', group: 'own', tab: true },
  scan: { icon: 'nfc', role: 'employee', under: 'home' },
  unsent: { icon: 'cloud-upload', role: 'employee', under: 'home' },
  route: { icon: 'route', role: 'employee', group: 'own', tab: true },

  dashboard: { icon: 'layout-dashboard', role: 'supervisor', group: 'tonight', tab: true },
  alerts: { icon: 'siren', role: 'supervisor', group: 'tonight', tab: true, useCount: useOpenAlertCount, countTone: 'danger' },

  tickets: { icon: 'ticket', role: 'employee', module: 'tickets', group: 'tonight', tab: true, useCount: useOpenTicketCount },
  chat: { icon: 'message-square', role: 'employee', module: 'chat', group: 'tonight', tab: true, useCount: useUnreadCount },

  hours: { icon: 'clock', role: 'employee', module: 'time', group: 'own' },
  figures: { icon: 'chart-column', role: 'employee', group: 'own' },

  schedule: { icon: 'calendar-days', role: 'supervisor', group: 'plan' },
  routes: { icon: 'route', role: 'supervisor', group: 'plan' },
  replacements: { icon: 'arrow-left-right', role: 'supervisor', module: 'replacements', group: 'plan' },

  reports: { icon: 'chart-column', role: 'supervisor', group: 'results' },
  'room-history': { icon: 'history', role: 'supervisor', group: 'results' },
  proof: { icon: 'file-check', role: 'supervisor', group: 'results' },
  timesheets: { icon: 'clock', role: 'supervisor', module: 'time', group: 'results' },
  review: { icon: 'flag', role: 'supervisor', group: 'results', useCount: useReviewCount },

  setup: { icon: 'list-checks', role: 'admin', group: 'setUp', useCount: useStepsLeft, onlyWithCount: true },
  buildings: { icon: 'building', role: 'admin', group: 'setUp' },
  rooms: { icon: 'door-closed', role: 'admin', under: 'buildings' },
  'walk-and-tag': { icon: 'footprints', role: 'admin', under: 'buildings' },
  employees: { icon: 'users', role: 'admin', group: 'setUp' },
  import: { icon: 'file-spreadsheet', role: 'admin', group: 'setUp' },

  organisation: { icon: 'sliders-horizontal', role: 'admin', group: 'setUp' },
  modules: { icon: 'toggle-right', role: 'admin', under: 'organisation' },
  'alert-rules': { icon: 'bell-ring', role: 'admin', under: 'organisation' },
  targets: { icon: 'target', role: 'admin', under: 'organisation' },
  'pay-rules': { icon: 'banknote', role: 'admin', module: 'time', under: 'organisation' },
  retention: { icon: 'database', role: 'admin', under: 'organisation' },
  'audit-log': { icon: 'scroll-text', role: 'admin', under: 'organisation' },

  more: { icon: 'menu', role: 'employee', tab: true },
  settings: { icon: 'settings', role: 'employee' },
  privacy: { icon: 'shield', role: 'employee', under: 'settings' },
} satisfies Record<string, Destination>;

export type DestinationName = keyof typeof DESTINATIONS;
