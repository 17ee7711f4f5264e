/*
 * - An alert is on disk before its first attempt, and keeps its session open until it is sent.
 * - It waits behind nothing, not even another alert, and the outbox waits for it.
 * - Posting it again is harmless and answers how it stands, so one call sends, retries and follows.
 */
import { toInstant, type AlertInput } from '@ronde/contract';
import { MINUTE, SECOND } from '@ronde/rules';
import { createStore } from 'zustand/vanilla';
import type { AccountCore } from '../account/core';
import type { Night } from '../night/night';
import type { NetworkSignal } from '../ports';
import { switchFor } from '../support/holds';
import type { Readable } from '../support/store';
import {
  awaitsHelp,
  isUnsent,
  loadAlerts,
  saveAlerts,
  withAnswer,
  type OwnAlert,
} from './own-alert';

const RETRY_INTERVAL = 30 * SECOND;
const FOLLOW_INTERVAL = 5 * SECOND;
/** After this long without an answer, the battery matters more than a few seconds. */
const FOLLOW_CLOSELY_FOR = 5 * MINUTE;
const OFFER_CALL_AFTER = 3 * MINUTE;

export interface AlertsState {
  /** Oldest first. One leaves once the server knows that its owner is OK, or when dismissed. */
  alerts: OwnAlert[];
  /** Time to show "Call emergency services". */
  offerCall: boolean;
}

export interface AlertSender {
  state: Readable<AlertsState>;
  raise: (type: AlertInput['type'], sensorSilent?: boolean) => void;
  /** "I'm OK now", for all of them. */
  sayOk: () => void;
  dismissResolved: () => void;
}

export function createAlertSender(
  core: AccountCore,
  night: Night,
  network: NetworkSignal,
): AlertSender {
  const { api, scope, storage, time } = core;
  const state = createStore<AlertsState>(() => ({ alerts: [], offerCall: false }));
  const attempts = new Map<AlertInput, Promise<void>>();
  const keepSession = switchFor(core.holdSession);
  let alerts = loadAlerts(storage);
  const unresolved = (): OwnAlert[] => alerts.filter(({ stage }) => stage !== 'resolved');

  function publish(): void {
    const { expired } = core.state.getState();
    const offerCall = alerts.some((alert) => awaitsHelp(alert) && (alert.overdue || expired));
    state.setState({ alerts, offerCall });
    keepSession(alerts.some(isUnsent));
  }

  function save(changed: OwnAlert[]): void {
    if (scope.closed) return;
    alerts = changed;
    saveAlerts(storage, alerts);
    publish();
  }

  function change(id: string, edit: (alert: OwnAlert) => OwnAlert | []): void {
    save(alerts.flatMap((alert) => (alert.body.id === id ? edit(alert) : alert)));
  }

  function send({ body }: OwnAlert): Promise<void> {
    const attempt =
      attempts.get(body) ??
      api
        .raiseAlert({ body })
        .then((answer) => change(body.id, (alert) => (body.okAt ? [] : withAnswer(alert, answer))))
        // Whatever went wrong, the alert stays and is tried again.
        .catch(() => undefined)
        .finally(() => attempts.delete(body));
    attempts.set(body, attempt);
    return attempt;
  }

  function sendUnsent(): Promise<unknown> | undefined {
    const unsent = alerts.filter(isUnsent);
    return unsent.length > 0 ? Promise.all(unsent.map(send)) : undefined;
  }

  /** `waited` adds up timers, so that no change of clock can hold back the emergency call. */
  function pursue(id: string, waited = 0): void {
    const alert = alerts.find(({ body }) => body.id === id);
    if (!alert || (alert.stage === 'resolved' && !isUnsent(alert))) return;
    const age = Math.max(waited, time.now() - alert.raisedAt);
    if (!alert.overdue && age >= OFFER_CALL_AFTER) change(id, () => ({ ...alert, overdue: true }));
    const isFresh = alert.stage === 'open' && age < FOLLOW_CLOSELY_FOR;
    if (isFresh || waited % RETRY_INTERVAL === 0) void send(alert);
    scope.after(FOLLOW_INTERVAL, () => pursue(id, waited + FOLLOW_INTERVAL));
  }

  publish();
  for (const { body } of alerts) pursue(body.id);
  core.outbox.giveWayTo(sendUnsent);
  scope.onClose(network.subscribe((connected) => connected && void sendUnsent()));
  core.state.subscribe(({ online, expired }, before) => {
    if (online && !before.online) void sendUnsent();
    if (expired !== before.expired) publish();
  });

  return {
    state,
    raise(type, sensorSilent) {
      // A frightened person presses more than once.
      const pressed = alerts.find((alert) => alert.body.type === 'sos' && awaitsHelp(alert));
      if (pressed && type === 'sos') return void send(pressed);

      const { id, at, clockOffsetMs } = core.stamp();
      const scan = night.state.getState().activeShift?.lastScan;
      const room = scan && {
        lastRoomId: scan.roomId,
        lastRoomAt: toInstant(Date.parse(at) - (time.factTime() - scan.at)),
      };
      const body = { id, type, raisedAt: at, clockOffsetMs, sensorSilent, ...room };
      save([
        ...unresolved(),
        { body, raisedAt: time.now(), stage: 'unsent', handledBy: null, overdue: false },
      ]);
      pursue(id);
    },
    sayOk() {
      save(
        unresolved().map(({ body, ...alert }) => {
          const okAt = body.okAt ?? toInstant(time.now() - (body.clockOffsetMs ?? 0));
          return { ...alert, body: { ...body, okAt } };
        }),
      );
      void sendUnsent();
    },
    dismissResolved: () => save(unresolved()),
  };
}
