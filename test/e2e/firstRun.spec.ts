import { expect, test } from './support/fixtures';

test('check 1: skipping every permission leads to the step access card', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.look('sign-in');
  await phone.signInAs('Robin');
  await phone.skipOnboarding();
  await expect(phone.heading('Rankings need step access')).toBeVisible();
  await phone.look('today-no-access');
});

test('check 2: 5,000 steps show with a friends rank of #1 of 1', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.setSteps(5000);
  await phone.signInAs('Robin');
  await expect(phone.heading('Count your steps')).toBeVisible();
  await phone.look('onboarding-health');
  await phone.tap('Continue');
  await phone.tap('Allow');
  await expect(phone.heading('Watch them rise')).toBeVisible();
  await phone.look('onboarding-motion');
  await phone.tap('Continue');
  await phone.tap('Allow');

  await expect(phone.role('img', 'Step 3 of 4')).toBeVisible();
  await phone.tap('Skip');
  await expect(phone.field('Display name')).toHaveValue('Robin');
  await phone.field('Display name').fill(' R ');
  await phone.tap('Continue');
  await expect(phone.text('Use at least 2 characters')).toBeVisible();
  await phone.look('onboarding-name');
  await phone.field('Display name').fill('Robin');
  await phone.tap('Continue');

  await expect(phone.text(/^5,000$/)).toBeVisible();
  await expect(phone.button('Friends, #1 of 1')).toBeVisible();
  await expect(phone.button('World, #1 of 1')).toBeVisible();
  await phone.relaunch();
  await expect(phone.heading('Today')).toBeVisible();
});

test('a failed sign-in says why and can be retried', async ({ openPhone, world }) => {
  await world.person('Maya');
  const phone = await openPhone(undefined, { airplane: true });
  await phone.signInAs('Maya');
  await expect(phone.text('You’re offline')).toBeVisible();
  await phone.look('sign-in-failed');
  await phone.change({ airplane: false });
  await phone.tap('Retry');
  await phone.tap('Maya');
  await expect(phone.heading('Today')).toBeVisible();
});
