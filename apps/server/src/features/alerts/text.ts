import type { Alert, AlertRoom } from '@ronde/contract';
import { isFloorCode, localTime, type AlertKind, type Language, type Zone } from '@ronde/rules';
import type { NotificationText } from '../notifications/service';

interface Words {
  title: Record<AlertKind, (name: string) => string>;
  drill: (name: string) => NotificationText;
  floor: string;
  lastRoom: (room: string) => string;
  noRoom: string;
  raised: (time: string) => string;
  silentSince: (time: string) => string;
  sensorSilent: string;
  ok: string;
  route: (name: string) => string;
  nextStop: (room: string) => string;
  address: (address: string) => string;
  phone: (number: string) => string;
  acknowledge: (url: string) => string;
}

const words: Record<Language, Words> = {
  en: {
    title: {
      sos: (name) => `SOS from ${name}`,
      inactivity: (name) => `${name} is not responding`,
      no_contact: (name) => `No contact with ${name}`,
      late_start: (name) => `${name} has not started`,
      missed_stop: (name) => `${name} is late for a stop`,
      route_overrun: (name) => `${name} is past the route’s expected time`,
    },
    drill: (name) => ({
      title: 'DRILL: test alert',
      body: `${name} is testing the alerts. Nobody is in danger. Acknowledge it as you would a real one.`,
    }),
    floor: 'floor',
    lastRoom: (room) => `Last room: ${room}.`,
    noRoom: 'Room unknown.',
    raised: (time) => `Raised at ${time}.`,
    silentSince: (time) => `Last contact at ${time}.`,
    sensorSilent: 'The motion sensor was silent.',
    ok: 'They have since said that they are OK.',
    route: (name) => `Route: ${name}`,
    nextStop: (room) => `Next stop: ${room}`,
    address: (address) => `Address: ${address}`,
    phone: (number) => `Phone: ${number}`,
    acknowledge: (url) => `Acknowledge: ${url}`,
  },
  fr: {
    title: {
      sos: (name) => `SOS : ${name}`,
      inactivity: (name) => `${name} ne répond pas`,
      no_contact: (name) => `Aucun contact avec ${name}`,
      late_start: (name) => `${name} n’a pas commencé son quart`,
      missed_stop: (name) => `${name} est en retard à un arrêt`,
      route_overrun: (name) => `${name} dépasse la durée prévue de sa route`,
    },
    drill: (name) => ({
      title: 'EXERCICE : alerte de test',
      body: `${name} teste les alertes. Personne n’est en danger. Prenez cet exercice en charge comme une vraie alerte.`,
    }),
    floor: 'étage',
    lastRoom: (room) => `Dernier local : ${room}.`,
    noRoom: 'Local inconnu.',
    raised: (time) => `Alerte déclenchée à ${time}.`,
    silentSince: (time) => `Dernier contact à ${time}.`,
    sensorSilent: 'Le capteur de mouvement ne répondait pas.',
    ok: 'La personne a depuis indiqué que tout va bien.',
    route: (name) => `Route : ${name}`,
    nextStop: (room) => `Prochain arrêt : ${room}`,
    address: (address) => `Adresse : ${address}`,
    phone: (number) => `Téléphone : ${number}`,
    acknowledge: (url) => `Prendre en charge : ${url}`,
  },
};

export interface AlertText extends NotificationText {
  /** All that it takes to go and help without opening the app, for e-mail and SMS. */
  full: string;
}

function join(parts: (string | false | null | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

function placeOf({ roomNumber, name, floor, buildingName }: AlertRoom, say: Words): string {
  const storey = isFloorCode(floor) ? `${say.floor} ${floor}` : floor;
  return [join([roomNumber, name], ' '), storey, buildingName].join(', ');
}

function summarise(alert: Alert, say: Words, zone: Zone): NotificationText {
  if (alert.drill) return say.drill(alert.userName);
  const title = say.title[alert.kind](alert.userName);
  if (alert.routeName) return { title, body: say.route(alert.routeName) };

  const { lastRoom, lastRoomAt, silentSince } = alert;
  const time = (at: string): string => localTime(zone, Date.parse(at));
  const sentences = [
    lastRoom
      ? say.lastRoom(join([placeOf(lastRoom, say), lastRoomAt && `(${time(lastRoomAt)})`], ' '))
      : say.noRoom,
    silentSince ? say.silentSince(time(silentSince)) : say.raised(time(alert.raisedAt)),
    alert.sensorSilent && say.sensorSilent,
    alert.okAt && say.ok,
  ];
  return { title, body: join(sentences, ' ') };
}

export function alertText(alert: Alert, language: Language, zone: Zone, url: string): AlertText {
  const say = words[language];
  const { title, body } = summarise(alert, say, zone);
  const address = (alert.lastRoom ?? alert.nextRoom)?.address;
  const lines = [
    title,
    body,
    alert.nextRoom && say.nextStop(placeOf(alert.nextRoom, say)),
    address && say.address(address),
    alert.userPhone && say.phone(alert.userPhone),
    say.acknowledge(url),
  ];
  return { title, body, full: join(lines, '\n') };
}
