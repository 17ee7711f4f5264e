import { z } from 'zod';
import { defineEndpoints } from '../core/endpoint';
import { done, instant, text } from '../core/fields';
import { defineProblems } from '../core/problem';
import { organisation } from './organisations';
import { user } from './users';

export const sessionProblems = defineProblems({
  wrong_credentials: { status: 401, message: 'These sign-in details are not right.' },
  not_linked: { status: 403, message: 'Account not linked to an organisation.' },
});

const MAX_PASSWORD_LENGTH = 256;
export const newPassword = z.string().min(8).max(MAX_PASSWORD_LENGTH);

export const me = z.object({
  user,
  organisation,
  /** When the session runs out unless the server hears from it first. */
  sessionExpiresAt: instant,
});
export type Me = z.output<typeof me>;

export const signedIn = me.extend({ token: z.string() });
export type SignedIn = z.output<typeof signedIn>;

export const credentials = z.object({
  email: text(1, 254).toLowerCase(),
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});
export type Credentials = z.output<typeof credentials>;

export const sessionEndpoints = defineEndpoints({
  login: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in',
    access: 'public',
    body: credentials,
    response: signedIn,
  },
  logout: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'End this session',
    access: 'employee',
    response: done,
  },
  getMe: {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user and their organisation',
    access: 'employee',
    response: me,
  },
});
