import { subtle } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import type { SessionTokens } from '../../context';
import { fingerprint, newSecret } from '../../ids';

/** A token is signed and names a session by a secret, of which the database has only the fingerprint. */
export async function createSessionTokens(signingSecret: string): Promise<SessionTokens> {
  const hmac = { name: 'HMAC', hash: 'SHA-256' };
  const key = await subtle.importKey('raw', Buffer.from(signingSecret), hmac, false, [
    'sign',
    'verify',
  ]);
  // Checking a signature costs more than the rest of a request. Revoking is the row's job.
  const verified = new LRUCache<string, string>({ max: 20_000 });

  return {
    async issue() {
      const secret = newSecret();
      const token = await new SignJWT()
        .setProtectedHeader({ alg: 'HS256' })
        .setJti(secret)
        .sign(key);
      return { token, sessionId: fingerprint(secret) };
    },
    async sessionIdOf(token) {
      if (!verified.has(token)) {
        const claims = await jwtVerify(token, key, { algorithms: ['HS256'] }).catch(() => null);
        if (claims?.payload.jti) verified.set(token, fingerprint(claims.payload.jti));
      }
      return verified.get(token);
    },
  };
}
