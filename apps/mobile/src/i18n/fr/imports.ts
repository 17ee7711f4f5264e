import { TERMS } from '@ronde/contract';
import type { imports as english } from '../en/imports';

export const imports: typeof english = {
  title: 'Importer, exporter',
  intro:
    'Importez un fichier Excel ou CSV tel quel : vous verrez chaque changement avant de l’enregistrer. Un fichier exporté peut être modifié puis réimporté, ou servir de modèle.',
  kind: TERMS.fr.importKind,
  subject: { rooms: 'Local', staff: 'Personne', routes: 'Route' },
  about: {
    rooms:
      'Une ligne par local, avec son bâtiment, son étage et son numéro. Une colonne d’UID enregistre aussi les autocollants.',
    staff:
      'Une ligne par personne. Le nom suffit; les personnes qui ont un courriel sont invitées.',
    routes:
      'Une ligne par arrêt, avec sa route, son local et ses minutes. Importez d’abord les locaux.',
  },
  start: {
    rooms: 'Importer des locaux',
    staff: 'Importer le personnel',
    routes: 'Importer des routes',
  },
  export: { xlsx: 'Exporter (Excel)', csv: 'Exporter (CSV)' },

  unreadable: 'Impossible de lire ce fichier',
  sheet: 'Feuille',
  encoding: 'Encodage du texte',
  encodingHint: 'Avec le bon encodage, les accents s’affichent correctement.',
  encodings: {
    'UTF-8': 'La plupart des logiciels, et « CSV UTF-8 » dans Excel',
    'Windows-1252': '« CSV » dans Excel pour Windows',
    'UTF-16': '« Texte Unicode » dans Excel',
    Macintosh: '« CSV (Macintosh) » dans Excel',
  },
  newRooms: 'État des nouveaux locaux',
  starting: {
    planned: 'Activez-les étage par étage, à mesure que les autocollants sont posés.',
    active: 'Leurs arrêts comptent tout de suite dans la conformité.',
  },
  countryCode: 'Indicatif du pays',
  countryCodeHint: 'Ajouté aux numéros de téléphone qui n’en ont pas.',
  columns: 'Colonnes',
  columnsHint: 'Ce que contient chaque colonne du fichier. Ce qui n’y figure pas reste inchangé.',
  notInFile: 'Absent du fichier',
  field: {
    ...TERMS.fr.column,
    address: 'Adresse du bâtiment',
    displayName: 'Nom complet ou prénom',
    lastName: 'Nom de famille',
  },
  shared: {
    building: 'Bâtiment de toutes les lignes',
    floor: 'Étage de toutes les lignes',
    route: 'Route de toutes les lignes',
    expectedMinutes: 'Minutes de chaque nouvel arrêt',
  },
  buildingHint: 'Si aucun de vos bâtiments ne porte ce nom, il sera créé.',

  preview: 'Voir l’aperçu',
  notSavedYet: 'Ceci est un aperçu. Rien n’est encore enregistré.',
  willInvite: 'Chaque nouvelle personne qui a un courriel recevra une invitation.',
  nothingToDo: 'Ce fichier n’ajoute et ne modifie rien.',
  noRows: 'Aucune ligne sous l’en-tête',
  noRowsHint: 'Revenez en arrière pour vérifier la feuille, ou choisissez un autre fichier.',
  show: 'Lignes à afficher',
  outcome: {
    created_one: '{{number}} ajout',
    created_other: '{{number}} ajouts',
    updated_one: '{{number}} modification',
    updated_other: '{{number}} modifications',
    unchanged_one: '{{number}} sans changement',
    unchanged_other: '{{number}} sans changement',
    skipped_one: '{{number}} ligne ignorée',
    skipped_other: '{{number}} lignes ignorées',
  },
  row: 'Ligne',
  rowNumber: 'Ligne {{row}}',
  confirm: 'Confirmer l’importation',
  importing: 'Importation en cours…',
  finished: 'Importation terminée',
  next: {
    rooms: 'Enregistrez maintenant un autocollant dans chaque local qui n’en a pas.',
    planned:
      'Enregistrez maintenant les autocollants, puis activez les locaux. Un local prévu ne compte pas encore.',
    staff: 'Imprimez maintenant les coupons des personnes sans courriel.',
    routes: 'Affectez maintenant chaque nouvelle route, dans l’horaire.',
  },
  failedHint:
    'Une importation est enregistrée en entier ou pas du tout : vous pouvez réessayer sans risque.',
  see: { rooms: 'Voir les bâtiments', staff: 'Voir les employés', routes: 'Voir les routes' },
};
