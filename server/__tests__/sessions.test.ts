import { DAY_MS, HOUR_MS, MINUTE_MS } from '@amblekin/core/rules/days';
import { startAppleTokenService } from '../../test/stand-ins/appleTokenService';
import { caller } from '../../test/support/person';
import { worldPerTest } from '../../test/support/world';
import { sha256Hex } from '../src/gateways/apple';
import { openAppleTokens } from '../src/gateways/appleTokens';
import { createLog } from '../src/log';

const ids = { APPLE_TEAM_ID: 'DEVTEAM000', APPLE_BUNDLE_ID: 'com.example.amblekin' };
let apple, appleTokens;
beforeEach(async () => {
  apple = await startAppleTokenService(ids);
  appleTokens = await openAppleTokens({ ...ids, ...apple.credentials }, apple.origin);
});
afterEach(() => apple.stop());
const world = worldPerTest({ adjust: () => ({ appleTokens, log: createLog('error') }) });

async function signIn(authorizationCode, claims = {}) {
  const nonce = crypto.randomUUID();
  const identityToken = await world.apple.sign(
    { sub: 'apple.1', nonce: sha256Hex(nonce), ...claims },
    world.now(),
  );
  const { body } = await world.nobody
    .post('/auth/apple', { identityToken, nonce, authorizationCode, timeZone: 'UTC' })
    .expect(200);
  return { ...caller(world.url, body.token), user: body.user };
}

async function appleSays(type, { at = world.now().getTime(), write = JSON.stringify } = {}) {
  const payload = await world.apple.sign(
    { events: write({ type, sub: 'apple.1', event_time: at }) },
    world.now(),
  );
  await world.nobody.post('/auth/apple/events', { payload }).expect(200);
}

test('a session lasts 60 days unless it is renewed', async () => {
  const [ada, ben] = await world.people('Ada', 'Ben');
  const bens = await ben.socket();
  await world.advance(59 * DAY_MS);
  const renewed = caller(world.url, (await ada.post('/auth/renew').expect(200)).body.token);
  await ada.get('/me').expect(200);
  await world.advance(2 * DAY_MS);
  await renewed.get('/me').expect(200);
  await ben.get('/me').expect(401);
  expect(await bens.closed).toBe(4401);
});

test('signing out ends that session and its socket, and no other', async () => {
  const [phone, tablet] = [await world.person('Ada'), await world.person('Ada')];
  const [phones, tablets] = [await phone.socket(), await tablet.socket()];
  await phone.delete('/auth/session').expect(200);
  expect(await phones.closed).toBe(4401);
  await phone.get('/me').expect(401);
  tablets.send({ type: 'ping' });
  await tablets.next('pong');
});

test('a relay or unverified address cannot be found by', async () => {
  const email = 'a@example.com';
  expect(
    (await signIn(null, { email, email_verified: true, is_private_email: 'true' })).user.hasEmail,
  ).toBe(false);
  expect((await signIn(null, { email, email_verified: 'false' })).user.hasEmail).toBe(false);
  expect(
    (await signIn(null, { email, email_verified: true, is_private_email: 'false' })).user.hasEmail,
  ).toBe(true);
});

test('the refresh token is kept encrypted, and revoked after deletion once Apple is back', async () => {
  const person = await signIn('code-1');
  await signIn('code-1');
  const { stored } = await world.db.one('SELECT apple_refresh_token AS stored FROM users');
  expect(
    stored
      .split('.')
      .map(part => Buffer.from(part, 'base64url').toString())
      .join(),
  ).not.toContain('refresh');

  apple.down = true;
  await person.delete('/me').expect(200);
  await world.advance(MINUTE_MS);
  expect([await world.db.rows('TABLE users'), apple.revoked]).toEqual([[], []]);
  apple.down = false;
  await world.advance(HOUR_MS);
  await world.advance(HOUR_MS);
  expect([await world.db.rows('TABLE apple_revocations'), apple.revoked]).toEqual([
    [],
    ['refresh-code-1'],
  ]);
});

test('signing in again before the job makes a new account, which the old deletion does not touch', async () => {
  const first = await signIn('code-1');
  await first.delete('/me').expect(200);
  const deletedAt = world.now().getTime() - 1;
  const second = await signIn('code-2');
  await world.advance(HOUR_MS);
  await appleSays('consent-revoked', { at: deletedAt });

  expect(second.user.id).not.toBe(first.user.id);
  expect(second.user.walksKey).toBe(first.user.walksKey);
  expect(apple.revoked).toEqual([]);
  await second.get('/me').expect(200);
});

test('revoked consent ends the sessions and keeps the account', async () => {
  const person = await signIn();
  await appleSays('email-disabled');
  await world.nobody.post('/auth/apple/events', { payload: 'forged' }).expect(401);
  await person.get('/me').expect(200);
  await appleSays('consent-revoked', {
    at: Math.ceil(world.now().getTime() / 1000),
    write: event => event,
  });
  await person.get('/me').expect(401);
  expect((await signIn()).user.id).toBe(person.user.id);
});

test.each(['account-deleted', 'account-delete'])('Apple’s %s deletes the account', async type => {
  await signIn();
  await appleSays(type);
  await world.runJobs();
  expect(await world.db.rows('TABLE users')).toEqual([]);
});

test('a job clears old sessions, notices, nonces and invites', async () => {
  const [ada, ben] = await world.people('Ada', 'Ben');
  await ada.befriend(ben);
  await ada.post('/invites');
  const counts = () =>
    Promise.all(
      ['sessions', 'notices', 'used_nonces', 'invites'].map(
        async table => (await world.db.rows(`TABLE ${table}`)).length,
      ),
    );
  await world.runJobs();
  expect(await counts()).toEqual([2, 1, 2, 1]);
  await world.advance(61 * DAY_MS);
  expect(await counts()).toEqual([0, 0, 0, 0]);
});
