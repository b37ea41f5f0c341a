import { signal } from '../../../dev/browser/handset/signal';
import { nativeEvent } from '../../../test/stand-ins/nativeEvent';
import { iosNetwork } from '../../src/device/ios/network';
import { iosNotifier } from '../../src/device/ios/notifier';
import { iosSharing } from '../../src/device/ios/sharing';
import { iosShell } from '../../src/device/ios/shell';
import { iosWatch } from '../../src/device/ios/watch';

test('the network polls nobody, and is offline only when the link is known to be down', () => {
  const changes = signal();
  const configure = jest.fn();
  const listener = jest.fn();
  iosNetwork({ configure, addEventListener: changes.listen }).onChange(listener);
  // With its poll off, the library calls the internet unreachable for good.
  for (const isConnected of [null, false, true])
    changes.emit({ isConnected, isInternetReachable: false });
  expect(configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

describe('the shell', () => {
  test('hears the link that launched the app, and later ones until it stops', () => {
    const onLink = nativeEvent();
    const listener = jest.fn();
    const stop = iosShell({}, {}, { onLink, startLinks: () => onLink.emit('launch') }).onLink(
      listener,
    );
    onLink.emit('later');
    stop();
    onLink.emit('too late');
    expect(listener.mock.calls).toEqual([['launch'], ['later']]);
  });

  test('is not in front after a background launch', () => {
    const changes = nativeEvent();
    const listener = jest.fn();
    const shell = iosShell({
      currentState: 'background',
      addEventListener: (_type, heard) => changes(heard),
    });
    shell.onFrontChange(listener);
    expect(shell.isInFront()).toBe(false);
    for (const state of ['active', 'inactive']) changes.emit(state);
    expect(listener.mock.calls).toEqual([[true], [false]]);
  });
});

describe('notifications', () => {
  test.each([
    [-1, 'unasked'],
    [0, 'denied'],
    [1, 'granted'],
    [2, 'granted'],
  ])('status %i is %s', async (authorizationStatus, access) => {
    const settings = async () => ({ authorizationStatus });
    const notifier = iosNotifier({
      getNotificationSettings: settings,
      requestPermission: settings,
    });
    expect([await notifier.access(), await notifier.requestAccess()]).toEqual([access, access]);
  });

  test('a tap opens its path from front or back, and delivery or dismissal does not', async () => {
    const [front, back] = [signal(), signal()];
    const displayNotification = jest.fn();
    const listener = jest.fn();
    const notifier = iosNotifier({
      displayNotification,
      onForegroundEvent: front.listen,
      onBackgroundEvent: back.listen,
    });
    notifier.onTap(listener);
    await notifier.show({ id: '1', title: 'Ben is walking', body: 'Join in', path: '/friends' });

    const [notification] = displayNotification.mock.calls[0];
    const [DISMISSED, PRESS, DELIVERED] = [0, 1, 3];
    for (const type of [DELIVERED, DISMISSED, PRESS])
      for (const events of [front, back]) events.emit({ type, detail: { notification } });
    front.emit({ type: PRESS, detail: {} });
    expect(listener.mock.calls).toEqual([['/friends'], ['/friends']]);
  });
});

describe('sharing, with the sheet then closed', () => {
  function fakeSharing() {
    const items = [];
    async function open({ url, filename, failOnCancel = true }) {
      const [, base64] = url.split(';base64,');
      items.push(base64 ? [filename, Buffer.from(base64, 'base64').toString()] : url);
      if (failOnCancel) throw new Error('User did not share');
      return { success: false, dismissedAction: true };
    }
    return { items, sharing: iosSharing({ open }, { setString: text => items.push(text) }) };
  }

  test('passes links and copied text as they are', async () => {
    const { items, sharing } = fakeSharing();
    await sharing.shareLink('https://amblekin.example/w/1', 'My walk');
    sharing.copy('ABCD-1234');
    expect(items).toEqual(['https://amblekin.example/w/1', 'ABCD-1234']);
  });

  test('names files so that iOS can write them and knows their type', async () => {
    const { items, sharing } = fakeSharing();
    await sharing.sharePicture(btoa('picture'), 'Walk 10/3');
    await sharing.shareJson('{"name":"Zoë 🚶"}', 'data.json');
    expect(items).toEqual([
      ['Walk 10-3.png', 'picture'],
      ['data.json', '{"name":"Zoë 🚶"}'],
    ]);
  });
});

test('the watch module is told to emit only once a listener is in place', () => {
  const native = {
    onProgress: nativeEvent(),
    onWalkArrived: nativeEvent(),
    startEvents: () => [native.onProgress.emit('{}'), native.onWalkArrived.emit('id')],
  };
  const listener = jest.fn();
  const watch = iosWatch(native);
  watch.onProgress(listener)();
  watch.onWalkArrived(listener)();
  expect(listener.mock.calls).toEqual([['{}'], ['id']]);
});
