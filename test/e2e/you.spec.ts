import { expect, test } from './support/fixtures';
import { takeWalk } from './support/walking';

const bannersOf = async phone => (await phone.hardware()).banners;

async function tapBanner(phone, title) {
  await expect
    .poll(async () => (await bannersOf(phone)).map(banner => banner.title))
    .toEqual([title]);
  await phone.control((handset, banner) => handset.tapBanner(banner), (await bannersOf(phone))[0]);
}

test('check 12: deleting the account signs out and leaves no user row, and walks stay', async ({
  openPhone,
  world,
}) => {
  const phone = await openPhone(await world.person('Ada'));
  await phone.setSteps(5000);
  await takeWalk(phone, 300);
  await phone.tab('You');
  await phone.tap('Export my data');
  const file = phone.role('link', 'amblekin-export.json');
  const exported = await file.evaluate(async link => (await fetch(link.href)).json());
  expect(exported).toMatchObject({
    user: { displayName: 'Ada' },
    records: { days: [{ date: '2027-03-10' }] },
    walks: [{ state: 'finished' }],
  });
  await phone.tap('Done');

  await phone.tap('Delete account');
  await phone.heading('Delete your account?').waitFor();
  await phone.look('sheet-delete-account');
  await phone.tap('Delete');
  await expect(phone.button('Sign in with Apple')).toBeVisible();
  await expect(phone.button('Retry')).toHaveCount(0);
  await world.runJobs();
  expect(await world.db.rows('TABLE users')).toEqual([]);

  await phone.signInAs('Ada');
  await phone.skipOnboarding();
  await phone.tab('Walk');
  await expect(phone.button(/^Wednesday/)).toBeVisible();
});

test('name, units and appearance are kept, and a switch that cannot be saved springs back', async ({
  openPhone,
  world,
}) => {
  const ada = await world.person('Ada');
  const phone = await openPhone(ada);
  await phone.tab('You');
  await phone.look('you');
  await phone.tap('Name, Ada');
  await phone.field('Display name').fill('  Ada   Zoë ');
  await phone.look('display-name');
  await phone.tap('Save');
  await phone.tap('Privacy & sharing');
  await phone.tap('Live step timing');
  await expect(phone.text(/Others see your steps hourly/)).toBeVisible();
  await phone.look('privacy');

  await phone.change({ airplane: true });
  await phone.tap('Public boards');
  await expect(phone.text(/That change wasn’t saved/)).toBeVisible();
  await expect(phone.role('switch', 'Public boards')).toBeChecked();
  expect((await ada.get('/me')).body.user).toMatchObject({
    displayName: 'Ada Zoë',
    liveStepTiming: false,
    publicBoards: true,
  });

  await phone.tap('Back');
  await phone.tap('Miles');
  await phone.tap('Dark');
  await expect(phone.role('radio', 'Dark')).toBeChecked();
  await phone.relaunch();
  await expect(phone.heading('Today')).toHaveCSS('color', 'rgb(249, 250, 251)');
  await phone.tab('You');
  await expect(phone.role('radio', 'Miles')).toBeChecked();
});

test('feedback is kept when sending fails, and sent once on a double tap', async ({
  openPhone,
  world,
}) => {
  const phone = await openPhone(await world.person('Ada'), { airplane: true });
  await phone.tab('You');
  await phone.tap('Send feedback');
  await phone.tap('A problem');
  await phone.field('What went wrong?').fill('The bars are upside down');
  await phone.look('feedback');
  await phone.tap('Send');
  await expect(phone.text('You’re offline')).toBeVisible();

  await phone.change({ airplane: false });
  await phone.relaunch();
  await phone.tab('You');
  await phone.tap('Send feedback');
  await phone.look('feedback');
  await phone.button('Send').dblclick();
  await expect(phone.text('Your message was sent')).toBeVisible();
  expect(await world.db.rows('SELECT kind, text FROM feedback')).toEqual([
    { kind: 'problem', text: 'The bars are upside down' },
  ]);
});

test('notifications lead to the right screen, and “friend walking” to Join', async ({
  openPhone,
  world,
}) => {
  const [ada, ben] = await world.people('Ada', 'Ben');
  const phone = await openPhone(ada);
  await ben.post('/friends/requests', { userId: ada.id });
  await tapBanner(phone, 'Ben wants to be friends');
  await phone.tap('Accept Ben');
  await expect(phone.row('Ben, No steps shared lately')).toBeVisible();

  await phone.change({ locked: true });
  const bens = await ben.startWalk();
  bens.send({ type: 'steps', steps: 1940, elapsedS: 1080 });
  await tapBanner(phone, 'Ben is out walking');
  await expect(phone.text(/is out walking · 18 min/)).toBeVisible();
  await phone.look('join-walk');
  await phone.tap('Join');
  await phone.tap('Cheer Ben');
  expect(await bens.next('cheered')).toMatchObject({ displayName: 'Ada' });

  await phone.tap('Leave the others');
  await phone.tap('Leave');
  await expect(phone.heading('Live walk')).toBeVisible();
  await expect.poll(() => bens.ofType('participants').at(-1).participants).toHaveLength(1);
  await bens.next(
    'friendLive',
    news => news.userId === ada.id && news.sessionId && news.sessionId !== bens.sessionId,
  );
});

test('permissions, notification switches, unblocking, About and signing out', async ({
  openPhone,
  world,
}) => {
  const [ada, ben] = await world.people('Ada', 'Ben');
  await ada.put(`/blocks/${ben.id}`);
  const phone = await openPhone(ada, {
    motion: 'unasked',
    location: 'approximate',
    notifications: 'denied',
  });
  await phone.setSteps(100);
  await phone.tab('You');
  await phone.tap('Permissions');
  await expect(phone.button('Open Settings for Location')).toBeVisible();
  await phone.look('permissions');
  await phone.tap('Set up Motion');
  await phone.tap('Allow');
  await expect(phone.button('Set up Motion')).toHaveCount(0);

  await phone.tap('Back');
  await phone.tap('Notifications');
  await phone.tap('Friend requests');
  await phone.tap('Group invites');
  await expect
    .poll(async () => (await ada.get('/me')).body.user.mutedNotices)
    .toEqual(['friendRequest', 'groupInvite']);
  await phone.look('notifications');

  await phone.tap('Back');
  await phone.tap('Blocked people');
  await phone.button('Unblock Ben').waitFor();
  await phone.look('blocked-people');
  await phone.tap('Unblock Ben');
  await expect(phone.text('No one is blocked')).toBeVisible();

  await phone.tap('Back');
  await phone.tap('About');
  await expect(phone.text(/GeoNames/)).toBeVisible();
  await phone.look('about');
  await phone.tap('Back');
  await phone.signOut();
  await expect.poll(async () => (await ada.get('/me')).status).toBe(401);

  for (const name of ['privacy', 'terms']) {
    await phone.page.goto(`${world.url}/${name}`);
    await expect(phone.role('link', 'hello@example.com')).toBeVisible();
    await phone.look(`page-${name}`);
  }
});
