import type { employees as english } from '../en/employees';

export const employees: typeof english = {
  invite: 'Inviter',
  import: 'Importer',
  role: 'Rôle',
  code: 'Code',
  contact: 'Coordonnées',
  views: { current: 'En poste', waiting: 'En attente', left: 'Désactivés' },
  nobody: 'Personne dans cette liste',
  nobodyHint: 'Choisissez « En poste » pour voir tout votre personnel.',

  joined: 'Compte actif',
  notInvited: 'Invitation à faire',
  sending: 'Envoi en cours',
  sent: { mail: 'Invitation envoyée', sms: 'Code envoyé par texto', hand: 'Code remis' },
  channel: { mail: 'Courriel', sms: 'Texto', hand: 'Code' },
  trouble: {
    retrying: '{{channel}} en échec, nouvel essai',
    failed: '{{channel}} impossible à envoyer',
    not_set_up: '{{channel}} non configuré',
    expired: 'Invitation expirée',
  },
  undelivered_one: '{{count}} invitation n’est pas partie',
  undelivered_other: '{{count}} invitations ne sont pas parties',
  undeliveredHint:
    'Vérifiez l’adresse ou le numéro. Un renvoi vous donne un lien à transmettre; vous pouvez aussi imprimer un coupon.',
  noMailerHint:
    'Ce serveur n’est pas configuré pour le courriel. Un renvoi vous donne un lien à transmettre; vous pouvez aussi imprimer un coupon.',

  inviteTitle: 'Inviter quelqu’un',
  sendInvite: 'Envoyer l’invitation',
  addWithoutEmail: 'Ajouter sans courriel',
  emailHint: 'Sans courriel, la personne reçoit un code d’activation.',
  roleHint: {
    employee: 'Fait des quarts, scanne les locaux et traite les billets.',
    supervisor: 'Planifie aussi les routes, répond aux alertes et lit les rapports.',
    admin: 'Configure aussi les bâtiments, le personnel et l’organisation.',
  },
  ownRole: 'Un autre administrateur peut changer votre rôle.',
  phone: 'Cellulaire',
  phoneHint: 'Pour les appels et les textos, avec l’indicatif du pays : +1 514 555 0123.',
  codeHint: '6 lettres ou chiffres. Les scans passés gardent l’ancien code.',
  newCodeHint: '6 lettres ou chiffres. Laissez vide pour en générer un.',

  invitationFor: 'Invitation pour {{name}}',
  linkHint:
    'Vous pouvez aussi transmettre ce lien vous-même. Quiconque l’ouvre choisit le mot de passe : ne le donnez à personne d’autre.',
  copyLink: 'Copier le lien',
  resend: 'Renvoyer l’invitation',

  giveCode: 'Donner un code d’activation',
  codeIntro:
    'Un code permet à cette personne de choisir un mot de passe, une seule fois. Il remplace tout code ou lien précédent.',
  printSlip: 'Imprimer un coupon',
  printSlipHint: 'Avec un code QR qui remplit tout',
  sendSms: 'L’envoyer par texto',
  showCode: 'L’afficher ici',
  expires: 'Expiration',
  printSlips: 'Imprimer des coupons',
  slipsIntro:
    'Chaque coupon porte un nouveau code d’activation et un code QR, dans la langue de la personne. Il remplace tout code ou lien précédent.',
  slipsFor: 'Coupons pour',
  slipsForHint: 'Déjà choisies : les personnes qui n’ont aucun autre moyen d’activer leur compte.',
  noSlipNeeded:
    'Tout le monde a un compte actif, un lien ou un code. Choisissez les personnes qui ont perdu le leur.',
  makeSlips_one: 'Créer {{count}} coupon',
  makeSlips_other: 'Créer {{count}} coupons',

  signOut: {
    label: 'Déconnecter partout',
    question: 'Déconnecter {{name}} de tous ses appareils?',
    effect:
      'Utile en cas de perte d’un téléphone. Ses téléphones n’enverront ni scan ni alerte avant sa prochaine connexion.',
    done: 'Les sessions de {{name}} sont fermées',
  },
  deactivate: {
    label: 'Désactiver',
    question: 'Désactiver le compte de {{name}}?',
    effect:
      'Ses sessions ferment aussitôt et la connexion devient impossible. Son travail passé reste dans tous les rapports.',
    done: 'Le compte de {{name}} est désactivé',
  },
  reactivate: 'Réactiver',
  reactivated: 'Le compte de {{name}} est réactivé',
};
