import type { SignedIn } from '@ronde/contract';
import { createStore } from 'zustand/vanilla';
import type { Session } from './account/core';
import { createAccount, type Account } from './account/create-account';
import { createApi, type Api } from './api/create-api';
import { createPeople, type KnownPerson } from './people';
import type { ClientServices } from './ports';
import { startPocketTest, type PocketReport } from './safety/pocket-test';
import { createHolds, type Holds } from './support/holds';
import { keptShelf } from './support/shelf';
import type { Readable } from './support/store';
import { createTime, type Time } from './time';

export interface ClientState {
  serverUrl: string | null;
  /** The person who is signed in. */
  account: Account | null;
  /** Everyone who has used this phone, latest first. Kept current while nobody is signed in. */
  people: KnownPerson[];
  /** The problem code that signed the last person out, unless they chose to go. */
  signedOutBecause: string | null;
}

export interface Client {
  state: Readable<ClientState>;
  time: Time;
  /** Held while the app must go on running with the screen locked. */
  awake: Holds;
  /** Answers with the way to cancel. */
  startPocketTest: (onDone: (report: PocketReport) => void) => () => void;
  setServerUrl: (serverUrl: string) => void;
  /** The API with no session. */
  publicApi: () => Api;
  /** Takes the session from any call that opens one: sign-in, invite, reset or activation. */
  signIn: (open: (api: Api) => Promise<SignedIn>) => Promise<Account>;
  signOut: () => void;
  /** Removes someone from this phone, unless they are signed in or have actions pending. */
  forget: (userId: string) => void;
  setForeground: (inHand: boolean) => void;
  /** Stops all work and ends no session, as when the app is shut. */
  close: () => void;
}

/** Starts from what the phone has stored, and needs no network to do so. */
export async function createClient(services: ClientServices): Promise<Client> {
  const shelf = keptShelf(services.storage, 'phone');
  const time = createTime(services.clock, shelf);
  const people = createPeople(services, shelf);
  const foreground = createStore(() => true);
  const phone = { services, time, foreground, awake: createHolds() };
  let stopVouching = time.holdAwake();
  /** By person: the one who is signed in, and those whose sessions are still sending. */
  const accounts = new Map<string, Account>();
  const state = createStore<ClientState>(() => ({
    serverUrl: shelf.read<string>('server') ?? services.defaultServerUrl,
    account: null,
    people: [],
    signedOutBecause: null,
  }));

  function publish(changes?: Partial<ClientState>): void {
    const known = people.list().map((one) => ({ ...one, sending: accounts.has(one.user.id) }));
    state.setState({ ...changes, people: known });
  }

  function signOut(signedOutBecause: string | null): void {
    const { account } = state.getState();
    // In a browser, another tab may have signed someone else in meanwhile.
    if (shelf.read<string>('signed-in') === account?.userId) shelf.remove('signed-in');
    publish({ account: null, signedOutBecause });
    account?.leave();
  }

  /** A session that runs out mid-shift keeps its screens, for End shift and the emergency call. */
  function review(account: Account): void {
    const current = state.getState().account;
    if (current === null) publish();
    if (current !== account) return;
    const { expired, rejection } = account.state.getState();
    const reason = rejection ?? 'unauthenticated';
    const atRisk =
      account.night.state.getState().activeShift ?? account.safety.alerts.getState().offerCall;
    const stays = reason === 'unauthenticated' && atRisk;
    if (expired && !stays) signOut(reason);
  }

  function openAccount(session: Session): Account {
    const account = createAccount(phone, session);
    const { userId, serverUrl, scope } = account;
    accounts.set(userId, account);
    scope.onClose(account.night.state.subscribe(() => review(account)));
    scope.onClose(
      account.state.subscribe(({ user, organisation, sessionExpiresAt, snapshot }, before) => {
        if (snapshot !== before.snapshot)
          people.update({ user, organisation, sessionExpiresAt, serverUrl });
        review(account);
      }),
    );
    scope.onClose(() => {
      if (accounts.get(userId) !== account) return;
      accounts.delete(userId);
      void people.setToken(userId, null);
      publish();
    });
    return account;
  }

  /** Stops an account's work and leaves its token where it is. */
  function stop(account: Account): void {
    accounts.delete(account.userId);
    account.scope.close();
  }

  /** Two accounts must never work on one outbox, so a person's new session replaces their last. */
  function replaceSession(userId: string): void {
    const earlier = accounts.get(userId);
    if (!earlier) return;
    stop(earlier);
    // If this is lost, the session runs out by itself, and nobody holds its token.
    earlier.api.logout().catch(() => undefined);
  }

  function apiAt(serverUrl: string): Api {
    return createApi({
      serverUrl,
      fetch: services.fetch,
      watch() {
        const askedAt = time.now();
        return { answered: (serverTime) => time.learn(serverTime, askedAt) };
      },
    });
  }

  for (const { serverUrl, user, organisation, sessionExpiresAt } of people.list()) {
    const token = await people.tokenOf(user.id);
    if (!token) continue;
    const account = openAccount({ serverUrl, token, me: { user, organisation, sessionExpiresAt } });
    if (user.id === shelf.read<string>('signed-in')) state.setState({ account });
    else account.leave();
    review(account);
  }
  publish();

  return {
    state,
    time,
    awake: phone.awake,
    startPocketTest: (onDone) => startPocketTest(phone, onDone),
    setServerUrl(serverUrl) {
      shelf.tryWrite('server', serverUrl);
      state.setState({ serverUrl });
    },
    publicApi: () => apiAt(state.getState().serverUrl ?? ''),
    async signIn(open) {
      const serverUrl = state.getState().serverUrl ?? '';
      const { token, ...me } = await open(apiAt(serverUrl));
      replaceSession(me.user.id);
      await people.setToken(me.user.id, token);
      people.add({ ...me, serverUrl });
      shelf.remove('signed-in');
      shelf.tryWrite('signed-in', me.user.id);
      const previous = state.getState().account;
      const account = openAccount({ serverUrl, token, me });
      publish({ account, signedOutBecause: null });
      previous?.leave();
      return account;
    },
    signOut: () => signOut(null),
    forget(userId) {
      const person = people.list().find(({ user }) => user.id === userId);
      if (person?.pending !== 0 || state.getState().account?.userId === userId) return;
      accounts.get(userId)?.scope.close();
      people.remove(userId);
      publish();
    },
    setForeground(inHand) {
      if (inHand === foreground.getState()) return;
      if (inHand) stopVouching = time.holdAwake();
      else stopVouching();
      foreground.setState(inHand);
    },
    close: () => accounts.forEach(stop),
  };
}
