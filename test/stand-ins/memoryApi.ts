import { signInWithApple } from '@amblekin/core/contracts/auth';
import { getFriends } from '@amblekin/core/contracts/friends';
import { getWalkers } from '@amblekin/core/contracts/live';
import { getMe, patchMe } from '@amblekin/core/contracts/me';
import { getNotices } from '@amblekin/core/contracts/notices';
import { getBoard, getStandings } from '@amblekin/core/contracts/rankings';
import { checked, refusal } from '@amblekin/core/contracts/refusals';
import { putSteps } from '@amblekin/core/contracts/steps';
import { v5 as idFromName } from 'uuid';
import { Unreachable } from '../../mobile/src/lib/api';

export const idOf = name => idFromName(name, idFromName.URL);

const UPDATED_AT = '2027-03-10T11:58:00.000Z';

export const cannedRow = (displayName, rank, steps) => ({
  userId: idOf(displayName),
  displayName,
  rank,
  steps,
  distanceM: 0,
  updatedAt: UPDATED_AT,
  liveSessionId: null,
  walk: null,
});

const cannedUser = name => ({
  id: idOf(name),
  displayName: name,
  walksKey: name,
  createdAt: UPDATED_AT,
  timeZone: 'Europe/London',
  homeCity: null,
  homeCounty: null,
  homeState: null,
  homeCountry: null,
  homeCountryCode: null,
  shareRouteShape: false,
  hideStartAndFinish: true,
  liveStepTiming: true,
  publicBoards: true,
  findableByEmail: false,
  hasEmail: true,
  mutedNotices: [],
  onboarded: true,
});

const rows = [cannedRow('Ingrid', 1, 21408), cannedRow('Ada', 2, 8412), cannedRow('Wen', 3, 2045)];
const standing = {
  steps: 8412,
  flagged: false,
  scopes: { friends: { rank: 2, of: 3 }, world: { rank: 41, of: 312 } },
};

/**
 * The backend in memory, with canned boards. Requests and replies pass through the real contracts.
 * An identity token is simply a name.
 */
export function memoryApi() {
  const users = new Map();
  const answers = new Map();
  const troubles = new Map();

  const api = {
    /** The requests that got as far as an answer, each with the name of its sender. */
    received: [],
    offline: false,
    sentTo: endpoint => api.received.filter(request => request.endpoint === endpoint),
    answer: (endpoint, reply) =>
      answers.set(endpoint, typeof reply === 'function' ? reply : () => reply),
    fail: endpoint => troubles.set(endpoint, () => Promise.reject(new Unreachable())),
    refuse: (endpoint, code) => troubles.set(endpoint, () => Promise.reject(refusal(code))),
    mend: endpoint => troubles.delete(endpoint),

    /** Holds every answer back until the returned function is called. */
    delay(endpoint) {
      let release;
      const released = new Promise(resolve => (release = resolve));
      troubles.set(endpoint, () => released);
      return release;
    },

    async send(endpoint, request, token) {
      if (api.offline) throw new Unreachable();
      await troubles.get(endpoint)?.();
      const user = users.get(token);
      if (!endpoint.open && !user) throw refusal('signed-out');
      const parts = ['params', 'query', 'body'].filter(part => endpoint[part]);
      const input = Object.fromEntries(
        parts.map(part => [
          part,
          checked(endpoint[part], JSON.parse(JSON.stringify(request[part]))),
        ]),
      );
      const reply = endpoint.reply.safeParse(
        (await answers.get(endpoint)?.({ ...input, user })) ?? {},
      );
      if (!reply.success) throw refusal('unavailable');
      api.received.push({ endpoint, ...input, from: user?.walksKey });
      return reply.data;
    },
  };

  api.answer(signInWithApple, ({ body: { identityToken: name } }) => {
    const token = `header.${btoa('{}')}.${name}`;
    if (!users.has(token)) users.set(token, cannedUser(name));
    return { token, user: users.get(token) };
  });
  api.answer(getMe, ({ user }) => ({ user }));
  api.answer(patchMe, ({ user, body }) => ({ user: Object.assign(user, body) }));
  for (const endpoint of [putSteps, getStandings])
    api.answer(endpoint, { today: standing, sevenDay: standing });
  api.answer(getBoard, { rows, me: rows[1], nextCursor: null });
  api.answer(getFriends, { rows, unranked: [], incoming: [], outgoing: [], followsLive: true });
  api.answer(getWalkers, { walkers: [] });
  api.answer(getNotices, { notices: [] });
  return api;
}
