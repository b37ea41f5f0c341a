import { worldPerTest } from '../../test/support/world';
import { createLog } from '../src/log';

const lines = [];
const world = worldPerTest({
  adjust: ({ settings }) => ({
    rateScale: 1,
    settings: { ...settings, TRUSTED_PROXIES: 1 },
    log: createLog('info', { write: line => lines.push(line) }),
  }),
});

async function allowedOf(count, send) {
  let allowed = 0;
  for (let sent = 0; sent < count; sent += 10) {
    const replies = await Promise.all(Array.from({ length: 10 }, (_, index) => send(sent + index)));
    allowed += replies.filter(reply => reply.status !== 429).length;
  }
  return allowed;
}

test('a hundred colleagues sign up from one address, and one busy person slows only themselves', async () => {
  const [busy, other] = await world.people(
    ...Array.from({ length: 100 }, (_, index) => `Colleague ${index}`),
  );
  // Naming themselves was the first of the 600.
  expect(await allowedOf(620, () => busy.get('/me'))).toBe(599);
  await busy.get('/friends').expect(429).expect('Retry-After', '60');
  await other.get('/me').expect(200);
});

test('signed out, the count goes by the address that the proxy saw, whatever the caller claims', async () => {
  const from = addresses => world.nobody.get('/me').set('X-Forwarded-For', addresses);
  expect(await allowedOf(1220, index => from(`198.51.100.${index % 250}, 203.0.113.7`))).toBe(1200);
  await from('203.0.113.8').expect(401);
});

test('a flood of frames is refused and its socket closed', async () => {
  const socket = await (await world.person('Ada')).socket();
  for (let sent = 0; sent < 150; sent++) socket.send({ type: 'ping' });
  expect(await socket.closed).toBe(1008);
  expect(socket.ofType('refused')[0].error).toBe('too-fast');
});

test('the log holds no token, name, code, search or coordinate', async () => {
  lines.length = 0;
  const ada = await world.person('Zenobia');
  const { code } = (await ada.post('/invites')).body;
  await ada.get(`/invites/${code}`);
  await world.nobody.get(`/i/${code}`);
  await ada.get('/towns?q=Timbuktu');
  await ada.put('/me/home', { lat: 45.523, lon: -122.676 }).expect(200);
  await ada.put('/me/home', '{"lat": 45.523, "lon"').expect(400);
  expect(lines.join()).toContain('/invites/:code');
  expect(lines.join()).not.toMatch(
    new RegExp(`${ada.token}|zenobia|${code}|timbuktu|45\\.5|122\\.6|portland`, 'i'),
  );
});
