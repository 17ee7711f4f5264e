export const vocabulary = {
  role: {
    employee: 'Employee',
    supervisor: 'Supervisor',
    admin: 'Administrator',
  },
  deactivated: 'Deactivated',
  module: {
    time: 'Time',
    charts: 'Charts',
    chat: 'Chat',
    tickets: 'Tickets',
    inactivity: 'Inactivity',
    replacements: 'Replacements',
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
  mount: {
    door: 'Door',
    equipment: 'Equipment',
    tool: 'Tool',
    wall: 'Wall',
    other: 'Other',
  },
  rollout: {
    planned: 'Planned',
    active: 'Active',
    paused: 'Paused',
  },
  language: {
    en: 'English',
    fr: 'Français',
  },
};
