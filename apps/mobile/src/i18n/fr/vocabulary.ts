import type { vocabulary as english } from '../en/vocabulary';

export const vocabulary: typeof english = {
  role: {
    employee: 'Employé',
    supervisor: 'Superviseur',
    admin: 'Administrateur',
  },
  deactivated: 'Compte désactivé',
  module: {
    time: 'Temps',
    charts: 'Graphiques',
    chat: 'Messages',
    tickets: 'Billets',
    inactivity: 'Inactivité',
    replacements: 'Remplacements',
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
  mount: {
    door: 'Porte',
    equipment: 'Équipement',
    tool: 'Outil',
    wall: 'Mur',
    other: 'Autre',
  },
  rollout: {
    planned: 'Prévu',
    active: 'Actif',
    paused: 'Suspendu',
  },
  language: {
    en: 'English',
    fr: 'Français',
  },
};
