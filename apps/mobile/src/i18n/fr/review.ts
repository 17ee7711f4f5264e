import { TERMS } from '@ronde/contract';
import type { review as english } from '../en/review';

export const review: typeof english = {
  subtitle: 'Ce qui demande votre jugement',
  filter: 'Type d’élément',
  empty: 'Rien à vérifier',
  emptyHint: 'Tout ce qui demande votre jugement arrive ici automatiquement.',
  kind: TERMS.fr.reviewKind,
  group: {
    dispute: 'Contestés',
    auto_closed: 'Sans fin',
    after_approval: 'Modifiés',
    overlong_break: 'Pauses',
    clock_skew: 'Horloges',
    swept_route: 'Trop vite',
    refused_upload: 'Refus',
    dead_sticker: 'Autocollants',
  },
  why: {
    dispute: '« {{note}} »',
    auto_closed: 'Il a été fermé automatiquement et ne sera payé qu’une fois sa vraie fin saisie.',
    after_approval:
      'Sa durée, ses scans ou ses heures supplémentaires ont changé depuis. Vérifiez, puis approuvez de nouveau.',
    overlong_break:
      'Le retour au travail a tardé de plus de 5 minutes. Seule la durée choisie compte comme pause.',
    clock_skew: 'Le téléphone avait plus de 2 minutes d’écart. Ses heures ont été rectifiées.',
    swept_route_one: '{{count}} arrêt scanné en {{percent}} du temps prévu.',
    swept_route_other: '{{count}} arrêts scannés en {{percent}} du temps prévu.',
    refused_upload_one: '{{reason}}',
    refused_upload_other: '{{count}} actions ont été refusées. {{reason}}',
    dead_sticker: 'Local choisi à la main pendant {{count}} quarts de suite.',
  },
  action: {
    dispute: 'Répondre',
    auto_closed: 'Saisir la fin',
    after_approval: 'Revérifier',
    overlong_break: 'Voir le quart',
    clock_skew: 'Voir le quart',
    swept_route: 'Voir les scans',
    refused_upload: 'Voir le détail',
  },
  dismiss: 'Écarter',
  dismissAll: 'Écarter ces {{number}} éléments',
  dismissHint: 'Ils quittent cette liste pour tous les superviseurs. Aucun chiffre ne change.',
  dismissed: 'Écarté',
  openRoom: 'Ouvrir le local',
  openTicket: 'Ouvrir un billet',
  ticketTitle: 'Remplacer l’autocollant',
  ticketOpened: 'Billet ouvert',
  refusalHint: 'Ces actions n’entrent dans aucun chiffre. Leurs heures sont celles du téléphone.',
  ticketAction: 'Action sur un billet',
  unreadable: 'Action illisible',
};
