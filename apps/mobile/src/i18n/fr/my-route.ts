import { TERMS } from '@ronde/contract';
import type { myRoute as english } from '../en/my-route';

export const myRoute: typeof english = {
  progress: 'Progression de la route',
  stopsVisited: 'arrêts visités',
  finished: 'Route terminée',
  coveringFor: 'Vous remplacez {{name}}',
  next: 'Prochain local',
  tryAgain: 'À réessayer',
  stop: 'Arrêt {{order}}',
  removedRoom: 'Local supprimé',
  state: {
    pending: 'À faire',
    visited: 'Visité',
    late: 'En retard',
    not_in_service: 'Hors service',
  },
  overdue: 'Heure dépassée',
  dueBy: 'Prévu avant {{time}}',
  cantClean: 'Nettoyage impossible',
  reason: TERMS.fr.skipReason,
  skipped: {
    locked: 'Non nettoyé : verrouillé',
    occupied: 'Non nettoyé : occupé',
    other: 'Non nettoyé',
  },
  skipSaved: 'Local {{room}} noté comme non nettoyé',
  none: 'Aucune route aujourd’hui',
  noneHint:
    'Vous pouvez quand même scanner n’importe quel local. Si vous attendiez une route, parlez à votre superviseur.',
  notDownloaded: 'Vos locaux ne sont pas encore sur ce téléphone',
  notDownloadedHint: 'Il faut du réseau la première fois. Ensuite, tout fonctionne hors ligne.',
};
