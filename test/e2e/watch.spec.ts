import { expect, test } from './support/fixtures';
import { phoneIn } from './support/phone';

const SUNDAY = '2027-03-14T12:00:00Z';
const TUESDAY = '2027-03-16T12:00:00Z';

test('a watch walk is live to a friend, and delivered twice is one walk, workout and shape', async ({
  openPhone,
  world,
}) => {
  const [ada, ben] = await world.people('Ada', 'Ben');
  await ada.befriend(ben);
  await ada.patch('/me', { shareRouteShape: true }).expect(200);
  const [adas, bens] = await Promise.all([openPhone(ada), openPhone(ben)]);
  await bens.tab('Friends');
  await adas.tab('Walk');
  await Promise.all([adas.setSteps(4000), bens.setSteps(3000)]);

  await adas.control(({ watch }) => watch.start());
  await expect(adas.text(/Recording on your Apple Watch/)).toBeVisible();
  await expect(adas.button('Start')).toBeHidden();
  await bens.tap('Join Ada');
  await expect(adas.heading('Walking together')).toBeVisible();
  await adas.walkFor(900);
  await adas.control(({ watch }) => watch.pauseOrResume());
  await expect(bens.row(/^Ada, 1,[67]\d\d steps, 15:\d\d/)).toBeVisible();
  await adas.look('watch-walk');

  await adas.control(({ watch }) => watch.finish());
  await expect(bens.row(/^Ada, .* steps, 15:/)).toBeHidden();
  const inTransit = () =>
    adas.control(({ watch }) => {
      const { inbox, outbox } = watch.radio.state.getState();
      return inbox.length + outbox.length;
    });
  await expect.poll(inTransit).toBe(0);
  await adas.control(({ watch }) => watch.radio.deliver(watch.state.getState().walk));
  await expect.poll(inTransit).toBe(0);

  await adas.tap('History');
  await expect(adas.button(/^Wednesday, 15 min/)).toHaveCount(1);
  await adas.tap(/^Wednesday, 15 min/);
  await expect(adas.role('img', /^Route art/)).toBeVisible();
  await adas.look('watch-walk-summary');
  expect((await adas.hardware()).workouts).toHaveLength(1);
  await expect.poll(() => world.db.rows('SELECT 1 FROM shared_shapes')).toHaveLength(1);
});

test('on the dev page, Sunday’s walk reaches the phone on Tuesday, and signing out clears the watch', async ({
  page,
  world,
}) => {
  await world.setClock(SUNDAY);
  await page.setViewportSize({ width: 1400, height: 950 });
  await page.goto(world.url);
  const station = page.getByRole('region', { name: 'left phone' });
  const watch = station.getByRole('group', { name: 'Watch' });
  await expect(watch).toContainText('Sign in on iPhone');
  const phone = phoneIn(page, page.frame({ url: /phone=left/ }));
  await phone.signInAs('Robin');
  await phone.skipOnboarding();
  await phone.tab('Walk');
  await phone.change({ health: 'granted' });
  await phone.setSteps(9000);
  await expect(watch).toContainText(/9,000.*#1 of 1 friends/);

  await watch.getByLabel('Phone in reach').uncheck();
  await watch.getByRole('button', { name: 'Start' }).click();
  await phone.walkFor(600);
  await watch.getByRole('button', { name: 'Finish' }).click();
  await watch.getByRole('button', { name: 'Done' }).click();
  await expect(watch).toContainText('1 walk waiting');

  await world.setClock(TUESDAY);
  await phone.followClock();
  await expect(watch.getByText('0', { exact: true })).toBeVisible();
  await phone.tap('History');
  await watch.getByLabel('Phone in reach').check();
  await expect(phone.button(/^Sunday 14 March, 10 min/)).toHaveCount(1);
  await expect(watch).not.toContainText('waiting');

  await phone.signOut();
  await expect(watch).toContainText('Sign in on iPhone');
});
