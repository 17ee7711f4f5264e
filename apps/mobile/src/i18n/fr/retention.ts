import type { retention as english } from '../en/retention';

export const retention: typeof english = {
  intro:
    'Rien n’est supprimé tant que vous ne choisissez pas de durée. Ce qui la dépasse est ensuite supprimé définitivement, chaque jour. Le personnel voit ces durées dans son avis de confidentialité.',
  forEver: 'Sans limite',
  months_one: '{{count}} mois',
  months_other: '{{count}} mois',
  years_one: '{{count}} an',
  years_other: '{{count}} ans',
  kinds: {
    work: {
      label: 'Quarts, scans et heures',
      hint: 'Ils sont supprimés par semaines de paie entières, avec leurs affectations, remplacements, rapports, feuilles de temps et preuves de service. Vérifiez combien de temps la loi vous oblige à garder les registres de paie.',
      count_one: '{{number}} quart',
      count_other: '{{number}} quarts',
    },
    alerts: {
      label: 'Alertes résolues',
      hint: 'À compter de leur résolution. Les autres alertes et les exercices restent.',
      count_one: '{{number}} alerte',
      count_other: '{{number}} alertes',
    },
    tickets: {
      label: 'Billets fermés',
      hint: 'Terminés ou annulés, à compter de leur dernière modification, avec leurs notes.',
      count_one: '{{number}} billet',
      count_other: '{{number}} billets',
    },
    messages: {
      label: 'Messages',
      hint: 'Dans les canaux d’équipe et les conversations privées, lus ou non.',
      count_one: '{{number}} message',
      count_other: '{{number}} messages',
    },
    notifications: {
      label: 'Notifications',
      hint: 'La copie que garde le serveur. Elle peut nommer une personne, un local ou un billet.',
      count_one: '{{number}} notification',
      count_other: '{{number}} notifications',
    },
    audit: {
      label: 'Journal d’audit',
      hint: 'Qui a modifié, approuvé ou exporté quoi.',
      count_one: '{{number}} entrée',
      count_other: '{{number}} entrées',
    },
  },
  confirm: {
    title: 'Supprimer les anciennes données?',
    before: 'D’avant le {{date}}',
    nothingYet: 'Rien pour l’instant',
    held_one:
      '{{count}} ancien quart reste pour l’instant : sa semaine compte un point à vérifier ou une alerte de sécurité ouverte.',
    held_other:
      '{{count}} anciens quarts restent pour l’instant : leur semaine compte un point à vérifier ou une alerte de sécurité ouverte.',
    warning:
      'La suppression commence dans une heure, puis se poursuit chaque jour. Elle est irréversible : téléchargez d’abord les feuilles de temps et les preuves dont vous avez besoin.',
    delete: 'Enregistrer et supprimer',
  },
};
