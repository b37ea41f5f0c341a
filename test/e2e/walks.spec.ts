import { MINUTE_MS } from '@amblekin/core/rules/days';
import { expect, test } from './support/fixtures';
import { look } from './support/phone';
import { finishWalk, startWalk, takeWalk } from './support/walking';

const sharedShapes = world => world.db.rows('SELECT * FROM shared_shapes');

/** Everything that the phone sends from now on: addresses, headers, bodies and socket frames. */
async function wiretap(phone) {
  const sent = [];
  phone.page.on('request', request => {
    if (['xhr', 'fetch'].includes(request.resourceType()))
      sent.push(`${request.url()} ${JSON.stringify(request.headers())} ${request.postData()}`);
  });
  phone.page.on('websocket', socket => socket.on('framesent', frame => sent.push(frame.payload)));
  await phone.relaunch();
  return sent;
}

test('checks 5 and 6: a walk becomes art, a workout and a link, and no coordinate is sent', async ({
  openPhone,
  world,
  page,
}) => {
  const phone = await openPhone(await world.person('Ada'));
  const sent = await wiretap(phone);
  await startWalk(phone);
  await phone.walkFor(600);
  await phone.tap('Pause');
  await expect(phone.role('timer', /^Paused at 10:\d\d/)).toBeVisible();
  await phone.walkFor(60);
  await phone.tap('Resume');
  await expect(phone.button('Pause')).toBeVisible();
  await phone.walkFor(300);
  await expect(phone.role('img', 'Your route so far')).toBeVisible();
  await expect(phone.role('group', /^Distance 1\.2\d km/)).toBeVisible();
  await phone.look('walk-live');
  await phone.tab('Today');
  await phone.tap(/^Walk under way · 15:\d\d/);
  await finishWalk(phone);

  await expect(phone.role('img', /^Route art/)).toBeVisible();
  await expect(phone.text('Saved to Apple Health')).toBeVisible();
  const { workouts } = await phone.hardware();
  expect(workouts).toMatchObject([{ pauses: [{}] }]);
  expect(workouts[0].routePoints).toBeGreaterThan(10);
  await phone.look('walk-summary');
  expect(await sharedShapes(world)).toEqual([]);

  await phone.tap('Tide');
  await phone.tap('Share a picture');
  await phone.tap('Share or save');
  await expect(phone.role('img', 'The shared picture')).toHaveJSProperty('naturalWidth', 350);
  await phone.tap('Done');
  await phone.look('walk-picture-sheet');
  await phone.tap('Close');
  await phone.tap('Share link');
  await expect(phone.role('img', 'The shape that others would see')).toBeVisible();
  await phone.look('walk-sharing-sheet');
  await phone.tap('Turn on');
  await phone.tap('Done');

  const [{ points }] = await sharedShapes(world);
  expect(points).toHaveLength(256);
  expect([...new Set(points.flatMap(Object.keys))]).toEqual(['x', 'y']);
  expect(points.flatMap(Object.values).filter(value => !(value >= 0 && value <= 1))).toEqual([]);
  expect(sent.join()).toMatch(/"type":"steps".*"points"/s);
  // The walk is near 45.52, -122.67.
  expect(
    sent.filter(text => /45\.5|122\.6|\b(lat|lon|lng|latitude|longitude)\b/i.test(text)),
  ).toEqual([]);

  const link = (await phone.hardware()).shared.at(-1).text;
  await page.goto(link);
  await expect(page.getByRole('img', { name: 'The shape of a walk' })).toBeVisible();
  await look(page, 'walk-link');

  await phone.change({ airplane: true });
  await phone.tap('Share link');
  await expect(phone.text(/You’re offline/)).toBeVisible();
  await phone.tap('Delete');
  await phone.tap('Delete the workout too');
  await phone.look('walk-delete-sheet');
  await phone.tap('Delete walk');
  await expect(phone.button('Start')).toBeVisible();
  expect((await phone.hardware()).workouts).toEqual([]);
  await phone.change({ airplane: false });
  await expect.poll(() => sharedShapes(world)).toEqual([]);
  expect((await page.goto(link)).status()).toBe(404);
  await look(page, 'walk-link-gone');
});

