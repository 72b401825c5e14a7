import { createSigner, createVerifier } from 'fast-jwt';
import { UnauthorizedError } from '../../http/errors.js';
import { deriveKey } from '../../store/cipher.js';

const MAX_CACHED_TOKENS = 5000;
const ACCESS_LIFETIME_SECONDS = 15 * 60;
export const REFRESH_LIFETIME_SECONDS = 30 * 24 * 60 * 60;

function createTokenCodec({ settings, clock }, purpose, lifetimeSeconds) {
  const key = deriveKey(settings.dataKey, purpose);
  const signJwt = createSigner({ key, algorithm: 'HS256', noTimestamp: true });
  // Expiry is checked below, against the server's `clock`.
  const verifyJwt = createVerifier({
    key,
    algorithms: ['HS256'],
    ignoreExpiration: true,
    cache: MAX_CACHED_TOKENS,
  });
  const getEpochSeconds = () => Math.floor(Date.parse(clock.now()) / 1000);

  return {
    sign: claims =>
      signJwt({ ...claims, exp: getEpochSeconds() + lifetimeSeconds }),

    /** Returns the claims, or throws a 401. */
    verify(token) {
      let claims;
      try {
        claims = verifyJwt(token);
      } catch {
        throw new UnauthorizedError();
      }
      if (claims.exp <= getEpochSeconds()) {
        throw new UnauthorizedError();
      }
      return claims;
    },
  };
}

/** Tokens name a session. They carry no role: that is read on every request. */
export function createTokenService(parts) {
  const access = createTokenCodec(
    parts,
    'access-token',
    ACCESS_LIFETIME_SECONDS,
  );
  return {
    access,
    refresh: createTokenCodec(parts, 'refresh-token', REFRESH_LIFETIME_SECONDS),
    verifyBearer: (header = '') =>
      access.verify(header.replace(/^Bearer /i, '')),
  };
}
