import { sampleWeek } from '../../dev/sample/days';
import { makeGroup, shareWalks } from '../support/groups';
import { test } from './support/fixtures';

const LONG_NAME = 'Wolverhampton Wednesday Morning Walkers!';

async function templates(person) {
  const { journeys } = (await person.get('/journeys')).body;
  return start => ({ templateId: journeys.find(journey => journey.title.startsWith(start)).id });
}

test('groups well on their way', async ({ openPhone, world }) => {
  test.slow();
  const [ada, ...others] = await world.people(
    'Ada',
    'Noor',
    'Dad',
    'Maximiliana Wolfeschlegelstein',
  );
  const crowd = await world.people(...Array.from({ length: 14 }, (_, index) => `Walker ${index}`));
  const journey = await templates(ada);
  await makeGroup(ada, others, { journey: journey('Camino') });
  await makeGroup(crowd[0], [ada, ...others, ...crowd.slice(1)], {
    name: LONG_NAME,
    isPublic: true,
    journey: journey('Around'),
  });
  const club = await makeGroup(others[0], [], { name: 'Book Club', journey: journey('Via') });
  for (const [index, name] of ['Route 66', 'Silk Road', 'The Grandest', 'Pan-American'].entries())
    await makeGroup(crowd[0], crowd.slice(index * 4 + 1), {
      name: `${name} Ramblers`,
      isPublic: true,
      journey: journey(name),
    });
  await world.setClock('2027-03-16T12:00:00Z');
  await others[0].post(`${club.path}/invites`, { userId: ada.id });
  for (const [index, person] of [ada, ...others, ...crowd].entries())
    await person.upload(sampleWeek(9000 + index * 3700, person.today(), 12));
  for (const person of others) await shareWalks(person, ['2027-03-11']);
  await others[0].startWalk();

  const phone = await openPhone(ada);
  await phone.tab('Groups');
  await phone.look('groups');
  await phone.tap(/^Sunday Strollers/);
  await phone.tap('7 days');
  await phone.look('group');
  await phone.button('Leave').scrollIntoViewIfNeeded();
  await phone.look('group-lower');
  await phone.tap('All towns');
  await phone.look('group-journey');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('Discover');
  await phone.look('discover');
  await phone.tap(/^Pan-American/);
  await phone.look('group-outside');
  await phone.tap('Back');
  await phone.tap('Create');
  await phone.look('group-create-empty');
  await phone.tap('Plan my own');
  await phone.look('planner-empty');
  await phone.field('First town').fill('spring');
  await phone.look('planner-search');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('My groups');
  await phone.tap(/^Wolverhampton/);
  await phone.button('Show all 18').waitFor();
  await phone.change({ airplane: true });
  await phone.look('group-large-offline');
});

test('weeks of 100, 12 and 1 shapes', async ({ openPhone, world }) => {
  test.slow();
  const people = await world.people(
    ...'Ada Noor Dad Hana Mateo Priya Ingrid Tomás Wen Abebe Jo Kalani Oskar Lucía Femi Anouk Ravi Yusuf Greta Aiko'.split(
      ' ',
    ),
  );
  await makeGroup(people[0], people.slice(1), { name: LONG_NAME });
  await shareWalks(people[1], ['2027-03-10']);
  for (const date of ['2027-03-15', '2027-03-17', '2027-03-19'])
    for (const person of people.slice(0, 4)) await shareWalks(person, [date]);
  await Promise.all(
    people.map(person =>
      shareWalks(
        person,
        [22, 23, 24, 25, 26, 27].map(day => `2027-03-${day}`),
      ),
    ),
  );
  await world.setClock('2027-03-29T12:00:00Z');

  const phone = await openPhone(people[0]);
  await phone.tab('Groups');
  await phone.tap(/^Wolverhampton/);
  await phone.tap(/^Week in lines/);
  await phone.look('week-hundred');
  await phone.tap('Earlier week');
  await phone.look('week-twelve');
  await phone.tap('Earlier week');
  await phone.look('week-one');
});
