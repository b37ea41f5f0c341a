import { expect, test } from './support/fixtures';
import { finishWalk, startWalk, takeWalk } from './support/walking';

const stepsOf = (world, person) =>
  world.db.rows('SELECT steps FROM step_snapshots WHERE user_id = $1', [person.id]);

test('a second account sees and uploads nothing of the first, which gets both back', async ({
  openPhone,
  world,
}) => {
  const [ada, ben] = await world.people('Ada', 'Ben');
  const phone = await openPhone(ada, { airplane: true });
  await takeWalk(phone, 600);
  await phone.signOut();

  await phone.change({ airplane: false, healthDays: {} });
  await phone.signInAs('Ben');
  await expect(phone.button('World, Not ranked')).toBeVisible();
  await phone.tab('Walk');
  await expect(phone.button('Start')).toBeVisible();
  await expect(phone.button(/^Wednesday/)).toHaveCount(0);
  expect([await stepsOf(world, ada), await stepsOf(world, ben)]).toEqual([[], []]);

  await phone.signOut();
  await phone.signInAs('Ada');
  await phone.tab('Walk');
  await expect(phone.button(/^Wednesday/)).toBeVisible();
  await expect.poll(async () => (await stepsOf(world, ada))[0]?.steps).toBeGreaterThan(1000);
});

test('neither a locked keychain nor a 401 in mid-walk stops the recording', async ({
  openPhone,
  world,
}) => {
  const ada = await world.person('Ada');
  const phone = await openPhone(ada, { locked: true });
  await startWalk(phone);
  await phone.walkFor(300);
  await expect(phone.text(/^5:\d\d$/)).toBeVisible();

  await ada.delete('/auth/session');
  await phone.change({ locked: false });
  await expect(phone.text('Your session has ended')).toBeVisible();
  await phone.walkFor(600);
  await phone.signInAs('Ada');
  await phone.tab('Walk');
  await expect(phone.text(/^15:\d\d$/)).toBeVisible();
  await finishWalk(phone);
  await expect.poll(async () => (await stepsOf(world, ada))[0]?.steps).toBeGreaterThan(1650);
});
