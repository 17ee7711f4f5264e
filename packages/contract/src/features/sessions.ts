import { slugOf } from '@ronde/rules';
import { z } from 'zod';
import { defineEndpoints } from '../core/endpoint';
import { done, instant, text } from '../core/fields';
import { defineProblems } from '../core/problem';
import { organisation } from './organisations';
import { employeeCode, user } from './users';

export const sessionProblems = defineProblems({
  wrong_credentials: { status: 401, message: 'These sign-in details are not right.' },
  not_linked: { status: 403, message: 'Account not linked to an organisation.' },
});

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
export const anyPassword = z.string().min(1).max(MAX_PASSWORD_LENGTH);
export const newPassword = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

export const me = z.object({
  user,
  organisation,
  /** When the session runs out unless the server hears from it first. */
  sessionExpiresAt: instant,
});
export type Me = z.output<typeof me>;

export const signedIn = me.extend({ token: z.string() });
export type SignedIn = z.output<typeof signedIn>;

const byEmail = z.object({ email: text(1, 254).toLowerCase() });
const byEmployeeCode = z.object({
  // "Entretien Boréal" will do for "entretien-boreal".
  organisation: text(1, 200).overwrite((typed) => slugOf(typed) ?? typed),
  employeeCode,
});

/** The two ways to name an account. `organisation` is its slug. */
export const accountNames = { byEmail, byEmployeeCode };
export const accountName = z.union([byEmail, byEmployeeCode]);
export type AccountName = z.output<typeof accountName>;

/** Random, and kept by the device. Once it has signed in, others' wrong guesses can't lock it out. */
const deviceKey = text(16, 100).optional();

/** What goes with any link or code that lets someone set their password. */
export const passwordChoice = z.object({
  password: newPassword,
  language: user.shape.language.optional(),
  deviceKey,
});
export type PasswordChoice = z.output<typeof passwordChoice>;

const proof = { password: anyPassword, deviceKey };
const credentials = z.union([byEmail.extend(proof), byEmployeeCode.extend(proof)], {
  error: 'Send a password with an email, or with an organisation and an employeeCode.',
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
