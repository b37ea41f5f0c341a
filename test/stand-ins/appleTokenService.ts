import { once } from 'node:events';
import express from 'express';
import { exportPKCS8, generateKeyPair, jwtVerify } from 'jose';

/** Apple's /auth/token and /auth/revoke on a local port, with the errors that Apple documents. */
export async function startAppleTokenService({ APPLE_TEAM_ID, APPLE_BUNDLE_ID }) {
  const { publicKey, privateKey } = await generateKeyPair('ES256', { extractable: true });
  const service = {
    down: false,
    revoked: [],
    usedCodes: new Set(),
    credentials: { APPLE_KEY_ID: 'KEY1234567', APPLE_PRIVATE_KEY: await exportPKCS8(privateKey) },
  };
  const refuse = (response, error) => response.status(400).json({ error });

  const server = express()
    .use(express.urlencoded(), async ({ body }, response, next) => {
      if (service.down) return response.sendStatus(503);
      const expected = {
        issuer: APPLE_TEAM_ID,
        subject: APPLE_BUNDLE_ID,
        audience: 'https://appleid.apple.com',
        requiredClaims: ['iat', 'exp'],
        currentDate: new Date(0),
      };
      const secret = await jwtVerify(body.client_secret, publicKey, expected).catch(() => null);
      const isOurs =
        secret?.protectedHeader.kid === service.credentials.APPLE_KEY_ID &&
        body.client_id === APPLE_BUNDLE_ID;
      return isOurs && secret.payload.exp - secret.payload.iat <= 15_777_000
        ? next()
        : refuse(response, 'invalid_client');
    })
    .post('/auth/token', ({ body }, response) => {
      if (body.grant_type !== 'authorization_code')
        return refuse(response, 'unsupported_grant_type');
      if (service.usedCodes.has(body.code)) return refuse(response, 'invalid_grant');
      service.usedCodes.add(body.code);
      response.json({
        access_token: 'access',
        token_type: 'Bearer',
        expires_in: 3600,
        refresh_token: `refresh-${body.code}`,
        id_token: 'identity',
      });
    })
    .post('/auth/revoke', ({ body }, response) => {
      if (!body.token) return refuse(response, 'invalid_request');
      service.revoked.push(body.token);
      response.end();
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  return Object.assign(service, {
    origin: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  });
}
