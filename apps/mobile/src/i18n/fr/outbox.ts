import type { outbox as english } from '../en/outbox';

export const outbox: typeof english = {
  title: 'Envois en attente',
  offline: 'Hors ligne – {{pending}} en attente',
  online: 'En ligne – {{pending}} en attente',
  refusedCount_one: '{{count}} action a été refusée',
  refusedCount_other: '{{count}} actions ont été refusées',
  seeWhy: 'Détails',
  pending: 'En attente',
  pendingHint:
    'Ces actions sont conservées sur ce téléphone et partiront d’elles-mêmes dès qu’il y aura du réseau.',
  sendNow: 'Envoyer maintenant',
  refused: 'Refusées',
  refusedHint: 'Le serveur n’a pas accepté ces actions. Votre superviseur les voit aussi.',
  empty: 'Tout a été envoyé',
  emptyHint: 'Ce que vous faites sans réseau attend ici de pouvoir partir.',
  shiftEvent: {
    start: 'Début du quart',
    end: 'Fin du quart',
    break_start: 'Début de la pause',
    break_end: 'Fin de la pause',
  },
};
