import { getStoredWeek } from '@amblekin/core/contracts/me';
import { putSteps } from '@amblekin/core/contracts/steps';
import { datesEnding, DAY_MS, HOUR_MS, MINUTE_MS } from '@amblekin/core/rules/days';
import { idOf } from '../../test/stand-ins/memoryApi';
import { phonePerTest } from '../../test/support/testPhone';

const phone = phonePerTest();
const [EARLIER, YESTERDAY, TODAY] = datesEnding('2027-03-10', 3);

const health = (date, steps, distanceM = 0) =>
  (phone.state.healthDays[date] = { steps, distanceM });
const uploads = () => phone.api.sentTo(putSteps).map(request => request.body.days);
const week = () => phone.account.ownSteps.state.getState();
const reopen = () => phone.fire('front', true);

async function walk(steps, elapsedS, more = {}) {
  phone.account.outing.setState(
    {
      walkId: idOf('walk'),
      on: 'watch',
      isPrivate: false,
      paused: false,
      steps,
      elapsedS,
      ...more,
    },
    true,
  );
  await phone.pass();
}
async function finish() {
  phone.account.outing.setState(null, true);
  await phone.pass();
}

test('each day is rounded once, so every screen shows the same sum', async () => {
  health(YESTERDAY, 1000.6);
  health(TODAY, 1000.6);
  await phone.signIn();
  expect(week().sevenDay).toBe(2002);
  expect(uploads()).toEqual([
    [
      { date: YESTERDAY, steps: 1001 },
      { date: TODAY, steps: 1001 },
    ],
  ]);
});

test('past days and distances without samples are left out, so a new phone erases nothing', async () => {
  health(EARLIER, 40);
  await phone.signIn();
  expect(uploads()).toEqual([
    [
      { date: EARLIER, steps: 40 },
      { date: TODAY, steps: 0 },
    ],
  ]);
});

test.each([
  ['unasked', 'unasked'],
  ['denied', 'noSteps'],
])('with health %s nothing is uploaded', async (permission, access) => {
  phone.state.access.health = permission;
  await phone.signIn();
  expect([week().access, uploads()]).toEqual([access, []]);
});

test('a failed read is unknown: the last total stays, after a restart too, and nothing is sent', async () => {
  health(TODAY, 7000);
  await phone.signIn();
  phone.state.locked = true;
  await phone.fire('wake');
  await phone.launch();
  expect(week()).toMatchObject({ access: 'hasSteps', today: 7000 });
  expect(uploads()).toHaveLength(1);
});

test('the week of a clock change has seven different dates', async () => {
  jest.setSystemTime(new Date('2027-11-01T23:30:00Z'));
  for (const date of datesEnding('2027-11-01', 10)) health(date, 1000);
  await phone.signIn();
  expect(week().sevenDay).toBe(7000);
  expect(uploads()[0].map(day => day.date)).toEqual(datesEnding('2027-11-01', 10));
});

test('a walk raises the total while it lasts, and is never added to Health’s', async () => {
  health(TODAY, 500);
  await phone.signIn();
  await walk(0, 0);
  await walk(2000, 1200);
  expect(week().today).toBe(2500);
  health(TODAY, 2480);
  await phone.pass(MINUTE_MS);
  expect(week().today).toBe(2500);
  await finish();
  expect(week().today).toBe(2480);
  expect(
    new Set(
      uploads()
        .flat()
        .map(day => day.steps),
    ),
  ).toEqual(new Set([500, 2480]));
});

test('a walk over midnight splits between the two days', async () => {
  jest.setSystemTime(new Date('2027-03-10T23:59:58Z'));
  health(EARLIER, 1);
  await phone.signIn();
  await walk(0, 0);
  await walk(700, 400);
  await phone.pass(3000);
  await walk(702, 403);
  await walk(1000, 600);
  expect(
    week()
      .days.slice(-2)
      .map(day => day.steps),
  ).toEqual([700, 300]);
});

