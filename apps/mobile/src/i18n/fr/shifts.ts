import type { shifts as english } from '../en/shifts';

export const shifts: typeof english = {
  home: 'Accueil',
  on: 'En service',
  off: 'Pas en service',
  start: 'Commencer le quart',
  startHint: 'Commencez votre quart en arrivant.',
  since: 'Depuis {{time}}',
  last: 'Dernier quart : {{start}} – {{end}}',
  inRoom: 'Vous êtes au {{room}}',
  end: 'Terminer le quart',
  endQuestion: 'Terminer votre quart?',
  stopsLeft_one: 'Il reste {{count}} arrêt à faire sur votre route.',
  stopsLeft_other: 'Il reste {{count}} arrêts à faire sur votre route.',
  break: 'Pause',
  breakHint: 'Elle se termine d’elle-même, ou à votre prochain scan.',
  breakLeft: 'Encore {{minutes}} min',
  breakEnds: 'En pause jusqu’à {{time}}',
  backToWork: 'Reprendre le travail',
  autoClosed: 'Votre quart a été fermé après 14 heures',
  autoClosedHint:
    'Il a été fermé le {{time}}, et un superviseur vérifiera vos heures. Encore au travail? Commencez un nouveau quart.',
  stillWorking: 'Encore au travail? Commencez un nouveau quart.',
  finished: 'J’ai terminé',
  expiredHint:
    'Vos scans sont conservés. Vous pouvez encore terminer votre quart et appeler à l’aide.',
  signInAgain: 'Se reconnecter',
};
