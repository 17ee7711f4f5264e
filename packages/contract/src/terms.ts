import type {
  AlertKind,
  FloorCovering,
  Language,
  Mount,
  ReviewKind,
  Role,
  RolloutStatus,
  ShiftFlag,
  SkipReason,
  TicketStatus,
} from '@ronde/rules';
import type { ImportField, ImportKind } from './features/imports';
import type { TimesheetStatus } from './features/timesheets';

/** The names that a screen and a file from the server must agree on. */
export interface Terms {
  role: Record<Role, string>;
  covering: Record<FloorCovering, string>;
  mount: Record<Mount, string>;
  rollout: Record<RolloutStatus, string>;
  skipReason: Record<SkipReason, string>;
  flag: Record<ShiftFlag, string>;
  hoursStatus: Record<TimesheetStatus, string>;
  reviewKind: Record<ReviewKind, string>;
  alertKind: Record<AlertKind, string>;
  ticketStatus: Record<TicketStatus, string>;
  importKind: Record<ImportKind, string>;
  column: Record<Exclude<ImportField, 'lastName'>, string>;
}

const en: Terms = {
  role: { employee: 'Employee', supervisor: 'Supervisor', admin: 'Administrator' },
  covering: {
    carpet: 'Carpet',
    tile: 'Tile',
    vinyl: 'Vinyl',
    concrete: 'Concrete',
    wood: 'Wood',
    outdoor: 'Outdoor',
    other: 'Other',
  },
  mount: { door: 'Door', equipment: 'Equipment', tool: 'Tool', wall: 'Wall', other: 'Other' },
  rollout: { planned: 'Planned', active: 'Active', paused: 'Paused' },
  skipReason: { locked: 'Locked', occupied: 'Occupied', other: 'Other' },
  flag: {
    estimated: 'Estimated',
    capped: 'Capped at 4 h',
    clock_skew: 'Phone clock corrected',
    overlong_break: 'Break ran over',
    scans_outside: 'Scanned outside the shift',
    corrected: 'Corrected by a supervisor',
  },
  hoursStatus: {
    active: 'On shift',
    needs_review: 'Needs review',
    ready: 'Not approved yet',
    approved: 'Approved',
  },
  reviewKind: {
    dispute: 'Hours disputed',
    auto_closed: 'Shift never ended',
    after_approval: 'Changed after approval',
    overlong_break: 'Long break',
    clock_skew: 'Wrong phone clock',
    swept_route: 'Route done very fast',
    refused_upload: 'Upload refused',
    dead_sticker: 'Sticker may be dead',
  },
  alertKind: {
    sos: 'SOS',
    inactivity: 'Inactivity',
    no_contact: 'No contact',
    late_start: 'Late start',
    missed_stop: 'Missed stop',
    route_overrun: 'Route overrun',
  },
  ticketStatus: {
    open: 'Open',
    assigned: 'Assigned',
    in_progress: 'In progress',
    done: 'Done',
    cancelled: 'Cancelled',
  },
  importKind: { rooms: 'Rooms', staff: 'Staff', routes: 'Routes' },
  column: {
    building: 'Building',
    floor: 'Floor',
    roomNumber: 'Room number',
    name: 'Room name',
    floorCovering: 'Floor covering',
    tagUid: 'Tag UID',
    stickerPlace: 'Sticker place',
    rolloutStatus: 'Rollout',
    indoor: 'Indoor',
    noSignal: 'No signal',
    instructions: 'Instructions',
    address: 'Address',
    displayName: 'Name',
    email: 'E-mail',
    phone: 'Phone',
    role: 'Role',
    employeeCode: 'Employee code',
    language: 'Language',
    route: 'Route',
    order: 'Order',
    expectedMinutes: 'Expected minutes',
    weekdays: 'Nights',
  },
};

const fr: Terms = {
  role: { employee: 'Employé', supervisor: 'Superviseur', admin: 'Administrateur' },
  covering: {
    carpet: 'Tapis',
    tile: 'Céramique',
    vinyl: 'Vinyle',
    concrete: 'Béton',
    wood: 'Bois',
    outdoor: 'Extérieur',
    other: 'Autre',
  },
  mount: { door: 'Porte', equipment: 'Équipement', tool: 'Outil', wall: 'Mur', other: 'Autre' },
  rollout: { planned: 'Prévu', active: 'Actif', paused: 'Suspendu' },
  skipReason: { locked: 'Verrouillé', occupied: 'Occupé', other: 'Autre' },
  flag: {
    estimated: 'Estimation',
    capped: 'Plafonné à 4 h',
    clock_skew: 'Heure du téléphone corrigée',
    overlong_break: 'Pause prolongée',
    scans_outside: 'Scan hors du quart',
    corrected: 'Corrigé par un superviseur',
  },
  hoursStatus: {
    active: 'En cours',
    needs_review: 'À vérifier',
    ready: 'Pas encore approuvé',
    approved: 'Approuvé',
  },
  reviewKind: {
    dispute: 'Heures contestées',
    auto_closed: 'Quart jamais terminé',
    after_approval: 'Modifié après l’approbation',
    overlong_break: 'Pause prolongée',
    clock_skew: 'Horloge déréglée',
    swept_route: 'Route faite très vite',
    refused_upload: 'Envoi refusé',
    dead_sticker: 'Autocollant peut-être défectueux',
  },
  alertKind: {
    sos: 'SOS',
    inactivity: 'Inactivité',
    no_contact: 'Perte de contact',
    late_start: 'Début en retard',
    missed_stop: 'Arrêt manqué',
    route_overrun: 'Durée dépassée',
  },
  ticketStatus: {
    open: 'Ouvert',
    assigned: 'Assigné',
    in_progress: 'En cours',
    done: 'Terminé',
    cancelled: 'Annulé',
  },
  importKind: { rooms: 'Locaux', staff: 'Personnel', routes: 'Routes' },
  column: {
    building: 'Bâtiment',
    floor: 'Étage',
    roomNumber: 'Numéro du local',
    name: 'Nom du local',
    floorCovering: 'Revêtement',
    tagUid: 'UID de l’autocollant',
    stickerPlace: 'Emplacement de l’autocollant',
    rolloutStatus: 'Déploiement',
    indoor: 'Intérieur',
    noSignal: 'Sans réseau',
    instructions: 'Consignes',
    address: 'Adresse',
    displayName: 'Nom',
    email: 'Courriel',
    phone: 'Téléphone',
    role: 'Rôle',
    employeeCode: 'Code d’employé',
    language: 'Langue',
    route: 'Route',
    order: 'Ordre',
    expectedMinutes: 'Minutes prévues',
    weekdays: 'Nuits',
  },
};

export const TERMS: Record<Language, Terms> = { en, fr };
