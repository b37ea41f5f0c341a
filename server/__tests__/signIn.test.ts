import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { createRemoteJWKSet, generateKeyPair, SignJWT, decodeJwt } from 'jose';
import { caller } from '../../test/support/person';
import { startWorld, worldPerTest } from '../../test/support/world';
import { createAppleGateway, sha256Hex } from '../src/gateways/apple';

const world = worldPerTest();

async function proof(claims = {}, from = world) {
  const nonce = randomUUID();
  const identityToken = await from.apple.sign(
    { sub: 'apple.1', nonce: sha256Hex(nonce), ...claims },
    from.now(),
  );
  return { identityToken, nonce, timeZone: 'Europe/London' };
}
const signIn = body => world.nobody.post('/auth/apple', body);

test('the same Apple user gets the same account, under a neutral name', async () => {
  const first = await signIn(await proof()).expect(200);
  const second = await signIn(await proof()).expect(200);
  expect(second.body.user.id).toBe(first.body.user.id);
  const me = await caller(world.url, second.body.token).get('/me').expect(200);
  expect(me.body.user).toMatchObject({
    displayName: expect.stringMatching(/^Walker \d+$/),
    shareRouteShape: false,
    liveStepTiming: true,
  });
});

test.each([
  ['expired', { exp: 1_000_000 }],
  ['for another app', { aud: 'com.example.other' }],
  ['from another issuer', { iss: 'https://example.com' }],
  ['for another nonce', { nonce: sha256Hex('other') }],
  ['without a subject', { sub: undefined }],
  ['without an expiry', { exp: undefined }],
])('a token %s gets 401', async (_, claims) => {
  expect((await signIn(await proof(claims))).status).toBe(401);
});

test('a forged, unsigned or garbled token gets 401', async () => {
  const honest = await proof();
  const { privateKey } = await generateKeyPair('RS256');
  const forge = kid =>
    new SignJWT(decodeJwt(honest.identityToken))
      .setProtectedHeader({ alg: 'RS256', kid })
      .sign(privateKey);
  const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${honest.identityToken.split('.')[1]}.`;
  for (const identityToken of [await forge('dev'), await forge('unknown'), unsigned, 'nonsense']) {
    expect((await signIn({ ...honest, identityToken })).status).toBe(401);
  }
});

test('a nonce works once, even when sent twice at once', async () => {
  const body = await proof();
  const replies = await Promise.all([signIn(body), signIn(body)]);
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 401]);
});

test('an unknown zone is refused and does not spend the nonce', async () => {
  const body = await proof();
  const refused = await signIn({ ...body, timeZone: 'Mars/Olympus' }).expect(400);
  expect(refused.body.message).toMatch(/time zone/);
  await signIn(body).expect(200);
});

test('keys that cannot be fetched give 503', async () => {
  const broken = createServer((_, response) => response.writeHead(500).end());
  await new Promise(resolve => broken.listen(0, '127.0.0.1', resolve));
  const keys = createRemoteJWKSet(new URL(`http://127.0.0.1:${broken.address().port}/auth/keys`));
  const cutOff = await startWorld({
    adjust: ({ settings }) => ({
      apple: createAppleGateway({ keys, bundleId: settings.APPLE_BUNDLE_ID }),
    }),
  });
  const reply = await cutOff.nobody.post('/auth/apple', await proof({}, cutOff));
  await cutOff.stop();
  broken.close();
  expect([reply.status, reply.body.error]).toEqual([503, 'apple-unavailable']);
});
