import type { organisation as english } from '../en/organisation';

export const organisation: typeof english = {
  howItWorks: 'Fonctionnement',
  hub: {
    modules: 'Une application aussi simple ou détaillée qu’il le faut',
    'alert-rules': 'Quand une alerte part, et qui en est avisé',
    targets: 'Les chiffres auxquels les rapports se comparent',
    'pay-rules': 'Heures supplémentaires, semaine de paie et pauses payées',
    retention: 'Combien de temps les données sont gardées',
    'audit-log': 'Qui a changé quoi, et quand',
  },
  details: 'Renseignements',
  signInName: 'Nom à la connexion',
  timezone: 'Fuseau horaire',
  timezoneHint: 'Tous les écrans et les exports l’utilisent, où que soit le lecteur.',
  emergencyNumber: 'Numéro d’urgence',
  emergencyNumberHint: 'Le numéro composé pour joindre les services d’urgence.',

  presets: 'Choisissez une formule',
  preset: { simple: 'Simple', team: 'Équipe', full: 'Complète' },
  presetHint: {
    simple: 'Scans, routes et sécurité',
    team: 'Ajoute les billets, les messages et les remplacements',
    full: 'Ajoute les heures, les feuilles de temps et les graphiques',
  },
  oneByOne: 'Ou réglez chaque module',
  moduleHint: {
    time: 'Minutes par local, Mes heures et feuilles de temps',
    charts: 'Répartition du temps et déplacements de chaque nuit',
    chat: 'Canaux d’équipe et messages privés',
    tickets: 'Signaler des problèmes et assigner du travail',
    inactivity: 'Alerte quand une personne ne bouge plus ou que son téléphone ne répond plus',
    replacements: 'Confier la route d’une personne absente à quelqu’un d’autre',
  },
  modulesNote:
    'Un module désactivé est masqué pour tous et garde ses données. Les quarts, les scans, les routes, la conformité, le SOS et les alertes restent toujours actifs.',
  stopWatching: 'Cesser de surveiller l’inactivité?',
  stopWatchingEffect:
    'Personne ne sera avisé si quelqu’un cesse de bouger pendant son quart ou si son téléphone ne répond plus. Le SOS fonctionne toujours.',
  switchOff: 'Désactiver',

  checklist: 'Liste de démarrage',
  toFirstNight: 'Avant la première nuit',
  ready: 'Tout est prêt pour la nuit',
  step: {
    building: 'Ajouter un bâtiment',
    rooms: 'Ajouter ses locaux',
    stickers: 'Enregistrer des autocollants',
    rollout: 'Activer un étage',
    employees: 'Inviter des employés',
    route: 'Créer une première route',
    night: 'Planifier une première nuit',
    drill: 'Faire un exercice d’alerte',
  },
  stepHint: {
    building: 'Son adresse accompagne chaque alerte.',
    rooms: 'Chacun a un étage, un numéro et un revêtement de sol.',
    stickers: 'Parcourez un étage avec un téléphone et scannez un autocollant par local.',
    rollout: 'Seuls les locaux actifs comptent. Un local ajouté à la main est déjà actif.',
    employees: 'Par courriel, par texto ou avec un coupon imprimé.',
    route: 'Les locaux dans l’ordre, avec les minutes prévues pour chacun.',
    night: 'Confiez la route à quelqu’un, une fois ou chaque semaine.',
    drill: 'Terminé quand une personne a reçu l’exercice et l’a pris en charge.',
  },
  shortcuts: 'Raccourcis',
  importInstead: 'Importer un fichier Excel ou CSV',
  importInsteadHint: 'Ajoutez locaux, personnel et routes sans les saisir',
};
