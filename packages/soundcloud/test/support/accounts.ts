import { randomBytes } from 'node:crypto';
import { json, type Reply } from './reply.ts';

export const TEST_KEY = { clientId: 'test-id', clientSecret: 'test+secret&=' };
export const OTHER_KEY = { clientId: 'other-id', clientSecret: 'other-secret' };

const KEYS = [TEST_KEY, OTHER_KEY].map(
  (key) => `${key.clientId}:${key.clientSecret}`,
);
const GRANT_CAP = 30;

/** The token endpoint, and the tokens that it has issued. */
export function createAccounts() {
  const accessTokens = new Set<string>();
  const refreshTokens = new Map<string, string>();
  const counts = { grants: 0, refreshes: 0 };

  function issue(key: string): Reply {
    // Long, as the real tokens have no bound.
    const access = `access.${randomBytes(2048).toString('base64url')}`;
    const refresh = `refresh.${randomBytes(16).toString('base64')}`;
    accessTokens.add(access);
    refreshTokens.set(refresh, key);
    return json(200, {
      access_token: access,
      refresh_token: refresh,
      expires_in: 3599,
      scope: '',
    });
  }

  function grant(authorization: string): Reply {
    const key = KEYS.find((known) => authorization === `Basic ${btoa(known)}`);
    if (!key) return json(401, { error: 'invalid_client' });
    if (counts.grants === GRANT_CAP) {
      return json(429, { error: 'rate_limit_exceeded' });
    }
    counts.grants += 1;
    return issue(key);
  }

  function refresh(form: URLSearchParams): Reply {
    const key = `${form.get('client_id')}:${form.get('client_secret')}`;
    if (!KEYS.includes(key)) return json(401, { error: 'invalid_client' });
    const token = form.get('refresh_token') ?? '';
    if (refreshTokens.get(token) !== key) {
      return json(400, { error: 'invalid_grant' });
    }
    refreshTokens.delete(token);
    counts.refreshes += 1;
    return issue(key);
  }

  return {
    counts,
    answer(form: URLSearchParams, authorization: string): Reply {
      const type = form.get('grant_type');
      if (type === 'client_credentials') return grant(authorization);
      if (type === 'refresh_token') return refresh(form);
      return json(400, { error: 'unsupported_grant_type' });
    },
    admits: (authorization: string) =>
      authorization.startsWith('OAuth ') &&
      accessTokens.has(authorization.slice('OAuth '.length)),
    revokeAccessTokens: () => accessTokens.clear(),
    revokeRefreshTokens: () => refreshTokens.clear(),
  };
}
