import { getMyGroups } from '@amblekin/core/contracts/groups';
import { deleteShape, linkShape, putShape } from '@amblekin/core/contracts/shapes';
import { idOf } from '../../test/stand-ins/memoryApi';
import { strollerWith } from '../../test/support/stroller';
import { phonePerTest } from '../../test/support/testPhone';

const phone = phonePerTest();
const ada = strollerWith(phone);
let membership;

beforeEach(async () => {
  membership = { visible: true, weekInLines: true };
  phone.api.answer(putShape, { id: idOf('shape') });
  phone.api.answer(linkShape, { url: 'https://amblekin.example/w/1' });
  // Only a group's membership matters here, so this reply goes round the contract.
  const { send } = phone.api;
  phone.api.send = async (endpoint, ...rest) =>
    endpoint === getMyGroups && !phone.api.offline
      ? { groups: [{ membership }] }
      : send(endpoint, ...rest);
  await phone.signIn();
  await change({ shareRouteShape: true });
});

const uploads = () => phone.api.sentTo(putShape).map(request => request.body);
const meet = session =>
  ada.recorder.noteCompany(idOf(session), [{ userId: idOf('Ben'), displayName: 'Ben' }]);

async function change(settings) {
  await phone.account.profile.change(settings);
  await phone.pass();
}
async function reconnect() {
  phone.api.offline = false;
  await phone.fire('network', true);
}

test('a shape goes to a week in lines, as its walker was shown it', async () => {
  const walk = await ada.walk();
  const points = await phone.account.walks.shapes.preview(walk);
  expect(uploads()).toEqual([
    { date: '2027-03-10', points, earlierSessionIds: [], linkOnly: false },
  ]);
});

test.each([
  ['sharing is off', () => change({ shareRouteShape: false })],
  ['week in lines is off', () => (membership.weekInLines = false)],
  ['one is hidden in the group', () => (membership.visible = false)],
  ['the walk made no art', () => (phone.state.access.location = 'denied')],
])('nothing is uploaded, then or later, when %s', async (_, arrange) => {
  await arrange();
  await ada.walk();
  membership = { visible: true, weekInLines: true };
  await change({ shareRouteShape: true });
  await reconnect();
  expect(uploads()).toEqual([]);
});

test('a walk together is shared with each session that it passed through', async () => {
  membership.weekInLines = false;
  await ada.start();
  ['first', 'first', 'second'].forEach(meet);
  await ada.walk();
  expect(uploads()).toMatchObject([
    { sessionId: idOf('second'), earlierSessionIds: [idOf('first')] },
  ]);
});

test('a private walk is uploaded only for its link, even after company', async () => {
  await ada.start(true);
  meet('session');
  const walk = await ada.walk();
  expect(uploads()).toEqual([]);
  await phone.account.walks.shapes.linkTo(walk);
  expect(uploads()).toMatchObject([{ linkOnly: true, earlierSessionIds: [] }]);
  expect(uploads()[0].sessionId).toBeUndefined();
});

test('a shape from an offline walk outlasts a kill, and is the same each time it is sent', async () => {
  phone.api.offline = true;
  const walk = await ada.walk();
  const points = await phone.account.walks.shapes.preview(walk);
  await phone.launch();
  await reconnect();
  expect(uploads()).toMatchObject([{ points }]);
});

test('two walks of one form are turned differently', async () => {
  await ada.walk();
  await ada.walk();
  expect(uploads()[0].points).not.toEqual(uploads()[1].points);
});

test('turning sharing off cancels what is waiting', async () => {
  phone.api.fail(putShape);
  await ada.walk();
  await change({ shareRouteShape: false });
  await change({ shareRouteShape: true });
  phone.api.mend(putShape);
  await reconnect();
  expect(uploads()).toEqual([]);
});

test('a walk deleted offline is withdrawn later, and never uploaded', async () => {
  phone.api.offline = true;
  const walk = await ada.walk();
  await phone.account.walks.remove(walk);
  await phone.launch();
  await reconnect();
  expect(uploads()).toEqual([]);
  expect(phone.api.sentTo(deleteShape)).toMatchObject([{ params: { walkId: walk.id } }]);
});

test('a deletion waits for an upload that is on its way', async () => {
  const release = phone.api.delay(putShape);
  await phone.account.walks.remove(await ada.walk());
  release();
  await phone.pass();
  const aboutShapes = phone.api.received.filter(({ endpoint }) => endpoint.path === putShape.path);
  expect(aboutShapes.map(({ endpoint }) => endpoint.method)).toEqual(['put', 'delete']);
});

test('“Hide start and finish” also trims the shapes that were shared without it', async () => {
  await change({ hideStartAndFinish: false });
  const [kept, deleted] = [await ada.walk(), await ada.walk()];
  await phone.account.walks.remove(deleted);
  await change({ hideStartAndFinish: true });
  const [whole, , trimmed, ...others] = uploads();
  expect(trimmed.points).toEqual(await phone.account.walks.shapes.preview(kept));
  expect(trimmed.points).not.toEqual(whole.points);
  expect(others).toEqual([]);
});

test.each(['walk', 'route'])(
  'an untrimmed shape whose %s is damaged is withdrawn instead',
  async part => {
    await change({ hideStartAndFinish: false });
    const { id } = await ada.walk();
    const { disk } = phone.state;
    disk.set(
      [...disk.keys()].find(key => key.includes(`/${part}/`)),
      '[',
    );
    await change({ hideStartAndFinish: true });
    expect(phone.api.sentTo(deleteShape)).toMatchObject([{ params: { walkId: id } }]);
  },
);
