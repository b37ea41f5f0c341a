import { expect, test } from './support/fixtures';
import { look } from './support/phone';

test('an invite opened while signed out survives sign-in, a kill and onboarding, and waits for a tap', async ({
  openPhone,
  world,
}) => {
  const ada = await world.person('Ada');
  const adas = await openPhone(ada);
  await adas.tab('Friends');
  await expect(adas.text('No one here yet, invite friends')).toBeVisible();
  await adas.look('friends-empty');
  await adas.tap('Invite friends');
  await adas.button('Copy link').waitFor();
  await adas.look('add-friend');
  await adas.tap('Copy link');
  const link = (await adas.hardware()).shared[0].text;

  const robins = await openPhone(undefined, { notifications: 'granted' });
  await robins.control((handset, url) => handset.openLink(url), link);
  await robins.signInAs('Robin');
  await expect(robins.heading('Count your steps')).toBeVisible();
  await robins.relaunch();
  await robins.skipOnboarding();
  await expect(robins.button('Send friend request')).toBeVisible();
  await robins.look('invite-friend');
  expect((await ada.get('/friends')).body.incoming).toEqual([]);
  await robins.tap('Send friend request');
  await expect(robins.button('Cancel the request to Ada')).toBeVisible();

  await adas.tap('Back');
  await adas.button(/^Accept Walker/).waitFor();
  await adas.look('friends-request');
  await adas.tap(/^Accept Walker/);
  await expect(robins.row('Ada, No steps shared lately')).toBeVisible();

  await robins.page.goto(link);
  await expect(robins.page.getByText(`${link.slice(-8, -4)}-${link.slice(-4)}`)).toBeVisible();
  await look(robins.page, 'page-invite');
});

test('a typed code is forgiven its case and spacing, and a bad one says why', async ({
  openPhone,
  world,
}) => {
  const [ada, ben, cy] = await world.people('Ada', 'Ben', 'Cy');
  const codeOf = async person => (await person.post('/invites')).body.code;
  const [own, revoked, good] = await Promise.all([ada, cy, ben].map(codeOf));
  await cy.delete('/invites');
  const phone = await openPhone(ada);
  await phone.tab('Friends');
  await phone.tap('Add friend');
  for (const [typed, answer] of [
    ['abc', '8 letters and digits'],
    ['ZZZZ-ZZZZ', 'No invite has that code'],
    [own, 'your own invite'],
    [revoked, 'was withdrawn'],
    [` ${good.slice(0, 4).toLowerCase()} – ${good.slice(4)} `, 'invites you to be friends'],
  ]) {
    await phone.field('Invite code or link').fill(typed);
    await phone.tap('Open invite');
    await expect(phone.text(answer)).toBeVisible();
  }
});

test('an address book of 5,000 finds those who chose to be findable', async ({
  openPhone,
  world,
}) => {
  const [ada, cy] = await world.people('Ada', 'Cy');
  const ben = await world.person('Ben', { findableByEmail: true });
  const emails = [
    ...Array.from({ length: 4998 }, (_, index) => `person${index}@example.org`),
    cy.email,
    ` ${ben.email.toUpperCase()} `,
  ];
  const phone = await openPhone(ada, { emails, contacts: 'denied' });
  await phone.tab('Friends');
  await phone.tap('Add friend');
  await phone.tap('Check my contacts');
  await expect(phone.text('no access to your contacts')).toBeVisible();
  await phone.change({ contacts: 'granted' });
  await phone.tap('Check my contacts');
  await phone.tap('Add friend: Ben');
  await expect(phone.button('Cancel request: Ben')).toBeVisible();
  await expect(phone.row(/^Cy/)).toHaveCount(0);
  await phone.look('contacts-match');
});

test('check 10: a blocked person leaves every board and cannot invite', async ({
  openPhone,
  world,
}) => {
  const [ada, ben, cy] = await world.people('Ada', 'Ben', 'Cy');
  await ada.befriend(ben, cy);
  await Promise.all([ada.upload(4000), ben.upload(9000), cy.upload(100)]);
  const [adas, bens] = await Promise.all([openPhone(ada), openPhone(ben)]);
  await bens.tap('World, #1 of 3');
  await bens.tap(/^Ada, rank 2/);
  await expect(bens.button('Remove friend')).toBeVisible();

  await adas.tab('Friends');
  await adas.tap(/^Ben, rank 1/);
  await adas.button('Remove friend').waitFor();
  await adas.look('sheet-person');
  await adas.tap('Block');
  await adas.heading('Block Ben?').waitFor();
  await adas.look('sheet-block');
  await adas.tap('Block');
  await expect(adas.row(/^You, rank 1/)).toBeVisible();
  await expect(adas.row(/^Ben/)).toHaveCount(0);
  await adas.tab('Today');
  await adas.tap('World, #1 of 2');
  await expect(adas.row(/^Cy, rank 2/)).toBeVisible();
  await expect(adas.row(/^Ben/)).toHaveCount(0);

  await bens.tap('Add friend');
  await expect(bens.text('That is not available.')).toBeVisible();
  expect((await ada.get('/friends')).body.incoming).toEqual([]);
});

test('each part of the report sheet takes focus, and the report is stored', async ({
  openPhone,
  world,
}) => {
  const [ada, ben] = await world.people('Ada', 'Ben');
  await ada.befriend(ben);
  const phone = await openPhone(ada);
  await phone.tab('Friends');
  await phone.tap(/^Ben/);
  await phone.tap('Report');
  await phone.tap('Send');
  await expect(phone.text('Choose a reason')).toBeVisible();
  const reasons = ['Spam', 'Abuse', 'Cheating', 'Other'].map(reason => phone.role('radio', reason));
  for (const control of [
    ...reasons,
    phone.field(/^Note/),
    phone.button('Send'),
    phone.button('Close'),
  ]) {
    await control.focus();
    await expect(control).toBeFocused();
  }
  await phone.tap('Cheating');
  await phone.field(/^Note/).fill('x'.repeat(501));
  await expect(phone.text('Use at most 500 characters')).toBeVisible();
  await phone.field(/^Note/).fill('90,000 steps before breakfast');
  await phone.look('sheet-report');
  await phone.tap('Send');
  await expect(phone.text('Your report is with our moderators')).toBeVisible();
  expect(await world.db.rows('SELECT target_user_id, reason, note FROM reports')).toEqual([
    { target_user_id: ben.id, reason: 'cheating', note: '90,000 steps before breakfast' },
  ]);
});
