import type { ImportField, ImportKind } from '@ronde/contract';
import { mapValues } from 'es-toolkit';
import { wordsOf } from './words';

const FILLERS = new Set(['of', 'the', 'de', 'du', 'des', 'd', 'la', 'le', 'l']);
const NUMBER = new Set(['number', 'numero', 'num', 'nbr', 'nr']);

/** Equal for "Room No.", "room_number" and "roomNumber", and for "N° du local" and "No local". */
export function headerKey(header: string): string {
  return wordsOf(header.replace(/\(.*\)/, ''))
    .filter((word) => !FILLERS.has(word))
    .map((word) => (NUMBER.has(word) ? 'no' : word.replace(/number$/, 'no')))
    .join('');
}

const BUILDING =
  'building, building name, bldg, bâtiment, nom du bâtiment, immeuble, édifice, pavillon, bât, facility, facility name, site, site name, property, établissement, building code, building id, building no';
const FLOOR =
  'floor, floor name, floor no, floor level, level, level name, storey, story, flr, lvl, étage, no étage, niveau, floor code';
const ROOM =
  'room no, rm no, room code, space no, door no, no local, no salle, no pièce, no porte, local no, code local';
const MAYBE_ROOM = 'room id, space id, room, rm, local, salle, pièce, space';

/** Each field's usual headers, the surest first. Earlier fields choose first. */
const HEADERS: { [Kind in ImportKind]: Record<ImportField<Kind>, string> } = {
  rooms: {
    building: BUILDING,
    floor: FLOOR,
    roomNumber: `${ROOM}, number, ${MAYBE_ROOM}`,
    name: 'room name, space name, nom du local, nom de la salle, nom de la pièce, name, nom, description, room description, désignation, usage, use, fonction, room, local, salle, pièce, space',
    floorCovering:
      'floor covering, covering, flooring, floor type, flooring type, floor finish, floor material, floor surface, finish, revêtement, revêtement de sol, revêtement de plancher, type de revêtement, couvre-plancher, type de plancher, fini de plancher, type de sol, finition du sol, plancher, sol',
    tagUid:
      'tag uid, sticker uid, nfc uid, uid, nfc, nfc tag, nfc id, tag id, tag, sticker, uid autocollant, autocollant, uid étiquette, étiquette nfc, puce, puce nfc',
    stickerPlace:
      'sticker place, sticker location, tag location, mounted on, emplacement de l’autocollant',
    rolloutStatus: 'rollout, rollout status, déploiement, état du déploiement',
    indoor: 'indoor, indoors, intérieur',
    noSignal: 'no signal, sans signal, sans réseau',
    instructions: 'instructions, cleaning instructions, consignes, directives',
    address: 'address, building address, adresse, adresse du bâtiment',
  },
  staff: {
    displayName:
      'full name, display name, employee name, nom complet, nom de l’employé, nom et prénom, prénom et nom, first name, given name, prénom, name, nom, employee, employé',
    lastName: 'last name, surname, family name, nom de famille, nom',
    email: 'e-mail, e-mail address, mail, courriel, adresse courriel, adresse e-mail',
    phone:
      'mobile, mobile phone, mobile no, cell, cell phone, cellulaire, portable, phone, phone no, téléphone, no téléphone, tél',
    role: 'role',
    employeeCode: 'employee code, code employé, code',
    language: 'language, langue',
  },
  routes: {
    route: 'route, route name, nom de la route, tournée, parcours, circuit, itinéraire, trajet',
    order: 'order, stop, stop no, sequence, ordre, arrêt, no arrêt, rang',
    building: BUILDING,
    floor: FLOOR,
    roomNumber: `${ROOM}, ${MAYBE_ROOM}, number`,
    expectedMinutes:
      'expected minutes, minutes prévues, minutes, min, duration, durée, durée prévue, temps prévu',
    weekdays: 'nights, weekdays, days, nuits, jours',
  },
};

export const HEADER_KEYS = mapValues(HEADERS, (fields) =>
  Object.entries<string>(fields).map(([field, list]) => ({
    field: field as ImportField,
    keys: list.split(', ').map(headerKey),
  })),
);
