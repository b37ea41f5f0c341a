import { journeyAtKm, makeGroup, shareWalks } from '../support/groups';
import { expect, test } from './support/fixtures';

async function openGroup(phone, name = /^Sunday Strollers/) {
  await phone.tab('Groups');
  await phone.tap(name);
  await phone.button('Group settings').waitFor();
}

test('check 8: 12 km along stops at 0, 10 and 25 km shows the second town and 48%', async ({
  openPhone,
  world,
}) => {
  const [ada, ben, cy] = await world.people('Ada', 'Ben', 'Cy');
  await makeGroup(ada, [ben, cy], { journey: journeyAtKm(0, 10, 25) });
  await ben.upload(9000, 7000);
  const phone = await openPhone(ada);
  await openGroup(phone);
  await expect(phone.text('28%')).toBeVisible();

  await cy.upload(6500, 5000);
  await expect(phone.text('48%')).toBeVisible();
  await expect(phone.text('Reached Brookfield · 13.0 km to Carrow')).toBeVisible();
  await expect(phone.row('Ben, rank 1, 9,000 steps, 7.00 km, updated just now')).toBeVisible();
  await cy.startWalk();
  await expect(phone.button('Join Cy')).toBeVisible();
  await phone.look('group-second-town');

  await ben.upload(30_000, 20_000);
  await expect(phone.heading('You made it to Carrow!')).toBeVisible();
  await phone.look('group-completed');
  await phone.tap('Choose the next journey');
  await phone.button(/^Route 66/).waitFor();
  await phone.look('journeys');
  await phone.tap(/^Nakasendō/);
  await phone.look('journey-sheet');
  await phone.tap('Choose this journey');
  await expect(phone.text('Walking counts from 11 March')).toBeVisible();
  await expect(phone.text('The North Road')).toBeVisible();
  await phone.tap('All towns');
  await expect(phone.text('Karuizawa').last()).toBeVisible();
  await phone.look('group-journey-start');
});

test('check 9: when Monday passes, the group shows one picture of last week’s shapes', async ({
  openPhone,
  world,
}) => {
  const [ada, ben] = await world.people('Ada', 'Ben');
  await makeGroup(ada, [ben]);
  await shareWalks(ada, ['2027-03-09']);
  await shareWalks(ben, ['2027-03-08', '2027-03-10']);
  const phone = await openPhone(ada);
  await openGroup(phone);
  await phone.tap('Week in lines, The first picture comes on Monday');
  await phone.button('Record a walk').waitFor();

  await world.setClock('2027-03-15T09:00:00Z');
  const picture = phone.role('img', '3 walks of Sunday Strollers, 8 – 14 March');
  await expect(picture.locator('path')).toHaveCount(3);
  await phone.look('week-three');
  await phone.tap('Share picture');
  await expect
    .poll(async () => JSON.stringify((await phone.hardware()).shared))
    .toContain('week-in-lines-2027-03-08');
  await phone.tap('Done');

  await world.setClock('2027-03-22T09:00:00Z');
  await expect(phone.text('Nobody shared the shape of a recorded walk that week.')).toBeVisible();
  await phone.look('week-empty');
  await phone.tap('Earlier week');
  await expect(picture).toBeVisible();
  await expect(phone.button('Earlier week')).toBeDisabled();
});

test('an owner plans a journey, creates a private group and invites a friend', async ({
  openPhone,
  world,
}) => {
  const [ada, ben] = await world.people('Ada', 'Ben');
  await ada.befriend(ben);
  const phone = await openPhone(ada);
  async function addTown(typed, found) {
    await phone.field(/^(First|Next) town$/).fill(typed);
    await phone.tap(phone.button(found).first());
  }
  await phone.tab('Groups');
  await phone.button('Create a group').waitFor();
  await phone.look('groups-empty');
  await phone.tap('Create a group');
  await phone.field('Group name').fill('Us');
  await phone.tap('Create group');
  await expect(phone.text('Use at least 3 characters')).toBeVisible();
  await expect(phone.text('Choose a journey, or plan one')).toBeVisible();
  await phone.field('Group name').fill('Texas Trampers');

  await phone.tap('Plan my own');
  await addTown('paris,  tx', /^Add Paris, Texas, United States/);
  await addTown('Paris Texas', /^Add Paris, Texas/);
  await expect(phone.text(/Paris can’t come twice running/)).toBeVisible();
  await addTown('AUSTIN', /^Add Austin, Texas/);
  await addTown('dallas', /^Add Dallas, Texas/);
  await phone.tap('Move Dallas earlier');
  await expect(phone.row(/^Stop 2, Dallas, \+ 15\d km/)).toBeVisible();
  await phone.look('planner');
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await phone.tap('Use this journey');
  await expect(phone.field('Group name')).toHaveValue('Texas Trampers');
  await phone.look('group-create');
  await phone.tap('Create group');

  await phone.tap('Turn on');
  await expect(phone.text('Paris to Austin')).toBeVisible();
  await phone.tap('Invite');
  await phone.tap('Invite Ben');
  await expect(phone.text(/^Invited$/)).toBeVisible();
  await phone.look('group-invites');
  expect((await ben.get('/groups')).body.invitations).toMatchObject([
    { group: { name: 'Texas Trampers', isPublic: false } },
  ]);
  expect((await ada.get('/me')).body.user.shareRouteShape).toBe(true);
});

