import type { alertRules as english } from '../en/alert-rules';

export const alertRules: typeof english = {
  title: 'Règles d’alerte',
  safety: {
    hint: 'Ces alertes sonnent et partent par notification, courriel et texto. Après 3 minutes sans réponse, les administrateurs sont aussi avisés.',
    rolesHint:
      'Si ces rôles ne désignent personne, tous les superviseurs et administrateurs sont avisés.',
    employees: 'Tous les collègues, en service ou non. Ils ne peuvent pas la prendre en charge.',
  },
  lateness: {
    hint: 'Ces alertes ne sonnent jamais : une notification discrète par règle, par route et par nuit.',
    rolesHint: 'L’alerte s’affiche au tableau de bord dans tous les cas.',
    employees: 'Seulement la personne en retard.',
  },
  sos: 'Sans délai · Superviseurs',
  alwaysOn: 'Toujours actif',
  moduleOff: 'Module désactivé',
  enabled: 'Déclencher cette alerte',
  roles: 'Personnes à aviser',
  role: { employee: 'Employés', supervisor: 'Superviseurs', admin: 'Administrateurs' },
  rule: {
    inactivity: {
      summary: 'Après {{duration}} sans mouvement',
      threshold: 'Durée sans mouvement',
      hint: 'De {{min}} à {{max}} minutes. Le téléphone demande ensuite si ça va, puis attend 60 secondes.',
    },
    no_contact: {
      summary: 'Après {{duration}} de silence',
      threshold: 'Durée sans contact',
      hint: 'Au moins {{min}} minutes. Les pauses et les locaux sans réseau prolongent ce délai.',
    },
    late_start: {
      summary: '{{duration}} après le début prévu',
      threshold: 'Délai après le début prévu',
      hint: 'Une nuit sans heure prévue n’est jamais en retard.',
    },
    missed_stop: {
      summary: '{{duration}} après l’heure prévue d’un arrêt',
      threshold: 'Retard toléré à chaque arrêt',
      hint: 'Ce délai fixe aussi les retards dans les rapports, même si l’alerte est désactivée. Les nuits passées ne changent pas.',
    },
    route_overrun: {
      summary: '{{duration}} après la fin prévue de la route',
      threshold: 'Délai après la fin prévue de la route',
      hint: 'Les pauses sont prises en compte. L’alerte ne part que s’il reste des arrêts.',
    },
  },
  emergency: {
    title: 'Numéro d’urgence',
    number: 'Numéro à composer',
    hint: 'Proposé sur le téléphone de l’employé quand son alerte reste 3 minutes sans réponse.',
  },
  reach: {
    title: 'Qui est joignable',
    hint: 'Les notifications exigent l’application mobile, une session ouverte et l’autorisation. Les textos exigent un numéro, à saisir sous Employés. La personne qui gère votre serveur configure les canaux.',
    unreachable: 'Impossible de joindre {{names}} quand Ronde est fermée.',
  },
  drill: {
    hint: 'Une alerte de test, marquée comme telle, qui suit le même chemin qu’un SOS, pour vérifier que quelqu’un se réveille.',
    send: 'Lancer un exercice',
    confirm: 'Lancer un exercice maintenant?',
    warning:
      'Le téléphone de chaque superviseur sonnera jusqu’à ce que l’un d’eux le prenne en charge. Vous verrez qui est joint. Laissez-les répondre.',
    noSupervisor:
      'Aucun superviseur n’a encore de compte actif : les alertes vous sont envoyées. Vérifiez que cet exercice arrive sur votre téléphone ou par courriel, puis prenez-le en charge.',
    follow: 'Suivre l’exercice',
    waiting: 'En attente d’une prise en charge',
    answered: '{{name}} l’a pris en charge en {{duration}}',
    last: 'Dernier exercice : {{time}}',
  },
};
