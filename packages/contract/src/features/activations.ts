import { z } from 'zod';
import { defineEndpoints } from '../core/endpoint';
import { id, instant, text } from '../core/fields';
import { fileAnswer } from '../core/files';
import { listOf, MAX_PAGE_SIZE } from '../core/list';
import { defineProblems } from '../core/problem';
import { passwordChoice, signedIn } from './sessions';
import { employeeCode } from './users';

export const activationProblems = defineProblems({
  code_expired: {
    status: 400,
    message: 'These codes are not right, have expired or were already used.',
    field: 'code',
  },
  resets_by_mail: {
    status: 409,
    message: '{{name}} already has a password, and can choose a new one by e-mail.',
  },
  no_phone: { status: 409, message: '{{name}} has no phone number.' },
  sms_not_set_up: { status: 409, message: 'This server can’t send SMS. Print a slip instead.' },
});

export const activation = passwordChoice.extend({
  employeeCode,
  code: text(1, 40),
});

const forPeople = z.object({ userIds: z.array(id).min(1).max(MAX_PAGE_SIZE) });

const activationCode = z.object({
  userId: id,
  code: z.string(),
  /** Opens the activation screen, on this server, with both codes filled in. */
  url: z.string(),
  expiresAt: instant,
});
export type ActivationCode = z.output<typeof activationCode>;

export const activationEndpoints = defineEndpoints({
  issueActivationCodes: {
    method: 'POST',
    path: '/admin/activation-codes',
    summary: 'Give each person a new activation code, in place of any earlier code or link',
    access: 'admin',
    body: forPeople.extend({ bySms: z.boolean().optional() }),
    response: listOf(activationCode),
  },
  printActivationSlips: {
    method: 'POST',
    path: '/admin/activation-slips',
    summary: 'Give each person a new activation code, on a PDF of slips to cut apart',
    access: 'admin',
    body: forPeople,
    response: fileAnswer,
  },
  activate: {
    method: 'POST',
    path: '/auth/activate',
    summary: 'Set a password with an activation code, and sign in',
    access: 'public',
    body: activation,
    response: signedIn,
  },
});
