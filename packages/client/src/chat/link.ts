/*
 * The chat socket, as a state machine. Each phase owns its timers and its socket, and they end
 * with it, so nothing from an earlier attempt can act on a later one.
 *
 *   idle ──wanted──▶ dialling ──ready──▶ live
 *                      ▲   │               │
 *                pause │   └──▶ waiting ◀──┘ closed, silent or offline
 *                      └───────────┘
 */
import {
  CHAT_SOCKET_PATH,
  parseFrame,
  serverFrame,
  type ClientFrame,
  type ServerFrame,
} from '@ronde/contract';
import { SECOND } from '@ronde/rules';
import { createStore } from 'zustand/vanilla';
import type { AccountCore } from '../account/core';
import type { OpenSocket } from '../ports';
import { backoff } from '../support/retry';
import type { Readable } from '../support/store';

const PING_INTERVAL = 25 * SECOND;
const ANSWER_TIMEOUT = 10 * SECOND;

export interface LinkState {
  phase: 'idle' | 'dialling' | 'live' | 'waiting';
  /** Since it was last live. Any means "Reconnecting". */
  failures: number;
}

type Input = 'wanted' | 'unwanted' | 'ready' | 'lost' | 'retry';

export interface Link {
  state: Readable<LinkState>;
  tell: (input: Input) => void;
}

function transition({ phase, failures }: LinkState, input: Input): LinkState | null {
  switch (input) {
    case 'wanted':
      return phase === 'idle' ? { phase: 'dialling', failures: 0 } : null;
    case 'unwanted':
      return phase === 'idle' ? null : { phase: 'idle', failures: 0 };
    case 'ready':
      return phase === 'dialling' ? { phase: 'live', failures: 0 } : null;
    case 'lost':
      return phase === 'dialling' || phase === 'live'
        ? { phase: 'waiting', failures: failures + 1 }
        : null;
    case 'retry':
      return phase === 'waiting' ? { phase: 'dialling', failures } : null;
  }
}

export function createLink(
  { connection, scope }: AccountCore,
  openSocket: OpenSocket,
  onFrame: (frame: ServerFrame) => void,
): Link {
  const state = createStore<LinkState>(() => ({ phase: 'idle', failures: 0 }));
  const url = connection.serverUrl.replace(/^http/, 'ws') + CHAT_SOCKET_PATH;
  let leavePhase: (() => void) | undefined;

  function dial(): () => void {
    const lose = (): void => tell('lost');
    const send = (frame: ClientFrame): void => socket.send(JSON.stringify(frame));
    let cancelTimer = scope.after(ANSWER_TIMEOUT, lose);

    // A socket whose network has gone says nothing, so a silence is tested with a ping.
    function ping(): void {
      cancelTimer = scope.after(ANSWER_TIMEOUT, lose);
      send({ type: 'ping' });
    }

    const socket = openSocket(url, {
      onOpen: () => send({ token: connection.token ?? '' }),
      onClose: lose,
      onText(json) {
        cancelTimer();
        cancelTimer = scope.after(PING_INTERVAL, ping);
        const frame = parseFrame(serverFrame, json);
        if (frame?.type === 'ready') tell('ready');
        if (frame) onFrame(frame);
      },
    });
    return () => {
      cancelTimer();
      socket.close();
    };
  }

  function enter({ phase, failures }: LinkState): (() => void) | undefined {
    if (phase === 'live') return leavePhase;
    leavePhase?.();
    if (phase === 'dialling') return dial();
    if (phase === 'waiting') return scope.after(backoff(failures), () => tell('retry'));
  }

  function tell(input: Input): void {
    const next = transition(state.getState(), input);
    if (!next) return;
    state.setState(next);
    leavePhase = enter(next);
  }

  return { state, tell };
}