test('while walking, totals go up once a minute at most', async () => {
  health(TODAY, 100);
  await phone.signIn();
  for (let second = 0; second < 300; second++) {
    await walk(second * 2, second);
    if (second % 20 === 0) await reopen();
    await phone.pass(1000);
  }
  const times = phone.api.sentTo(putSteps).map(request => Date.parse(request.body.readAt));
  expect(times.length).toBeGreaterThanOrEqual(5);
  expect(
    Math.min(...times.slice(1).map((time, index) => time - times[index])),
  ).toBeGreaterThanOrEqual(MINUTE_MS);
});

test('with live timing off, nothing makes uploads more frequent than hourly', async () => {
  health(TODAY, 100);
  await phone.signIn();
  await phone.account.profile.change({ liveStepTiming: false });
  await walk(50, 30);
  await phone.pass(HOUR_MS - 2 * MINUTE_MS);
  await finish();
  await phone.account.stepReporter.refresh();
  await phone.launch();
  expect(uploads()).toHaveLength(1);
  await phone.pass(3 * MINUTE_MS);
  expect(uploads()).toHaveLength(2);
});

test('a private walk uploads nothing until it is finished', async () => {
  health(TODAY, 100);
  await phone.signIn();
  await walk(0, 0, { isPrivate: true });
  health(TODAY, 9000);
  await phone.pass(2 * HOUR_MS);
  await phone.fire('wake');
  expect(uploads()).toHaveLength(1);
  await finish();
  expect(uploads()[1]).toEqual([{ date: TODAY, steps: 9000 }]);
});

test('after a long silence the upload reaches back 30 days', async () => {
  for (const date of datesEnding('2027-04-24', 60)) health(date, 1000);
  await phone.signIn();
  jest.setSystemTime(Date.now() + 45 * DAY_MS);
  await reopen();
  expect(uploads().map(days => days.length)).toEqual([7, 30]);
});

test.each(['too-fast', 'unavailable'])(
  'the queue survives a %s answer and a kill, and empties on a connection',
  async code => {
    health(TODAY, 3000);
    phone.api.refuse(putSteps, code);
    await phone.signIn();
    phone.state.healthDays = {};
    await phone.launch();
    phone.api.mend(putSteps);
    await phone.fire('network', true);
    await phone.fire('network', true);
    expect(uploads()).toEqual([[{ date: TODAY, steps: 3000 }]]);
  },
);

test('one refused day does not hold up the others', async () => {
  health(EARLIER, 4000, 3000);
  health(YESTERDAY, 1e12);
  health(TODAY, 40);
  await phone.signIn();
  await phone.fire('network', true);
  expect(uploads().flat()).toEqual([
    { date: EARLIER, steps: 4000, distanceM: 3000 },
    { date: TODAY, steps: 40 },
  ]);
});

test('a total that is read while an older one is on its way is sent too', async () => {
  health(TODAY, 3000);
  const release = phone.api.delay(putSteps);
  await phone.signIn();
  health(TODAY, 3500);
  await reopen();
  release();
  await phone.pass();
  expect(
    uploads()
      .flat()
      .map(day => day.steps),
  ).toEqual([3000, 3500]);
});

test('a private walk that is left paused holds uploads for an hour, and no longer', async () => {
  health(TODAY, 100);
  await phone.signIn();
  await phone.account.walks.recorder.start({ isPrivate: true });
  await phone.pass(10 * MINUTE_MS);
  await phone.launch();
  expect(uploads()).toHaveLength(1);
  await phone.pass(HOUR_MS);
  expect(uploads()).toHaveLength(2);
});

test('a new phone shows the week that the boards do', async () => {
  phone.api.answer(getStoredWeek, {
    days: [EARLIER, YESTERDAY, TODAY].map(date => ({ date, steps: 8000 })),
  });
  health(YESTERDAY, 500);
  health(TODAY, 1000);
  await phone.signIn();
  expect(
    week()
      .days.slice(-3)
      .map(day => day.steps),
  ).toEqual([8000, 500, 1000]);
});

test('a first read that fails is reported, and can be tried again', async () => {
  health(TODAY, 1000);
  const { readDay } = phone.device.health;
  phone.device.health.readDay = () => Promise.reject(new Error('busy'));
  await phone.signIn();
  expect(week().access).toBe('unreadable');
  phone.device.health.readDay = readDay;
  await phone.account.stepReporter.mendAccess();
  expect(week()).toMatchObject({ access: 'hasSteps', today: 1000 });
});
