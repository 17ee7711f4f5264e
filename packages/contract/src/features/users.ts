import { LANGUAGES, ROLES } from '@ronde/rules';
import { z } from 'zod';
import { defineEndpoints } from '../core/endpoint';
import { byId, clearable, done, id, instant, text } from '../core/fields';
import { listOf, pageQuery } from '../core/list';
import { defineProblems, failsAs } from '../core/problem';

export const userProblems = defineProblems({
  bad_employee_code: { status: 400, message: 'A code is 6 letters or digits.' },
  bad_phone: { status: 400, message: 'Start with the country code, as in +1 514 555 0123.' },
  person_not_found: { status: 404, message: 'This person is not in your organisation.' },
  email_in_use: {
    status: 409,
    message: 'This e-mail address already has an account.',
    field: 'email',
  },
  code_in_use: { status: 409, message: 'Someone else has this code.', field: 'employeeCode' },
  deactivated: { status: 409, message: '{{name}}’s account is deactivated.' },
  last_admin: { status: 409, message: 'The organisation needs at least one administrator.' },
});

export const email = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const employeeCode = z
  .string()
  .trim()
  .refine((code) => /^[A-Za-z0-9]{6}$/.test(code), failsAs(userProblems, 'bad_employee_code'))
  .toUpperCase();

/** Stored as E.164, which SMS senders need. */
const phone = z
  .string()
  .overwrite((number) => number.replace(/[\s().-]/g, ''))
  .refine((number) => /^\+[1-9]\d{6,14}$/.test(number), failsAs(userProblems, 'bad_phone'));

/** What any colleague may know of someone. */
export const person = z.object({
  id,
  displayName: z.string(),
  role: z.enum(ROLES),
  active: z.boolean(),
  /** False until they have set a password. */
  joined: z.boolean(),
});
export type Person = z.output<typeof person>;

export const user = person.extend({
  orgId: id,
  email: z.string().nullable(),
  phone: z.string().nullable(),
  employeeCode: z.string(),
  language: z.enum(LANGUAGES),
  /** When they first saw the privacy notice. */
  noticeSeenAt: instant.nullable(),
});
export type User = z.output<typeof user>;

const invitation = z.object({
  /** `hand` is a code that the admin printed or read out. */
  by: z.enum(['mail', 'sms', 'hand']),
  state: z.enum(['sending', 'sent', 'retrying', 'failed', 'not_set_up', 'expired']),
});
export type Invitation = z.output<typeof invitation>;

/** With what became of their invitation or activation code, until they use it. */
const listedUser = user.extend({ invitation: invitation.nullable() });
export type ListedUser = z.output<typeof listedUser>;

export const newUser = z.object({
  email,
  displayName: text(1, 120),
  role: z.enum(ROLES),
  employeeCode: employeeCode.optional(),
  phone: clearable(phone),
  language: z.enum(LANGUAGES).optional(),
});
export type NewUser = z.output<typeof newUser>;

/** Staff need no e-mail address. */
export const userInput = newUser.extend({ email: clearable(email) });
export type UserInput = z.output<typeof userInput>;

const userChanges = userInput.extend({ active: z.boolean() }).partial();
export type UserChanges = z.output<typeof userChanges>;

export const userEndpoints = defineEndpoints({
  listPeople: {
    method: 'GET',
    path: '/people',
    summary: 'List colleagues by name, those who have left included',
    access: 'employee',
    query: pageQuery,
    response: listOf(person),
  },
  listUsers: {
    method: 'GET',
    path: '/admin/users',
    summary: 'List accounts by name',
    access: 'admin',
    query: pageQuery,
    response: listOf(listedUser),
  },
  createUser: {
    method: 'POST',
    path: '/admin/users',
    summary: 'Create an account, with or without an e-mail address, and send nothing',
    access: 'admin',
    body: userInput,
    response: user,
  },
  signOutUser: {
    method: 'POST',
    path: '/admin/users/:id/sign-out',
    summary: 'End all of someone’s sessions',
    access: 'admin',
    params: byId,
    response: done,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Choose the language of one’s own mail and notifications',
    access: 'employee',
    body: user.pick({ language: true }),
    response: user,
  },
  updateUser: {
    method: 'PATCH',
    path: '/admin/users/:id',
    summary: 'Change or deactivate an account',
    access: 'admin',
    params: byId,
    body: userChanges,
    response: user,
  },
});
