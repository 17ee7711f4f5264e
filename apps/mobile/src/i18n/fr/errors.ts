import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  unreachable: 'Le serveur est injoignable. Vérifiez votre connexion et réessayez.',
  unexpected: 'Une erreur s’est produite. Réessayez.',
};
