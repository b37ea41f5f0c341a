import { randomUUID } from 'node:crypto';
import { artStyle } from '@amblekin/core/contracts/shapes';
import { exampleShape as points } from '@amblekin/core/rules/exampleShape';
import { makeGroup } from '../../test/support/groups';
import { until } from '../../test/support/until';
import { worldPerTest } from '../../test/support/world';

const world = worldPerTest();
const WALK = `/shapes/${randomUUID()}`;
const shape = { date: '2027-03-10', points };
let ada;
beforeEach(async () => {
  ada = await world.person('Ada', { shareRouteShape: true });
});

const stored = () => world.db.rows('SELECT * FROM shared_shapes');
const open = (url, suffix = '') => world.nobody.get(new URL(url).pathname + suffix);
async function link(body?) {
  await ada.put(WALK, shape).expect(200);
  return (await ada.post(`${WALK}/link`, body).expect(200)).body.url;
}

describe('uploading', () => {
  test('anything but normalised points is refused, naming the cause', async () => {
    const withPoint = point => ({ ...shape, points: [point, ...points] });
    for (const [body, cause] of [
      [withPoint({ x: 45.52, y: 0.5 }), 'points.0.x'],
      [withPoint({ x: 0.5, y: -0.01 }), 'points.0.y'],
      [withPoint({ x: '0.5', y: 0.5 }), 'points.0.x'],
      [withPoint({ x: 0.5, y: 0.5, lat: 45.52 }), 'lat'],
      [{ ...shape, route: [] }, 'route'],
      [{ ...shape, points: points.slice(0, 9) }, 'points'],
      [{ ...shape, points: Array(513).fill(points[0]) }, 'points'],
      [{ ...shape, date: '2027-02-30' }, 'date'],
      [{ ...shape, sessionId: '\0' }, 'sessionId'],
    ])
      expect((await ada.put(WALK, body).expect(400)).body.message).toContain(cause);
    await ada.put('/shapes/1', shape).expect(400);
    expect(await stored()).toEqual([]);
  });

  test('a repeat keeps the shape’s id and link', async () => {
    const url = await link();
    const before = await stored();
    expect(await link()).toBe(url);
    expect(await stored()).toEqual(before);
  });

  test('turning sharing off removes every shape and link, even those sent at that moment', async () => {
    const url = await link();
    const upload = () => ada.put(`/shapes/${randomUUID()}`, shape);
    await Promise.all([
      upload(),
      upload(),
      ada.patch('/me', { shareRouteShape: false }),
      upload(),
      upload(),
    ]);
    expect(await stored()).toEqual([]);
    expect((await upload().expect(403)).body.error).toBe('shape-sharing-off');
    await ada.patch('/me', { shareRouteShape: true }).expect(200);
    expect(await link()).not.toBe(url);
    await open(url).expect(404);
  });

  test('knowing a walk’s id gives another person no hold on its shape', async () => {
    const url = await link();
    const ben = await world.person('Ben', { shareRouteShape: true });
    await ben.post(`${WALK}/link`).expect(404);
    await ben.delete(WALK).expect(200);
    await open(url).expect(200);
  });
});

describe('a link', () => {
  test('shows the drawing alone, without scripts or indexing', async () => {
    const url = await link();
    const { text, headers } = await open(url).expect(200);
    expect(url).toMatch(/\/w\/[0-9a-f]{32}$/);
    expect(headers).toMatchObject({
      'x-robots-tag': 'noindex, nofollow',
      'cache-control': 'no-store',
    });
    expect(text).toContain('<path');
    for (const secret of ['<script', 'Ada', '2027', ada.id, WALK.slice(-36)])
      expect(text).not.toContain(secret);
    await open(url, ').').expect(200);
  });

  test('follows the chosen style, and draws even a shape with no extent', async () => {
    await ada.put(WALK, { ...shape, points: Array(10).fill({ x: 0, y: 1 }) }).expect(200);
    const pages = new Set();
    for (const style of artStyle.options) {
      const { body } = await ada.post(`${WALK}/link`, { style }).expect(200);
      pages.add((await open(body.url).expect(200)).text);
    }
    expect(pages.size).toBe(4);
    expect([...pages].join()).not.toContain('NaN');
    await ada.post(`${WALK}/link`, { style: '"><script>' }).expect(400);
  });

  test.each([
    ['the walk is deleted', () => ada.delete(WALK).expect(200)],
    ['the account is deleted', () => ada.delete('/me').expect(200)],
    ['its walker is suspended', () => world.db.rows('UPDATE users SET suspended_at = created_at')],
  ])('looks like one that never was once %s', async (_, end) => {
    const url = await link();
    await end();
    const { text } = await open(url).expect(404);
    expect(text).toContain('wandered off');
    expect((await world.nobody.get('/w/%00').expect(404)).text).toBe(text);
  });
});

