import type { Endpoint } from '@amblekin/core/contracts/endpoint';
import { requestFriend } from '@amblekin/core/contracts/friends';
import { createGroup } from '@amblekin/core/contracts/groups';
import { makeFriendInvite } from '@amblekin/core/contracts/invites';
import { patchMe } from '@amblekin/core/contracts/me';
import { inviteToGroup, joinGroup } from '@amblekin/core/contracts/members';
import { putHome } from '@amblekin/core/contracts/places';
import { putShape } from '@amblekin/core/contracts/shapes';
import { drawRoute } from '@amblekin/core/rules/routeArt';
import { v4 as randomId } from 'uuid';
import { httpApi } from '../../mobile/src/lib/httpApi';
import type { startDevServer } from '../server/devServer';
import { testCredential } from '../testLogins';
import { sampleWeek } from './days';
import { loginProfile } from './people';
import { wavyLoop } from './routes';
import { signInSample, type SamplePerson } from './samplePerson';

export const nameOfRoute = ({ method, path }: Endpoint) => `${method.toUpperCase()} ${path}`;

/** A request that will succeed. `as` is set where it would use up something of the main person's. */
interface Example {
  as?: SamplePerson;
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: object;
}

type Server = Pick<Awaited<ReturnType<typeof startDevServer>>, 'url' | 'parts' | 'apple'>;

/**
 * Sets up one person with a friend, a private group and a shape, and gives a maker of valid
 * requests for each route. The tests and the benchmark that cover every route both start here.
 */