test('check 7: without location a walk keeps its time and steps, and makes no art', async ({
  openPhone,
  world,
}) => {
  const phone = await openPhone(await world.person('Ada'), {
    location: 'denied',
    health: 'denied',
  });
  await startWalk(phone);
  await expect(phone.button('Open Settings for location')).toBeVisible();
  await phone.change({ locked: true });
  await phone.walkFor(600);
  await phone.change({ locked: false });
  await finishWalk(phone);
  await expect(phone.role('group', /^Time 10:\d\d/)).toBeVisible();
  await expect(phone.role('group', /^Steps 1,[12]\d\d/)).toBeVisible();
  await expect(phone.text('No route art this time')).toBeVisible();
  await expect(phone.button('Share link')).toBeHidden();

  await expect(phone.text(/^Not in Apple Health/)).toBeVisible();
  await phone.look('walk-summary-bare');
  await phone.change({ health: 'granted' });
  await phone.tap('Try again');
  await expect(phone.text('Saved to Apple Health')).toBeVisible();
});

test('a walk killed offline comes back paused, and ends in History', async ({
  openPhone,
  world,
}) => {
  const phone = await openPhone(await world.person('Ada'), { airplane: true, health: 'noRoutes' });
  await startWalk(phone);
  await phone.change({ storageFull: true });
  await phone.walkFor(905);
  await expect(phone.text(/can’t be saved just now/)).toBeVisible();
  await phone.change({ storageFull: false });
  await expect(phone.text(/can’t be saved just now/)).toBeHidden();

  await phone.page.emulateMedia({ reducedMotion: 'reduce' });
  await world.advance(35.9 * MINUTE_MS);
  await phone.relaunch();
  await phone.tap(/^Walk paused · 15:\d\d/);
  await expect(phone.button('Resume')).toBeVisible();
  await expect(phone.button(/^I kept walking: add 2\d min$/)).toBeVisible();
  await phone.look('walk-restored');
  await finishWalk(phone);
  await expect(phone.text(/workout without its route/)).toBeVisible();
  await phone.tap('Back');
  await phone.tap('History');
  await expect(phone.heading('History')).toBeVisible();
  await phone.tap(/^Wednesday, 15 min, 1,[67]\d\d steps, 1\.2\d km/);
  // Under Reduce Motion the line is there from the art's first frame.
  const firstFrame = await phone.page.waitForFunction(
    () => document.querySelector('[aria-label^="Route art"]')?.innerHTML,
  );
  expect(await firstFrame.jsonValue()).toContain('fill="none"');
});

test('damaged walks are rebuilt, owned up to or deleted, links included', async ({
  openPhone,
  world,
}) => {
  const phone = await openPhone(await world.person('Ada', { shareRouteShape: true }), {
    motion: 'denied',
  });
  async function rewrite(pattern, from, to) {
    await phone.control(
      async ({ disk }, edit) => {
        const key = (await disk.getAllKeys()).find(name => name.match(edit.pattern));
        await disk.setItem(key, (await disk.getItem(key)).replace(edit.from, edit.to));
      },
      { pattern, from, to },
    );
    await phone.relaunch();
  }

  await startWalk(phone);
  await phone.walkFor(300);
  await phone.tap('Pause');
  await expect(phone.button('Resume')).toBeVisible();
  await rewrite('underWay$', '{', '');
  // With no live count, the bar names no steps.
  await phone.tap(/^Walk paused · [45]:\d\d$/);
  await expect(phone.text(/rebuilt from its route/)).toBeVisible();
  await phone.look('walk-rebuilt');
  await finishWalk(phone);
  await phone.tap('Share link');
  await phone.tap('Done');
  expect(await sharedShapes(world)).toHaveLength(1);

  await rewrite('/walk/', '"format":1', '"format":0');
  await phone.tab('Walk');
  await phone.tap('History');
  await expect(phone.text('1 walk couldn’t be read.')).toBeVisible();
  await phone.tap('Delete');
  await phone.look('history-unreadable');
  await phone.confirm('Delete');
  await expect(phone.text('No walks yet')).toBeVisible();
  await expect.poll(() => sharedShapes(world)).toEqual([]);
  expect(String(await phone.control(({ disk }) => disk.getAllKeys()))).not.toContain('/route/');
});

test('a walk keeps its time of day after a journey to another zone', async ({
  openPhone,
  world,
}) => {
  const phone = await openPhone(await world.person('Ada'));
  // Tokyo, until the relaunch.
  await phone.control(() => void (Date.prototype.getTimezoneOffset = () => -540));
  await takeWalk(phone, 60);
  await phone.relaunch();
  await phone.tab('Walk');
  await phone.tap(/^Wednesday/);
  await expect(phone.text(/^10 March, 21:0\d/)).toBeVisible();
});

