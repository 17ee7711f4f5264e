import { z } from 'zod';
import { defineEndpoints } from '../core/endpoint';
import { byId, text } from '../core/fields';
import { defineProblems } from '../core/problem';
import { passwordChoice, signedIn } from './sessions';
import { newUser, user } from './users';

export const inviteProblems = defineProblems({
  link_expired: {
    status: 400,
    message: 'This link has expired or was already used. Ask for a new one.',
  },
  already_joined: { status: 409, message: '{{name}} has already chosen a password.' },
  no_email: { status: 409, message: '{{name}} has no e-mail address.' },
});

const token = text(1, 200);
export const passwordByLink = passwordChoice.extend({ token });

const linkHolder = user
  .pick({ displayName: true, email: true, language: true })
  .extend({ organisationName: z.string() });
export type LinkHolder = z.output<typeof linkHolder>;

const invite = z.object({ user, inviteUrl: z.string() });
export type Invite = z.output<typeof invite>;

export const inviteEndpoints = defineEndpoints({
  invite: {
    method: 'POST',
    path: '/admin/invites',
    summary: 'Create an account and mail its invitation',
    access: 'admin',
    body: newUser,
    response: invite,
  },
  resendInvite: {
    method: 'POST',
    path: '/admin/users/:id/invite',
    summary: 'Mail a new invitation, in place of any earlier link or code',
    access: 'admin',
    params: byId,
    response: invite,
  },
  checkLink: {
    method: 'POST',
    path: '/auth/check-link',
    summary: 'Whose invitation or reset link this is, if it still works',
    access: 'public',
    body: z.object({ token, purpose: z.enum(['invite', 'reset']) }),
    response: linkHolder,
  },
  acceptInvite: {
    method: 'POST',
    path: '/auth/accept-invite',
    summary: 'Set a first password and sign in',
    access: 'public',
    body: passwordByLink,
    response: signedIn,
  },
});
