import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';
import { SetupProblem, type Settings } from '../settings';
import { APPLE_ORIGIN } from './apple';

const PATIENCE_MS = 4_000;
const SECRET_LIFETIME_MS = 300_000;

export interface AppleTokens {
  /** Trades a sign-in's one-time code for the refresh token that a deletion must revoke. */
  exchange(authorizationCode: string, now: Date): Promise<string>;
  revoke(refreshToken: string, now: Date): Promise<void>;
}

/** Apple's token service, if the settings hold a key for it. */
export async function openAppleTokens(
  settings: Settings,
  origin: string,
): Promise<AppleTokens | undefined> {
  const { APPLE_KEY_ID: kid, APPLE_PRIVATE_KEY: pem, APPLE_BUNDLE_ID: clientId } = settings;
  if (!kid && !pem) return undefined;
  const key = await importPKCS8(pem?.replaceAll('\\n', '\n') ?? '', 'ES256').catch(() => null);
  if (!kid || !key)
    throw new SetupProblem(
      'Set both APPLE_KEY_ID and APPLE_PRIVATE_KEY (the whole text of the .p8 file), or neither.',
    );

  const post = async (path: string, fields: Record<string, string>, now: Date) => {
    const clientSecret = await new SignJWT({
      iss: settings.APPLE_TEAM_ID,
      sub: clientId,
      aud: APPLE_ORIGIN,
    })
      .setProtectedHeader({ alg: 'ES256', kid })
      .setIssuedAt(now)
      .setExpirationTime(new Date(now.getTime() + SECRET_LIFETIME_MS))
      .sign(key);
    const response = await fetch(new URL(path, origin), {
      method: 'POST',
      body: new URLSearchParams({ client_id: clientId, client_secret: clientSecret, ...fields }),
      signal: AbortSignal.timeout(PATIENCE_MS),
    });
    const text = await response.text();
    if (!response.ok)
      throw new Error(
        `Apple answered ${response.status} ${/"error"\s*:\s*"(\w+)"/.exec(text)?.[1] ?? ''}`,
      );
    return text;
  };

  return {
    async exchange(code, now) {
      const reply = await post('/auth/token', { code, grant_type: 'authorization_code' }, now);
      return z.object({ refresh_token: z.string() }).parse(JSON.parse(reply)).refresh_token;
    },
    async revoke(token, now) {
      await post('/auth/revoke', { token, token_type_hint: 'refresh_token' }, now);
    },
  };
}
