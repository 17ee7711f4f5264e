import { awaitsHelp, switchFor, type Account, type Client } from '@ronde/client';
import { AUTO_CLOSE_AFTER, MINUTE, SECOND, type Language } from '@ronde/rules';
import type { TFunction } from 'i18next';
import { AppState } from 'react-native';
import { createI18n } from '../../i18n';
import type { LocalNotification } from '../../ports/notifications';
import type { Services } from '../../ports/services';

const PROMPT_ID = 'are-you-ok';
const ALERTED_ID = 'alert-raised';
const AUTO_CLOSE_ID = 'auto-close';

/** A running app gets this long to withdraw the prompt that stands in for it. */
const PROMPT_MARGIN = 10 * SECOND;

const RING_EVERY = 5 * SECOND;

interface Parts {
  client: Client;
  services: Services;
  translator: () => TFunction;
}

/** Runs a device's calls one after another. One that fails holds up none of the rest. */
function createQueue(): (task: () => Promise<void>) => void {
  let last = Promise.resolve();
  return (task) => {
    last = last.then(task).catch((error) => console.warn('A safety service failed.', error));
  };
}

function stayAwakeWhenNeeded({ client, services: { background }, translator }: Parts): void {
  const inTurn = createQueue();
  const vouchForClock = switchFor(() => client.time.holdAwake());
  let surelyRunning = false;

  async function reconcile(): Promise<void> {
    if (!client.awake.state.getState()) {
      surelyRunning = false;
      vouchForClock(false);
      await background.stop();
    } else if (!surelyRunning) {
      const t = translator();
      // The system may undo a start made from the background, so that one is made again in front.
      const inFront = AppState.currentState === 'active';
      const notice = { title: t('safety.service.title'), body: t('safety.service.body') };
      const running = await background.start(notice);
      surelyRunning = running && inFront;
      vouchForClock(running);
    }
  }

  inTurn(reconcile);
  client.awake.state.subscribe(() => inTurn(reconcile));
  AppState.addEventListener('change', (state) => state === 'active' && inTurn(reconcile));
}

function askAloud({ services, translator }: Parts, { safety, scope, time }: Account): void {
  const { alarm, notifications } = services;
  const inTurn = createQueue();
  const setSounding = switchFor(alarm.start);
  let planned: number | 'now' | null | undefined;

  function prompt(body: 'countdown' | 'stopped'): LocalNotification & { id: string } {
    const t = translator();
    const title = t('safety.countdown.title');
    return { id: PROMPT_ID, title, body: t(`safety.prompt.${body}`), volume: 'loud' };
  }

  // The alarm plays at the media volume, which may be nil. A notification has a volume of its own.
  function ring(): void {
    if (AppState.currentState === 'active') return;
    inTurn(() => notifications.show(prompt('countdown')));
  }
  const keepRinging = switchFor(() => {
    ring();
    return scope.every(RING_EVERY, ring);
  });

  function follow(): void {
    const { askAt, alertAt } = scope.closed ? {} : safety.monitor.getState();
    setSounding(alertAt != null);
    // Whole minutes, so that a walk moves it once a minute and not at every step.
    const backupAt = askAt ? Math.ceil((askAt + PROMPT_MARGIN) / MINUTE) * MINUTE : null;
    const plan = alertAt ? 'now' : backupAt;
    if (plan === planned) return;
    planned = plan;
    inTurn(async () => {
      await notifications.cancel(PROMPT_ID);
      if (typeof plan === 'number')
        await notifications.schedule(prompt('stopped'), plan - time.now());
    });
    keepRinging(plan === 'now');
  }

  follow();
  safety.monitor.subscribe(follow);
  scope.onClose(follow);
}

/** Someone who comes back to a phone that they left lying must learn that help is being called. */
function tellOfAlert({ services, translator }: Parts, { safety, scope }: Account): void {
  const { notifications } = services;
  const inTurn = createQueue();
  const setShown = switchFor(() => {
    const t = translator();
    const text = { title: t('safety.alert.type.inactivity'), body: t('safety.prompt.alerted') };
    if (AppState.currentState !== 'active')
      inTurn(() => notifications.show({ id: ALERTED_ID, volume: 'loud', ...text }));
    return () => inTurn(() => notifications.cancel(ALERTED_ID));
  });

  function follow(): void {
    const alerts = scope.closed ? [] : safety.alerts.getState().alerts;
    setShown(alerts.some((alert) => alert.body.type === 'inactivity' && awaitsHelp(alert)));
  }

  follow();
  safety.alerts.subscribe(follow);
  scope.onClose(follow);
}

/** The watch ends with the shift, so word of that must come even if the system has ended the app. */
function tellOfAutoClose({ services, translator }: Parts, { night, scope, time }: Account): void {
  const { notifications } = services;
  const inTurn = createQueue();
  let planned: number | null = null;

  function follow(): void {
    const shift = scope.closed ? null : night.state.getState().activeShift;
    const closesAt = shift && shift.startAt + AUTO_CLOSE_AFTER;
    if (closesAt === planned) return;
    const hasCome = planned !== null && planned <= time.factTime();
    planned = closesAt;
    if (closesAt !== null) {
      const t = translator();
      const text = { title: t('shifts.autoClosed'), body: t('shifts.stillWorking') };
      const notice = { id: AUTO_CLOSE_ID, volume: 'normal', ...text } as const;
      inTurn(() => notifications.schedule(notice, closesAt - time.factTime()));
    } else if (!hasCome) inTurn(() => notifications.cancel(AUTO_CLOSE_ID));
  }

  follow();
  night.state.subscribe(follow);
  scope.onClose(follow);
}

/** Works the background service, the alarm and its notifications. It needs no screen. */
export function attendDevices(client: Client, services: Services, language: () => Language): void {
  const i18n = createI18n('en');
  const translator = (): TFunction => i18n.getFixedT(language());
  const parts = { client, services, translator };
  stayAwakeWhenNeeded(parts);

  function attend(account: Account): void {
    askAloud(parts, account);
    tellOfAlert(parts, account);
    tellOfAutoClose(parts, account);
  }
  const { account: first } = client.state.getState();
  if (first) attend(first);
  client.state.subscribe(({ account }, before) => {
    if (account && account !== before.account) attend(account);
  });
}
