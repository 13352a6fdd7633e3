import { createSigner, createVerifier } from 'fast-jwt';
import type { Settings } from '../../settings';

/** The token has no expiry of its own: the session row decides, so that it can be revoked. */
interface TokenClaims {
  sub: string;
  sid: string;
}

export function signToken(settings: Settings, userId: string, sessionId: string): string {
  const claims: TokenClaims = { sub: userId, sid: sessionId };
  return createSigner({ key: settings.sessionSecret, algorithm: 'HS256' })(claims);
}

/** Null if the token is malformed or its signature is wrong. */
export function readSessionId(settings: Settings, token: string): string | null {
  const verify = createVerifier({ key: settings.sessionSecret, algorithms: ['HS256'] });
  try {
    return (verify(token) as TokenClaims).sid;
  } catch {
    return null;
  }
}
