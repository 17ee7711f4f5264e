import { email } from '@ronde/contract';
import { createPasswordLink } from '@ronde/server';
import { z } from 'zod';
import { withContext } from '../services';
import type { Environment } from '../settings';
import { readOptions } from './options';

export async function passwordLink(env: Environment, args: string[]): Promise<void> {
  const options = readOptions(z.object({ email }), args);
  const url = await withContext(env, (ctx) => createPasswordLink(ctx, options.email));
  if (!url) throw new Error(`--email: No active account has the address ${options.email}`);
  console.log(`This link works once, within an hour:\n${url}`);
}
