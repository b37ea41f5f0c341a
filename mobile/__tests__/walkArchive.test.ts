import { putShape } from '@amblekin/core/contracts/shapes';
import { DAY_MS } from '@amblekin/core/rules/days';
import { movedByM } from '@amblekin/core/rules/geo';
import { mondayOf } from '@amblekin/core/rules/weeks';
import { idOf } from '../../test/stand-ins/memoryApi';
import { strollerWith } from '../../test/support/stroller';
import { phonePerTest } from '../../test/support/testPhone';

const phone = phonePerTest();
const ada = strollerWith(phone);
beforeEach(() => phone.signIn());

const SUNDAY_MS = Date.parse('2027-03-07T12:00:00Z');
const walks = () => phone.account.walks;
const history = async () => (await walks().archive.page()).walks;

/** Five minutes due north at 1.4 m/s, the third of them paused. */
const watchWalk = (name = 'Sunday', startedAt = SUNDAY_MS) => ({
  id: idOf(name),
  startedAt,
  endedAt: startedAt + 300_000,
  pauses: [{ fromMs: startedAt + 120_000, toMs: startedAt + 180_000 }],
  steps: 450,
  healthSaved: true,
  isPrivate: false,
  readings: Array.from({ length: 301 }, (_, s) => ({
    t: startedAt + s * 1000,
    fix: { ...movedByM(ada.here(), 0, s * 1.4), accuracyM: 5 },
    steps: Math.floor((Math.min(s, 120) + Math.max(0, s - 180)) * 1.86),
  })),
});

describe('a watch walk', () => {
  test('is one walk and one shape under its own day, however often it arrives', async () => {
    phone.api.answer(putShape, { id: idOf('shape') });
    await phone.account.profile.change({ shareRouteShape: true });
    const walk = watchWalk();
    phone.account.outing.setState({ walkId: walk.id, on: 'watch', steps: 0, elapsedS: 0 });
    await expect(ada.start()).rejects.toThrow('Apple Watch');
    ada.recorder.noteCompany(idOf('session'), [{ userId: idOf('Ben'), displayName: 'Ben' }]);
    await phone.pass();
    await phone.launch();

    await Promise.all([walks().importWalk(walk), walks().importWalk(walk)]);
    await phone.pass();
    const kept = await history();
    expect(kept).toMatchObject([
      { date: '2027-03-07', on: 'watch', durationS: 240, steps: 450, healthSaved: true },
    ]);
    expect(Math.abs(kept[0].distanceM - 336)).toBeLessThan(15);
    expect(phone.state.workouts.size).toBe(0);
    const uploads = phone.api.sentTo(putShape);
    expect(uploads[0].body.sessionId).toBe(idOf('session'));
    expect(uploads.at(-1)).toEqual(uploads[0]);
  });

  test.each([
    ['fixes', ({ t, fix }) => [{ t, fix }]],
    ['a final count', () => []],
  ])('is measured from %s alone', async (_, kept) => {
    const walk = watchWalk();
    await walks().importWalk({
      ...walk,
      healthSaved: false,
      readings: walk.readings.flatMap(kept),
    });
    expect(Math.abs((await history())[0].distanceM - 336)).toBeLessThan(25);
    expect(phone.state.workouts.size).toBe(0);
  });

  test('stays deleted', async () => {
    await walks().importWalk(watchWalk());
    await walks().remove((await history())[0]);
    await phone.launch();
    await walks().importWalk(watchWalk());
    expect(await history()).toEqual([]);
    expect([...phone.state.disk.values()].join()).not.toContain('51.50');
  });

  test('is not acknowledged until it is stored', async () => {
    phone.state.storageFull = true;
    await expect(walks().importWalk(watchWalk())).rejects.toThrow();
    phone.state.storageFull = false;
    await walks().importWalk(watchWalk());
    expect(await history()).toHaveLength(1);
  });
});

describe('with many walks', () => {
  beforeEach(async () => {
    for (let day = 0; day < 50; day++)
      await walks().importWalk(watchWalk(`day ${day}`, SUNDAY_MS - ((day * 7) % 50) * DAY_MS));
  });

  test('History comes in whole weeks, newest first, and reads no route', async () => {
    const reads = ['getItem', 'getMany'].map(name => jest.spyOn(phone.device.storage, name));
    const pages = [await walks().archive.page()];
    while (pages.at(-1).next) pages.push(await walks().archive.page(pages.at(-1).next));

    const dates = pages.flatMap(page => page.walks.map(walk => walk.date));
    expect(pages.map(page => page.walks.length)).toEqual([21, 21, 8]);
    expect(dates).toEqual([...new Set(dates)].sort().reverse());
    expect(mondayOf(dates[20])).toBe(dates[20]);
    expect(JSON.stringify(reads.map(read => read.mock.calls))).not.toContain('route/');
  });

  test('damaged walks, and those of a later format, hide no others and are left as they are', async () => {
    const { disk } = phone.state;
    const [damaged, later] = [...disk.keys()]
      .filter(key => key.includes('/walk/'))
      .sort()
      .reverse();
    disk.set(damaged, '{"format":1,"id');
    disk.set(later, disk.get(later).replace('"format":1', '"format":2'));
    await phone.launch();
    const page = await walks().archive.page();
    expect([page.walks.length, page.unreadableIds.length]).toEqual([19, 2]);
    expect(disk.has(later)).toBe(true);
  });

  test('the export holds them all with their routes, and the walk under way', async () => {
    await ada.start();
    await ada.go(60);
    const all = await walks().exportAll();
    expect(all).toHaveLength(51);
    expect(all[0]).toMatchObject({ state: 'recording', durationS: 60 });
    expect(all[1]).toEqual({
      id: idOf('day 0'),
      startedAt: '2027-03-07T12:00:00.000Z',
      endedAt: '2027-03-07T12:05:00.000Z',
      durationS: 240,
      steps: 450,
      distanceM: expect.any(Number),
      route: expect.arrayContaining([
        expect.objectContaining({ lon: -0.1276, t: expect.stringMatching(/^2027/) }),
      ]),
      state: 'finished',
      healthSaved: true,
    });
  });
});
