import { movedByM } from '@amblekin/core/rules/geo';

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
