import type { proof as english } from '../en/proof';

export const proof: typeof english = {
  language: 'Langue du client',
  compliance: 'Arrêts scannés',
  verified: 'Par autocollant',
  pdf: 'Télécharger le PDF',
  xlsx: 'Télécharger pour Excel',
  empty: 'Aucun arrêt prévu pour cette période',
  emptyHint: 'Choisissez des dates où une route passait par ce bâtiment.',
  noBuildings: 'Aucun bâtiment pour l’instant',
  noBuildingsHint: 'Dès qu’une route a été faite dans un bâtiment, sa preuve de service est ici.',
  contents: 'Dans le document',
  shown: 'Le client voit',
  shownHint:
    'La conformité, chaque nuit, chaque local par étage, les arrêts manqués et leurs motifs, et la solidité des preuves.',
  hidden: 'Le client ne voit jamais',
  hiddenHint: 'Les noms du personnel, les heures travaillées, les alertes ni les notes.',
};
