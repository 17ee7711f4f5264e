import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  unreachable: 'Le serveur est injoignable. Vérifiez votre connexion et réessayez.',
  unexpected: 'Une erreur s’est produite. Réessayez.',
  no_shift: 'Commencez d’abord votre quart.',
  session_expired: 'Votre session est terminée. Reconnectez-vous pour scanner.',
  unknown_tag: 'Autocollant non enregistré.',
  unreadable: 'Lecture impossible, réessayez',
  not_saved:
    'Non enregistré : la mémoire du téléphone est pleine ou bloquée. Libérez de l’espace, puis réessayez.',
};
