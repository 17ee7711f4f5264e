import type { safety as english } from '../en/safety';

export const safety: typeof english = {
  title: 'Sécurité',
  sos: 'SOS',
  sosHint: 'Alerte vos superviseurs immédiatement',
  service: {
    title: 'Ronde veille sur vous',
    body: 'Ronde reste active pendant votre quart, puis jusqu’à ce que tout soit envoyé.',
  },
  prompt: {
    countdown:
      'Ouvrez Ronde et touchez « Je vais bien », sinon votre superviseur sera alerté d’ici une minute.',
    alerted:
      'Ronde demande de l’aide. Si vous n’en avez pas besoin, ouvrez Ronde pour le signaler.',
    stopped: 'Ronde s’est arrêtée et ne veille plus sur vous. Ouvrez-la maintenant.',
  },
  countdown: {
    title: 'Est-ce que ça va?',
    still: 'Votre téléphone n’a pas bougé depuis un moment.',
    sensorSilent: 'Le capteur de mouvement ne répond pas : Ronde ne sait pas si vous bougez.',
    seconds_one: 'seconde avant que votre superviseur soit alerté',
    seconds_other: 'secondes avant que votre superviseur soit alerté',
    ok: 'Je vais bien',
  },
  alert: {
    type: { sos: 'Alerte SOS', inactivity: 'Alerte d’inactivité' },
    raisedAt: 'Déclenchée à {{time}}',
    stage: {
      unsent: 'Non envoyée',
      open: 'Envoyée',
      acknowledged: 'Prise en charge par {{name}}',
      resolved: 'Alerte résolue',
      ok: 'Vous avez indiqué que ça va',
    },
    explanation: {
      unsent:
        'Personne n’est encore au courant. Ronde réessaie toutes les 30 secondes. Cherchez du réseau si vous le pouvez.',
      open: 'En attente de la réponse d’un superviseur.',
      acknowledged: 'On sait que vous avez besoin d’aide. Gardez votre téléphone près de vous.',
      resolved:
        '{{name}} l’a prise en charge. Touchez SOS de nouveau s’il vous faut encore de l’aide.',
      ok: 'Votre superviseur sera avisé dès le retour du réseau.',
    },
    expired: 'Votre session est terminée : cette alerte ne partira qu’à votre prochaine connexion.',
    lastRoom: 'Dernier local scanné',
    call: 'Appeler les secours',
    noDialler: 'Cet appareil ne peut pas téléphoner. Composez le {{number}} sur un téléphone.',
    okNow: 'Je vais bien maintenant',
    hold: 'Appuyez sans relâcher',
    keepHolding: 'Appuyez jusqu’à ce que la barre soit pleine',
    hide: 'Retour à l’application',
    show: 'Voir',
  },
  protection: {
    moving: 'En mouvement',
    still: 'Immobile',
    not_monitored: 'Sans surveillance',
    paused: 'Veille suspendue',
    watching: 'Ronde sonne après {{duration}} sans mouvement.',
    asksAt: 'Ronde sonnera à {{time}} si vous ne bougez pas.',
    alerted: 'La veille reprend dès que vous bougez.',
    onBreak: 'Elle reprend à {{time}}, à la fin de votre pause.',
    silent:
      'Le capteur de mouvement ne répond pas. Scannez ou touchez l’écran au moins toutes les {{duration}}.',
    moduleOff:
      'Votre organisation n’utilise pas l’alerte d’inactivité. Le SOS fonctionne toujours.',
    elsewhere: 'Vous faites ce quart avec un autre appareil.',
    unheardOf: 'Personne ne sait encore que vous êtes ici : cherchez du réseau',
  },
  access: {
    restricted: 'La veille peut s’arrêter quand l’écran se verrouille',
    android: 'Laissez Ronde fonctionner en arrière-plan sans restriction de pile.',
    ios: 'C’est l’accès à la position qui garde Ronde en marche. Votre position n’est jamais enregistrée.',
    allow: 'Autoriser',
    impossible: 'Un navigateur ne veille que si la page est visible.',
  },
  pocketTest: {
    title: 'Test du téléphone en poche',
    summary: 'Vérifier que la veille fonctionne avec l’écran verrouillé',
    instructions:
      'Lancez le test, verrouillez l’écran et mettez le téléphone dans votre poche. L’alarme sonne brièvement après 2 minutes. Personne n’est alerté.',
    start: 'Lancer le test',
    again: 'Refaire le test',
    running: 'Verrouillez l’écran maintenant',
    left: 'Il reste {{count}} s',
    verdict: {
      passed: 'La veille a continué',
      interrupted: 'La veille s’est arrêtée',
      silent: 'Aucun capteur de mouvement n’a répondu',
      not_locked: 'L’écran n’est pas resté verrouillé assez longtemps',
    },
    advice: {
      passed: 'Si vous n’avez pas entendu l’alarme, montez le volume multimédia.',
      interrupted:
        'Désactivez l’économiseur de pile pour Ronde et refaites le test. S’il échoue encore, avisez votre superviseur.',
      silent:
        'Cet appareil ne peut pas savoir si vous bougez. Utilisez l’application Ronde sur un téléphone.',
      not_locked: 'Refaites le test et laissez l’écran verrouillé jusqu’à l’alarme.',
    },
    samples: 'Lectures du capteur',
    longestGap: 'Plus longue interruption',
    seconds: '{{count}} s',
  },
};