export async function exampleRequests({ url, parts: { clock }, apple }: Server) {
  const api = httpApi(url);
  const newcomer = (name = `Guest ${Math.random().toFixed(12)}`) =>
    signInSample(api, clock, { ...loginProfile(name), timeZone: 'UTC' });
  const [me, friend] = [await newcomer('Philippa'), await newcomer('Quentin')];
  const date = clock.now().toISOString().slice(0, 10);
  const ask = (from: SamplePerson, to: SamplePerson) =>
    from.call(requestFriend, { body: { userId: to.userId } });

  const plan = (degrees: number) => ({
    title: 'Due north',
    stops: [
      { name: 'Here', lat: 10, lon: 10 },
      { name: 'There', lat: 10 + degrees, lon: 10 },
    ],
  });
  const groupBody = {
    name: 'Secret Strollers',
    isPublic: false,
    timeZone: 'UTC',
    journey: plan(70),
  };
  async function groupOf(as: SamplePerson, member?: SamplePerson, journey = plan(70)) {
    const params = {
      id: (await as.call(createGroup, { body: { ...groupBody, journey } })).group.id,
    };
    const { code } = await as.call(inviteToGroup, { params, body: {} });
    await member?.call(joinGroup, { params, body: { code } });
    return { as, params, code, body: { userId: member?.userId ?? '' } };
  }
  const spareGroup = async () => groupOf(await newcomer(), await newcomer());

  const shapeBody = { date, points: drawRoute(wavyLoop('', 300, 1).points) };
  async function shape() {
    const params = { walkId: randomId() };
    await me.call(putShape, { params, body: shapeBody });
    return { params };
  }
  async function request(side: 'from' | 'to') {
    const pair = { from: await newcomer(), to: await newcomer() };
    return { as: pair[side], params: { id: (await ask(pair.from, pair.to)).id } };
  }

  await ask(me, friend);
  await ask(friend, me);
  await me.call(patchMe, { body: { shareRouteShape: true } });
  const { params: ofGroup, code: groupCode } = await groupOf(me, friend);
  const { choices } = await me.call(putHome, { body: me.home });
  const inGroup = (more?: Example) => () => ({ params: ofGroup, ...more });
  const asNewcomer = (more?: Example) => async () => ({ as: await newcomer(), ...more });
  const ofStranger = async () => ({ params: { userId: (await newcomer()).userId } });
  const week = { period: 'sevenDay' };

  const makers: Record<string, () => Example | Promise<Example>> = {
    'POST /auth/apple': async () => {
      const { identityToken, nonce } = await testCredential(api, randomId());
      return { body: { identityToken, nonce, timeZone: 'UTC' } };
    },
    'POST /auth/apple/events': async () => ({
      body: {
        payload: await apple.sign(
          { events: { type: 'consent-revoked', sub: 'nobody', event_time: 1 } },
          clock.now(),
        ),
      },
    }),
    'DELETE /auth/session': asNewcomer(),
    'DELETE /me': asNewcomer(),
    'PATCH /me': () => ({
      body: {
        displayName: 'Philippa',
        timeZone: 'UTC',
        liveStepTiming: true,
        mutedNotices: ['cheer'],
      },
    }),
    'PUT /me/home': () => ({ body: me.home }),
    'PUT /me/home/choice': () => ({ body: { ticket: choices[0]?.ticket } }),
    'DELETE /me/home': asNewcomer(),
    'PUT /me/push-token': () => ({ body: { token: 'phone-1' } }),
    'PUT /steps': () => ({
      body: {
        timeZone: 'UTC',
        readAt: clock.now().toISOString(),
        days: sampleWeek(8000, date, 20 * Math.random()),
      },
    }),
    'GET /rankings/:scope': () => ({ params: { scope: 'world' }, query: { ...week, limit: '50' } }),
    'GET /towns': () => ({ query: { q: 'paris, tx' } }),
    'GET /friends': () => ({ query: week }),
    'POST /friends/requests': asNewcomer({ body: { userId: friend.userId } }),
    'POST /friends/requests/:id/accept': () => request('to'),
    'POST /friends/requests/:id/decline': () => request('to'),
    'DELETE /friends/requests/:id': () => request('from'),
    'DELETE /friends/:userId': ofStranger,
    'POST /friends/matches': () => ({
      body: {
        emailHashes: Array.from({ length: 500 }, (_, index) => String(index).padStart(64, '0')),
      },
    }),
    'GET /invites/:code': async () => ({
      params: { code: (await friend.call(makeFriendInvite, {})).code },
    }),
    'GET /invites/:code/group': async () => ({ params: { code: (await spareGroup()).code } }),
    'PUT /blocks/:userId': ofStranger,
    'DELETE /blocks/:userId': ofStranger,
    'POST /reports': () => ({
      body: { targetUserId: friend.userId, reason: 'spam', note: 'A note' },
    }),
    'POST /feedback': () => ({ body: { kind: 'idea', text: 'An idea' } }),
    'GET /notices': () => ({ query: { inApp: 'true' } }),
    'POST /notices/shown': () => ({ body: { ids: [randomId()] } }),
    'PUT /shapes/:walkId': () => ({ params: { walkId: randomId() }, body: shapeBody }),
    'POST /shapes/:walkId/link': async () => ({ ...(await shape()), body: { style: 'tide' } }),
    'DELETE /shapes/:walkId': shape,
    'GET /walk-partners': () => ({ query: { sessionIds: randomId() } }),
    'POST /journeys/measure': () => ({ body: { stops: plan(1).stops } }),
    'GET /public-groups': () => ({ query: { q: 'walk', limit: '20' } }),
    'POST /groups': asNewcomer({ body: groupBody }),
    'GET /groups/:id': inGroup({ query: week }),
    'PATCH /groups/:id': inGroup({ body: { name: 'Secret Strollers' } }),
    'DELETE /groups/:id': spareGroup,
    'POST /groups/:id/journeys': async () => {
      const completed = await groupOf(await newcomer(), undefined, plan(0.005));
      await completed.as.uploadSteps();
      return { ...completed, body: { journey: plan(1) } };
    },
    'POST /groups/:id/invites': inGroup({ body: {} }),
    'DELETE /groups/:id/invites': spareGroup,
    'DELETE /groups/:id/invites/me': inGroup(),
    'GET /groups/:id/members': inGroup(),
    'POST /groups/:id/members': async () => {
      const { params, code } = await spareGroup();
      return { as: await newcomer(), params, body: { code } };
    },
    'PATCH /groups/:id/members/me': inGroup({ body: { visible: true, weekInLines: true } }),
    'DELETE /groups/:id/members/:userId': async () => {
      const { as, params, body } = await spareGroup();
      return { as, params: { ...params, ...body } };
    },
    'PUT /groups/:id/owner': spareGroup,
    'GET /groups/:id/week-in-lines': inGroup(),
  };

  async function exampleFor(endpoint: Endpoint): Promise<Example & { as: SamplePerson }> {
    const make = makers[nameOfRoute(endpoint)];
    if (!make && (endpoint.params ?? endpoint.query ?? endpoint.body))
      throw new Error(`Add an example for ${nameOfRoute(endpoint)}`);
    const { as = me, params, query, body } = (await make?.()) ?? {};
    return { as, params, query, body: endpoint.body && body };
  }
  return { me, friend, groupId: ofGroup.id, groupCode, exampleFor };
}
