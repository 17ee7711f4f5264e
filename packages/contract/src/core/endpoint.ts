import type { Module, Role } from '@ronde/rules';
import type { z } from 'zod';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** The lowest role that may call it. */
  access: Role | 'public';
  /** Answers 409 `module_off` while this module is off. */
  module?: Module;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Where the largest valid body is over `MAX_BODY_BYTES`. */
  maxBodyBytes?: number;
  /** The body is `{options, file}`, and travels as a multipart form. */
  multipart?: boolean;
  response: z.ZodType;
  /** Set on a queued call, whose items are checked and refused one by one. */
  item?: z.ZodType;
  /** Exempt from the request limit. */
  unlimited?: boolean;
  /** Uploads of scans wait while it is served. */
  urgent?: boolean;
}

export type Endpoints = Record<string, Endpoint>;

export function defineEndpoints<const T extends Endpoints>(endpoints: T): T {
  return endpoints;
}

type Part = 'params' | 'query' | 'body';

/** What a caller sends. */
export type Input<E> = { -readonly [P in Part & keyof E]: z.input<E[P]> };

/** What the server holds once the input is checked. */
export type CheckedInput<E> = { [P in Part & keyof E]: z.output<E[P]> };

export type Output<E extends Endpoint> = z.output<E['response']>;