describe('after a walk together', () => {
  let ben, sessionId;
  const partnersOf = async (person, sessionIds = sessionId) =>
    Object.fromEntries(
      (await person.get(`/walk-partners?sessionIds=${sessionIds}`).expect(200)).body.partners.map(
        partner => [partner.displayName, partner.points],
      ),
    );
  async function join(person) {
    const socket = await person.socket();
    await socket.join(sessionId);
    return socket;
  }

  beforeEach(async () => {
    ben = await world.person('Ben');
    await ada.befriend(ben);
    ({ sessionId } = await ben.startWalk());
    await join(ada);
    await ada.put(WALK, { ...shape, sessionId }).expect(200);
  });

  test('a friend sees the shape, a friend’s friend only the name, and nobody else anything', async () => {
    const [cleo, dev] = await world.people('Cleo', 'Dev');
    await Promise.all([ben.befriend(cleo), ada.befriend(dev)]);
    await join(cleo);
    expect(await partnersOf(ben)).toEqual({ Ada: points, Cleo: null });
    expect(await partnersOf(cleo)).toEqual({ Ada: null, Ben: null });
    expect(await partnersOf(dev)).toEqual({});
  });

  test('a group-mate sees it for as long as the walker is visible there', async () => {
    const cleo = await world.person('Cleo');
    const group = await makeGroup(ada, [cleo]);
    await join(cleo);
    expect((await partnersOf(cleo)).Ada).toEqual(points);
    await group.set(ada, { visible: false }).expect(200);
    expect((await partnersOf(cleo)).Ada).toBeNull();
  });

  test('someone who came after one had left is no partner', async () => {
    const [cleo, dev] = await world.people('Cleo', 'Dev');
    await ben.befriend(cleo, dev);
    (await join(cleo)).send({ type: 'leave' });
    await until(() => world.db.one('SELECT 1 FROM live_participants WHERE left_at IS NOT NULL'));
    await join(dev);
    expect(Object.keys(await partnersOf(cleo))).toEqual(['Ben', 'Ada']);
  });

  test('an earlier session of the walk sees it too, but none sees a shape sent only for a link', async () => {
    const later = randomUUID();
    await ada.put(WALK, { ...shape, sessionId: later, earlierSessionIds: [sessionId] }).expect(200);
    expect(await partnersOf(ben, [sessionId, later])).toEqual({ Ada: points });
    await ada.put(WALK, { ...shape, sessionId, linkOnly: true }).expect(200);
    expect(await partnersOf(ben)).toEqual({ Ada: null });
  });

  test.each([
    ['deleting the walk', () => ada.delete(WALK), { Ada: null }],
    ['turning sharing off', () => ada.patch('/me', { shareRouteShape: false }), { Ada: null }],
    ['blocking', () => ada.put(`/blocks/${ben.id}`), {}],
    ['being blocked', () => ben.put(`/blocks/${ada.id}`), {}],
    ['deleting the account', () => ada.delete('/me'), {}],
  ])('%s shows on the partner’s side at once', async (_, act, left) => {
    const socket = await ben.socket();
    await act().expect(200);
    await socket.next('changed');
    expect(await partnersOf(ben)).toEqual(left);
  });
});
