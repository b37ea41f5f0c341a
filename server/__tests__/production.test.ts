import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import { createDatabase, dropDatabase, throwawayUrl } from '../../dev/server/databases';
import { caller } from '../../test/support/person';
import { until } from '../../test/support/until';
import { withConnection } from '../src/database/faults';
import { listen } from '../src/server';

const settings = {
  PUBLIC_URL: 'https://walk.example',
  SERVER_SECRET: 'a secret that is long enough for the server',
  APPLE_TEAM_ID: 'TEAM123456',
  APPLE_BUNDLE_ID: 'example.walk',
  CONTACT_EMAIL: 'people@walk.example',
};

beforeAll(() => promisify(execFile)('npm', ['run', 'build']));

async function freePort() {
  const probe = await listen('127.0.0.1', 0);
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

function start(env) {
  // Away from the checkout, so that no .env fills in a setting.
  const child = spawn(process.execPath, [resolve('server/dist/main.js')], { env, cwd: tmpdir() });
  let errors = '';
  child.stdout.resume();
  child.stderr.on('data', text => (errors += text));
  return { child, ended: once(child, 'close').then(([code]) => ({ code, errors })) };
}

test('two built servers migrate an empty database at once, serve nothing of dev, and stop cleanly', async () => {
  const DATABASE_URL = throwawayUrl('test');
  await createDatabase(DATABASE_URL);
  const ports = [await freePort(), await freePort()];
  const servers = ports.map(PORT => start({ ...settings, DATABASE_URL, PORT }));
  try {
    for (const port of ports) {
      const nobody = caller(`http://127.0.0.1:${port}`);
      await until(() => nobody.get('/health').expect(200), 45_000);
      await nobody.post('/dev/identity', { subject: 'a', nonce: 'b' }).expect(404);
      await nobody.put('/dev/clock', { now: '2030-01-01T00:00:00Z' }).expect(404);
      expect((await nobody.get('/privacy').expect(200)).text).toContain(settings.CONTACT_EMAIL);
    }
    expect(
      (await withConnection(DATABASE_URL, client => client.query('TABLE users'))).rows,
    ).toEqual([]);
  } finally {
    for (const { child } of servers) child.kill('SIGTERM');
    await Promise.all(servers.map(server => server.ended));
    await dropDatabase(DATABASE_URL);
  }
  for (const server of servers) expect(await server.ended).toEqual({ code: 0, errors: '' });
});

test('without its secrets it refuses to start, and names them', async () => {
  const { code, errors } = await start({ SERVER_SECRET: 'short' }).ended;
  expect(code).toBe(1);
  expect(errors).toMatch(/DATABASE_URL: is not set[^]*SERVER_SECRET: must have at least 32/);
});

test('an unreachable server, a refused role and a missing database each get one line with the fix', async () => {
  const missing = throwawayUrl('test');
  const cases = [
    [
      `postgres://someone:hunter2@127.0.0.1:${await freePort()}/walks`,
      /^No PostgreSQL server.*Start one/,
    ],
    [
      missing.replace(/\/\/([^/@]*@)?/, '//no_such_role:hunter2@'),
      /^PostgreSQL refused the.*"no_such_role".*DATABASE_URL/,
    ],
    [missing, /^PostgreSQL has no database.*createdb/],
  ];
  for (const [DATABASE_URL, advice] of cases) {
    const { code, errors } = await start({ ...settings, DATABASE_URL }).ended;
    expect([code, errors.trim().split('\n')]).toEqual([1, [expect.stringMatching(advice)]]);
    expect(errors).not.toContain('hunter2');
  }
});
