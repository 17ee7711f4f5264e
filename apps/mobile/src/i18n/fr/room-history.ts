import type { roomHistory as english } from '../en/room-history';

export const roomHistory: typeof english = {
  search: 'Rechercher un local',
  choose: 'Un local a-t-il été fait?',
  chooseHint: 'Recherchez par numéro ou par nom pour voir chacune de ses nuits, scans à l’appui.',
  noRooms: 'Aucun local pour l’instant',
  noRoomsHint: 'Un administrateur les ajoute sous Bâtiments.',
  nothing: 'Ni prévu ni scanné',
  scannedBy: 'Scanné par',
  assignedTo: 'Personne affectée',
  offRoute: 'Hors des arrêts prévus',
  firstScan: 'Premier scan',
  received: 'Reçu par le serveur',
  timeInRoom: 'Temps dans le local',
  expected: 'Durée prévue',
  wholeShift: 'Voir tout le quart',
  proof: 'Preuve pour cette nuit',
};