test('the dev page walks each segment of a GPX file, and not the gap between', async ({
  page,
  world,
}) => {
  await page.goto(world.url);
  const station = page.getByRole('region', { name: 'left phone' });
  const point = (lat, time = '') =>
    `<trkpt lat="${lat}" lon="7">${time && `<time> ${time} </time>`}</trkpt>`;
  // 111 m in 100 s and then a rest. Far away, a stale fix and 111 m with no times.
  const segments = [
    [
      point(45, '2026-05-01T10:00:00Z'),
      point(45.001, '2026-05-01T10:01:40Z'),
      point(45.001, '2026-05-01T10:05:00Z'),
    ],
    [point(46), point(45.1), point(45.101)],
  ].map(points => `<trkseg>${points.join('')}</trkseg>`);
  const text = `<gpx version="1.0"><trk>${segments.join('')}</trk></gpx>`;
  const choose = gpx =>
    station
      .getByLabel('GPX file')
      .setInputFiles({ name: 'two.gpx', mimeType: '', buffer: Buffer.from(gpx) });

  await choose(text.replace('45.1', '45,1'));
  await expect(station.getByText(/decimal commas/)).toBeVisible();
  await choose(text);
  await expect(station.getByLabel('Route')).toHaveValue('two.gpx');
  const steps = await page.frame({ url: /phone=left/ }).evaluate(() => {
    const { legs } = window.handset;
    const fromMs = legs.sensorClock.now();
    legs.leap(3600);
    return [101, 299, 3601].map(second => legs.stepsBetween(fromMs, fromMs + second * 1000));
  });
  expect(steps).toEqual([150, 150, 301]);
});

test('the summary of a walk together names the partner and trades shapes', async ({
  openPhone,
  world,
}) => {
  const [ada, ben] = [
    await world.person('Ada', { hideStartAndFinish: false }),
    await world.person('Ben', { shareRouteShape: true }),
  ];
  await ada.befriend(ben);
  const [adas, bens] = await Promise.all([openPhone(ada), openPhone(ben)]);
  await startWalk(bens);
  await adas.tab('Friends');
  await adas.tap('Join Ben');
  for (const phone of [adas, bens]) {
    await expect(phone.heading('Walking together')).toBeVisible();
    await phone.walkFor(900);
  }
  await finishWalk(adas);
  await expect(adas.row('Ben, No shape shared')).toBeVisible();
  await finishWalk(bens);
  await expect(adas.role('img', 'The shape of Ben’s walk')).toBeVisible();
  await expect(bens.row('Ada, No shape shared')).toBeVisible();

  await adas.button('Share your shape with them').scrollIntoViewIfNeeded();
  await adas.look('walk-summary-together');
  await adas.tap('Share your shape with them');
  await adas.tap('Turn on');
  await expect(bens.role('img', 'The shape of Ada’s walk')).toBeVisible();

  await adas.tab('You');
  await adas.tap('Privacy & sharing');
  // Ada's walk all but closed its loop, so trimming opens a wide gap between the shape's ends.
  async function gapThatBenSees() {
    const path = await bens
      .role('img', 'The shape of Ada’s walk')
      .locator('path')
      .getAttribute('d');
    const numbers = path.match(/[\d.]+/g).map(Number);
    return Math.hypot(numbers[0] - numbers.at(-2), numbers[1] - numbers.at(-1));
  }
  const untrimmedGap = await gapThatBenSees();
  await adas.tap('Hide start and finish');
  await expect.poll(gapThatBenSees).toBeGreaterThan(1.5 * untrimmedGap);

  await adas.tap('Share route shapes');
  await adas.look('walk-stop-sharing-sheet');
  await adas.tap('Turn off');
  await expect(bens.row('Ada, No shape shared')).toBeVisible();

  await ada.put(`/blocks/${ben.id}`).expect(200);
  await expect(bens.row(/^Ada/)).toBeHidden();
});

test('a private walk is shown to nobody, and its steps arrive at Finish', async ({
  openPhone,
  world,
}) => {
  const [ada, ben] = await world.people('Ada', 'Ben');
  await ada.befriend(ben);
  const bensSocket = await ben.socket();
  const phone = await openPhone(ada);
  await phone.tab('Walk');
  await phone.tap('Walk privately');
  await phone.look('walk-first');
  await takeWalk(phone, 600);
  await bensSocket.next('friendLive', news => news.steps > 1000);
  expect(bensSocket.ofType('friendLive').filter(news => news.sessionId)).toEqual([]);
  expect(await world.db.rows('SELECT id FROM live_sessions')).toEqual([]);
});
