import { expect, test } from './support/fixtures';
import { takeWalk } from './support/walking';

test('check 11: a walk in airplane mode is uploaded on reconnecting, even after a kill', async ({
  openPhone,
  world,
}) => {
  const [ada, ben] = await world.people('Ada', 'Ben');
  await ada.befriend(ben);
  await ben.upload(3000);
  const phone = await openPhone(ada);
  await phone.setSteps(2000);
  await phone.tab('Friends');
  await expect(phone.row(/^You, rank 2, 2,000 steps/)).toBeVisible();

  await phone.change({ airplane: true });
  await takeWalk(phone, 900);
  const savedBoards = () =>
    phone.control((handset, id) => handset.disk.getItem(`account/${id}/boards`), ada.id);
  await expect.poll(savedBoards).toContain('Ben');
  await phone.relaunch();
  await expect(phone.text(/^3,[67]\d\d$/)).toBeVisible();
  await phone.look('today-offline');
  await phone.tab('Friends');
  await expect(phone.text(/^Offline, last updated 12:0/)).toBeVisible();
  await expect(phone.row(/^You, rank 2, 2,000 steps/)).toBeVisible();
  await phone.look('friends-offline');

  await phone.change({ airplane: false });
  await expect(phone.row(/^You, rank 1, 3,[67]\d\d steps/)).toBeVisible();
  await expect(phone.text(/^Offline/)).toHaveCount(0);
  expect((await ben.get('/friends')).body.rows[0].userId).toBe(ada.id);
});

test('a leaderboard pages to its end with one’s own row pinned', async ({ openPhone, world }) => {
  const crowd = await world.people(
    ...Array.from({ length: 110 }, (_, index) => `Walker ${index + 1}`),
  );
  await Promise.all(crowd.map((person, index) => person.upload(21_000 - index * 173)));
  const phone = await openPhone(crowd[79]);
  await phone.tap('World, #80 of 110');
  await expect(phone.row(/^Walker 1, rank 1, 21,000 steps, updated just now/)).toBeVisible();
  await expect(phone.row(/^You, rank 80/)).toBeInViewport();
  await phone.look('leaderboard');

  await phone.page.mouse.move(200, 400);
  await expect(async () => {
    await phone.page.mouse.wheel(0, 1500);
    await expect(phone.row(/^Walker 110, rank 110/)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50] });
  await expect(phone.row(/^You, rank 80/).last()).toBeInViewport();
});
