import type { scans as english } from '../en/scans';

export const scans: typeof english = {
  title: 'Scanner',
  armed: 'Prêt à scanner',
  prompt: 'Approchez le téléphone de l’autocollant',
  promptHint: 'Une fois en entrant, une fois en sortant.',
  readSticker: 'Scanner un autocollant',
  card: 'Fiche du local',
  choices: 'Ce que ce scan enregistre',
  kind: {
    arrive: 'Arrivée',
    done: 'Terminé',
  },
  saved: {
    arrive: 'Arrivée à {{time}}',
    done: 'Terminé à {{time}}',
  },
  duplicate: 'Déjà scanné il y a un instant',
  notInService: 'Enregistré, mais ce local est hors service',
  manual: 'Scan manuel',
  noShiftHint: 'Les scans ne sont enregistrés que pendant un quart.',
  unknownHint: 'Pour noter votre passage, touchez « Autocollant absent ».',
  unknownOfflineHint:
    'Il est peut-être nouveau, et le téléphone est hors ligne. Pour noter votre passage, touchez « Autocollant absent ».',
  unreadableHint: 'Tenez le téléphone immobile contre l’autocollant pendant une seconde.',
  notSaved: 'Ce scan n’a pas été enregistré',
  nfcOff: 'Le NFC est désactivé',
  nfcOffHint: 'Activez-le dans les réglages du téléphone, ou choisissez le local à la main.',
  nfcMissing: 'Le NFC n’est pas disponible ici',
  nfcMissingHint: 'Vérifiez les réglages de cet appareil, ou choisissez le local à la main.',
  openSettings: 'Ouvrir les réglages',
  pick: 'Choisir un local',
  stickerMissing: 'Autocollant absent',
  thisRoom: 'Ce local',
  whichRoom: 'Quel local?',
  pickHint: {
    noNfc: 'Votre passage sera noté comme scan manuel.',
    stickerMissing: 'Sans autocollant, votre passage sera noté comme scan manuel.',
    cantClean: 'Celui que vous ne pouvez pas nettoyer.',
    problem: 'Celui où se trouve le problème.',
  },
  noRooms: 'Ce téléphone n’a encore aucun local. Trouvez du réseau, ou parlez à votre superviseur.',
};
