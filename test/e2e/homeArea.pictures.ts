import { expect, test } from './support/fixtures';
import { openHomeArea, standAt } from './support/homeArea';

test('a home area with long names, then a failed check', async ({ openPhone, world }) => {
  const phone = await openPhone(await world.person('Maya'));
  await standAt(phone, { lat: 41.292, lon: -72.376 });
  await openHomeArea(phone);
  await phone.tap('Find my home area');
  await expect(phone.role('radiogroup', 'Areas near you')).toBeVisible();
  await phone.look('home-area-long-names');

  await phone.change({ location: 'approximate' });
  await phone.tap('Check again');
  await expect(phone.text('Your home area is still')).toBeVisible();
  await phone.look('home-area-approximate');
});
