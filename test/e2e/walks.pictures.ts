import { wavyLoop } from '../../dev/sample/routes';
import { expect, test } from './support/fixtures';
import { finishWalk, startWalk, takeWalk } from './support/walking';

const DAY_MS = 86_400_000;

test('History and the art styles', async ({ openPhone, world }) => {
  test.slow();
  const phone = await openPhone(await world.person('Ada'));
  await phone.tab('Walk');
  await phone.tap('History');
  await phone.look('history-empty');
  await phone.tap('Take a walk');
  await takeWalk(phone, 1000);
  for (const style of ['Paper', 'Tide', 'Dots']) {
    await phone.tap(style);
    await phone.look(`walk-art-${style.toLowerCase()}`);
  }
  await phone.tap('Back');

  for (const seed of [1, 2, 3, 6]) {
    await world.advance(2 * DAY_MS);
    await phone.followClock();
    const track = wavyLoop('Loop', 130 + 25 * seed, seed);
    await phone.control((handset, chosen) => handset.legs.follow(chosen), track);
    await takeWalk(phone, Math.round(track.points.at(-1).s * 0.95));
    await phone.tap('Back');
  }
  await phone.look('walk-idle');
  await phone.tap('History');
  await phone.look('history');
});

test('a walk that lacks everything', async ({ openPhone, world }) => {
  const phone = await openPhone(await world.person('Ada'), {
    location: 'denied',
    motion: 'denied',
  });
  await phone.tab('Walk');
  await phone.tap('Walk privately');
  await phone.look('walk-idle-denied');
  await startWalk(phone);
  await phone.change({ storageFull: true });
  await phone.walkFor(3700);
  await phone.look('walk-live-denied');
  await phone.change({ storageFull: false });
  await phone.tap('Finish');
  await phone.look('walk-finish-sheet');
  await phone.tap('Discard walk');
  await phone.look('walk-discard-sheet');
  await phone.tap('Cancel');
  await finishWalk(phone);
  await expect(phone.text(/Steps from Apple Health/)).toBeVisible();
  await phone.look('walk-summary-health-steps');
});

test('a walk that cannot be restored', async ({ openPhone, world }) => {
  const ada = await world.person('Ada');
  const phone = await openPhone(ada);
  await phone.control(
    ({ disk }, key) => disk.setItem(`walks/${key}/underWay`, '{'),
    ada.user.walksKey,
  );
  await phone.relaunch();
  await phone.tab('Walk');
  await phone.look('walk-lost');
  await phone.tap('Dismiss');
  await expect(phone.text(/can’t be restored/)).toBeHidden();
});

test('a watch that is out of reach leaves Start open', async ({ openPhone, world }) => {
  const phone = await openPhone(await world.person('Ada'));
  await phone.page.clock.install();
  await phone.tab('Walk');
  await phone.control(({ watch }) => watch.start());
  await expect(phone.text(/^Recording on your Apple Watch/)).toBeVisible();
  await phone.control(({ watch }) => watch.radio.setInReach(false));
  await phone.page.clock.fastForward('01:01');
  await expect(phone.text(/out of reach/)).toBeVisible();
  await phone.look('walk-watch-silent');
  await startWalk(phone);
});
