import { expect, test } from './support/fixtures';
import { openHomeArea, reachHomeStep, standAt } from './support/homeArea';

test('onboarding sends one rounded position, and a neighbour can be picked', async ({
  openPhone,
}) => {
  const phone = await openPhone(undefined, { health: 'granted' });
  const sent = [];
  phone.page.on(
    'request',
    request => /"lat"/.test(request.postData()) && sent.push(request.postDataJSON()),
  );
  await phone.setSteps(5000);
  await standAt(phone, { lat: 45.46512, lon: -122.65279 });
  await reachHomeStep(phone);
  await expect(phone.text('sent once and not kept')).toBeVisible();
  await phone.look('onboarding-home');

  await phone.tap('Continue');
  await phone.tap('Allow');
  await expect(phone.role('radio', /^Portland, Multnomah County/)).toBeChecked();
  await phone.look('onboarding-home-found');
  await phone.tap(/^Milwaukie/);
  await expect(phone.role('radio', /^Milwaukie/)).toBeChecked();
  await phone.tap('Continue');
  await phone.tap('Skip');

  for (const board of ['Milwaukie', 'Clackamas County', 'Oregon', 'United States'])
    await expect(phone.button(`${board}, #1 of 1`)).toBeVisible();
  expect(sent).toEqual([{ lat: 45.465, lon: -122.653 }]);
});

test('onboarding goes on when location is denied', async ({ openPhone }) => {
  const phone = await openPhone(undefined, { location: 'denied' });
  await reachHomeStep(phone);
  await phone.tap('Continue');
  await expect(phone.text('ranked with friends and the world')).toBeVisible();
  await expect(phone.button('Open Settings')).toBeVisible();
  await phone.look('onboarding-home-denied');
  await phone.tap('Continue');
  await expect(phone.heading('Pick a name')).toBeVisible();
});

test('each setback is explained and can be retried, and the area can be cleared', async ({
  openPhone,
  world,
}) => {
  const phone = await openPhone(await world.person('Maya'), { location: 'approximate' });
  await phone.setSteps(5000);
  await standAt(phone, { lat: 35, lon: -150 });
  await openHomeArea(phone);
  await phone.look('home-area-empty');
  await phone.tap('Find my home area');
  await expect(phone.text('Precise Location is off')).toBeVisible();

  for (const [hardware, message] of [
    [{ location: 'noSignal' }, 'Your position didn’t come through'],
    [{ location: 'granted', airplane: true }, 'Your position wasn’t kept'],
    [{ airplane: false }, 'No country here'],
  ]) {
    await phone.change(hardware);
    await phone.tap('Try again');
    await expect(phone.text(message)).toBeVisible();
  }

  await standAt(phone, { lat: 44.052, lon: -123.087 });
  await phone.tap('Try again');
  await expect(phone.role('radio', /^Eugene/)).toBeChecked();
  await phone.look('home-area-found');
  await phone.tab('Today');
  await expect(phone.button('Eugene, #1 of 1')).toBeVisible();

  await phone.tab('You');
  await phone.tap('Clear home area');
  await phone.look('home-area-clear');
  await phone.tap('Clear');
  await expect(phone.text('No home area yet')).toBeVisible();
  await phone.tab('Today');
  await expect(phone.button(/, #1 of 1$/)).toHaveCount(2);
});

test('after a move, the old town’s saved board is not shown as the new one’s', async ({
  openPhone,
  world,
}) => {
  const [maya, wen] = await world.people('Maya', 'Wen');
  for (const person of [maya, wen]) {
    await person.upload(5000);
    await person.put('/me/home', { lat: 44.052, lon: -123.087 }).expect(200);
  }
  const phone = await openPhone(maya);
  await phone.setSteps(5000);
  await phone.tap(/^Eugene,/);
  await expect(phone.text('Wen')).toBeVisible();
  await phone.tap('Back');

  await standAt(phone, { lat: 44.058, lon: -121.315 });
  await openHomeArea(phone);
  await phone.look('home-area');
  await phone.tap('Check again');
  await expect(phone.role('radio', /^Bend/)).toBeChecked();
  await phone.tab('Today');
  await expect(phone.button('Bend, #1 of 1')).toBeVisible();
  await phone.change({ airplane: true });
  await phone.tap('Bend, #1 of 1');
  await expect(phone.button('Retry')).toBeVisible();
  await expect(phone.text('Wen')).toHaveCount(0);
});
