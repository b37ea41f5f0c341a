import { expect, test } from './support/fixtures';

test('check 5: a finished walk has route art and a workout', async ({ openPhone, world }) => {
  const phone = await openPhone(await world.person('Ada'));
  await phone.tab('Walk');
  await phone.tap('Start');
  await expect(phone.button('Finish')).toBeVisible();
  await phone.walkFor(900);
  await phone.tap('Finish');
  await expect(phone.role('img', /^Route art/)).toBeVisible();
  await expect(phone.text('Saved to Apple Health')).toBeVisible();
  const { workouts } = await phone.hardware();
  expect(workouts).toHaveLength(1);
  expect(workouts[0].routePoints).toBeGreaterThan(10);
  await phone.look('walk-summary');
});
