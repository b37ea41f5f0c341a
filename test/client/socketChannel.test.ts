import { HEARTBEAT_MS } from '@amblekin/core/contracts/live';
import { WebSocket } from 'ws';
import { socketChannel } from '../../mobile/src/lib/socketChannel';
import { startReplaySocket } from '../stand-ins/replaySocket';
import { until } from '../support/until';

globalThis.WebSocket = WebSocket;

let replay, channel, handlers, frames;

// The sockets are real; only the client's waiting is skipped.
beforeEach(async () => {
  replay = await startReplaySocket(['not json', { type: 'fromTheFuture' }, { type: 'changed' }]);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'performance', 'queueMicrotask'] });
});
afterEach(async () => {
  channel.close();
  jest.useRealTimers();
  await replay.stop();
});

function connect(token = async () => 'good') {
  frames = [];
  handlers = {
    token,
    onFrame: frame => frames.push(frame.type),
    onDrop: jest.fn(),
    onSignedOut: jest.fn(),
  };
  channel = socketChannel(replay.url)(handlers);
}

test('it says hello, passes on the frames that it knows, and comes back after a drop', async () => {
  connect();
  await until(() => expect(frames).toEqual(['ready', 'changed']));
  replay.dropAll();
  await until(() => expect(handlers.onDrop).toHaveBeenCalledTimes(1));
  channel.send({ type: 'leave' });
  jest.advanceTimersByTime(1000);
  await until(() => expect(frames).toHaveLength(4));
  expect(replay.heard).toEqual(Array(2).fill({ type: 'hello', token: 'good' }));
});

test('a socket that has died silently is found by the heartbeat and replaced', async () => {
  connect();
  await until(() => frames.length === 2);
  replay.mood = 'silent';
  jest.advanceTimersByTime(HEARTBEAT_MS);
  await until(() => replay.heard.at(-1).type === 'ping');
  replay.mood = 'well';
  jest.advanceTimersByTime(10_000);
  await until(() => expect([frames.length, replay.openCount()]).toEqual([4, 1]));
});

test('with the server down there is one retry timer, jittered and capped, and none once closed', async () => {
  const timers = jest.spyOn(globalThis, 'setTimeout');
  // A jittered wait is the only one that is not a whole number.
  const waits = () => timers.mock.calls.map(([, ms]) => ms).filter(ms => !Number.isInteger(ms));
  replay.mood = 'down';
  connect();
  for (let attempt = 1; attempt <= 9; attempt++) {
    await until(() => waits().length === attempt && replay.openCount() === 0);
    // The retry and the heartbeat.
    await until(() => expect(jest.getTimerCount()).toBe(2));
    if (attempt <= 5) channel.nudge();
    else if (attempt < 9) jest.advanceTimersByTime(waits().at(-1) + 1);
  }
  expect(replay.connections).toBe(9);
  expect(waits()[0]).toBeLessThan(1000);
  for (const wait of waits().slice(-3)) expect(wait > 15_000 && wait < 30_000).toBe(true);
  channel.close();
  expect(jest.getTimerCount()).toBe(0);
  timers.mockRestore();
});

test('a refused token signs out and stops trying', async () => {
  connect(async () => 'expired');
  await until(() => expect(handlers.onSignedOut).toHaveBeenCalledTimes(1));
  await until(() => expect(jest.getTimerCount()).toBe(0));
});

test('a token that cannot be read is tried again, and signs nobody out', async () => {
  const token = jest.fn().mockRejectedValueOnce(new Error('locked')).mockResolvedValue('good');
  connect(token);
  await until(() => token.mock.calls.length === 1);
  jest.advanceTimersByTime(10_000);
  await until(() => frames.includes('ready'));
  expect(handlers.onSignedOut).not.toHaveBeenCalled();
});
