import websocket, { type WebSocket } from '@fastify/websocket';
import {
  CHAT_SOCKET_PATH,
  helloFrame,
  MEGABYTE,
  parseFrame,
  pingFrame,
  problems,
  type ProblemCode,
  type ServerFrame,
} from '@ronde/contract';
import { SECOND } from '@ronde/rules';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { Problem } from '../../problem';
import { authenticate } from '../sessions/service';
import { createHub, type Follower, type Hub } from './hub';
import { subscribe } from './subscription';

const MAX_FRAME_BYTES = 4096;
const MAX_UNSENT_BYTES = MEGABYTE;
const HELLO_TIMEOUT = 5 * SECOND;
const BEAT = 30 * SECOND;
const MAX_FRAMES_PER_BEAT = 60;

const PONG = JSON.stringify({ type: 'pong' } satisfies ServerFrame);

/** The close code is 4000 plus the status that the problem has over HTTP. */
function refuse(socket: WebSocket, code: ProblemCode): void {
  socket.close(4000 + problems[code].status, code);
}

/** Closes a socket that floods, or that no longer answers. */
function police(socket: WebSocket): void {
  let frames = 1;
  function count(): void {
    if (++frames > MAX_FRAMES_PER_BEAT) refuse(socket, 'too_fast');
  }
  const timer = setInterval(() => {
    if (frames === 0) return socket.terminate();
    frames = 0;
    socket.ping();
  }, BEAT);
  socket.on('message', count).on('ping', count).on('pong', count);
  socket.once('close', () => clearInterval(timer));
}

function converse(ctx: Context, hub: Hub, socket: WebSocket): void {
  const isOpen = (): boolean => socket.readyState === socket.OPEN;
  const follower: Follower = {
    // One that can't keep up is dropped, and catches up from history.
    send: (json) =>
      socket.bufferedAmount > MAX_UNSENT_BYTES ? socket.terminate() : socket.send(json),
    fail(error) {
      if (error instanceof Problem) return refuse(socket, error.code);
      if (isOpen()) ctx.log.error({ err: error }, 'a chat socket failed');
      refuse(socket, 'server_error');
    },
  };

  async function greet(frame: Buffer): Promise<void> {
    const caller = await authenticate(ctx, parseFrame(helloFrame, frame.toString())?.token ?? '');
    if (isOpen()) socket.once('close', subscribe(ctx, hub, caller, follower));
  }

  function answer(frame: Buffer): void {
    if (!isOpen()) return;
    if (parseFrame(pingFrame, frame.toString())) follower.send(PONG);
    else refuse(socket, 'bad_input');
  }

  const helloTimer = setTimeout(() => refuse(socket, 'unauthenticated'), HELLO_TIMEOUT);
  socket.once('close', () => clearTimeout(helloTimer));
  socket.once('message', (frame: Buffer) => {
    clearTimeout(helloTimer);
    socket.on('message', answer);
    greet(frame).catch(follower.fail);
  });
}

export async function serveChatSocket(app: FastifyInstance, ctx: Context): Promise<void> {
  // A peer that never answers a close would otherwise hold a shutdown up for 30 s.
  const options = { maxPayload: MAX_FRAME_BYTES, closeTimeout: SECOND };
  await app.register(websocket, {
    options,
    // The library has already begun to close a socket that broke the protocol.
    errorHandler: (error) => ctx.log.debug({ reason: error.message }, 'a chat socket was closed'),
  });
  const hub = createHub(ctx);
  app.get(CHAT_SOCKET_PATH, { websocket: true }, (socket) => {
    police(socket);
    converse(ctx, hub, socket);
  });
}
