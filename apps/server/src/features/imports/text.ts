import type { ImportField, ImportKind } from '@ronde/contract';
import type { FloorCovering, Language, Mount, Role, RolloutStatus } from '@ronde/rules';

/** The words of an export. An import must understand every one of them. */
export interface ExportText {
  kind: Record<ImportKind, string>;
  header: Record<Exclude<ImportField, 'lastName'>, string>;
  covering: Record<FloorCovering, string>;
  mount: Record<Mount, string>;
  rollout: Record<RolloutStatus, string>;
  role: Record<Role, string>;
  language: Record<Language, string>;
  weekdays: string[];
  yes: string;
  no: string;
}

export const exportText: Record<Language, ExportText> = {
  en: {
    kind: { rooms: 'Rooms', staff: 'Staff', routes: 'Routes' },
    header: {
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
    role: { employee: 'Employee', supervisor: 'Supervisor', admin: 'Administrator' },
    language: { en: 'English', fr: 'French' },
    weekdays: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'],
    yes: 'Yes',
    no: 'No',
  },
  fr: {
    kind: { rooms: 'Locaux', staff: 'Personnel', routes: 'Routes' },
    header: {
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
    role: { employee: 'Employé', supervisor: 'Superviseur', admin: 'Administrateur' },
    language: { en: 'Anglais', fr: 'Français' },
    weekdays: ['lun', 'mar', 'mer', 'jeu', 'ven', 'sam', 'dim'],
    yes: 'Oui',
    no: 'Non',
  },
};
