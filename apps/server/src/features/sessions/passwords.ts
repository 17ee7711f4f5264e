import { hash, verify } from '@node-rs/argon2';
import type { Context } from '../../context';

// Keyboards differ in how they compose accents, hence NFKC.
export function hashPassword({ settings }: Context, password: string): Promise<string> {
  return hash(password.normalize('NFKC'), settings.passwordCost);
}

export async function passwordMatches(
  ctx: Context,
  password: string,
  passwordHash?: string | null,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  // Takes as long as a real check, so that timing doesn't tell which accounts exist.
  await hashPassword(ctx, password);
  return false;
}