test('someone joins by invitation, by link and from Discover, then hides and leaves', async ({
  openPhone,
  world,
}) => {
  const [ada, ben] = await world.people('Ada', 'Ben');
  const invited = await makeGroup(ben);
  const linked = await makeGroup(ben, [], { name: 'Cousins' });
  await makeGroup(ben, [], { name: 'Café Crawlers', isPublic: true });
  await makeGroup(ben, [], { name: 'Night Owls', isPublic: true });
  await ben.post(`${invited.path}/invites`, { userId: ada.id });
  await ada.upload(5000, 4200);
  const phone = await openPhone(ada);

  await phone.control((handset, url) => handset.openLink(url), linked.url);
  await expect(phone.text('Ben invites you to')).toBeVisible();
  await phone.look('invite-group');
  await phone.tap('Join group');
  await phone.tap('Not now');
  await expect(phone.heading('Cousins')).toBeVisible();
  await phone.tap('Leave');
  await expect(phone.text(/You take your 4.20 km with you/)).toBeVisible();
  await phone.look('group-leave');
  await phone.tap('Leave');
  await expect(phone.heading('Groups')).toBeVisible();
  await expect(phone.button(/^Cousins/)).toBeHidden();

  await phone.tap('Join Sunday Strollers');
  await phone.tap('Not now');
  await phone.tap('Back');
  await phone.tap('Discover');
  await phone.button(/^Night Owls/).waitFor();
  await phone.field('Search public groups').fill(' CAFE');
  await expect(phone.button(/^Night Owls/)).toBeHidden();
  await phone.look('discover-search');
  await phone.tap(/^Café Crawlers/);
  await expect(phone.text(/members will see your name, steps/)).toBeVisible();
  await phone.tap('Join group');
  await expect(phone.row(/^You, rank 1, 5,000 steps/)).toBeVisible();

  await phone.tab('You');
  await phone.tap('Privacy & sharing');
  await expect(phone.role('switch', 'Week in lines for Café Crawlers')).not.toBeChecked();
  await phone.tap('Week in lines for Sunday Strollers');
  await phone.tap('Visible in Sunday Strollers');
  await expect(phone.text(/You take your 4.20 km with you/)).toBeVisible();
  await phone.tap('Hide');
  await expect(phone.role('switch', 'Visible in Sunday Strollers')).not.toBeChecked();
  await phone.look('privacy-groups');
  expect((await invited.seenBy(ada)).group).toMatchObject({
    progressM: 0,
    membership: { visible: false, weekInLines: false },
  });
});

test('an owner renames, removes, hands over and deletes, and a removed member is told', async ({
  openPhone,
  world,
}) => {
  const [ada, ben, cy] = await world.people('Ada', 'Ben', 'Cy');
  const group = await makeGroup(ada, [ben, cy]);
  await makeGroup(ada, [ben], { name: 'Old Crowd' });
  const phone = await openPhone(ada);
  await openGroup(phone);
  await phone.tap('Group settings');
  await phone.tap('Name, Sunday Strollers');
  await phone.tap(phone.field('Group name'));
  await phone.field('Group name').fill('Monday Marchers');
  await phone.look('group-rename');
  await phone.tap('Save');
  await phone.tap('Revoke all invites');
  await phone.tap('Revoke');
  await phone.tap('Manage Cy');
  await phone.look('group-member');
  await phone.tap('Remove from group');
  await phone.tap('Remove');
  await expect(phone.button('Invite Cy')).toBeVisible();
  await phone.look('group-settings');
  await phone.tap('Manage Ben');
  await phone.tap('Make owner');
  await phone.tap('Hand over');
  await expect(phone.row('Ben, Owner')).toBeVisible();
  expect((await group.seenBy(ben)).group).toMatchObject({
    name: 'Monday Marchers',
    memberCount: 2,
  });
  expect((await group.join(cy)).body.error).toBe('invite-revoked');

  await ben.delete(`${group.path}/members/${ada.id}`);
  await expect(phone.text('This group isn’t available')).toBeVisible();
  await phone.tap('See my groups');
  await phone.tap(/^Old Crowd/);
  await phone.tap('Group settings');
  await phone.tap('Delete group');
  await phone.tap('Delete');
  await expect(phone.text('Go somewhere together')).toBeVisible();
  expect((await ben.get('/groups')).body.groups).toHaveLength(1);
});
