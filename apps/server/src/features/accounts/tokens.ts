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

type Verifier = (token: string) => TokenClaims;

const verifiers = new WeakMap<Settings, Verifier>();

/** One verifier caches the signatures that it has checked. The session is still read each time. */
function getVerifier(settings: Settings): Verifier {
  const verifier =
    verifiers.get(settings) ??
    createVerifier({ key: settings.sessionSecret, algorithms: ['HS256'], cache: true });
  verifiers.set(settings, verifier);
  return verifier;
}

/** Null if the token is malformed or its signature is wrong. */
export function readSessionId(settings: Settings, token: string): string | null {
  const verify = getVerifier(settings);
  try {
    return verify(token).sid;
  } catch {
    return null;
  }
}
