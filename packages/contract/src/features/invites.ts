import { z } from 'zod';
import { defineEndpoints } from '../core/endpoint';
import { text } from '../core/fields';
import { defineProblems } from '../core/problem';
import { newPassword, signedIn } from './sessions';
import { newUser, user } from './users';

export const inviteProblems = defineProblems({
  link_expired: {
    status: 400,
    message: 'This link has expired or was already used. Ask for a new one.',
  },
});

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
  acceptInvite: {
    method: 'POST',
    path: '/auth/accept-invite',
    summary: 'Set a first password and sign in',
    access: 'public',
    body: z.object({ token: text(1, 200), password: newPassword }),
    response: signedIn,
  },
});
