import type { CheckedInput, Endpoint, Endpoints, Output } from '@ronde/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Caller, Context } from '../context';

type Call<E extends Endpoint> = CheckedInput<E> & {
  caller: E['access'] extends 'public' ? null : Caller;
  request: FastifyRequest;
  reply: FastifyReply;
};

/** An endpoint that answers `done` needs nothing returned. */
type Result<E extends Endpoint> = Output<E> extends Record<string, never> ? void : Output<E>;

/** A file is returned as `sendFile` gives it. A handler that has answered by itself returns its reply. */
type Handle<E extends Endpoint> = (
  ctx: Context,
  call: Call<E>,
) => Result<E> | Promise<Result<E> | Buffer | FastifyReply>;

export interface Handler {
  name: string;
  endpoint: Endpoint;
  handle: (ctx: Context, call: object) => unknown;
}

/** Pairs a feature's endpoints with their handlers. Leaving one out is a type error. */
export function implement<Es extends Endpoints>(
  endpoints: Es,
  handlers: NoInfer<{ [Name in keyof Es]: Handle<Es[Name]> }>,
): Handler[] {
  return Object.entries(endpoints).map(([name, endpoint]) => ({
    name,
    endpoint,
    handle: handlers[name] as Handler['handle'],
  }));
}

/** For an answer that is JSON already, and so skips the endpoint's response schema. */
export function sendJson(reply: FastifyReply, json: string | Uint8Array): FastifyReply {
  return reply.type('application/json').send(json);
}
