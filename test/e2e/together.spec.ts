import { expect, test } from './support/fixtures';

test('checks 3 and 4: a friend’s walk shows live, and both see each other after Join', async ({
  openPhone,
  world,
}) => {
  const [ada, ben] = await world.people('Ada', 'Ben');
  await ada.befriend(ben);
  const [adas, bens] = await Promise.all([openPhone(ada), openPhone(ben)]);
  await Promise.all([adas.setSteps(4000), bens.setSteps(3000)]);
  await adas.tab('Friends');
  await expect(adas.row(/^Ben, rank 2, 3,000 steps/)).toBeVisible();

  await bens.tab('Walk');
  await bens.tap('Start');
  await expect(adas.row(/^Ben, .*walking now/)).toBeVisible();
  await bens.walkFor(900);
  await expect(adas.row(/^Ben, rank 1, 4,[67]\d\d steps, walking now/)).toBeVisible();
  await adas.look('friends-live');

  await adas.tap('Join Ben');
  await expect(adas.heading('Walking together')).toBeVisible();
  await adas.walkFor(600);
  await expect(adas.row(/^Ben, 1,[67]\d\d steps, 15:\d\d/)).toBeVisible();
  await expect(adas.row(/^You, 1,[12]\d\d steps, 10:\d\d/)).toBeVisible();
  await expect(bens.row(/^Ada, 1,[12]\d\d steps, 10:\d\d/)).toBeVisible();
  await expect(bens.row(/^You, 1,[67]\d\d steps, 15:\d\d/)).toBeVisible();
  await adas.look('walking-together');
  await adas.tab('Today');
  await adas.look('today');
});
