import { hash, verify } from '@node-rs/argon2';

// The library's defaults are Argon2id with 19 MiB and two passes. Keyboards differ in how they
// compose accents, hence NFKC.
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

export async function passwordMatches(
  password: string,
  passwordHash?: string | null,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  // Takes as long as a real check, so that timing doesn't tell which accounts exist.
  await hashPassword(password);
  return false;
}
