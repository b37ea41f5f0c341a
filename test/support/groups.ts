import { randomUUID } from 'node:crypto';
import { movedByM } from '@amblekin/core/rules/geo';
import { sampleShape } from '../../dev/sample/shapes';

const TOWNS = ['Ashby', 'Brookfield', 'Carrow', 'Dunmere', 'Elmstead'];

/** A journey due north, with a town at each of these distances. */
export const journeyAtKm = (...kms) => ({
  title: 'The North Road',
  stops: kms.map((km, index) => ({
    name: TOWNS[index],
    ...movedByM({ lat: 52, lon: -1 }, 0, km * 1000),
  })),
});

/** Makes a group through the API, private unless `details` say otherwise. The others join in order. */
export async function makeGroup(owner, others = [], details = {}) {
  const { group } = (
    await owner
      .post('/groups', {
        name: 'Sunday Strollers',
        isPublic: false,
        timeZone: 'Europe/London',
        journey: journeyAtKm(0, 10, 25),
        ...details,
      })
      .expect(200)
  ).body;
  const path = `/groups/${group.id}`;
  const { code, url } = (await owner.post(`${path}/invites`, {}).expect(200)).body;
  const join = person => person.post(`${path}/members`, { code });
  for (const person of others) await join(person).expect(200);
  return {
    id: group.id,
    path,
    code,
    url,
    join,
    leave: person => person.delete(`${path}/members/me`),
    set: (person, changes) => person.patch(`${path}/members/me`, changes),
    seenBy: async (person, period = 'today') =>
      (await person.get(`${path}?period=${period}`).expect(200)).body,
  };
}

let shapesMade = 0;

/** Turns a person's sharing on, and shares a different walk for each date. Resolves to their ids. */
export async function shareWalks(person, dates, extra = {}) {
  await person.patch('/me', { shareRouteShape: true }).expect(200);
  const shared = [];
  for (const date of dates) {
    const walkId = randomUUID();
    const shape = { date, points: sampleShape(shapesMade++), ...extra };
    shared.push({ walkId, ...(await person.put(`/shapes/${walkId}`, shape).expect(200)).body });
  }
  return shared;
}

export const noticeTitles = async person =>
  (await person.get('/notices?inApp=true').expect(200)).body.notices.map(notice => notice.title);
