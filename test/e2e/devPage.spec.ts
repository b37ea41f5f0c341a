import { expect, test } from './support/fixtures';
import { phoneIn } from './support/phone';
import { finishWalk, startWalk } from './support/walking';

/** A square of about 100 m a side, with or without times. */
function squareGpx(timed) {
  const corners = [
    [0, 0],
    [0.0009, 0],
    [0.0009, 0.00127],
    [0, 0.00127],
    [0, 0],
  ];
  const points = corners.map(
    ([north, east], index) =>
      `<trkpt lat="${45 + north}" lon="${7 + east}">${timed ? `<time>2026-05-01T10:0${index}:00Z</time>` : ''}</trkpt>`,
  );
  return `\ufeff<?xml version="1.0"?>\r\n<gpx xmlns="http://www.topografix.com/GPX/1/1"><trk><trkseg>${points.join('\r\n')}</trkseg></trk></gpx>`;
}

test('on the dev page, two friends walk GPX files together, and one survives a kill', async ({
  page,
  world,
}) => {
  const [maya, theo] = await world.people('Maya', 'Theo');
  await maya.befriend(theo);
  await page.setViewportSize({ width: 1440, height: 920 });
  await page.goto(world.url);

  async function setUp(side, name, timed) {
    const station = page.getByRole('region', { name: `${side} phone` });
    const choose = (fileName, text) =>
      station
        .getByLabel('GPX file')
        .setInputFiles({ name: fileName, mimeType: '', buffer: Buffer.from(text) });
    const screen = () => phoneIn(page, page.frame({ url: new RegExp(`phone=${side}`) }));
    await choose('notes.txt', 'Milk, eggs');
    await expect(station.getByText('notes.txt is not a GPX file.')).toBeVisible();
    await choose('square.gpx', squareGpx(timed));
    for (const permission of ['Health', 'Motion', 'Location'])
      await station.getByLabel(permission, { exact: true }).selectOption('Allow');
    await screen().tap('Sign in with Apple');
    await screen().tap(name);
    return { station, screen, phone: screen() };
  }
  const [left, right] = [await setUp('left', 'Maya', true), await setUp('right', 'Theo', false)];

  await startWalk(left.phone);
  await right.phone.tap('Join Maya');
  for (const { phone, station } of [left, right]) {
    await expect(phone.heading('Walking together')).toBeVisible();
    await station.getByLabel('Speed').selectOption('60');
  }
  for (const { phone, station } of [left, right]) {
    await expect(phone.role('group', /^Distance 0\.(3[6-9]|4[012]) km/)).toBeVisible();
    await finishWalk(phone);
    await expect(phone.role('img', /^Route art/)).toBeVisible();
    await expect(station.getByText(/^Walk, .* route points/)).toBeVisible();
  }

  await left.station.getByRole('button', { name: 'Kill the app' }).click();
  await left.station.getByRole('button', { name: 'Reopen the app' }).click();
  await expect(left.station.getByLabel('Route')).toHaveValue('square.gpx');
  await left.screen().tab('Walk');
  await expect(left.screen().button(/^Wednesday/)).toBeVisible();
});
