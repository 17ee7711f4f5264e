import type { shell as english } from '../en/shell';

export const shell: typeof english = {
  menu: 'Menu principal',
  myShift: 'Mon quart',
  dashboardTab: 'Tableau',
  groups: {
    tonight: 'Cette nuit',
    plan: 'Planification',
    results: 'Résultats',
    setUp: 'Configuration',
    own: 'Mon travail',
  },
  notFound: 'Rien derrière cette porte',
  notFoundHint: 'Le lien est peut-être erroné ou périmé.',
  toStart: 'Aller à mon écran d’accueil',
  crashed: 'Cet écran a rencontré un problème',
  crashedHint: 'Vos scans et votre quart restent enregistrés sur cet appareil.',
};
