import { z } from 'zod';
import { defineEndpoints } from '../core/endpoint';
import { done } from '../core/fields';
import { defineProblems } from '../core/problem';
import { passwordByLink } from './invites';
import { accountName, anyPassword, newPassword, signedIn } from './sessions';

export const passwordProblems = defineProblems({
  wrong_password: {
    status: 400,
    message: 'This is not your current password.',
    field: 'currentPassword',
  },
});

export const passwordChange = z.object({ currentPassword: anyPassword, newPassword });
export type PasswordChange = z.output<typeof passwordChange>;

export const passwordEndpoints = defineEndpoints({
  requestPasswordReset: {
    method: 'POST',
    path: '/auth/forgot-password',
    summary:
      'Mail a link, or text a code; the answer is the same whether or not the account exists',
    access: 'public',
    body: accountName,
    response: z.object({
      /** False when the server has no way to send such a message to anyone. */
      canSend: z.boolean(),
    }),
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/reset-password',
    summary: 'Set a new password with a mailed link, end every session, and sign in',
    access: 'public',
    body: passwordByLink,
    response: signedIn,
  },
  changePassword: {
    method: 'POST',
    path: '/me/password',
    summary: 'Change one’s own password, and end one’s other sessions',
    access: 'employee',
    body: passwordChange,
    response: done,
  },
});
