import { expect, test } from './support/fixtures';

test('boards while loading and after failing', async ({ openPhone, world }) => {
  const phone = await openPhone(await world.person('Ada'), { airplane: true });
  await expect(phone.text('No connection')).toBeVisible();
  await phone.setSteps(6200);
  await phone.look('today-failed');
  await phone.tab('Friends');
  await expect(phone.text('No connection')).toBeVisible();
  await phone.look('friends-failed');
  await phone.tap('Add friend');
  await phone.look('add-friend-failed');
  await phone.tab('Groups');
  await phone.look('groups-failed');

  await phone.page.route(/\/(friends|groups|rankings|steps)/, () => {});
  await phone.control(handset => handset.hardware.setState({ airplane: false }));
  await phone.relaunch();
  await expect(phone.role('progressbar', 'Loading')).toBeVisible();
  await phone.look('today-loading');
  await phone.tab('Friends');
  await phone.look('friends-loading');
  await phone.tab('Groups');
  await phone.look('groups-loading');
});

test('empty lists and dead invites', async ({ openPhone, world }) => {
  const phone = await openPhone(await world.person('Ada'));
  await phone.tap('World, Not ranked');
  await expect(phone.text('No one here yet, invite friends')).toBeVisible();
  await phone.look('leaderboard-empty');
  await phone.tab('You');
  await phone.tap('Sign out');
  await phone.look('sheet-sign-out');
  await phone.confirm('Cancel');
  await phone.tap('Blocked people');
  await phone.look('blocked-people-empty');
  await phone.control(handset => handset.openLink('amblekin://i/ZZZZZZZZ'));
  await expect(phone.text('No invite has that code')).toBeVisible();
  await phone.look('invite-unknown');
});

test('30-character names and six-digit counts', async ({ openPhone, world }) => {
  const [me, walker, wide, hopeful] = await world.people(
    'Maximiliana Featherstonehaughe',
    'Wolfeschlegelsteinhausenberger',
    'W'.repeat(30),
    'Anastasia-Bernadette O’Halloran'.slice(0, 30),
  );
  const faraway = await world.person('Hana', {
    timeZone: 'Pacific/Auckland',
    liveStepTiming: false,
  });
  await me.befriend(walker, wide, faraway);
  await hopeful.post('/friends/requests', { userId: me.id });
  await me.put('/me/home', { lat: 53.221, lon: -4.209 });
  await Promise.all([walker.upload(99_000), wide.upload(188_888), faraway.upload(2045)]);
  (await walker.startWalk()).send({ type: 'steps', steps: 104_500, elapsedS: 50_000 });

  const healthDays = Object.fromEntries(
    [4, 5, 6, 7, 8, 9].map(day => [`2027-03-0${day}`, { steps: 9000 * day, distanceM: 0 }]),
  );
  const phone = await openPhone(me, { healthDays });
  await phone.setSteps(123_456);
  await expect(phone.text(/so it is flagged/)).toBeVisible();
  await phone.look('today-long');
  await phone.tap('7 days');
  await phone.tap(/^World/);
  await phone.look('leaderboard-long');
  await phone.tab('You');
  await phone.look('you-long');
  await phone.tab('Friends');
  await phone.look('friends-long');
  await phone.tap(/^WWW/);
  await phone.tap('Remove friend');
  await phone.look('sheet-remove-friend');
  await phone.confirm('Cancel');
  await phone.tap(/^Join/);
  await expect(phone.heading('Walking together')).toBeVisible();
  await phone.look('walking-together-long');
  await phone.tap('Leave the others');
  await phone.look('sheet-leave-others');
});
