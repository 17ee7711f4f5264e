import { parseArgs } from 'node:util';
import { email, text } from '@ronde/contract';
import { LANGUAGES } from '@ronde/rules';
import { createContext, foundOrganisation } from '@ronde/server';
import { z } from 'zod';
import { openServices } from '../services';
import type { Environment } from '../settings';

const schema = z.object({
  name: text(1, 120),
  timezone: text(1, 64),
  email,
  'admin-name': text(1, 120).optional(),
  language: z.enum(LANGUAGES).default('en'),
});

export async function createOrg(env: Environment, args: string[]): Promise<void> {
  const options = Object.fromEntries(
    Object.keys(schema.shape).map((name) => [name, { type: 'string' as const }]),
  );
  const { data, error } = schema.safeParse(parseArgs({ args, options }).values);
  if (error)
    throw new Error(
      error.issues.map(({ path, message }) => `--${path.join()}: ${message}`).join('\n'),
    );

  const services = await openServices(env);
  const displayName = data['admin-name'] ?? data.email.replace(/@.*/, '');
  const admin = { email: data.email, displayName, language: data.language };
  const { inviteUrl } = await foundOrganisation(await createContext(services), { ...data, admin });
  await services.db.close();
  console.log(`Created ${data.name}. Its first admin chooses a password at:\n${inviteUrl}`);
}
