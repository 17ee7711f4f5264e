import { email, text } from '@ronde/contract';
import { LANGUAGES } from '@ronde/rules';
import { foundOrganisation } from '@ronde/server';
import { z } from 'zod';
import { withContext } from '../services';
import type { Environment } from '../settings';
import { readOptions } from './options';

const schema = z.object({
  name: text(1, 120),
  timezone: text(1, 64),
  email,
  'admin-name': text(1, 120).optional(),
  language: z.enum(LANGUAGES).default('en'),
});

export async function createOrg(env: Environment, args: string[]): Promise<void> {
  const { name, timezone, 'admin-name': adminName, ...person } = readOptions(schema, args);
  const admin = { ...person, displayName: adminName ?? person.email.replace(/@.*/, '') };
  const { inviteUrl } = await withContext(env, (ctx) =>
    foundOrganisation(ctx, { name, timezone, admin }),
  );
  console.log(`Created ${name}. Its first admin chooses a password at:\n${inviteUrl}`);
}
