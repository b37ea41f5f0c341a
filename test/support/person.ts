import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { openTestSocket } from './testSocket';

/** Requests over real HTTP. Each resolves to supertest's response, whatever its status. */
export function caller(url, token?) {
  const send = method => (path, body?) => {
    const request = supertest(url)[method](path);
    return (token ? request.auth(token, { type: 'bearer' }) : request).send(body);
  };
  return {
    get: send('get'),
    post: send('post'),
    put: send('put'),
    patch: send('patch'),
    delete: send('delete'),
  };
}

/** Signs someone in as a phone would. The same name is the same person as on the dev page. */
export async function signIn(server, name, { timeZone = 'Europe/London', ...profile } = {}) {
  const handle = encodeURIComponent(name.toLowerCase().replaceAll(' ', '.'));
  const [subject, email, nonce] = [`dev.${handle}`, `${handle}@example.com`, randomUUID()];
  const now = () => server.parts.clock.now();
  const identityToken = await server.apple.identityToken({ subject, nonce, email }, now());
  const { token, user } = (
    await caller(server.url).post('/auth/apple', { identityToken, nonce, timeZone }).expect(200)
  ).body;
  const http = caller(server.url, token);
  const named = await http
    .patch('/me', { displayName: name, onboarded: true, ...profile })
    .expect(200);

  const person = {
    ...http,
    id: user.id,
    user: named.body.user,
    name,
    subject,
    email,
    token,
    today: () => now().toLocaleDateString('sv-SE', { timeZone }),

    /** Uploads today's steps, or a list of days. Resolves to the ranks. */
    async upload(stepsOrDays, distanceM?) {
      const days = Array.isArray(stepsOrDays)
        ? stepsOrDays
        : [{ date: person.today(), steps: stepsOrDays, distanceM }];
      return (await http.put('/steps', { timeZone, readAt: now().toISOString(), days }).expect(200))
        .body;
    },

    async befriend(...others) {
      for (const other of others) {
        const { body } = await http.post('/friends/requests', { userId: other.id }).expect(200);
        await other.post(`/friends/requests/${body.id}/accept`).expect(200);
      }
    },

    async socket(instance = server) {
      const socket = await openTestSocket(instance.url);
      socket.send({ type: 'hello', token });
      await socket.next('ready');
      return socket;
    },

    /** Opens a socket and hosts a live session on it. */
    async startWalk(instance = server) {
      const socket = await person.socket(instance);
      const sessionId = (await http.post('/live-sessions').expect(200)).body.id;
      await socket.join(sessionId);
      return { ...socket, sessionId };
    },
  };
  return person;
}
