import type { signIn as english } from '../en/sign-in';

export const signIn: typeof english = {
  directory: {
    rooms: 'Chaque local, scanné',
    hours: 'Chaque heure, comptée',
    safety: 'Personne n’est oublié',
  },
  title: 'Connexion',
  submit: 'Se connecter',
  method: 'Type de compte',
  withEmail: 'Avec courriel',
  withoutEmail: 'Sans courriel',
  organisation: 'Organisation',
  employeeCode: 'Code d’employé',
  unavailable: 'Connexion indisponible, réessayez',
  knownPeople: 'Sur cet appareil',
  forget: 'Retirer de la liste',
  waiting_one: '{{name}} a {{count}} action en attente',
  waiting_other: '{{name}} a {{count}} actions en attente',
  waitsForSignal: 'Ce téléphone enverra le tout dès qu’il aura du réseau.',
  waitsForSignIn:
    'Rien n’est perdu. L’envoi se fera quand {{name}} se reconnectera sur ce téléphone.',
  backToShift: 'Retour à mon quart',
  back: 'Retour à la connexion',

  server: 'Serveur : {{serverUrl}}',
  serverTitle: 'Rejoindre votre organisation',
  serverIntro:
    'Entrez l’adresse du serveur inscrite sur votre coupon, ou collez le lien de votre invitation.',
  serverAddress: 'Adresse du serveur',
  noServerThere: 'Ronde ne répond pas à cette adresse. Vérifiez-la, ainsi que votre connexion.',

  forgot: 'Mot de passe oublié?',
  forgotTitle: 'Mot de passe oublié',
  forgotIntro: {
    byEmail: 'Vous recevrez par courriel un lien pour en choisir un nouveau.',
    byEmployeeCode:
      'Vous recevrez un code d’activation par texto, au numéro inscrit à votre compte.',
  },
  sent: { byEmail: 'Consultez vos courriels', byEmployeeCode: 'Consultez vos textos' },
  sentHint: {
    byEmail: 'Si cette adresse a un compte, un lien est en route. Il est valide une heure.',
    byEmployeeCode:
      'Si ce compte a un numéro de téléphone, un code est en route. Il est valide une heure. Si rien n’arrive, demandez-en un à votre administrateur.',
  },
  cannotSend: 'Ce serveur ne peut pas envoyer ces messages',
  askAdmin: 'Demandez un code d’activation à votre administrateur.',

  linkTitle: { invite: 'Bienvenue dans Ronde', reset: 'Choisissez un nouveau mot de passe' },
  linkIntro: {
    invite:
      '{{displayName}}, choisissez un mot de passe pour rejoindre {{organisationName}}. Votre identifiant sera {{email}}.',
    reset: 'Le compte {{email}} sera déconnecté de tous les autres appareils.',
  },
  newLink: 'Recevoir un nouveau lien',
  newPassword: 'Nouveau mot de passe',
  passwordHint: 'Au moins {{count}} caractères.',
  saveAndSignIn: 'Enregistrer et se connecter',
  openApp: 'Ouvrir dans l’application',
  willSignOut: 'La session de {{name}} est ouverte ici. Elle sera fermée.',

  haveCode: 'J’ai un code d’activation',
  activateTitle: 'Activez votre compte',
  activateIntro: 'Les deux codes figurent sur votre coupon ou dans votre texto.',
  activationCode: 'Code d’activation',
  welcome: 'Bienvenue, {{name}}',
  nextTime:
    'La prochaine fois, connectez-vous avec ces renseignements et votre mot de passe. Ce téléphone les garde en mémoire.',
};
